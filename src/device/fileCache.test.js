import { viewDocument } from '@react-native-documents/viewer';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileCache } from './fileCache';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));
jest.mock('expo-sharing');

const downloadFile = (overrides) =>
  fileCache.downloadFile({
    url: 'https://api.example.com/files/1',
    token: 'token-1',
    fileName: 'ID.pdf',
    ...overrides,
  });

const createCachedFile = (directoryName) => {
  const file = new File(new Directory(Paths.cache, directoryName), 'file');
  file.create({ intermediates: true });
  return file;
};

describe('fileCache', () => {
  it('sends the session token with a download', async () => {
    const downloadSpy = jest.spyOn(File, 'downloadFileAsync');

    await downloadFile({ token: 'token-2' });

    const [, , options] = downloadSpy.mock.lastCall;
    expect(options.headers).toEqual({ Authorization: 'Bearer token-2' });
  });

  it('stores a download in the cache directory', async () => {
    const localUri = await downloadFile();

    expect(localUri.startsWith(Paths.cache.uri)).toBe(true);
    expect(new File(localUri).exists).toBe(true);
  });

  it('replaces path separators in a file name', async () => {
    const localUri = await downloadFile({ fileName: '../Hours/Feb.csv' });

    expect(new File(localUri).name).toBe('..-Hours-Feb.csv');
  });

  it('stores concurrent downloads of one file name separately', async () => {
    const [firstUri, secondUri] = await Promise.all([downloadFile(), downloadFile()]);

    expect(firstUri).not.toBe(secondUri);
  });

  it('rejects when the server refuses a download', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('status 404'));

    await expect(downloadFile()).rejects.toThrow('status 404');
  });

  it('times out after 15 seconds without progress', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockReturnValueOnce(new Promise(() => {}));

    const errorPromise = downloadFile().catch((error) => error);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await errorPromise).toMatchObject({ code: 'timeout' });
  });

  it('opens a PDF in the system’s viewer', async () => {
    const uri = 'file:///cache/ID.pdf';

    await fileCache.openPdf(uri);

    expect(viewDocument).toHaveBeenCalledWith({ uri, mimeType: 'application/pdf' });
  });

  it('shares a CSV file with its type', async () => {
    await fileCache.shareCsv('file:///cache/hours.csv');

    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/hours.csv', {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });

  it('shares a JSON file with its type', async () => {
    await fileCache.shareJson('file:///cache/data.json');

    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/data.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('deletes downloaded files', async () => {
    const localUri = await downloadFile();

    await fileCache.deleteFiles();

    expect(new File(localUri).exists).toBe(false);
  });

  it.each(['DocumentPicker', 'ImageManipulator', 'ImagePicker'])(
    'deletes the copies that %s made',
    async (directoryName) => {
      const file = createCachedFile(directoryName);

      await fileCache.deleteFiles();

      expect(file.exists).toBe(false);
    },
  );

  it('keeps other libraries’ cached files', async () => {
    const file = createCachedFile('sentry');

    await fileCache.deleteFiles();

    expect(file.exists).toBe(true);
  });
});
