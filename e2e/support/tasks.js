import { expect } from '@playwright/test';

import { Queue, server, TasksService } from './server.js';

const EVENT_QUEUE_NAMES = Object.values(Queue)
  .filter(({ cron }) => !cron)
  .map(({ name }) => name);

async function listUnfinishedTasks() {
  // One query for all queues, because a task can enqueue another in a different queue.
  const { rows } = await server.app
    .get(TasksService)
    .pool.query(`select name, state from pgboss.job where name = any($1) and state < 'completed'`, [
      EVENT_QUEUE_NAMES,
    ]);
  return rows;
}

/** Resolves once the workers have delivered every notification caused so far. */
export const waitForQueuedTasks = () => expect.poll(listUnfinishedTasks).toEqual([]);
