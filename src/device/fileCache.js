import { viewDocument } from '@react-native-documents/viewer';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { runTransfer } from '../api/runTransfer';

const DOWNLOAD_DIRECTORY_NAME = 'Downloads';

// Where the Expo modules of the same names write their copies of picked files.
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

const sanitiseFileName = (fileName) => fileName.replace(/[/\\:*?"<>|#%[\]^]/g, '-');

export const fileCache = {
  /** On a status outside 2xx, `downloadFileAsync` rejects before it writes the file. */
  downloadFile: async ({ url, token, fileName }) => {
    // One directory per download, so that concurrent downloads can share a `fileName`.
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });

    const file = new File(directory, sanitiseFileName(fileName));
    await runTransfer(({ signal, restartTimeout }) =>
      File.downloadFileAsync(url, file, {
        headers: { Authorization: `Bearer ${token}` },
        signal,
        onProgress: restartTimeout,
      }),
    );
    return file.uri;
  },

  openPdf: async (localUri) => {
    await viewDocument({ uri: localUri, mimeType: 'application/pdf' });
  },

  shareCsv: (localUri) =>
    shareAsync(localUri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),

  shareJson: (localUri) =>
    shareAsync(localUri, { mimeType: 'application/json', UTI: 'public.json' }),

  deleteFiles: async () => {
    [DOWNLOAD_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]
      .map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
  },
};
