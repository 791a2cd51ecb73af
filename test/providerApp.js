import { getDatesInRange, getWeekday } from '../src/common/utils/dates';
import ManageJobScreen from '../src/features/provider/screens/ManageJobScreen';
import { apiMock, createPage } from './apiMock';
import { pressButton } from './controls';
import { createShortlist, createShortlistEntry } from './factories/applicants';
import { createAdminJob } from './factories/jobs';
import { createProviderAdmin } from './factories/users';
import { renderApp } from './renderApp';
import { renderScreen } from './renderScreen';

const LAST_JOB_DEFAULTS = {
  startDate: '2027-02-04',
  dailyStart: '07:30',
  dailyEnd: '15:30',
  sector: 'ece',
  ageGroup: 'Under 2s',
  qualifiedRequired: true,
  hourlyRateCents: null,
};
const HOLIDAY_NAMES = { '2027-02-08': 'Waitangi Day' };

const replyWithCalendar = ({ params: { startDate, endDate } }) => {
  const days = getDatesInRange(startDate, endDate).map((date) => ({
    date,
    holidayName: HOLIDAY_NAMES[date] ?? null,
    isWorkDate: getWeekday(date) <= 5 && !HOLIDAY_NAMES[date],
  }));

  return [200, { days }];
};

/** Renders the whole app for an admin with no jobs, and opens the first step of Post job. */
export const openPostJob = async ({
  defaults,
  preview,
  services,
  user = createProviderAdmin(),
} = {}) => {
  const job = createAdminJob();
  apiMock.onGet('/jobs').reply(200, { ...createPage([]), stateCounts: {} });
  apiMock.onGet('/job-drafts/defaults').reply(200, { ...LAST_JOB_DEFAULTS, ...defaults });
  apiMock.onGet('/job-drafts/calendar').reply(replyWithCalendar);
  apiMock.onPost('/job-drafts/preview').reply(200, {
    workDates: job.workDates,
    totalMinutes: 480,
    matchCount: 14,
    suggestions: [],
    ...preview,
  });
  apiMock.onPost('/jobs').reply(201, job);
  apiMock.onGet(`/jobs/${job.id}`).reply(200, job);
  apiMock.onGet(`/jobs/${job.id}/shortlist`).reply(200, createShortlist([createShortlistEntry()]));

  const result = await renderApp({ user, services });
  await pressButton('New job');

  return result;
};

export const renderManageJob = ({
  job = createAdminJob(),
  shortlist = createShortlist([]),
  applicants = [],
} = {}) => {
  apiMock.onGet(`/jobs/${job.id}`).reply(200, job);
  apiMock.onGet(`/jobs/${job.id}/shortlist`).reply(200, shortlist);
  apiMock.onGet(`/jobs/${job.id}/applications`).reply(200, createPage(applicants));

  return renderScreen(ManageJobScreen, {
    user: createProviderAdmin(),
    params: { jobId: job.id },
    routeNames: ['CheckRecord'],
  });
};
