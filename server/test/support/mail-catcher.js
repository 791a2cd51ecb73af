import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives, parsed by mailparser. */
export class MailCatcher {
  messages = [];
  /** Maps an address to the SMTP status code with which it is refused. */
  refusals = new Map();
  port = 0;

  get url() {
    return `smtp://127.0.0.1:${this.port}`;
  }

  /** Starts on a free port, and on the same port again after `stop`. */
  async start() {
    this.smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, callback) => {
        const responseCode = this.refusals.get(address);
        callback(
          responseCode && Object.assign(new Error(`${address} is refused`), { responseCode }),
        );
      },
      onData: (stream, _session, callback) => {
        simpleParser(stream).then((message) => {
          this.messages.push(message);
          callback();
        }, callback);
      },
    });
    // A sender that is killed resets its connections, which is no failure of the catcher.
    this.smtpServer.on('error', () => {});
    const listener = this.smtpServer.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    this.port = listener.address().port;
  }

  stop() {
    return new Promise((resolve) => this.smtpServer.close(resolve));
  }

  listMessagesTo(email) {
    return this.messages.filter(({ to }) => to.text === email);
  }

  findSignInCode(email) {
    return this.listMessagesTo(email)
      .map(({ subject }) => subject.match(/^\d{6}\b/)?.[0])
      .findLast(Boolean);
  }
}
