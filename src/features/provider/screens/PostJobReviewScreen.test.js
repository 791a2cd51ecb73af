import { screen } from '@testing-library/react-native';

import { apiMock, createErrorReply, createPage, getRequests } from '../../../../test/apiMock';
import { pickValue, pressButton, pressControl } from '../../../../test/controls';
import { createAdminJob, createApplication } from '../../../../test/factories/jobs';
import { openPostJob } from '../../../../test/providerApp';
import { closeApp } from '../../../../test/renderApp';
import { advanceTime } from '../../../../test/renderWithProviders';

const openReviewStep = async (options) => {
  const result = await openPostJob(options);
  await pressButton('Next');
  await pressButton('Next');

  return result;
};

const getPublishedBodies = () => getRequests('post', '/jobs').map(({ body }) => body);

describe('PostJobReviewScreen', () => {
  it('sends the invitations of an organisation’s first job in five taps', async () => {
    const invitationsUrl = `/jobs/${createAdminJob().id}/invitations`;
    apiMock.onPost(invitationsUrl).reply(201, createPage([createApplication()]));

    await openReviewStep({ defaults: { ageGroup: null } });
    await pressButton('Publish job');
    await pressButton('Invite all');

    expect(getRequests('post', invitationsUrl)).toHaveLength(1);
  });

  it('says that the job is published', async () => {
    await openReviewStep();

    await pressButton('Publish job');

    expect(await screen.findByText('Job published')).toBeOnTheScreen();
  });

  it('leads back from the published job to Jobs', async () => {
    await openReviewStep();
    await pressButton('Publish job');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
  });

  it('leaves no draft after publishing', async () => {
    await openReviewStep();
    await pressButton('Publish job');

    await pressButton('Back');

    expect(screen.queryByText('Finish your draft')).not.toBeOnTheScreen();
  });

  it('opens a job whose response arrives after going back a step', async () => {
    let sendResponse;
    await openReviewStep();
    apiMock.onPost('/jobs').reply(() => new Promise((resolve) => (sendResponse = resolve)));
    await pressButton('Publish job');
    await pressButton('Back');

    sendResponse([201, createAdminJob()]);
    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Manage job' })).toBeOnTheScreen();
  });

  it('shows how many relievers match', async () => {
    await openReviewStep({ preview: { matchCount: 14 } });

    expect(await screen.findByText('14')).toBeOnTheScreen();
  });

  it('includes unqualified relievers from the suggestion', async () => {
    await openReviewStep({
      preview: { matchCount: 0, suggestions: [{ kind: 'include_unqualified', matchCount: 6 }] },
    });
    await screen.findByText('6 match if unqualified relievers are included');

    await pressButton('Include them');
    await pressButton('Publish job');

    expect(getPublishedBodies()).toMatchObject([{ qualifiedRequired: false }]);
  });

  it('shortens the job to its first day from the suggestion', async () => {
    await openPostJob({
      preview: { matchCount: 0, suggestions: [{ kind: 'first_day_only', matchCount: 2 }] },
    });
    await pressControl('radio', 'Choose dates');
    await pickValue('Last day', '2027-02-09');
    await pressButton('Next');
    await pressButton('Next');

    await pressButton('First day only');
    await pressButton('Publish job');

    expect(getPublishedBodies()).toMatchObject([{ endDate: '2027-02-04' }]);
  });

  it('publishes with autoConfirm when Book the first to accept is on', async () => {
    await openReviewStep();

    await pressControl('switch', 'Book the first to accept');
    await pressButton('Publish job');

    expect(getPublishedBodies()).toMatchObject([{ autoConfirm: true }]);
  });

  it('returns to the first step from its Edit link', async () => {
    await openReviewStep();

    await pressButton('Edit dates and hours');

    expect(screen.getByRole('heading', { name: 'When do you need a reliever?' })).toBeOnTheScreen();
  });

  it('disables Publish with the reason while offline', async () => {
    const { setIsOnline } = await openReviewStep();

    await setIsOnline(false);

    expect(screen.getByRole('button', { name: 'Publish job' })).toBeDisabled();
    expect(screen.getByText(/Your draft is saved/)).toBeOnTheScreen();
  });

  it('repeats a timed-out request unchanged, even after a restart', async () => {
    const { services } = await openReviewStep();
    apiMock.onPost('/jobs').timeout();
    await pressButton('Publish job');
    await closeApp();

    await openReviewStep({ services });
    await pressButton('Publish job');

    const [firstBody] = getPublishedBodies();
    expect(getPublishedBodies()).toEqual([firstBody, firstBody]);
  });

  describe('when the draft’s id belongs to an earlier version', () => {
    beforeEach(async () => {
      await openReviewStep();
      apiMock.onPost('/jobs').reply(...createErrorReply(409, 'job_id_reused'));
      await pressButton('Publish job');
    });

    it('keeps the draft after opening the published job', async () => {
      await pressButton('Open the published job');
      await pressButton('Back');

      expect(screen.getByRole('button', { name: /Finish your draft/ })).toBeOnTheScreen();
    });

    it('uses a new id for a second job', async () => {
      await pressButton('Publish as a new job');

      const [firstBody, secondBody] = getPublishedBodies();
      expect(secondBody.id).not.toBe(firstBody.id);
    });
  });
});
