import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import app from './en/app.json';
import auth from './en/auth.json';
import availability from './en/availability.json';
import bookings from './en/bookings.json';
import common from './en/common.json';
import device from './en/device.json';
import errors from './en/errors.json';
import hours from './en/hours.json';
import jobs from './en/jobs.json';
import manageJob from './en/manageJob.json';
import notifications from './en/notifications.json';
import onboarding from './en/onboarding.json';
import postJob from './en/postJob.json';
import privacy from './en/privacy.json';
import provider from './en/provider.json';
import questions from './en/questions.json';
import teacher from './en/teacher.json';
import team from './en/team.json';
import verifier from './en/verifier.json';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
  resources: {
    en: {
      translation: {
        account,
        app,
        auth,
        availability,
        bookings,
        common,
        device,
        errors,
        hours,
        jobs,
        manageJob,
        notifications,
        onboarding,
        postJob,
        privacy,
        provider,
        questions,
        teacher,
        team,
        verifier,
      },
    },
  },
});

export default i18n;
