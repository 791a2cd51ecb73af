import { Dependencies, Injectable } from '@nestjs/common';
import PgBoss from 'pg-boss';

import { DEFAULT_TIME_ZONE } from '../common/dates.js';
import { describeError, LOGGER } from '../common/logger.js';
import { SETTINGS } from '../config/settings.js';
import { Database } from '../database/database.js';
import { createPool } from '../database/pool.js';
import { MAINTENANCE_INTERVAL_SECONDS } from './queues.js';

const MAX_CONNECTIONS = 4;
const SHUTDOWN_TIMEOUT_MS = 15_000;

@Injectable()
@Dependencies(SETTINGS, Database, LOGGER)
export class TasksService {
  handlersByQueue = new Map();
  #workerIdsByQueue = new Map();

  constructor(settings, database, logger) {
    this.database = database;
    this.logger = logger;
    this.pool = createPool(settings.DATABASE_URL, MAX_CONNECTIONS, logger);
    this.boss = new PgBoss({
      db: { executeSql: (text, values) => this.pool.query(text, values) },
      migrate: false,
      maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
      archiveCompletedAfterSeconds: 600,
      deleteAfterDays: 2,
    });
    this.boss.on('error', (error) => logger.error({ error }, 'Task queue error'));
  }

  registerHandler(queue, handler) {
    this.handlersByQueue.set(queue, handler);
  }

  enqueueTask(queue, data) {
    return this.enqueueTasks(queue, [{ data }]);
  }

  /**
   * Enqueues in the current transaction. `data` holds ids only, and a higher `priority` runs first.
   *
   * @param {{ data: object, priority?: number }[]} tasks
   */
  async enqueueTasks(queue, tasks) {
    if (tasks.length === 0) {
      return;
    }
    await this.boss.insert(
      tasks.map((task) => ({ name: queue.name, ...task })),
      { db: this.database },
    );
    this.database.runAfterCommit(() =>
      this.#workerIdsByQueue.get(queue)?.forEach((workerId) => this.boss.notifyWorker(workerId)),
    );
  }

  async startWorkers() {
    await this.boss.start();
    for (const [queue, handler] of this.handlersByQueue) {
      const workerIds = await Promise.all(
        Array.from({ length: queue.workerCount }, () => this.#startWorker(queue, handler)),
      );
      this.#workerIdsByQueue.set(queue, workerIds);
      if (queue.cron) {
        await this.boss.schedule(queue.name, queue.cron, {}, { tz: DEFAULT_TIME_ZONE });
      }
    }
  }

  async #startWorker({ name, pollingIntervalSeconds }, handler) {
    const workerId = await this.boss.work(name, { pollingIntervalSeconds }, async ([task]) => {
      // Fetch the next task straight after this one instead of waiting for the polling interval.
      this.boss.notifyWorker(workerId);
      try {
        await handler(task.data);
      } catch (error) {
        this.logger.error({ error, queue: name, taskId: task.id }, 'Task failed');
        // pg-boss stores what is thrown, so it must hold no personal data.
        throw describeError(error);
      }
    });
    return workerId;
  }

  /** Runs before the sockets, the mail transport and the database that tasks use are closed. */
  onModuleDestroy() {
    return this.boss.stop({ timeout: SHUTDOWN_TIMEOUT_MS });
  }

  onApplicationShutdown() {
    return this.pool.end();
  }
}
