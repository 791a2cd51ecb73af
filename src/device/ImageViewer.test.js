import { screen, userEvent } from '@testing-library/react-native';
import { Image } from 'react-native';

import { renderComponent } from '../../test/renderComponent';
import ImageViewer from './ImageViewer';

describe('ImageViewer', () => {
  it('closes from its header button', async () => {
    jest.spyOn(Image, 'getSizeWithHeaders').mockReturnValue(undefined);
    const onClose = jest.fn();
    renderComponent(<ImageViewer uri="file:///cache/ID.jpg" onClose={onClose} />);

    await userEvent.press(await screen.findByRole('button', { name: 'Close image' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
