import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateDialog, IosInlineDatePicker } from './device-date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildProps() {
  return {
    value: '2027-03-10',
    minDate: '1900-01-01',
    maxDate: '2127-01-11',
    accentColor: 'green',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

test('gives the inline picker its value and both limits at noon UTC', () => {
  render(<IosInlineDatePicker {...buildProps()} />);

  expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-03-10T12:00Z'),
    minimumDate: new Date('1900-01-01T12:00Z'),
    maximumDate: new Date('2127-01-11T12:00Z'),
  });
});

test('reads the selection from the UTC fields', () => {
  const props = buildProps();
  render(<AndroidDateDialog {...props} />);

  DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, new Date('2027-03-05T12:00Z'));

  expect(props.onChange).toHaveBeenCalledWith('2027-03-05');
});

test('does not reopen the dialog when its callbacks change', () => {
  render(<AndroidDateDialog {...buildProps()} />);

  screen.rerender(<AndroidDateDialog {...buildProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('offers the clear action as the neutral button of the dialog', () => {
  const onPress = jest.fn();
  render(<AndroidDateDialog {...buildProps()} clearAction={{ label: 'No exit date', onPress }} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
    expect.objectContaining({ neutralButton: { label: 'No exit date' }, onNeutralButtonPress: onPress }),
  );
});

test('dismisses the dialog on unmount', () => {
  render(<AndroidDateDialog {...buildProps()} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
