import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { convertToJpeg } from './convertToJpeg';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/source';

const mockSourceImage = ({ width = 4032, height = 3024, savedContent = 'jpeg' } = {}) => {
  const savedFile = new File(Paths.cache, 'saved.jpg');
  savedFile.write(savedContent);
  const image = { width, height, saveAsync: jest.fn(async () => savedFile), release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image, savedFile };
};

describe('convertToJpeg', () => {
  it.each([
    { width: 4032, height: 3024, expectedWidth: 2400 },
    { width: 3024, height: 4032, expectedWidth: 1800 },
    { width: 800, height: 600, expectedWidth: 800 },
  ])('makes a $width × $height image $expectedWidth wide', async ({ expectedWidth, ...size }) => {
    const { context } = mockSourceImage(size);

    await convertToJpeg(SOURCE_URI, 'IMG_0001.HEIC');

    expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
  });

  it('re-encodes a file that is already labelled JPEG', async () => {
    const { image } = mockSourceImage({ width: 800, height: 600 });

    await convertToJpeg(SOURCE_URI, 'IMG_0001.jpg');

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('describes the converted file', async () => {
    const { savedFile } = mockSourceImage({ savedContent: '12345' });

    const file = await convertToJpeg(SOURCE_URI, 'ID.front.HEIC');

    expect(file).toEqual({ uri: savedFile.uri, name: 'ID.front.jpg', type: 'image/jpeg', size: 5 });
  });
});
