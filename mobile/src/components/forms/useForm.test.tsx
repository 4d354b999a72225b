import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DomainError, nameSchema, nonNegativeAmountSchema} from '@trajin/domain';
import * as v from 'valibot';
import {pressButton, renderComponent} from '../../../../dev/testing/renderApp.tsx';
import {FormDialog, NumberField, parseAmount, parseText, TextField, useForm} from '../index.ts';

function CustomerDialog({onSubmit = jest.fn(), onDismiss = jest.fn()}) {
  const form = useForm({
    initialValues: {name: 'Bar Ejemplo', creditLimit: ''},
    schema: v.object({name: nameSchema, creditLimit: v.nullable(nonNegativeAmountSchema)}),
    buildInput: values => ({name: parseText(values.name), creditLimit: parseAmount(values.creditLimit)}),
    onSubmit,
  });
  return (
    <FormDialog title="Customer" form={form} onDismiss={onDismiss}>
      <TextField label="Name" {...form.bindField('name')} />
      <NumberField label="Credit limit" {...form.bindField('creditLimit')} />
    </FormDialog>
  );
}

function enterText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

test('submits the parsed input', async () => {
  const onSubmit = jest.fn();
  await renderComponent(<CustomerDialog onSubmit={onSubmit} />);

  await enterText('Credit limit', '500,5');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({name: 'Bar Ejemplo', creditLimit: '500.50'});
});

test('reports invalid text at its field and keeps it', async () => {
  await renderComponent(<CustomerDialog />);

  await enterText('Credit limit', '1.500');
  await pressButton('Save');

  expect(await screen.findByHintText('Use fewer decimals.')).toHaveDisplayValue('1.500');
});

test('shows no error before the first submission', async () => {
  await renderComponent(<CustomerDialog />);

  await enterText('Name', '');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('removes an error when its field is corrected', async () => {
  await renderComponent(<CustomerDialog />);
  await enterText('Name', '');
  await pressButton('Save');
  await screen.findByText('This field is required.');

  await enterText('Name', 'B');

  await waitFor(() => expect(screen.queryAllByRole('alert')).toEqual([]));
});

test('shows a thrown error at the field that it names', async () => {
  const error = new DomainError('forbidden', 'technical text', {field: 'name'});
  await renderComponent(<CustomerDialog onSubmit={jest.fn().mockRejectedValue(error)} />);

  await pressButton('Save');

  expect(await screen.findByHintText(/do not have permission/)).toHaveAccessibleName('Name');
});

test('shows a failed save as the error of the form', async () => {
  await renderComponent(
    <CustomerDialog onSubmit={jest.fn().mockRejectedValue(new DomainError('readOnly', 'technical text'))} />,
  );

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Sign in again to make changes.');
});

test('submits once when Save is pressed twice', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  await renderComponent(<CustomerDialog onSubmit={onSubmit} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('closes an unchanged form without asking', async () => {
  const onDismiss = jest.fn();
  await renderComponent(<CustomerDialog onDismiss={onDismiss} />);

  await pressButton('Cancel');

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('answering %s closes a changed form %i times', async (answer, expectedCallCount) => {
  const onDismiss = jest.fn();
  await renderComponent(<CustomerDialog onDismiss={onDismiss} />);
  await enterText('Name', 'Bar Nuevo');

  await pressButton('Cancel');
  await pressButton(answer);

  expect(onDismiss).toHaveBeenCalledTimes(expectedCallCount);
});
