import { apiClient, REQUEST_TIMEOUT_MS } from '../../../api/client';
import { UploadError } from '../UploadError';

export const filesApi = {
  /**
   * The timeout restarts on each progress event, so only a stalled upload times out.
   *
   * @returns {Promise<import('../../../api/schema').components['schemas']['File']>}
   */
  uploadFile: (form, { abortController, onProgress }) => {
    let timeoutId;

    return new Promise((resolve, reject) => {
      const restartTimeout = () => {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(() => {
          reject(new UploadError('timeout'));
          abortController.abort();
        }, REQUEST_TIMEOUT_MS);
      };

      restartTimeout();
      apiClient
        .post('/files', form, {
          timeout: 0,
          signal: abortController.signal,
          onUploadProgress: ({ progress = 0 }) => {
            restartTimeout();
            onProgress(progress);
          },
        })
        .then(resolve, reject);
    }).finally(() => clearTimeout(timeoutId));
  },
};
