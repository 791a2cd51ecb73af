import { promisify } from 'node:util';

import MailDev from 'maildev';

import { LOOPBACK_HOSTNAMES } from '../src/config/settings.js';

/** A remote `smtpUrl` means production settings, whose database must not get demo accounts. */
export function getInboxSmtpPort(smtpUrl) {
  const { hostname, port } = new URL(smtpUrl);
  if (!LOOPBACK_HOSTNAMES.includes(hostname)) {
    throw new Error(
      `SMTP_URL names ${hostname}, but development sends only to its own mail inbox.\n` +
        'Remove the production settings from server/.env and the environment.',
    );
  }
  return Number(port);
}

/** Starts MailDev on loopback, and returns a lookup of the latest sign-in code sent to an address. */
export async function startMailInbox({ smtpPort, webPort }) {
  const mailDev = new MailDev({
    ip: '127.0.0.1',
    smtp: smtpPort,
    web: webPort,
    hideExtensions: ['STARTTLS'],
    silent: true,
  });
  const codesByEmail = new Map();
  mailDev.on('new', ({ to, subject }) => {
    const code = subject.match(/^\d{6}\b/)?.[0];
    if (code) {
      codesByEmail.set(to[0].address, code);
    }
  });
  await promisify(mailDev.listen)();
  return (email) => codesByEmail.get(email);
}
