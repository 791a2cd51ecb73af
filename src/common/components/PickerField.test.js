import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import DateField from './DateField';
import TimeField from './TimeField';

const FakeDateTimePicker = (pickerProps) => <View aria-label="Picker" {...pickerProps} />;

const openPicker = async (field) => {
  renderComponent(field, { services: { DateTimePicker: FakeDateTimePicker } });
  await userEvent.press(screen.getByRole('button'));
  return screen.getByLabelText('Picker');
};

describe('DateField', () => {
  it('is named by its label and formatted value', () => {
    renderComponent(<DateField label="First day" value="2027-02-04" />);

    expect(screen.getByRole('button')).toHaveAccessibleName('First day, Thu 4 Feb');
  });

  it('opens at today in Auckland when empty', async () => {
    jest.setSystemTime(new Date('2027-02-03T17:15:00Z'));

    const picker = await openPicker(<DateField label="First day" value={null} />);

    expect(picker).toHaveProp('value', '2027-02-04');
  });

  it.each([
    ['minimumDate', '2099-01-01'],
    ['maximumDate', '2020-01-01'],
  ])('opens at %s when empty and today is out of range', async (propName, date) => {
    const picker = await openPicker(<DateField label="First day" {...{ [propName]: date }} />);

    expect(picker).toHaveProp('value', date);
  });

  it('reports the confirmed date', async () => {
    const onChange = jest.fn();
    const picker = await openPicker(<DateField label="First day" onChange={onChange} />);

    fireEvent(picker, 'confirm', '2027-02-09');

    expect(onChange).toHaveBeenCalledWith('2027-02-09');
  });

  it('closes the picker on cancel', async () => {
    const picker = await openPicker(<DateField label="First day" />);

    fireEvent(picker, 'cancel');

    expect(screen.queryByLabelText('Picker')).not.toBeOnTheScreen();
  });
});

describe('TimeField', () => {
  it('opens a time picker at its value', async () => {
    const picker = await openPicker(<TimeField label="Start" value="07:30" />);

    expect(picker.props).toMatchObject({ mode: 'time', title: 'Start', value: '07:30' });
  });
});
