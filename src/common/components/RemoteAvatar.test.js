import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { createProviderAdmin } from '../../../test/factories/users';
import { renderWithProviders, SESSION_TOKEN } from '../../../test/renderWithProviders';
import RemoteAvatar from './RemoteAvatar';

const renderAvatar = (photoId) =>
  renderWithProviders(<RemoteAvatar name="Mere Parata" photoId={photoId} />, {
    user: createProviderAdmin(),
  });

describe('RemoteAvatar', () => {
  it('downloads the photo with the session token', async () => {
    const { services } = await renderAvatar('photo-id');

    expect(services.fileCache.downloadFile).toHaveBeenCalledWith({
      url: 'https://api.fantail.test/files/photo-id',
      token: SESSION_TOKEN,
      fileName: 'photo-id.jpg',
    });
  });

  it('shows the downloaded file', async () => {
    await renderAvatar('photo-id');

    const image = await waitFor(() => screen.UNSAFE_getByType(Image));

    expect(image.props.source).toEqual({ uri: 'file:///cache/photo-id.jpg' });
  });

  it('downloads nothing without a photo', async () => {
    const { services } = await renderAvatar(null);

    expect(services.fileCache.downloadFile).not.toHaveBeenCalled();
  });
});
