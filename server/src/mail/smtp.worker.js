// The entry point of MailService's worker thread.
import { createTransport } from 'nodemailer';
import { workerData } from 'piscina';

// Below the task timeout, so that a stalled send fails before its task is run again.
const SMTP_TIMEOUT_MS = 10_000;

// One for each task worker that sends email, so that a message never waits behind another.
const SMTP_CONNECTION_COUNT = 20;

const options = {
  url: workerData.smtpUrl,
  connectionTimeout: SMTP_TIMEOUT_MS,
  greetingTimeout: SMTP_TIMEOUT_MS,
  socketTimeout: SMTP_TIMEOUT_MS,
  dnsTimeout: SMTP_TIMEOUT_MS,
};
const unpooledTransport = createTransport(options);
const pooledTransport = createTransport({
  ...options,
  pool: true,
  maxConnections: SMTP_CONNECTION_COUNT,
  // The task queue retries, after checking that the message is still true.
  maxRequeues: 0,
});

/** Returns a failure's codes as `failure`, because a thrown error loses them between threads. */
export default async function sendMessage({ message, isPooled }) {
  const transport = isPooled ? pooledTransport : unpooledTransport;
  try {
    await transport.sendMail(message);
    return { failure: null };
  } catch ({ code, command, responseCode }) {
    return { failure: { code, command, responseCode } };
  }
}
