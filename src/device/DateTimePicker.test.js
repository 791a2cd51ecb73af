import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '../../test/renderComponent';
import DateTimePicker from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onConfirm = jest.fn();
const onCancel = jest.fn();

const createPicker = (overrides) => (
  <DateTimePicker
    mode="date"
    title="First day"
    value="2027-02-04"
    onConfirm={onConfirm}
    onCancel={onCancel}
    {...overrides}
  />
);

const renderPicker = (overrides) => renderComponent(createPicker(overrides));

beforeEach(() => {
  jest.clearAllMocks();
});

describe('DateTimePicker on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('opens the dialog at the value, within the limits', () => {
    renderPicker({ value: '2027-02-04', minimumDate: '2027-02-01', maximumDate: '2027-03-01' });

    expect(getDialogOptions()).toMatchObject({
      value: new Date(2027, 1, 4),
      minimumDate: new Date(2027, 1, 1),
      maximumDate: new Date(2027, 2, 1),
    });
  });

  it.each([0, 23])('confirms the local date when the picked hour is %i', (hour) => {
    renderPicker();

    getDialogOptions().onValueChange({}, new Date(2027, 1, 9, hour));

    expect(onConfirm).toHaveBeenCalledWith('2027-02-09');
  });

  it('confirms a time in 24-hour form', () => {
    renderPicker({ mode: 'time', value: '07:30' });

    getDialogOptions().onValueChange({}, new Date(2027, 1, 4, 15, 5));

    expect(onConfirm).toHaveBeenCalledWith('15:05');
  });

  it('cancels when the dialog is dismissed', () => {
    renderPicker();

    getDialogOptions().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when a callback changes', () => {
    renderPicker();

    screen.rerender(createPicker({ onConfirm: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmounting', () => {
    renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('DateTimePicker on iOS', () => {
  const getNativeProps = () => NativeDateTimePicker.mock.lastCall[0];
  const selectDate = (date) => act(() => getNativeProps().onValueChange({}, date));
  const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it.each([
    { mode: 'date', value: '2027-02-04', display: 'inline' },
    { mode: 'time', value: '07:30', display: 'spinner' },
  ])('uses the $display display for a $mode', ({ mode, value, display }) => {
    renderPicker({ mode, value });

    expect(getNativeProps()).toMatchObject({ mode, display });
  });

  it('confirms the selected date on Done', async () => {
    renderPicker();

    selectDate(new Date(2027, 1, 9));
    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([['2027-02-09']]);
  });

  it('discards the selected date on Cancel', async () => {
    renderPicker();

    selectDate(new Date(2027, 1, 9));
    await pressButton('Cancel');

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('confirms the displayed limit when the value is out of range', async () => {
    renderPicker({ value: '2027-02-01', minimumDate: '2027-02-04' });

    await pressButton('Done');

    expect(onConfirm).toHaveBeenCalledWith('2027-02-04');
  });
});
