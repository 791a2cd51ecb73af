import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('./convertToJpeg', () => ({
  convertToJpeg: async (sourceUri, sourceName) => ({ sourceUri, sourceName, type: 'image/jpeg' }),
}));

const PICK_METHODS = ['takePhoto', 'pickPhoto', 'pickDocument'];

const mockPickerResult = (result) => {
  for (const launchPicker of [launchCameraAsync, launchImageLibraryAsync, getDocumentAsync]) {
    launchPicker.mockResolvedValue(result);
  }
};

const mockPickedAsset = (asset) => mockPickerResult({ canceled: false, assets: [asset] });

describe('filePicker', () => {
  beforeEach(() => {
    global.FormData = NativeFormData;
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  });

  it.each(PICK_METHODS)('%s is cancelled when the user closes the picker', async (method) => {
    mockPickerResult({ canceled: true, assets: null });

    expect(await filePicker[method]()).toEqual({ status: 'cancelled' });
  });

  it.each(PICK_METHODS)('%s converts an image even when it is labelled JPEG', async (method) => {
    const uri = 'file:///cache/1.heic';
    mockPickedAsset({ uri, name: 'ID.jpg', fileName: 'ID.jpg', mimeType: 'image/jpeg' });

    const result = await filePicker[method]();

    expect(result).toEqual({
      status: 'picked',
      file: { sourceUri: uri, sourceName: 'ID.jpg', type: 'image/jpeg' },
    });
  });

  it('names a photo that has no file name', async () => {
    mockPickedAsset({ uri: 'file:///cache/1.jpg', fileName: null });

    const { file } = await filePicker.takePhoto();

    expect(file.sourceName).toBe('photo');
  });

  it.each([
    ['denied', true],
    ['blocked', false],
  ])('takePhoto is %s on a refusal with canAskAgain %p', async (status, canAskAgain) => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

    expect(await filePicker.takePhoto()).toEqual({ status });
  });

  it('returns a PDF unconverted', async () => {
    const pdf = new File(Paths.cache, '1.pdf');
    pdf.write('%PDF-1.7');
    mockPickedAsset({ uri: pdf.uri, name: 'Vet.pdf', mimeType: 'application/pdf' });

    const { file } = await filePicker.pickDocument();

    expect(file).toEqual({ uri: pdf.uri, name: 'Vet.pdf', type: 'application/pdf', size: 8 });
  });

  it('creates a multipart part that React Native reads from the file URI', async () => {
    const file = { uri: 'file:///cache/1.pdf', name: 'Tūī.pdf', type: 'application/pdf', size: 8 };

    const form = await filePicker.createUploadForm(file);

    expect(form.getParts()).toMatchObject([
      {
        uri: 'file:///cache/1.pdf',
        headers: {
          'content-disposition': 'form-data; name="file"; filename="T%C5%AB%C4%AB.pdf"',
          'content-type': 'application/pdf',
        },
      },
    ]);
  });
});
