import { apiClient } from '../../../api/client';
import { runTransfer } from '../../../api/runTransfer';

export const filesApi = {
  /** @returns {Promise<import('../../../api/schema').components['schemas']['File']>} */
  uploadFile: (form, { abortController, onProgress }) => {
    const postForm = ({ signal, restartTimeout }) =>
      apiClient.post('/files', form, {
        timeout: 0,
        signal,
        onUploadProgress: ({ progress = 0 }) => {
          restartTimeout();
          onProgress(progress);
        },
      });

    return runTransfer(postForm, abortController);
  },
};
