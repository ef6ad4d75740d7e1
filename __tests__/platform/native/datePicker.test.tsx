import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNativeDatePicker } from '../../../src/platform/native/datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the platform's picker, and returns its actions under common names. */
function openPicker(initialDate: string | null) {
  const { pickDate, Host } = createNativeDatePicker();
  const result = pickDate({ title: 'Visit date', initialDate });
  if (Platform.OS === 'android') {
    const { value, onValueChange, onDismiss } = jest.mocked(DateTimePickerAndroid.open).mock
      .lastCall[0];
    return { result, value, cancel: onDismiss, choose: (date: Date) => onValueChange({}, date) };
  }
  render(<Host />);
  const { value, onValueChange } = screen.UNSAFE_getByType('DateTimePicker').props;
  return {
    result,
    value,
    cancel: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
    choose(date: Date) {
      act(() => onValueChange({}, date));
      fireEvent.press(screen.getByRole('button', { name: 'Set date' }));
    },
  };
}

test('opens on the initial date in local time', () => {
  expect(openPicker('2027-03-01').value).toEqual(new Date(2027, 2, 1));
});

test('opens on a valid date when the initial date is malformed', () => {
  expect(openPicker('soon').value.getTime()).not.toBeNaN();
});

test.each([0, 23])('returns the local day of a date chosen at hour %d', async hour => {
  const picker = openPicker(null);

  picker.choose(new Date(2027, 2, 1, hour, 30));

  expect(await picker.result).toBe('2027-03-01');
});

test('returns null when the user cancels', async () => {
  const picker = openPicker(null);

  picker.cancel();

  expect(await picker.result).toBeNull();
});
