import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, createErrorReply, getRequests } from '../../../../test/apiMock';
import { pressButton } from '../../../../test/controls';
import {
  createAdminFields,
  createReview,
  createReviewCheck,
  createVerifiedReview,
} from '../../../../test/factories/reviews';
import { renderReview, REVIEW_URL } from '../../../../test/renderReview';
import { advanceTime } from '../../../../test/renderWithProviders';

const NOTE = 'Your ID photo is blurry.';

const submitNote = async ({ openWith, confirmWith }) => {
  await pressButton(openWith);
  await userEvent.paste(await screen.findByLabelText('Your note to them'), NOTE);
  await pressButton(confirmWith);
};

const rejectWithNote = () =>
  submitNote({ openWith: 'Reject', confirmWith: 'Reject and send note' });

describe('details', () => {
  it("shows an admin's organisation", async () => {
    await renderReview(createReview(createAdminFields()));

    expect(screen.getByText('12 Williamson Avenue, Grey Lynn')).toBeOnTheScreen();
  });

  it('shows a changed detail before and after', async () => {
    await renderReview(createVerifiedReview({ pendingChanges: { displayName: 'Mere Ngata' } }));

    expect(screen.getByRole('group', { name: 'Full name' })).toHaveTextContent(
      /Before.*Mere Paki.*After.*Mere Ngata/,
    );
  });

  it('does not reload on reconnecting', async () => {
    const { setIsOnline } = await renderReview();

    await setIsOnline(false);
    await setIsOnline(true);
    await advanceTime(1000);

    expect(getRequests('get', REVIEW_URL)).toHaveLength(1);
  });
});

describe('Approve', () => {
  it.each([
    ['pending', 'Record the registration check to approve.'],
    ['fail', /The registration check failed/],
  ])('is disabled with the reason while a check has result=%s', async (result, reason) => {
    const checks = [createReviewCheck('registration', { result })];

    await renderReview(createReview({ checks, unpassedCheckKinds: ['registration'] }));

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { setIsOnline } = await renderReview();

    await setIsOnline(false);

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  it('returns to the list once the revision on screen is approved', async () => {
    apiMock.onPost(`${REVIEW_URL}/approve`, { revision: 7 }).reply(200, createVerifiedReview());
    const { getCurrentRoute } = await renderReview(createReview({ revision: 7 }));

    await pressButton('Approve');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  });

  it('says so when the person has since deleted their account', async () => {
    await renderReview();
    apiMock.onPost(`${REVIEW_URL}/approve`).reply(...createErrorReply(404, 'not_found'));
    apiMock.onGet(REVIEW_URL).reply(...createErrorReply(404, 'not_found'));

    await pressButton('Approve');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('a note', () => {
  it.each([
    ['reject', createReview(), 'Reject', 'Reject and send note'],
    ['note', createReview(), /Leave a note/, 'Send note'],
    ['suspend', createVerifiedReview(), 'Suspend', 'Suspend and send note'],
  ])('is sent with the revision for action=%s', async (action, review, openWith, confirmWith) => {
    apiMock.onPost(`${REVIEW_URL}/${action}`).reply(200, review);
    await renderReview(review);

    await submitNote({ openWith, confirmWith });
    await advanceTime(1000);

    expect(getRequests('post', `${REVIEW_URL}/${action}`)).toMatchObject([
      { body: { note: NOTE, revision: review.revision } },
    ]);
  });

  it('returns to the list once it is sent with a rejection', async () => {
    apiMock.onPost(`${REVIEW_URL}/reject`).reply(200, createReview({ status: 'rejected' }));
    const { getCurrentRoute } = await renderReview();

    await rejectWithNote();

    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('is not discarded without a confirmation', async () => {
    await renderReview();
    await submitNote({ openWith: 'Reject', confirmWith: 'Close' });

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('is required to reject', async () => {
    await renderReview();

    await pressButton('Reject');
    await pressButton('Reject and send note');

    expect(await screen.findByText(/Write a note/)).toBeOnTheScreen();
  });
});

describe('a stale revision', () => {
  const rejectStaleReview = async () => {
    await renderReview();
    apiMock.onPost(`${REVIEW_URL}/reject`).reply(...createErrorReply(409, 'stale_revision'));
    apiMock.onGet(REVIEW_URL).reply(200, createReview({ displayName: 'Mere Ngata' }));
    await rejectWithNote();
    await advanceTime(1000);
  };

  it('is explained to the verifier', async () => {
    await rejectStaleReview();

    expect(await screen.findByText(/Someone else changed this review/)).toBeOnTheScreen();
  });

  it('reloads the review', async () => {
    await rejectStaleReview();

    expect(await screen.findByRole('heading', { name: 'Mere Ngata' })).toBeOnTheScreen();
  });

  it('keeps the typed note', async () => {
    await rejectStaleReview();

    await pressButton('Reject');

    expect(await screen.findByLabelText('Your note to them')).toHaveDisplayValue(NOTE);
  });
});

describe('suspension', () => {
  it("warns before suspending an organisation's last verified admin", async () => {
    await renderReview(createVerifiedReview(createAdminFields({ isLastVerifiedAdmin: true })));

    await pressButton('Suspend');

    expect(await screen.findByText('This is the only verified admin')).toBeOnTheScreen();
  });

  it('is lifted by Reinstate', async () => {
    apiMock.onPost(`${REVIEW_URL}/reinstate`).reply(200, createVerifiedReview());
    await renderReview(createReview({ status: 'suspended', actions: ['reinstate'] }));

    await pressButton('Reinstate');

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
  });
});
