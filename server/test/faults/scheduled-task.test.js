import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { Queue } from '../../src/tasks/queues.js';
import { TasksService } from '../../src/tasks/tasks.service.js';
import { publishJob } from '../support/jobs.js';
import { createAdmin } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';
import { startServerProcess } from './support/server-process.js';

const { name: QUEUE_NAME, cron: CRON } = Queue.SEND_JOB_REMINDERS;

setUpServer();

/** pg-boss schedules by real time, so a test that spans two minutes can see two occurrences. */
async function countRunsAndOccurrences() {
  const { rows } = await server.orm.execute(sql`
    select
      (sum(retry_count + 1) filter (where name = ${QUEUE_NAME}))::int as "runCount",
      (count(distinct singleton_on) filter (where singleton_key = ${QUEUE_NAME}))::int as "occurrenceCount"
    from pgboss.job
  `);
  return rows[0];
}

describe('a scheduled task', { timeout: 120_000 }, () => {
  it('runs once for each occurrence, with two processes', async () => {
    const admin = await createAdmin();
    await publishJob(admin);
    server.clock.advanceTime({ minutes: 30 });
    // A starting process checks the stored schedules at once, and its own only after 30 seconds.
    await server.app.get(TasksService).boss.schedule(QUEUE_NAME, CRON);
    const listReminders = () => server.mailCatcher.listMessagesTo(admin.email);

    const serverProcesses = await Promise.all([startServerProcess(), startServerProcess()]);
    await expect.poll(listReminders, { timeout: 60_000 }).not.toEqual([]);
    await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop('SIGTERM')));

    const { runCount, occurrenceCount } = await countRunsAndOccurrences();
    expect(runCount).toBeLessThanOrEqual(occurrenceCount);
    expect(listReminders()).toHaveLength(1);
  });
});
