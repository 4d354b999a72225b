import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {renderComponent} from '../../../../dev/testing/renderApp.tsx';
import {Stepper} from './Stepper.tsx';

async function renderStepper(stepperProps) {
  const onChange = jest.fn();
  await renderComponent(<Stepper label="Quantity" onChange={onChange} {...stepperProps} />);
  return onChange;
}

test('adds one to a decimal quantity exactly', async () => {
  const onChange = await renderStepper({value: '0.118'});

  await userEvent.press(screen.getByRole('button', {name: 'Increase Quantity'}));

  expect(onChange).toHaveBeenCalledWith('1.118');
});

test('does not step below zero', async () => {
  const onChange = await renderStepper({value: '0.5'});

  await userEvent.press(screen.getByRole('button', {name: 'Decrease Quantity'}));

  expect(onChange).toHaveBeenCalledWith('0');
});

test('reads a typed decimal comma', async () => {
  const onChange = await renderStepper({value: '1'});

  await fireEvent.changeText(screen.getByLabelText('Quantity'), '2,25');

  expect(onChange).toHaveBeenCalledWith('2.25');
});

test('keeps an unfinished decimal on screen', async () => {
  await renderStepper({value: '1'});

  await fireEvent.changeText(screen.getByLabelText('Quantity'), '1,');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1,');
});

test('limits a typed quantity to the maximum', async () => {
  const onChange = await renderStepper({value: '1', maximum: '6'});

  await fireEvent.changeText(screen.getByLabelText('Quantity'), '12');

  expect(onChange).toHaveBeenCalledWith('6');
});

test('offers Remove instead of a step to zero', async () => {
  await renderStepper({value: '1', onRemove: jest.fn()});

  expect(screen.getByRole('button', {name: 'Remove Quantity'})).toBeVisible();
});
