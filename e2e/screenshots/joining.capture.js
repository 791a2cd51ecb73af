import { getButton, getControl, getTextbox, openNextStep } from '../support/controls.js';
import { test } from '../support/fixtures.js';
import {
  chooseRole,
  chooseSuburb,
  submitWithConsent,
  uploadDocument,
} from '../support/joiningScreens.js';
import { createAdmin, createTeacher } from '../support/server.js';
import { captureState } from './support/captureState.js';
import {
  createNewUser,
  createVerifier,
  inviteColleague,
  LONG_ORGANISATION_NAME,
  onboardTeacher,
  recordCheck,
  recordDecision,
  suspendUser,
} from './support/data.js';
import {
  captureInvalidForm,
  captureLocalSheet,
  captureOffline,
  captureText,
  goBack,
  tapButton,
} from './support/states.js';

async function captureStep(page, name, submitLabel = 'Next') {
  await captureText(page, name, submitLabel);
  await captureInvalidForm(page, `${name}-invalid`, getButton(page, submitLabel));
}

test('teacher onboarding', async ({ openApp }) => {
  const page = await openApp(await createNewUser());
  await captureText(page, '2-joining/role', 'What brings you');
  await chooseRole(page, 'I’m a teacher');
  await captureStep(page, '2-joining/teacher-1-details');
  await getTextbox(page, 'Full name').fill('Mere Paki');
  await getTextbox(page, 'Phone').fill('021 123 4567');

  await openNextStep(page, 'What do you teach?');
  await captureStep(page, '2-joining/teacher-2-teaching');
  await getControl(page, 'checkbox', 'Early childhood').tap();
  await getControl(page, 'radio', 'Unqualified').tap();

  await openNextStep(page, 'Where and when can you work?');
  await captureStep(page, '2-joining/teacher-3-area');
  await captureOffline(page, '2-joining/teacher-3-area');
  await getControl(page, 'searchbox', 'Home suburb').fill('mount');
  await captureText(page, '2-joining/teacher-3-area-results', /^Mount /);
  await chooseSuburb(page, 'Home suburb', 'Ponsonby');

  await openNextStep(page, 'Let’s get you verified');
  await captureLocalSheet(page, '2-joining/teacher-4-checks-source-sheet', 'Photo ID, Add');
  await captureStep(page, '2-joining/teacher-4-checks', 'Submit');
  await uploadDocument(page, 'Photo ID', 'passport.pdf');
  await captureOffline(page, '2-joining/teacher-4-checks-uploaded');

  await submitWithConsent(page);
  await captureState(page, '2-joining/status-pending-document-needed');
});

test('provider onboarding', async ({ openApp }) => {
  const page = await openApp(await createNewUser());
  await chooseRole(page, 'I’m a provider');
  await captureStep(page, '2-joining/provider-1-organisation');
  await getTextbox(page, 'Organisation name').fill(LONG_ORGANISATION_NAME);
  await getControl(page, 'radio', 'Early learning service').tap();
  await getTextbox(page, 'Licence or Ministry number').fill('45678');

  await openNextStep(page, 'Where will relievers find you?');
  await captureStep(page, '2-joining/provider-2-address');
  await chooseSuburb(page, 'Suburb', 'Grey Lynn');
  await getTextbox(page, 'Street address').fill('14 Kōwhai Lane, Grey Lynn');

  await openNextStep(page, 'A little about you');
  await captureStep(page, '2-joining/provider-3-details');
  await getTextbox(page, 'Full name').fill('Hana Walker');
  await getTextbox(page, 'Your role').fill('Centre manager');
  await getTextbox(page, 'Phone').fill('09 555 0123');

  await openNextStep(page, 'Let’s get you verified');
  await captureState(page, '2-joining/provider-4-checks');
});

test('colleague onboarding', async ({ openApp }) => {
  const user = await createNewUser();
  await inviteColleague(
    await createAdmin({ organisation: { name: LONG_ORGANISATION_NAME } }),
    user.email,
  );
  const page = await openApp(user);
  await captureText(page, '2-joining/role-invited', 'What brings you');
  await chooseRole(page, `Join ${LONG_ORGANISATION_NAME}`);
  await captureText(page, '2-joining/colleague-1-details', 'A little about you');
});

test('pending and rejected', async ({ openApp }) => {
  const verifier = await createVerifier();
  const teacher = await onboardTeacher();
  await recordCheck(verifier, teacher, 'id');
  await recordDecision(verifier, teacher, 'note', {
    note: 'Your ID is all good. We’re confirming your vetting reference.',
  });
  const page = await openApp(teacher);
  await captureText(page, '2-joining/status-pending', 'We’re checking your details');
  await captureOffline(page, '2-joining/status-pending');
  await tapButton(page, 'Edit my details');
  await captureText(page, '2-joining/details', 'Our team sees your changes');
  await goBack(page);
  await getButton(page, 'Account').tap();
  await captureText(page, '2-joining/account', 'Signed in as');
  await goBack(page);

  await recordCheck(verifier, teacher, 'police_vet', { result: 'fail' });
  await recordDecision(verifier, teacher, 'reject', {
    note: 'Your vetting result is too blurry to read. Please add it again.',
  });
  await captureText(page, '2-joining/status-rejected', 'We couldn’t verify you yet');
  await captureOffline(page, '2-joining/status-rejected');
});

test('suspended', async ({ openApp }) => {
  const teacher = await createTeacher();
  await suspendUser(teacher);
  await captureText(await openApp(teacher), '2-joining/status-suspended', 'is suspended');
});
