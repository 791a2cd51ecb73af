import { TasksService } from '../../src/tasks/tasks.service.js';
import { server } from './test-server.js';

/** Runs the queue's tasks that are waiting, in the order that a worker would take them. */
async function runWaitingTasks(boss, queue, handler, failures) {
  let taskCount = 0;
  const fetchTask = async () => (await boss.fetch(queue.name, { ignoreStartAfter: true }))[0];
  for (let task = await fetchTask(); task; task = await fetchTask()) {
    taskCount += 1;
    try {
      await handler(task.data);
      await boss.complete(queue.name, task.id);
    } catch (error) {
      failures.push({ queue, task, error });
    }
  }
  return taskCount;
}

/**
 * Attempts every queued task once, and those that they enqueue, without waiting for a retry delay.
 * Returns the errors of the tasks that failed, which stay queued for the next call.
 */
export async function attemptQueuedTasks() {
  const { boss, handlersByQueue } = server.app.get(TasksService);
  const failures = [];
  let taskCount;
  do {
    taskCount = 0;
    for (const [queue, handler] of handlersByQueue) {
      taskCount += queue.cron ? 0 : await runWaitingTasks(boss, queue, handler, failures);
    }
  } while (taskCount > 0);
  for (const { queue, task } of failures) {
    await boss.fail(queue.name, task.id);
  }
  return failures.map(({ error }) => error);
}

/** As `attemptQueuedTasks`, for when no task should fail. */
export async function runQueuedTasks() {
  const [error] = await attemptQueuedTasks();
  if (error) {
    throw error;
  }
}

export const runScheduledTask = (queue) =>
  server.app.get(TasksService).handlersByQueue.get(queue)();
