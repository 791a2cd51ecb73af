import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { fileKeys } from '../../../api/queryKeys';
import { useServices } from '../../../common/hooks/useServices';
import { filesApi } from '../api/filesApi';
import { UploadError } from '../UploadError';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const UPLOAD_MUTATION_KEY = ['upload'];
const RETRYABLE_CODES = ['network_error', 'timeout', 'rate_limited'];

export const useIsUploading = () => useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;

/** `pickFile` takes the name of a `filePicker` method. `onUploaded` receives the API's `File`. */
export const useUpload = (onUploaded) => {
  const { filePicker } = useServices();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);

  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async ({ localFile, abortController }) => {
      const form = await filePicker.createUploadForm(localFile);
      return filesApi.uploadFile(form, { abortController, onProgress: setProgress });
    },
    onSuccess: (file, { localFile }) => {
      queryClient.setQueryData(fileKeys.detail(file.id), localFile.uri);
      onUploaded(file);
    },
    meta: { showsErrorInline: true },
  });

  const startUpload = (localFile) => {
    setProgress(0);
    upload.mutate({ localFile, abortController: new AbortController() });
  };

  const pick = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async (pickerMethod) => {
      const { status, file } = await filePicker[pickerMethod]().catch(() => {
        throw new UploadError('file_undecodable');
      });
      if (status === 'cancelled') return;
      if (status !== 'picked') throw new UploadError(`camera_${status}`);
      if (file.size === 0) throw new UploadError('file_empty');
      if (file.size > MAX_FILE_BYTES) throw new UploadError('payload_too_large');
      startUpload(file);
    },
    onMutate: () => upload.reset(),
    meta: { showsErrorInline: true },
  });

  const cancelUpload = () => {
    upload.variables.abortController.abort();
    upload.reset();
  };

  return {
    pickFile: pick.mutate,
    retryUpload: () => startUpload(upload.variables.localFile),
    cancelUpload,
    isPicking: pick.isPending,
    uploadingFile: upload.isPending ? upload.variables.localFile : null,
    progress,
    error: pick.error ?? upload.error,
    canRetry: RETRYABLE_CODES.includes(upload.error?.code) || upload.error?.statusCode >= 500,
  };
};
