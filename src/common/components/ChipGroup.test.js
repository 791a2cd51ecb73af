import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import ChipGroup from './ChipGroup';

const OPTIONS = [
  { value: 'ece', label: 'Early childhood' },
  { value: 'primary', label: 'Primary' },
];

const renderChipGroup = (props) => {
  const onChange = jest.fn();
  renderComponent(<ChipGroup label="Sector" options={OPTIONS} onChange={onChange} {...props} />);
  return { onChange };
};

describe('ChipGroup', () => {
  it('checks only the option that equals value', () => {
    renderChipGroup({ value: 'primary' });

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Primary');
  });

  it('replaces a single value', async () => {
    const { onChange } = renderChipGroup({ value: 'ece' });

    await userEvent.press(screen.getByRole('radio', { name: 'Primary' }));

    expect(onChange).toHaveBeenCalledWith('primary');
  });

  it('adds to multiple values in the order of the options', async () => {
    const { onChange } = renderChipGroup({ isMultiple: true, value: ['primary'] });

    await userEvent.press(screen.getByRole('checkbox', { name: 'Early childhood' }));

    expect(onChange).toHaveBeenCalledWith(['ece', 'primary']);
  });

  it('removes one of multiple values', async () => {
    const { onChange } = renderChipGroup({ isMultiple: true, value: ['ece', 'primary'] });

    await userEvent.press(screen.getByRole('checkbox', { name: 'Primary' }));

    expect(onChange).toHaveBeenCalledWith(['ece']);
  });
});
