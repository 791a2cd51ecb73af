import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import Button from './Button';

const getButton = () => screen.getByRole('button', { name: 'Publish job' });

describe('Button', () => {
  it('calls onPress without the press event', async () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Publish job" onPress={onPress} />);

    await userEvent.press(getButton());

    expect(onPress.mock.calls).toEqual([[]]);
  });

  it.each(['isLoading', 'isDisabled'])('ignores a press while %s', async (propName) => {
    const onPress = jest.fn();
    renderComponent(<Button label="Publish job" onPress={onPress} {...{ [propName]: true }} />);

    await userEvent.press(getButton());

    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports the busy state while loading', () => {
    renderComponent(<Button label="Publish job" isLoading />);

    expect(getButton()).toBeBusy();
  });
});
