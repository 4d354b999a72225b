import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {addCustomer, payInvoice} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {collectInvoice, issueInvoice} from '../../../../dev/testing/paymentActions.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';

let company;
let customer;
let cashPayment;

beforeEach(async () => {
  company = await createFakeCompany();
  customer = await addCustomer(company.device);
  const invoice = await issueInvoice(company.device, customer, '32.67');
  cashPayment = await collectInvoice(company.device, invoice, {amount: '10.00'});
  await collectInvoice(company.device, invoice, {amount: '5.00', method: 'card'});
});

describe('PaymentList', () => {
  test('totals the payments', async () => {
    await renderApp(company.device, {screen: 'PaymentList'});

    expect(await screen.findByLabelText('Total collected: €15.00')).toBeVisible();
  });

  test('filters by method', async () => {
    await renderApp(company.device, {screen: 'PaymentList'});

    await pressButton('Method: All methods');
    await pressButton('Card');

    expect(await screen.findByLabelText('Total collected: €5.00')).toBeVisible();
  });

  test('opens the receipt of a payment', async () => {
    await renderApp(company.device, {screen: 'PaymentList'});

    await userEvent.press(await screen.findByText('€10.00'));

    expect(await screen.findByLabelText('Payment: €10.00')).toBeVisible();
  });
});

describe('PaymentDetail', () => {
  async function renderReceipt(device) {
    await renderApp(device, {screen: 'PaymentDetail', params: {paymentId: cashPayment.id}});
    await screen.findByLabelText('Payment: €10.00');
  }

  test('marks a reversed payment', async () => {
    await renderReceipt(company.device);

    await pressButton('Reverse');
    await fireEvent.changeText(await screen.findByLabelText('Reason'), 'Wrong customer');
    await pressButton('Reverse entry');

    expect(await screen.findByText('This entry has been reversed.')).toBeVisible();
  });

  test('a reversal needs a reason', async () => {
    await renderReceipt(company.device);

    await pressButton('Reverse');
    await pressButton('Reverse entry');

    expect(await screen.findByText('This field is required.')).toBeVisible();
  });

  test('another seller is not offered Reverse', async () => {
    await company.device.syncNow();

    await renderReceipt(await company.addMember('seller'));

    expect(screen.queryByRole('button', {name: 'Reverse'})).toBeNull();
  });
});

describe('CustomerLedger', () => {
  test('shows the running balance, newest first', async () => {
    await renderApp(company.device, {screen: 'CustomerLedger', params: {customerId: customer.id}});

    const balances = await screen.findAllByText(/^Balance €/);

    expect(balances.map(text => text.children.join(''))).toEqual([
      'Balance €17.67',
      'Balance €22.67',
      'Balance €32.67',
    ]);
  });

  test('a tablet shows the pressed payment beside the list', async () => {
    await renderApp(company.device, {screen: 'CustomerLedger', params: {customerId: customer.id}, viewport: 'tablet'});

    await userEvent.press(await screen.findByText('Balance €17.67'));

    expect(await screen.findByRole('button', {name: 'Reverse'})).toBeVisible();
    expect(screen.getByText('Balance €32.67')).toBeVisible();
  });

  test('an earlier period shows the balance at its end', async () => {
    await renderApp(company.device, {screen: 'CustomerLedger', params: {customerId: customer.id}});

    await pressButton('Period: All dates');
    await pressButton('Yesterday');

    expect(await screen.findByLabelText(/^Balance on .*: €0.00$/)).toBeVisible();
  });
});

test('an overpaid walk-in invoice is refunded from its detail', async () => {
  const invoice = await issueInvoice(company.device, null, '12.10');
  await payInvoice(company.device, invoice, '20.00');
  await renderApp(company.device, {screen: 'DocumentDetail', params: {documentId: invoice.id}});

  await pressButton('Refund');
  await pressButton('Record refund');

  expect(await screen.findByText('-€7.90')).toBeVisible();
});
