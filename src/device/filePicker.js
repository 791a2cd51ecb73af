import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { convertToJpeg } from './convertToJpeg';
import { getDenialStatus } from './permissions';

const PDF_TYPE = 'application/pdf';
const DEFAULT_PHOTO_NAME = 'photo';

const pickImage = async (launchPicker) => {
  const { canceled, assets } = await launchPicker({ mediaTypes: ['images'] });
  if (canceled) return { status: 'cancelled' };

  const [{ uri, fileName }] = assets;
  return { status: 'picked', file: await convertToJpeg(uri, fileName ?? DEFAULT_PHOTO_NAME) };
};

export const filePicker = {
  takePhoto: async () => {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: getDenialStatus(permission) };

    return pickImage(ImagePicker.launchCameraAsync);
  },

  // The system photo picker runs in its own process, so it needs no permission.
  pickPhoto: () => pickImage(ImagePicker.launchImageLibraryAsync),

  pickDocument: async () => {
    const { canceled, assets } = await DocumentPicker.getDocumentAsync({
      type: [PDF_TYPE, 'image/*'],
    });
    if (canceled) return { status: 'cancelled' };

    const [{ uri, name, mimeType }] = assets;
    const file =
      mimeType === PDF_TYPE
        ? { uri, name, type: PDF_TYPE, size: new File(uri).size }
        : await convertToJpeg(uri, name);
    return { status: 'picked', file };
  },

  createUploadForm: async ({ uri, name, type }) => {
    const form = new FormData();
    form.append('file', { uri, name, type });
    return form;
  },
};
