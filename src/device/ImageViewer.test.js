import { screen, userEvent } from '@testing-library/react-native';
import { Image } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { renderComponent } from '../../test/renderComponent';
import { renderWithProviders } from '../../test/renderWithProviders';
import OfflineLayout from '../common/components/OfflineLayout';
import { spacing } from '../theme';
import ImageViewer from './ImageViewer';

describe('ImageViewer', () => {
  beforeEach(() => {
    jest.spyOn(Image, 'getSizeWithHeaders').mockReturnValue(undefined);
  });

  it('closes from its header button', async () => {
    const onClose = jest.fn();
    renderComponent(<ImageViewer uri="file:///cache/ID.jpg" onClose={onClose} />);

    await userEvent.press(await screen.findByRole('button', { name: 'Close image' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('keeps its close button below the status bar while offline', async () => {
    const { setIsOnline } = await renderWithProviders(
      <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
        <OfflineLayout>
          <ImageViewer uri="file:///cache/ID.jpg" onClose={jest.fn()} />
        </OfflineLayout>
      </SafeAreaInsetsContext>,
    );

    await setIsOnline(false);

    expect(screen.getByRole('button', { name: 'Close image' })).toHaveStyle({
      marginTop: 47 + spacing.sm,
    });
  });
});
