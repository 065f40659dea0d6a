import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { GigDateField } from './GigDateField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@/components/ui/Sheet', () => ({ Sheet: ({ children }) => children }));

function openPicker(value, onChange) {
  render(<GigDateField value={value} onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Gig date'));
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return picker.mock.lastCall[0];
}

test('the phone’s picker opens on the gig’s day, in local time', () => {
  expect(openPicker('2027-01-15', jest.fn()).value).toEqual(new Date(2027, 0, 15));
});

test.each([0, 23])('a day picked at %i o’clock is stored as that day', (hour) => {
  const onChange = jest.fn();
  const picker = openPicker('', onChange);
  act(() => picker.onValueChange({}, new Date(2027, 2, 28, hour, 30)));
  expect(onChange).toHaveBeenCalledWith('2027-03-28');
});

test('the date can be cleared', () => {
  const onChange = jest.fn();
  render(<GigDateField value="2027-01-15" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Clear date'));
  expect(onChange).toHaveBeenCalledWith('');
});
