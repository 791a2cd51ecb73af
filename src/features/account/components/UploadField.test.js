import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { apiMock, createErrorReply, keepPending } from '../../../../test/apiMock';
import { pressButton } from '../../../../test/controls';
import { createUploadedFile } from '../../../../test/factories/account';
import { createUser } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import { advanceTime } from '../../../../test/renderWithProviders';
import { pickFile, uploadDocument } from '../../../../test/uploadActions';
import UploadField from './UploadField';

const ADD_BUTTON = { name: 'ID, Add a photo or file' };

const ControlledField = () => {
  const [value, setValue] = useState(null);

  return <UploadField label="ID" value={value} onChange={setValue} />;
};

const renderField = () => renderScreen(ControlledField, { user: createUser() });

const startPendingUpload = async () => {
  apiMock.onPost('/files').reply(keepPending);
  await renderField();
  await pickFile('ID');
  await screen.findByRole('progressbar', { name: 'Uploading document.pdf' });
  return apiMock.history.post[0];
};

describe('UploadField', () => {
  it('keeps uploading past 15 seconds while there is progress', async () => {
    const request = await startPendingUpload();

    await advanceTime(10_000);
    await act(async () => request.onUploadProgress({ progress: 0.4 }));
    await advanceTime(10_000);

    expect(screen.getByText('Uploading… 40%')).toBeOnTheScreen();
  });

  it('sets no timeout on the whole request', async () => {
    const request = await startPendingUpload();

    expect(request.timeout).toBe(0);
  });

  it('times out after 15 seconds without progress', async () => {
    await startPendingUpload();

    await advanceTime(15_000);

    expect(await screen.findByRole('alert')).toHaveTextContent(/took too long/);
  });

  it('aborts the request when cancelled', async () => {
    const request = await startPendingUpload();

    await pressButton('Cancel upload');

    await screen.findByRole('button', ADD_BUTTON);
    expect(request.signal.aborted).toBe(true);
  });

  it('retries a failed upload', async () => {
    apiMock.onPost('/files').networkErrorOnce().onPost('/files').reply(201, createUploadedFile());
    await renderField();
    await pickFile('ID');

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'View passport.pdf' })).toBeOnTheScreen();
  });

  it('opens an uploaded PDF', async () => {
    const { services } = await renderField();
    await uploadDocument('ID');

    await pressButton('View passport.pdf');

    await waitFor(() =>
      expect(services.fileCache.openPdf).toHaveBeenCalledWith('file:///cache/document.pdf'),
    );
  });

  it('removes an uploaded file', async () => {
    await renderField();
    await uploadDocument('ID');

    await pressButton('Remove passport.pdf');

    expect(await screen.findByRole('button', ADD_BUTTON)).toBeOnTheScreen();
  });

  it.each([
    [0, /is empty/],
    [11 * 1024 * 1024, /over 10 MB/],
  ])('refuses a file of %i bytes', async (size, expectedMessage) => {
    const { services } = await renderField();
    services.filePicker.pickDocument.mockResolvedValue({ status: 'picked', file: { size } });

    await pickFile('ID');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('explains a file that the phone cannot decode', async () => {
    const { services } = await renderField();
    services.filePicker.pickDocument.mockRejectedValue(new Error('Decoding failed'));

    await pickFile('ID');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t read that/);
  });

  it('explains a file type that the server refuses', async () => {
    apiMock.onPost('/files').reply(...createErrorReply(422, 'file_type_unsupported'));
    await renderField();

    await pickFile('ID');

    expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t a PDF or a photo/);
  });

  it('suggests the photo library when the camera is denied', async () => {
    const { services } = await renderField();
    services.filePicker.takePhoto.mockResolvedValue({ status: 'denied' });

    await pickFile('ID', /Take a photo/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/choose from your photos/);
  });

  it('leads to Settings when the camera is blocked', async () => {
    const { services } = await renderField();
    services.filePicker.takePhoto.mockResolvedValue({ status: 'blocked' });
    await pickFile('ID', /Take a photo/);

    await pressButton('Open Settings');

    await waitFor(() => expect(services.externalApps.openSettings).toHaveBeenCalled());
  });

  it('is disabled offline with its reason', async () => {
    const { setIsOnline } = await renderField();

    await setIsOnline(false);

    expect(screen.getByRole('button', ADD_BUTTON)).toBeDisabled();
    expect(screen.getByText(/Reconnect to upload/)).toBeOnTheScreen();
  });
});
