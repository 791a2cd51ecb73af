import { server } from '../../support/server.js';

// Dynamic imports, for the reason given in e2e/support/server.js.
const { seedDemoIfEmpty } = await import('../../../server/dev/seed/seed-demo.js');
const { createLogger } = await import('../../../server/src/common/logger.js');
const { createSession } = await import('../../../server/test/support/people.js');

export const { MailService } = await import('../../../server/src/mail/mail.service.js');
export const { ACCOUNT_TEMPLATES } =
  await import('../../../server/src/notifications/account-templates.js');
export const { composeEmail, TEMPLATES } =
  await import('../../../server/src/notifications/compose-message.js');
export const { EmailLinks } = await import('../../../server/src/notifications/email-links.js');
export const { createApiClient, readItems } =
  await import('../../../server/test/support/api-client.js');
export const { runAction } = await import('../../../server/test/support/applications.js');
export const { cancelJob } = await import('../../../server/test/support/jobs.js');
export const { attachDocument, deleteAccount, onboardAdmin, onboardTeacher, updateProfile } =
  await import('../../../server/test/support/onboarding.js');
export const { createColleague, createNewUser, createVerifier, setPreference } =
  await import('../../../server/test/support/people.js');
export const { askQuestion } = await import('../../../server/test/support/questions.js');
export const { inviteColleague } = await import('../../../server/test/support/team.js');
export const { recordCheck, recordDecision, suspendUser } =
  await import('../../../server/test/support/verification.js');

/** 60 characters. */
export const LONG_ORGANISATION_NAME =
  'Te Puna Reo o Ngā Kākano Whakatipuranga Early Learning Trust';
export const LONG_PERSON_NAME = 'Hinewehi Te Rangimārie Featherstone-Whitaker';
export const LONG_EMAIL = 'hinewehi.featherstone-whitaker@whakatipuranga.example.com';
export const EXPIRED_POLICE_VET_DATE = '2023-11-20';

/** Seeds the demo, and resolves to a session of the person named `displayName`. */
export async function seedDemo(displayName) {
  await seedDemoIfEmpty(server.settings, createLogger('error'), server.clock.getCurrentTime());
  // The seed's queued emails change no screen, and take long to send.
  await server.orm.execute('delete from pgboss.job');
  const { rows } = await server.orm.execute('select id, email, display_name as name from users');
  return createSession(rows.find(({ name }) => name === displayName));
}
