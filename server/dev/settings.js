import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseEnv } from 'node:util';

const ENV_FILE = new URL('../.env', import.meta.url);

const DEVELOPMENT_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/fantail',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_INBOX_PORT: '1080',
  MAIL_FROM: 'Fantail <kiaora@example.com>',
  PUBLIC_URL: 'http://localhost:3000',
  APP_SECRET: 'development-only-secret-that-protects-nothing',
  FILE_ENCRYPTION_KEY: '0'.repeat(64),
  FILE_STORAGE_DIRECTORY: fileURLToPath(new URL('../.storage', import.meta.url)),
  // A phone on the same network must reach the API.
  HOST: '0.0.0.0',
  LOG_LEVEL: 'warn',
};

/** The process's environment, over `server/.env`, over the development defaults. */
export const readDevelopmentEnvironment = () => ({
  ...DEVELOPMENT_DEFAULTS,
  ...(existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {}),
  ...process.env,
});
