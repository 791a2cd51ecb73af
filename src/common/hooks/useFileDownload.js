import { useServices } from './useServices';
import { useSessionToken } from './useSessionToken';

/** Returns a function that downloads the API's `path` as `fileName` and resolves its local URI. */
export const useFileDownload = () => {
  const { apiUrl, fileCache } = useServices();
  const token = useSessionToken();

  return (path, fileName) => fileCache.downloadFile({ url: `${apiUrl}${path}`, token, fileName });
};
