import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';

import {AndroidDatePicker} from './AndroidDatePicker.tsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test("opens on the given day in the device's time zone", async () => {
  await render(<AndroidDatePicker date="2027-01-08" />);

  expect(getDialogOptions().value).toEqual(new Date(2027, 0, 8));
});

test("confirms the selected day in the device's time zone", async () => {
  const onConfirm = jest.fn();
  await render(<AndroidDatePicker date="2027-01-08" onConfirm={onConfirm} />);

  getDialogOptions().onValueChange({}, new Date(2027, 1, 1, 0, 30));

  expect(onConfirm).toHaveBeenCalledWith('2027-02-01');
});

test('cancels when the dialog is dismissed', async () => {
  const onCancel = jest.fn();
  await render(<AndroidDatePicker date="2027-01-08" onCancel={onCancel} />);

  getDialogOptions().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog when a callback prop changes', async () => {
  const {rerender} = await render(<AndroidDatePicker date="2027-01-08" onConfirm={jest.fn()} />);

  await rerender(<AndroidDatePicker date="2027-01-08" onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog when it unmounts', async () => {
  const {unmount} = await render(<AndroidDatePicker date="2027-01-08" />);

  await unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
