import { test } from '../support/fixtures.js';
import { expectEmail } from '../support/mail.js';
import { createAdmin, createTeacher, publishJob, readBody, server } from '../support/server.js';
import { captureVariants } from './support/captureState.js';
import {
  ACCOUNT_TEMPLATES,
  composeEmail,
  createApiClient,
  EmailLinks,
  inviteColleague,
  LONG_EMAIL,
  LONG_ORGANISATION_NAME,
  LONG_PERSON_NAME,
  MailService,
  TEMPLATES,
} from './support/data.js';

const getServerPath = (publicUrl) => publicUrl.replace(server.settings.PUBLIC_URL, '');

/** A page without the app, which loads `PUBLIC_URL` from this worker's server. */
async function openBlankPage(openApp) {
  const page = await openApp();
  await page.goto('about:blank');
  await page.route(`${server.settings.PUBLIC_URL}/**`, async (route) => {
    const { body, type } = await createApiClient().get(getServerPath(route.request().url()));
    await route.fulfill({ body, contentType: type });
  });
  return page;
}

async function captureHtml(page, name, html) {
  await page.setContent(html);
  await captureVariants(page, name);
}

const captureLastEmail = (page, name, email) =>
  captureHtml(page, `8-emails/${name}`, server.mailCatcher.listMessagesTo(email).at(-1).html);

test('notification emails', async ({ openApp }) => {
  const job = await publishJob(await createAdmin(), { hourlyRateCents: 3600 });
  const context = {
    recipient: {
      id: crypto.randomUUID(),
      email: LONG_EMAIL,
      verifierNote: 'Thanks for your patience.',
    },
    organisation: job.organisation,
    firstWorkDate: job.startDate,
    distanceKm: 1.2,
    teacherName: LONG_PERSON_NAME,
    application: { reason: 'Plans changed' },
    question: { text: 'Is lunch provided?', answer: 'Yes, you’re welcome to eat with us.' },
  };
  const page = await openBlankPage(openApp);

  for (const [template, { kind }] of Object.entries(TEMPLATES)) {
    const email = composeEmail(
      { ...context, template, kind, job: template in ACCOUNT_TEMPLATES ? null : job },
      server.app.get(EmailLinks),
    );
    await server.app.get(MailService).sendPooled(email);
    await captureLastEmail(page, template.replaceAll('_', '-'), LONG_EMAIL);
  }
});

test('sign-in and team emails', async ({ openApp }) => {
  const page = await openBlankPage(openApp);
  await readBody(createApiClient().post('/auth/request').send({ email: LONG_EMAIL }));
  await captureLastEmail(page, 'sign-in-code', LONG_EMAIL);

  await inviteColleague(
    await createAdmin({ organisation: { name: LONG_ORGANISATION_NAME } }),
    LONG_EMAIL,
  );
  await expectEmail({ email: LONG_EMAIL }, 'Join');
  await captureLastEmail(page, 'team-invitation', LONG_EMAIL);
});

test('pages that emails link to', async ({ openApp }) => {
  const { id } = await createTeacher();
  const unsubscribePath = getServerPath(server.app.get(EmailLinks).getUnsubscribeUrl(id));
  const api = createApiClient();
  const page = await openBlankPage(openApp);

  await captureHtml(page, '9-pages/open-app', (await api.get('/open')).text);
  await captureHtml(page, '9-pages/unsubscribe', (await api.get(unsubscribePath)).text);
  await captureHtml(page, '9-pages/unsubscribed', (await api.post(unsubscribePath)).text);
});
