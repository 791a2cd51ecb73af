import { useQuery } from '@tanstack/react-query';

import { fileKeys } from '../../api/queryKeys';
import { useFileDownload } from './useFileDownload';

/** Downloads an uploaded file. `data` is its local URI, and a null `fileId` disables the query. */
export const useLocalFile = (fileId, fileName) => {
  const downloadFile = useFileDownload();

  return useQuery({
    queryKey: fileKeys.detail(fileId),
    queryFn: () => downloadFile(`/files/${fileId}`, fileName),
    enabled: Boolean(fileId),
    staleTime: Infinity,
  });
};
