import { Dependencies, Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';

import { SETTINGS } from '../config/settings.js';
import { renderHtml, renderText } from './layout.js';

// Below the task timeout, so that a stalled send fails before its task is run again.
const SMTP_TIMEOUT_MS = 10_000;

// One for each worker that sends email, so that a message never waits behind another in the pool.
const SMTP_CONNECTION_COUNT = 20;

const MESSAGE_COMMANDS = ['RCPT TO', 'DATA'];

/** Carries codes only, because the SMTP server's response quotes the address. */
class MailError extends Error {
  constructor({ code, command, responseCode }) {
    super(`SMTP send failed: code=${code} responseCode=${responseCode}`);
    this.code = [code, responseCode].filter(Boolean).join(' ');
    /** The server is up, and refused this recipient or message. */
    this.isMessageRefused = MESSAGE_COMMANDS.includes(command);
    this.isPermanent = this.isMessageRefused && responseCode >= 500;
  }
}

@Injectable()
@Dependencies(SETTINGS)
export class MailService {
  constructor(settings) {
    const options = {
      url: settings.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
      dnsTimeout: SMTP_TIMEOUT_MS,
    };
    this.from = settings.MAIL_FROM;
    this.publicUrl = settings.PUBLIC_URL;
    this.unpooledTransport = createTransport(options);
    this.pooledTransport = createTransport({
      ...options,
      pool: true,
      maxConnections: SMTP_CONNECTION_COUNT,
      // The task queue retries, after checking that the message is still true.
      maxRequeues: 0,
    });
  }

  /** Sends on a connection of its own, for a caller who is waiting. */
  sendUnpooled(email) {
    return this.#sendEmail(this.unpooledTransport, email);
  }

  sendPooled(email) {
    return this.#sendEmail(this.pooledTransport, email);
  }

  async #sendEmail(transport, { to, subject, content, headers }) {
    const message = {
      from: this.from,
      to,
      subject,
      headers,
      text: renderText(content),
      html: renderHtml(content, this.publicUrl),
    };
    await transport.sendMail(message).catch((error) => {
      throw new MailError(error);
    });
  }

  onApplicationShutdown() {
    this.pooledTransport.close();
  }
}
