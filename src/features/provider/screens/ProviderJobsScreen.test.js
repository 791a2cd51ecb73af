import { screen } from '@testing-library/react-native';

import { apiMock, createErrorReply, createPage, getRequests } from '../../../../test/apiMock';
import { pressButton } from '../../../../test/controls';
import { createApplicant } from '../../../../test/factories/applicants';
import { createAdminJob, createApplication } from '../../../../test/factories/jobs';
import { createProviderAdmin } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import ProviderJobsScreen from './ProviderJobsScreen';

const CONFIRM_URL = `/applications/${createApplicant().id}/confirm`;

const renderJobs = (jobs, stateCounts = { open: 1, filled: 1, completed: 1 }) => {
  apiMock.onGet('/jobs').reply(200, { ...createPage(jobs), stateCounts });

  return renderScreen(ProviderJobsScreen, { user: createProviderAdmin(), routeNames: ['Job'] });
};

const renderAcceptedJob = (teacher) => {
  apiMock.onPost(CONFIRM_URL).reply(200, createApplication({ state: 'confirmed' }));

  return renderJobs([
    createAdminJob({ adminView: { nextApplicant: createApplicant({ teacher }) } }),
  ]);
};

describe('ProviderJobsScreen', () => {
  it('counts a group’s jobs beyond the loaded page', async () => {
    await renderJobs([createAdminJob()], { open: 72 });

    expect(await screen.findByRole('heading', { name: 'Open · 72' })).toBeOnTheScreen();
  });

  it('shows the activity on an open job', async () => {
    const adminView = { applicantCount: 2, invitedCount: 3, notifiedCount: 18 };

    await renderJobs([createAdminJob({ unansweredCount: 1, adminView })]);

    expect(await screen.findByRole('button', { name: /Under 2s/ })).toHaveTextContent(
      /2 applicants.*1 question.*3 invited.*18 relievers told/,
    );
  });

  it('marks a completed job without bookings as not filled', async () => {
    await renderJobs([createAdminJob({ state: 'completed' })]);

    expect(await screen.findByText('Not filled')).toBeOnTheScreen();
  });

  it('opens a job from its card', async () => {
    const job = createAdminJob();
    const { getCurrentRoute } = await renderJobs([job]);

    await pressButton(/Under 2s/);

    expect(getCurrentRoute()).toMatchObject({ name: 'Job', params: { jobId: job.id } });
  });

  it('plays a haptic after confirming from the card', async () => {
    const { services } = await renderAcceptedJob();

    await pressButton('Confirm Mere Parata');

    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('says why a confirmation was refused', async () => {
    await renderAcceptedJob();
    apiMock.onPost(CONFIRM_URL).reply(...createErrorReply(409, 'overlapping_booking'));

    await pressButton('Confirm Mere Parata');

    expect(screen.getByText('That clashes with another booking.')).toBeOnTheScreen();
  });

  it('disables Confirm while offline', async () => {
    const { setIsOnline } = await renderAcceptedJob();
    const confirmButton = await screen.findByRole('button', { name: 'Confirm Mere Parata' });

    await setIsOnline(false);

    expect(confirmButton).toBeDisabled();
  });

  it('gives the next step when there are no jobs', async () => {
    await renderJobs([]);

    expect(await screen.findByText(/When you need cover, tap New job/)).toBeOnTheScreen();
  });

  describe('confirming a teacher whose police vet is flagged', () => {
    beforeEach(async () => {
      await renderAcceptedJob({ isPoliceVetRenewalDue: true, policeVetDate: '2023-11-20' });
      await pressButton('Confirm Mere Parata');
    });

    it('shows the date of the police vet before booking', () => {
      expect(screen.getByText(/last police vetted on 20 Nov 2023/)).toBeOnTheScreen();
      expect(getRequests('post', CONFIRM_URL)).toEqual([]);
    });

    it('books after Confirm anyway', async () => {
      await pressButton('Confirm anyway');

      expect(getRequests('post', CONFIRM_URL)).toHaveLength(1);
    });
  });
});
