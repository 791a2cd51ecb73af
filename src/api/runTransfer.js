import { REQUEST_TIMEOUT_MS } from './client';

class TransferTimeoutError extends Error {
  name = 'TransferTimeoutError';
  code = 'timeout';
}

/**
 * Runs an upload or download whose timeout restarts on progress, so that only a stalled one times
 * out. `startTransfer` receives `{ signal, restartTimeout }`.
 */
export const runTransfer = (startTransfer, abortController = new AbortController()) => {
  let timeoutId;

  return new Promise((resolve, reject) => {
    const restartTimeout = () => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => {
        reject(new TransferTimeoutError(`No progress within ${REQUEST_TIMEOUT_MS} ms`));
        abortController.abort();
      }, REQUEST_TIMEOUT_MS);
    };

    restartTimeout();
    startTransfer({ signal: abortController.signal, restartTimeout }).then(resolve, reject);
  }).finally(() => clearTimeout(timeoutId));
};
