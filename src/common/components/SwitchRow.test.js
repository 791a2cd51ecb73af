import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import SwitchRow from './SwitchRow';

describe('SwitchRow', () => {
  it.each([true, false])('inverts the value %s when pressed', async (value) => {
    const onChange = jest.fn();
    renderComponent(<SwitchRow title="Available today" value={value} onChange={onChange} />);

    await userEvent.press(screen.getByRole('switch', { name: 'Available today', checked: value }));

    expect(onChange).toHaveBeenCalledWith(!value);
  });

  it('reports the disabled state', () => {
    renderComponent(<SwitchRow title="Available today" value isDisabled />);

    expect(screen.getByRole('switch')).toBeDisabled();
  });
});
