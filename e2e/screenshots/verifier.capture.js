import { getControl, getTab, getTextbox } from '../support/controls.js';
import { test } from '../support/fixtures.js';
import { createTeacher } from '../support/server.js';
import { captureState } from './support/captureState.js';
import {
  attachDocument,
  createVerifier,
  deleteAccount,
  EXPIRED_POLICE_VET_DATE,
  LONG_ORGANISATION_NAME,
  LONG_PERSON_NAME,
  onboardAdmin,
  seedDemo,
  suspendUser,
  updateProfile,
} from './support/data.js';
import {
  captureFormSheet,
  captureInvalidForm,
  captureOffline,
  captureQueryStates,
  captureSheet,
  captureText,
  goBack,
  tapButton,
  tapRadio,
} from './support/states.js';

test('verifier’s queues', async ({ openApp }) => {
  const verifier = await seedDemo('Kate Rewi');
  const admin = await onboardAdmin({ name: LONG_ORGANISATION_NAME, adminName: LONG_PERSON_NAME });
  const reviewPath = `/verification/users/${admin.id}`;
  await updateProfile(await createTeacher({ displayName: 'Ana Reid' }), {
    displayName: 'Ana Reid-Tautahi',
  });
  await attachDocument(
    await createTeacher({ displayName: 'Pita Moore', policeVetDate: EXPIRED_POLICE_VET_DATE }),
    'police_vet',
  );
  const page = await openApp(verifier);
  await captureText(page, '6-verifier/queue', 'Ravi Kumar');
  await captureOffline(page, '6-verifier/queue');

  await tapButton(page, 'Ravi Kumar');
  await captureText(page, '6-verifier/review', 'photo-id');
  await captureOffline(page, '6-verifier/review');
  await captureSheet(page, '6-verifier/review-document', 'Open Photo ID');
  await captureFormSheet(
    page,
    '6-verifier/review-reject-sheet',
    /^Reject$/,
    'Reject and send note',
  );
  await captureSheet(page, '6-verifier/review-note-sheet', 'Leave a note');
  await tapRadio(page, 'Pass Photo ID');
  await captureInvalidForm(
    page,
    '6-verifier/review-invalid',
    getControl(page, 'radio', 'Pass Police vetting'),
  );
  await tapButton(page, 'History');
  await captureText(page, '6-verifier/history', 'Applied to join');
  await captureOffline(page, '6-verifier/history');
  await goBack(page);
  await getTextbox(page, 'Reference').fill('PV-20417');
  await goBack(page);
  await captureText(page, '6-verifier/review-discard-sheet', 'Discard your changes?');
  await tapButton(page, 'Discard changes');

  await captureQueryStates(page, '6-verifier/review', reviewPath, () =>
    tapButton(page, LONG_PERSON_NAME),
  );
  await captureState(page, '6-verifier/review-admin');
  await captureQueryStates(page, '6-verifier/history', `${reviewPath}/audit`, () =>
    tapButton(page, 'History'),
  );
  await goBack(page);
  await goBack(page);

  await tapRadio(page, 'Renewals');
  await captureText(page, '6-verifier/queue-renewals', 'Pita Moore');
  await tapButton(page, 'Pita Moore');
  await captureText(page, '6-verifier/review-renewal', 'Police vetting renewal');
  await goBack(page);
  await tapRadio(page, 'Changes');
  await tapButton(page, 'Ana Reid');
  await captureText(page, '6-verifier/review-changes', 'Changed details');
  await goBack(page);

  await getTab(page, 'People').tap();
  await captureText(page, '6-verifier/people', 'Teachers and admins');
  await captureOffline(page, '6-verifier/people');
  await page.getByRole('searchbox').fill('Hana Walker');
  await tapButton(page, 'Hana Walker');
  await captureText(page, '6-verifier/review-verified', 'Passed');
  await captureSheet(page, '6-verifier/review-suspend-sheet', 'Suspend');
  await tapButton(page, 'Photo ID');
  await tapRadio(page, 'Fail Photo ID');
  await captureText(page, '6-verifier/review-fail-sheet', 'Fail and suspend');
  await captureOffline(page, '6-verifier/review-fail-sheet');
});

test('verifier with an empty queue', async ({ openApp }) => {
  const deletedTeacher = await createTeacher({ displayName: 'Tom Walsh' });
  await suspendUser(await createTeacher({ displayName: 'Ben Carter' }));
  const page = await openApp(await createVerifier({ displayName: 'Kate Rewi' }));
  await captureQueryStates(page, '6-verifier/queue', '/verification/users', () => page.reload());
  await captureState(page, '6-verifier/queue-empty');

  await captureQueryStates(page, '6-verifier/people', '/verification/users', () =>
    getTab(page, 'People').tap(),
  );
  await tapButton(page, 'Tom Walsh');
  await tapButton(page, 'History');
  await captureText(page, '6-verifier/history-empty', 'No history yet');
  await goBack(page);
  await goBack(page);
  await deleteAccount(deletedTeacher);
  await tapButton(page, 'Tom Walsh');
  await captureText(page, '6-verifier/review-unavailable', 'Nothing to review');
  await goBack(page);
  await tapButton(page, 'Ben Carter');
  await captureText(page, '6-verifier/review-suspended', 'Reinstate');
  await goBack(page);
  await page.getByRole('searchbox').fill('Zelda');
  await captureText(page, '6-verifier/people-no-matches', 'No matches');
  await getTab(page, 'Profile').tap();
  await captureText(page, '7-account/profile-verifier', 'Sign out');
});
