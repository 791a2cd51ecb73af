import { screen, userEvent } from '@testing-library/react-native';

import { apiMock } from './apiMock';
import { createUploadedFile } from './factories/account';

export const pressControl = async (role, name) =>
  userEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const pressButton = (name) => pressControl('button', name);

export const fillField = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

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
