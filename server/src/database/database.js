import { AsyncLocalStorage } from 'node:async_hooks';

import { Dependencies, Injectable } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import { DatabaseConnectionError, isDatabaseUnavailable } from '../common/database-errors.js';
import { LOGGER } from '../common/logger.js';
import { SETTINGS } from '../config/settings.js';
import { createPool } from './pool.js';

const MAX_CONNECTIONS = 16;

const createOrm = (client) => drizzle({ client, casing: 'snake_case' });

/** Every query made while `runInTransaction` awaits its callback is part of that transaction. */
@Injectable()
@Dependencies(SETTINGS, LOGGER)
export class Database {
  #transactionStorage = new AsyncLocalStorage();
  #pool;
  #poolOrm;

  constructor(settings, logger) {
    this.#pool = createPool(settings.DATABASE_URL, MAX_CONNECTIONS, logger);
    this.#poolOrm = createOrm(this.#pool);
  }

  get orm() {
    return this.#transactionStorage.getStore()?.orm ?? this.#poolOrm;
  }

  /** A nested call joins the outer transaction. */
  async runInTransaction(callback) {
    if (this.#transactionStorage.getStore()) {
      return callback();
    }
    const client = await this.#pool.connect().catch((error) => {
      throw new DatabaseConnectionError(error);
    });
    const commitListeners = [];
    let shouldDestroyClient = false;
    try {
      const result = await createOrm(client).transaction((orm) =>
        this.#transactionStorage.run({ client, orm, commitListeners }, callback),
      );
      commitListeners.forEach((listener) => listener());
      return result;
    } catch (error) {
      // If the rollback timed out too, the transaction is still open on this connection.
      shouldDestroyClient = isDatabaseUnavailable(error);
      throw error;
    } finally {
      client.release(shouldDestroyClient);
    }
  }

  /** Calls `listener` if the current transaction commits. */
  runAfterCommit(listener) {
    this.#transactionStorage.getStore().commitListeners.push(listener);
  }

  /** The interface through which pg-boss writes in the current transaction. */
  executeSql(text, values) {
    const { client } = this.#transactionStorage.getStore();
    return client.query(text, values).catch((error) => {
      throw new DrizzleQueryError(text, values, error);
    });
  }

  onApplicationShutdown() {
    return this.#pool.end();
  }
}
