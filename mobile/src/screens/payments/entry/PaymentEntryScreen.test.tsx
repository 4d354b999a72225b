import {screen, userEvent} from '@testing-library/react-native';
import {addCustomer} from '../../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../../dev/testing/fakeCompany.ts';
import {addCashCredit, collectInvoice, issueInvoice} from '../../../../../dev/testing/paymentActions.ts';
import {fillField, renderApp} from '../../../../../dev/testing/renderApp.tsx';

let device;
let customer;

beforeEach(async () => {
  ({device} = await createFakeCompany());
  customer = await addCustomer(device);
});

async function renderEntry(invoice) {
  const params = invoice ? {customerId: invoice.customerId, invoiceId: invoice.id} : {customerId: customer.id};
  await renderApp(device, {screen: 'PaymentEntry', params});
  await screen.findByLabelText('Amount');
}

async function submitAndReadPayment() {
  await userEvent.press(screen.getByRole('button', {name: /^(Record payment|Apply credit)$/}));
  await screen.findByRole('heading', {name: /^(Today|Receipt)$/});
  const [payment] = await device.repositories.payments.listSummaries({}, {offset: 0, limit: 1});
  return payment;
}

test('one tap collects the open amount of an invoice in cash', async () => {
  const invoice = await issueInvoice(device, customer, '32.67');
  await collectInvoice(device, invoice, {amount: '10.00', method: 'card'});

  await renderEntry(invoice);

  expect(await submitAndReadPayment()).toMatchObject({
    method: 'cash',
    amount: '22.67',
    allocations: [{amount: '22.67'}],
  });
});

test('shows the resulting balance while the amount is typed', async () => {
  await renderEntry(await issueInvoice(device, customer, '32.67'));

  await fillField('Amount', '12,5');

  expect(screen.getByLabelText('Resulting balance: €20.17')).toBeVisible();
});

test('an overpayment is credit by default', async () => {
  await renderEntry(await issueInvoice(device, customer, '32.67'));

  await fillField('Amount', '40');

  expect(screen.getByLabelText('Resulting credit: €7.33')).toBeVisible();
});

test('an overpayment in cash can be given as change', async () => {
  await renderEntry(await issueInvoice(device, customer, '32.67'));
  await fillField('Amount', '40');

  await userEvent.press(screen.getByRole('radio', {name: 'Give change'}));

  expect(await submitAndReadPayment()).toMatchObject({amount: '32.67', changeAmount: '7.33'});
});

test('a walk-in sale shows the change without asking', async () => {
  await renderEntry(await issueInvoice(device, null, '12.10'));

  await fillField('Amount', '20');

  expect(screen.getByLabelText('Change: €7.90')).toBeVisible();
});

test('the amount follows the selected invoices', async () => {
  const olderInvoice = await issueInvoice(device, customer, '32.67');
  await issueInvoice(device, customer, '12.10');
  await renderEntry();

  await userEvent.press(screen.getByRole('checkbox', {name: olderInvoice.number}));

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.10');
});

test('lowering one allocation moves the rest to the next invoice', async () => {
  const olderInvoice = await issueInvoice(device, customer, '32.67');
  await issueInvoice(device, customer, '12.10');
  await renderEntry();

  await fillField('Amount', '20');
  await fillField(`Applied to ${olderInvoice.number}`, '15');

  expect((await submitAndReadPayment()).allocations).toMatchObject([{amount: '15.00'}, {amount: '5.00'}]);
});

test('an allocation above the open amount is marked', async () => {
  const invoice = await issueInvoice(device, customer, '32.67');
  await renderEntry(invoice);

  await fillField(`Applied to ${invoice.number}`, '33');

  expect(screen.getByText('At most €32.67.')).toBeVisible();
});

test('text that is not an amount is refused beside the field', async () => {
  await renderEntry(await issueInvoice(device, customer, '32.67'));
  await fillField('Amount', '1.200,50');

  await userEvent.press(screen.getByRole('button', {name: 'Record payment'}));

  expect(await screen.findByText('Enter a number, without thousands separators.')).toBeVisible();
});

test('credit alone pays a later invoice', async () => {
  await addCashCredit(device, customer, '20.00');
  await renderEntry(await issueInvoice(device, customer, '12.10'));

  await userEvent.press(screen.getByRole('switch', {name: 'Use credit of €20.00'}));

  expect(await submitAndReadPayment()).toMatchObject({kind: 'creditApplication', allocations: [{amount: '12.10'}]});
});

test('choosing cash for an invoice of 1,000 says why it is refused', async () => {
  await renderEntry(await issueInvoice(device, customer, '1000.00'));

  await userEvent.press(screen.getByRole('radio', {name: 'Cash'}));

  expect(screen.getByText(/^By law, an invoice of €1,000.00 or more cannot be paid in cash/)).toBeVisible();
});

test('a payment started from the customer ends at its receipt', async () => {
  await renderEntry();
  await fillField('Amount', '50');

  await submitAndReadPayment();

  expect(await screen.findByLabelText('Added to credit: €50.00')).toBeVisible();
});

test('lists the invoice that it was opened for before the older ones', async () => {
  await issueInvoice(device, customer, '10.00');

  await renderEntry(await issueInvoice(device, customer, '20.00'));

  expect(screen.getAllByRole('checkbox')[0]).toBeChecked();
});

test('counts the selected invoices that the collapsed list hides', async () => {
  for (let index = 0; index < 22; index++) {
    await issueInvoice(device, customer, '10.00');
  }

  await renderEntry();

  expect(screen.getByText('2 more invoices are selected.')).toBeVisible();
});
