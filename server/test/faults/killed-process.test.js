import { describe, expect, it, vi } from 'vitest';

import { MAINTENANCE_INTERVAL_SECONDS, Queue } from '../../src/tasks/queues.js';
import { publishJob } from '../support/jobs.js';
import { createAdmin, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';
import { startServerProcess } from './support/server-process.js';

// More batches than one process has workers, so that some are still queued when it is killed.
const TEACHER_COUNT = 200;

setUpServer();

/** After `messageCount` messages, the catcher keeps each message but never replies to its sender. */
function withholdSmtpRepliesAfter(messageCount) {
  const { smtpServer, messages } = server.mailCatcher;
  const receiveMessage = smtpServer.onData;
  const inFlightAddresses = [];
  const spy = vi.spyOn(smtpServer, 'onData').mockImplementation((stream, session, sendReply) =>
    receiveMessage(stream, session, () => {
      if (messages.length > messageCount) {
        inFlightAddresses.push(session.envelope.rcptTo[0].address);
      } else {
        sendReply();
      }
    }),
  );
  return { inFlightAddresses, restoreReplies: () => spy.mockRestore() };
}

const ageActiveTasks = () =>
  server.orm.execute(
    "update pgboss.job set started_on = started_on - expire_in where state = 'active'",
  );

async function countUnfinishedDeliveryTasks() {
  const { rowCount } = await server.orm.execute(
    `select from pgboss.job where name = '${Queue.DELIVER_BULK.name}' and state <> 'completed'`,
  );
  return rowCount;
}

describe('a process killed during a fan-out', { timeout: 180_000 }, () => {
  it('loses no email, and repeats only those in flight', async () => {
    const teachers = await Promise.all(
      Array.from({ length: TEACHER_COUNT }, () => createTeacher()),
    );
    const { inFlightAddresses, restoreReplies } = withholdSmtpRepliesAfter(30);
    const serverProcess = await startServerProcess();
    await publishJob(serverProcess.bindUser(await createAdmin()));
    await expect.poll(() => inFlightAddresses).toHaveLength(Queue.DELIVER_BULK.workerCount);

    await serverProcess.stop('SIGKILL');
    restoreReplies();
    await ageActiveTasks();
    await startServerProcess();
    await expect.poll(countUnfinishedDeliveryTasks, { timeout: 90_000 }).toBe(0);

    const recipients = server.mailCatcher.messages.map(({ to }) => to.text);
    const expectedRecipients = [...teachers.map(({ email }) => email), ...inFlightAddresses];
    expect(recipients.toSorted()).toEqual(expectedRecipients.toSorted());
  });

  it.each(Object.values(Queue).filter(({ cron }) => !cron))(
    'has its $name tasks retried within two minutes',
    ({ options, pollingIntervalSeconds }) => {
      // pg-boss skips a maintenance pass that comes early, and jitter can double the retry delay.
      const maxDelaySeconds =
        options.expireInSeconds +
        2 * MAINTENANCE_INTERVAL_SECONDS +
        2 * options.retryDelay +
        pollingIntervalSeconds;

      expect(maxDelaySeconds).toBeLessThan(120);
    },
  );
});
