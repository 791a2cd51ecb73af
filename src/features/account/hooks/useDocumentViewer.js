import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileDownload } from '../../../common/hooks/useFileDownload';
import { useServices } from '../../../common/hooks/useServices';
import { showToast } from '../../../common/utils/toast';
import { getCacheFileName, isImageFile } from '../files';

/** `openDocument(file)` takes an API `File`. Render `viewer`, which displays an opened image. */
export const useDocumentViewer = () => {
  const { t } = useTranslation();
  const { fileCache, ImageViewer } = useServices();
  const downloadFile = useFileDownload();
  const [imageUri, setImageUri] = useState(null);

  const { mutate, isPending } = useMutation({
    mutationFn: async (file) => {
      const uri = await downloadFile(`/files/${file.id}`, getCacheFileName(file));
      if (isImageFile(file)) setImageUri(uri);
      else await fileCache.openPdf(uri);
    },
    onError: () => showToast({ tone: 'danger', message: t('account.documents.openFailed') }),
    meta: { showsErrorInline: true },
  });

  return {
    openDocument: (file) => mutate(file),
    isOpening: isPending,
    viewer: imageUri && <ImageViewer uri={imageUri} onClose={() => setImageUri(null)} />,
  };
};
