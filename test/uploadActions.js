import { screen } from '@testing-library/react-native';

import { apiMock } from './apiMock';
import { pressButton } from './controls';
import { createUploadedFile } from './factories/account';

export const pickFile = async (fieldLabel, sourceName = /Choose a file/) => {
  await pressButton(`${fieldLabel}, Add a photo or file`);
  await pressButton(sourceName);
};

export const uploadDocument = async (fieldLabel) => {
  const file = createUploadedFile();
  apiMock.onPost('/files').reply(201, file);
  await pickFile(fieldLabel);
  await screen.findByRole('button', { name: `Remove ${file.name}` });
  return file;
};
