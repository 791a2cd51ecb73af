import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

import { readDevelopmentEnvironment } from './settings.js';

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs a statement on the `postgres` database of the server that `databaseUrl` names. */
async function executeMaintenanceSql(databaseUrl, text, values) {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}: ${error.message || error.code}\n` +
        'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/fantail in server/.env for a role that can create databases.',
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

function createDatabase(databaseUrl, templateName = 'template0') {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return executeMaintenanceSql(
    databaseUrl,
    `create database ${name} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl) {
  const { rowCount } = await executeMaintenanceSql(
    databaseUrl,
    'select from pg_database where datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  if (rowCount === 0) {
    await createDatabase(databaseUrl);
  }
}

/** Returns the URL of a new database on the development server: empty, or a copy of `templateUrl`. */
export async function createTemporaryDatabase(templateUrl) {
  const name = `fantail_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(readDevelopmentEnvironment().DATABASE_URL, name);
  await createDatabase(databaseUrl, templateUrl && getDatabaseName(templateUrl));
  return databaseUrl;
}

export function dropDatabase(databaseUrl) {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return executeMaintenanceSql(databaseUrl, `drop database ${name} with (force)`);
}
