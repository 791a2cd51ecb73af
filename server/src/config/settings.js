import { z } from 'zod';

export const SETTINGS = Symbol('SETTINGS');

export const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isHttpsOrLoopback(address) {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine(isHttpsOrLoopback, 'Expected an https:// URL')
    .overwrite((address) => address.replace(/\/+$/, '')),
  APP_SECRET: z.string().min(32),
  FILE_ENCRYPTION_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'Expected 64 hexadecimal digits'),
  FILE_STORAGE_DIRECTORY: z.string().min(1),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUST_PROXY: z.coerce
    .number('Expected the number of reverse proxies in front of the server')
    .int()
    .min(0)
    .default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

function parseEnvironment(schema, environment) {
  // `PORT=` means unset, where coercion would give 0 and so a random port.
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(entries));
  if (error) {
    throw new Error(`Invalid settings:\n${z.prettifyError(error)}`);
  }
  return data;
}

export const parseSettings = (environment) => parseEnvironment(settingsSchema, environment);

/** For commands that need the database and nothing else. */
export const parseDatabaseUrl = (environment) =>
  parseEnvironment(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
