import { runCommand } from '../src/commands/run-command.js';
import { Clock } from '../src/common/clock.js';
import { createLogger } from '../src/common/logger.js';
import { parseSettings } from '../src/config/settings.js';
import { createApp } from '../src/create-app.js';
import { migrateDatabase } from '../src/migrate-database.js';
import { SocketPushGateway } from '../src/realtime/socket-push.gateway.js';
import { startApp } from '../src/start-app.js';
import { createDatabaseIfMissing } from './databases.js';
import { addDemoRoutes, allowBrowserPreview } from './demo-routes.js';
import { getInboxSmtpPort, startMailInbox } from './mail-inbox.js';
import { DEMO_ACCOUNTS } from './seed/demo-people.js';
import { seedDemoIfEmpty } from './seed/seed-demo.js';
import { readDevelopmentEnvironment } from './settings.js';

function printSummary({ HOST, PORT }, inboxPort) {
  console.log(`API:        http://localhost:${PORT}`);
  console.log(`Mail inbox: http://localhost:${inboxPort}`);
  console.log('Demo accounts (tap "Demo accounts" in the app, or read the code in the inbox):');
  for (const { email, description } of DEMO_ACCOUNTS) {
    console.log(`  ${email.padEnd(26)}${description}`);
  }
  if (HOST === '0.0.0.0') {
    console.log('Anyone on your network can use these accounts, so upload no real documents.');
    console.log('HOST=127.0.0.1 in server/.env keeps the API to this computer.');
  }
}

await runCommand(async () => {
  const environment = readDevelopmentEnvironment();
  const settings = parseSettings(environment);
  const smtpPort = getInboxSmtpPort(settings.SMTP_URL);
  const logger = createLogger(settings.LOG_LEVEL);
  const clock = new Clock();

  await createDatabaseIfMissing(settings.DATABASE_URL);
  await migrateDatabase(settings.DATABASE_URL);
  await seedDemoIfEmpty(settings, logger, clock.getCurrentTime());

  const webPort = Number(environment.MAIL_INBOX_PORT);
  const findSignInCode = await startMailInbox({ smtpPort, webPort });
  const app = await createApp({ settings, logger, clock, PushGateway: SocketPushGateway });
  allowBrowserPreview(app);
  addDemoRoutes(app, findSignInCode);
  await startApp(app);
  printSummary(settings, webPort);
});
