import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// About 200 dpi for an A4 page, which keeps small print legible.
const MAX_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.8;

/**
 * Decodes by content, because a picker can label a HEIC file as JPEG. Re-encoding also applies the
 * EXIF orientation and drops the rest of the metadata.
 *
 * @returns {Promise<import('../common/hooks/useServices').LocalFile>}
 */
export const convertToJpeg = async (sourceUri, sourceName) => {
  const context = ImageManipulator.manipulate(sourceUri);
  const sourceImage = await context.renderAsync();
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(sourceImage.width, sourceImage.height));

  context.resize({ width: Math.round(sourceImage.width * scale) });
  const resizedImage = await context.renderAsync();
  const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
  [context, sourceImage, resizedImage].forEach((nativeObject) => nativeObject.release());

  const name = `${sourceName.replace(/\.\w+$/, '')}.jpg`;
  return { uri, name, type: 'image/jpeg', size: new File(uri).size };
};
