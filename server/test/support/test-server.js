import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { FakeClock } from '../../dev/fake-clock.js';
import { FakePushGateway } from '../../dev/fake-push.gateway.js';
import { readDevelopmentEnvironment } from '../../dev/settings.js';
import { createLogger } from '../../src/common/logger.js';
import { parseSettings } from '../../src/config/settings.js';
import { createApp } from '../../src/create-app.js';
import { Database } from '../../src/database/database.js';
import { PUSH_GATEWAY } from '../../src/notifications/push.gateway.js';
import { MailCatcher } from './mail-catcher.js';

/** Thursday, 6:15 am in Auckland, when it is still Wednesday in UTC. */
export const START_TIME = '2027-02-04T06:15:00+13:00';

// Children before parents. Deleting a few rows is much faster than TRUNCATE.
const TABLE_NAMES =
  `pgboss.job notifications questions applications shortlist_entries job_shifts jobs
  audit_entries verification_docs teacher_preferences team_invitations provider_admins organisations
  availability_overrides teacher_profiles files sign_in_challenges sessions users`.split(/\s+/);

/** The application on its own database, file store and SMTP catcher. Its workers are not started. */
class TestServer {
  clock = new FakeClock(START_TIME);
  logLines = [];

  async start(templateUrl, { PushGateway = FakePushGateway, configureApp } = {}) {
    this.mailCatcher = new MailCatcher();
    await this.mailCatcher.start();
    this.settings = parseSettings({
      ...readDevelopmentEnvironment(),
      DATABASE_URL: await createTemporaryDatabase(templateUrl),
      SMTP_URL: this.mailCatcher.url,
      PUBLIC_URL: 'https://fantail.example.com',
      FILE_STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'fantail-files-')),
      TRUST_PROXY: '1',
    });
    const logger = createLogger('info', { write: (line) => this.logLines.push(line) });
    this.app = await createApp({ settings: this.settings, logger, clock: this.clock, PushGateway });
    configureApp?.(this.app);
    await this.app.listen(0, '127.0.0.1');
    this.url = await this.app.getUrl();
    this.orm = this.app.get(Database).orm;
    this.pushGateway = this.app.get(PUSH_GATEWAY);
    // Test files in one worker share this object, so the last one's state is still in it.
    this.#resetFakes();
  }

  async reset() {
    await this.orm.execute(TABLE_NAMES.map((name) => `delete from ${name};`).join(''));
    await this.#deleteStoredFiles();
    this.#resetFakes();
  }

  #resetFakes() {
    this.clock.setTime(START_TIME);
    this.mailCatcher.messages = [];
    this.mailCatcher.refusals.clear();
    this.pushGateway.sentMessages = [];
    this.pushGateway.shouldFail = false;
    this.logLines = [];
  }

  async stop() {
    await this.app.close();
    await this.mailCatcher.stop();
    await dropDatabase(this.settings.DATABASE_URL);
    await this.#deleteStoredFiles();
  }

  #deleteStoredFiles() {
    return rm(this.settings.FILE_STORAGE_DIRECTORY, { recursive: true, force: true });
  }
}

export const server = new TestServer();
