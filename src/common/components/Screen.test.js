import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import Screen from './Screen';
import Text from './Text';

describe('Screen', () => {
  it('limits the font scale of its footer', () => {
    renderComponent(<Screen footer={<Text>Approve</Text>} />);

    expect(screen.getByText('Approve')).toHaveProp('maxFontSizeMultiplier', MAX_BAR_FONT_SCALE);
  });

  it('does not limit the font scale of its content', () => {
    renderComponent(
      <Screen>
        <Text>Photo ID</Text>
      </Screen>,
    );

    expect(screen.getByText('Photo ID').props.maxFontSizeMultiplier).toBeUndefined();
  });
});
