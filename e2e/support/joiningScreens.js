import { expect } from '@playwright/test';

import {
  getButton,
  getControl,
  getHeading,
  getTextbox,
  openNextStep,
  pickDate,
} from './controls.js';
import { createVerifier, Database, server } from './server.js';
import { signIn } from './signIn.js';

const PDF_CONTENT = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);

export async function chooseRole(page, title) {
  await getControl(page, 'radio', title).tap();
  await getButton(page, 'Continue').tap();
}

export async function chooseSuburb(page, label, suburb) {
  await getControl(page, 'searchbox', label).fill(suburb.toLowerCase());
  await getButton(page, new RegExp(`^${suburb},`)).tap();
}

export async function uploadDocument(page, label, fileName) {
  await getButton(page, `${label}, Add a photo or file`).tap();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(getControl(page, 'dialog', label), 'Choose a file').tap(),
  ]);
  await fileChooser.setFiles({ name: fileName, mimeType: 'application/pdf', buffer: PDF_CONTENT });
  await expect(getButton(page, `View ${fileName}`)).toBeVisible();
}

export async function submitWithConsent(page) {
  await page.getByRole('checkbox', { name: 'I consent' }).tap();
  await getButton(page, 'Submit').tap();
  await expect(getHeading(page, 'We’re checking your details')).toBeVisible();
}

async function completeAdminSteps(page, displayName) {
  await getTextbox(page, 'Full name').fill(displayName);
  await getTextbox(page, 'Your role').fill('Centre manager');
  await getTextbox(page, 'Phone').fill('(09) 555-0123');
  await openNextStep(page, 'Let’s get you verified');
  await uploadDocument(page, 'Photo ID', 'passport.pdf');
  await submitWithConsent(page);
}

// Each `signUp…` goes from Welcome to Pending.

/** An unqualified early childhood teacher in Ponsonby. */
export async function signUpTeacher(page, { email, displayName }) {
  await signIn(page, { email });
  await chooseRole(page, 'I’m a teacher');
  await getTextbox(page, 'Full name').fill(displayName);
  await getTextbox(page, 'Phone').fill('021 123 4567');
  await openNextStep(page, 'What do you teach?');
  await getControl(page, 'checkbox', 'Early childhood').tap();
  await getControl(page, 'radio', 'Unqualified').tap();
  await openNextStep(page, 'Where and when can you work?');
  await chooseSuburb(page, 'Home suburb', 'Ponsonby');
  await openNextStep(page, 'Let’s get you verified');
  await uploadDocument(page, 'Photo ID', 'passport.pdf');
  await uploadDocument(page, 'Police vetting result', 'vetting.pdf');
  await submitWithConsent(page);
}

/** The first admin of a centre in Grey Lynn. */
export async function signUpProvider(page, { email, displayName, organisationName }) {
  await signIn(page, { email });
  await chooseRole(page, 'I’m a provider');
  await getTextbox(page, 'Organisation name').fill(organisationName);
  await getControl(page, 'radio', 'Early learning service').tap();
  await getTextbox(page, 'Licence or Ministry number').fill('45678');
  await openNextStep(page, 'Where will relievers find you?');
  await chooseSuburb(page, 'Suburb', 'Grey Lynn');
  await getTextbox(page, 'Street address').fill('14 Kōwhai Lane, Grey Lynn');
  await openNextStep(page, 'A little about you');
  await completeAdminSteps(page, displayName);
}

export async function signUpColleague(page, { email, displayName, organisationName }) {
  await signIn(page, { email });
  await chooseRole(page, `Join ${organisationName}`);
  await completeAdminSteps(page, displayName);
}

/** Creates a verifier as the `verifier:create` command does, and goes from Welcome to the queue. */
export async function signInAsNewVerifier(page) {
  const now = server.clock.getCurrentTime();
  const email = await createVerifier(server.app.get(Database), 'verifier@example.com', now);
  await signIn(page, { email });
}

export const openReview = (page, { displayName }) =>
  page.getByRole('button', { name: displayName }).tap();

/** Starts on Review. */
export async function passIdAndPoliceVet(page) {
  await getControl(page, 'radio', 'Pass Photo ID').tap();
  await getTextbox(page, 'Reference').fill('PV-20417');
  await pickDate(page, 'Date of result', '2027-01-20');
  await getControl(page, 'radio', 'Pass Police vetting').tap();
}

/** Starts and ends on the queue. */
export async function verifyPerson(page, person) {
  await openReview(page, person);
  await passIdAndPoliceVet(page);
  await getButton(page, 'Approve').tap();
  await expect(getHeading(page, 'Verification')).toBeVisible();
}
