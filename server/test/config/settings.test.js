import { expect, it } from 'vitest';

import { parseDatabaseUrl, parseSettings } from '../../src/config/settings.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://fantail:password@localhost:5432/fantail',
  SMTP_URL: 'smtps://user:password@smtp.example.com:465',
  MAIL_FROM: 'Fantail <kiaora@example.com>',
  PUBLIC_URL: 'https://fantail.example.com',
  APP_SECRET: 's'.repeat(32),
  FILE_ENCRYPTION_KEY: 'aB'.repeat(32),
  FILE_STORAGE_DIRECTORY: '/var/lib/fantail/files',
};
const DEFAULT_SETTINGS = { HOST: '127.0.0.1', PORT: 3000, TRUST_PROXY: 0 };

const parseWith = (values) => parseSettings({ ...REQUIRED_SETTINGS, ...values });

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseWith({})).toMatchObject(DEFAULT_SETTINGS);
});

it('treats an empty optional setting as unset', () => {
  expect(parseWith({ HOST: '', PORT: '', TRUST_PROXY: '' })).toMatchObject(DEFAULT_SETTINGS);
});

it.each(Object.keys(REQUIRED_SETTINGS))('names %s when it is missing', (name) => {
  expect(() => parseWith({ [name]: undefined })).toThrow(name);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/fantail'],
  ['SMTP_URL', 'smtp.example.com'],
  ['MAIL_FROM', 'Fantail'],
  ['PUBLIC_URL', 'fantail.example.com'],
  ['PUBLIC_URL', 'http://fantail.example.com'],
  ['APP_SECRET', 'short'],
  ['FILE_ENCRYPTION_KEY', 'abc123'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(name);
});

it('reports every invalid setting at once', () => {
  expect(() => parseWith({ SMTP_URL: '', APP_SECRET: '' })).toThrow(/SMTP_URL.+APP_SECRET/s);
});

it('does not quote an invalid secret', () => {
  expect(() => parseWith({ APP_SECRET: 'hunter2' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});

it('removes the trailing slash of PUBLIC_URL', () => {
  const settings = parseWith({ PUBLIC_URL: 'https://fantail.example.com/' });

  expect(settings.PUBLIC_URL).toBe('https://fantail.example.com');
});

it('reads DATABASE_URL without the other settings', () => {
  const { DATABASE_URL } = REQUIRED_SETTINGS;

  expect(parseDatabaseUrl({ DATABASE_URL })).toBe(DATABASE_URL);
});
