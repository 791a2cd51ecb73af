import { createAdapters } from './createAdapters';
import ImageViewer from './ImageViewer';
import { parseApiUrl } from './parseApiUrl';

/** @returns {import('../common/hooks/useServices').Services} */
export const createDeviceServices = () => ({
  ...createAdapters(parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowHttp: __DEV__ })),
  ImageViewer,
});
