import DateTimePicker from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {IosDatePicker} from './IosDatePicker.tsx';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

async function renderPicker(props) {
  const callbacks = {onConfirm: jest.fn(), onCancel: jest.fn()};
  await render(<IosDatePicker date="2027-01-08" confirmLabel="OK" cancelLabel="Cancel" {...callbacks} {...props} />);
  return callbacks;
}

function selectDay(instant) {
  return act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, instant));
}

test('confirms the last selected day', async () => {
  const {onConfirm} = await renderPicker();

  await selectDay(new Date(2027, 0, 20));
  await selectDay(new Date(2027, 1, 1));
  await fireEvent.press(screen.getByRole('button', {name: 'OK'}));

  expect(onConfirm.mock.calls).toEqual([['2027-02-01']]);
});

test('discards the selection on cancel', async () => {
  const {onConfirm, onCancel} = await renderPicker();

  await selectDay(new Date(2027, 0, 20));
  await fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('never confirms a day before minimumDate', async () => {
  const {onConfirm} = await renderPicker({minimumDate: '2027-01-15'});

  await fireEvent.press(screen.getByRole('button', {name: 'OK'}));

  expect(onConfirm).toHaveBeenCalledWith('2027-01-15');
});
