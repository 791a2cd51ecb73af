import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  apiMock,
  createErrorReply,
  createPage,
  getRequests,
  keepPending,
} from '../../../../test/apiMock';
import {
  createApplication,
  createAvailability,
  createShift,
  createTeacherJob,
} from '../../../../test/factories/jobs';
import { createTeacher } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import NearbyJobsScreen from './NearbyJobsScreen';

const renderNearbyJobs = () => {
  apiMock.onGet('/me/availability').reply(200, createAvailability());
  return renderScreen(NearbyJobsScreen, { user: createTeacher(), routeNames: ['Job', 'EditArea'] });
};

const renderJobs = (jobs) => {
  apiMock.onGet('/jobs').reply(200, createPage(jobs));
  return renderNearbyJobs();
};

const reopenedJob = createTeacherJob({
  id: 'reopened',
  workDates: ['2027-02-03', '2027-02-05', '2027-02-09'],
  openShifts: [createShift('2027-02-05'), createShift('2027-02-09')],
});

describe('NearbyJobsScreen', () => {
  it('shows a job’s hours, distance, invitation and rate', async () => {
    await renderJobs([
      createTeacherJob({
        hourlyRateCents: 3600,
        teacherView: { application: createApplication() },
      }),
    ]);

    expect(await screen.findByRole('button', { name: /Little Kōwhai/ })).toHaveTextContent(
      /7:30 am – 3:30 pm.*Grey Lynn · 1\.2 km.*Invited.*\$36 an hour/,
    );
  });

  it('shows only the remaining shifts of a reopened job', async () => {
    await renderJobs([reopenedJob]);

    expect(await screen.findByLabelText('Friday 5 February')).toBeOnTheScreen();
    expect(screen.getByText('7:30 am – 3:30 pm · 2 days')).toBeOnTheScreen();
  });

  it('lists today’s job above a reopened job that started earlier', async () => {
    await renderJobs([reopenedJob, createTeacherJob()]);

    const sectionLabels = await screen.findAllByText(/^(Today|Coming up)$/);

    expect(sectionLabels.map(({ props }) => props.children)).toEqual(['Today', 'Coming up']);
  });

  it('offers to widen the area when there are no jobs', async () => {
    const { getCurrentRoute } = await renderJobs([]);

    await userEvent.press(await screen.findByRole('button', { name: 'Widen my area' }));

    expect(getCurrentRoute().name).toBe('EditArea');
  });

  it('loads the jobs on Retry after a failure', async () => {
    apiMock.onGet('/jobs').reply(...createErrorReply(429, 'rate_limited'));
    await renderNearbyJobs();
    apiMock.onGet('/jobs').reply(200, createPage([createTeacherJob()]));

    await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Little Kōwhai Early Learning')).toBeOnTheScreen();
  });

  it('overrides the New Zealand date when Available today is switched off', async () => {
    apiMock.onPut('/me/availability').reply(keepPending);
    await renderJobs([]);

    await userEvent.press(await screen.findByRole('switch', { name: 'Available today' }));
    await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());

    expect(getRequests('put', '/me/availability')).toMatchObject([
      { body: { overrides: [{ date: '2027-02-04', available: false }] } },
    ]);
  });
});
