import { Dependencies, Injectable } from '@nestjs/common';
import { Piscina } from 'piscina';

import { SETTINGS } from '../config/settings.js';
import { renderHtml, renderText } from './layout.js';

// Far above the number of task workers, so that a sign-in code never waits for a free slot.
const MAX_CONCURRENT_SENDS = 1000;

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
    this.from = settings.MAIL_FROM;
    this.publicUrl = settings.PUBLIC_URL;
    // MIME encoding and SMTP are half of a fan-out's CPU time, so they run off the API's event loop.
    this.smtpThread = new Piscina({
      filename: new URL('smtp.worker.js', import.meta.url).href,
      workerData: { smtpUrl: settings.SMTP_URL },
      minThreads: 1,
      maxThreads: 1,
      concurrentTasksPerWorker: MAX_CONCURRENT_SENDS,
      // Atomics would pause the idle thread, which must still handle its sockets' events.
      atomics: 'disabled',
    });
  }

  /** Sends on a connection of its own, for a caller who is waiting. */
  sendUnpooled(email) {
    return this.#sendEmail(email, { isPooled: false });
  }

  sendPooled(email) {
    return this.#sendEmail(email, { isPooled: true });
  }

  async #sendEmail({ to, subject, content, headers }, { isPooled }) {
    const message = {
      from: this.from,
      to,
      subject,
      headers,
      text: renderText(content),
      html: renderHtml(content, this.publicUrl),
    };
    const { failure } = await this.smtpThread.run({ message, isPooled });
    if (failure) {
      throw new MailError(failure);
    }
  }

  onApplicationShutdown() {
    return this.smtpThread.destroy();
  }
}
