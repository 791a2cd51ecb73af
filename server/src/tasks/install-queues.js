import PgBoss from 'pg-boss';

import { Queue } from './queues.js';

/** Migrates pg-boss's own schema, and creates or updates every queue. */
export async function installQueues(databaseUrl) {
  const boss = new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false });
  await boss.start();
  try {
    for (const { name, options } of Object.values(Queue)) {
      await boss.createQueue(name, { ...options });
      await boss.updateQueue(name, { ...options });
    }
  } finally {
    await boss.stop({ graceful: false });
  }
}
