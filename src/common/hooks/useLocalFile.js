import { useQuery } from '@tanstack/react-query';

import { fileKeys } from '../../api/queryKeys';
import { useServices } from './useServices';
import { useSessionToken } from './useSessionToken';

/** Downloads an uploaded file. `data` is its local URI, and a null `fileId` disables the query. */
export const useLocalFile = (fileId, fileName) => {
  const { apiUrl, fileCache } = useServices();
  const token = useSessionToken();

  return useQuery({
    queryKey: fileKeys.detail(fileId),
    queryFn: () => fileCache.downloadFile({ url: `${apiUrl}/files/${fileId}`, token, fileName }),
    enabled: Boolean(fileId),
    staleTime: Infinity,
  });
};
