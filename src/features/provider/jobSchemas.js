import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { yupToFormErrors } from 'formik';
import { object, string, ValidationError } from 'yup';

import { getDayDifference } from '../../common/utils/dates';
import { formatMoney } from '../../common/utils/formatters';
import i18n from '../../i18n';
import { parseHourlyRate } from './hourlyRate';
import { hasShiftEnded } from './jobDraft';

export const MAX_AGE_GROUP_LENGTH = 60;

const MAX_JOB_DAYS = 90;
const MAX_HOURLY_RATE_CENTS = 50_000;

const getMessage = (key, values) => i18n.t(`postJob.errors.${key}`, values);

const scheduleSchema = object({
  startDate: string().test(
    'withinYear',
    getMessage('startTooFar'),
    (date, { options }) => parseISO(date) <= addYears(parseISO(options.context.date), 1),
  ),
  endDate: string()
    .test('ordered', getMessage('endBeforeStart'), (date, { parent }) => date >= parent.startDate)
    .test(
      'maxDays',
      getMessage('tooLong', { dayCount: MAX_JOB_DAYS }),
      (date, { parent }) => getDayDifference(parent.startDate, date) < MAX_JOB_DAYS,
    ),
  dailyEnd: string()
    .test(
      'ordered',
      getMessage('finishBeforeStart'),
      (time, { parent }) => time > parent.dailyStart,
    )
    .test(
      'notEnded',
      getMessage('shiftEnded'),
      (time, { parent, options }) =>
        parent.endDate < parent.startDate || !hasShiftEnded(parent.endDate, time, options.context),
    ),
});

const roleSchema = object({
  ageGroup: string().trim().required(getMessage('ageGroupRequired')),
  hourlyRate: string()
    .test('amount', getMessage('rateInvalid'), (text) => !Number.isNaN(parseHourlyRate(text)))
    .test('positive', getMessage('rateZero'), (text) => parseHourlyRate(text) !== 0)
    .test(
      'maxRate',
      getMessage('rateTooHigh', { maxRate: formatMoney(MAX_HOURLY_RATE_CENTS) }),
      (text) => (parseHourlyRate(text) || 0) <= MAX_HOURLY_RATE_CENTS,
    ),
});

const getErrors = (schema, values, context) => {
  try {
    schema.validateSync(values, { abortEarly: false, context });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return yupToFormErrors(error);
  }
};

export const getScheduleErrors = (values, clock) => getErrors(scheduleSchema, values, clock);

export const getRoleErrors = (values) => getErrors(roleSchema, values);

export const hasErrors = (errors) => Object.keys(errors).length > 0;
