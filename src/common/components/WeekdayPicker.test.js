import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import WeekdayPicker from './WeekdayPicker';

describe('WeekdayPicker', () => {
  it.each([
    ['Monday', 1],
    ['Sunday', 7],
  ])('reports %s as %d', async (name, weekday) => {
    const onChange = jest.fn();
    renderComponent(<WeekdayPicker label="Usual days" value={[]} onChange={onChange} />);

    await userEvent.press(screen.getByRole('checkbox', { name }));

    expect(onChange).toHaveBeenCalledWith([weekday]);
  });
});
