import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import type { DatePickerProps } from '../datePicker';
import { AndroidDatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const props: DatePickerProps = {
  mode: 'date',
  label: 'Date',
  value: new Date(2027, 2, 10),
  isDark: false,
  accentColor: 'purple',
  onChange: jest.fn(),
  onClose: jest.fn(),
};

beforeEach(async () => {
  jest.clearAllMocks();
  await render(<AndroidDatePicker {...props} />);
});

it('does not reopen the dialog when its props change', async () => {
  await screen.rerender(<AndroidDatePicker {...props} value={new Date(2027, 2, 11)} />);
  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('passes on the selected date', () => {
  const date = new Date(2027, 2, 12);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  openDialog.mock.lastCall?.[0].onValueChange?.(event, date);
  expect(props.onChange).toHaveBeenCalledWith(date);
});

it('closes when the dialog fails to open', () => {
  openDialog.mock.lastCall?.[0].onError?.(new Error('No activity'));
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

it('dismisses the dialog when it unmounts', async () => {
  await screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
