import {screen, userEvent} from '@testing-library/react-native';
import {createId} from '@trajin/domain';
import {Linking} from 'react-native';
import {addCustomer, addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {addCashCredit, issueInvoice} from '../../../../dev/testing/paymentActions.ts';
import {renderApp} from '../../../../dev/testing/renderApp.tsx';
import {confirmOrder} from '../../../../dev/testing/routeActions.ts';
import {deleteCustomer} from '../../services/customers/saveCustomer.ts';
import {recordTransaction} from '../../services/recordTransaction.ts';
import {runWrite} from '../../services/runWrite.ts';

let device;

beforeEach(async () => {
  ({device} = await createFakeCompany());
  device.currentTime = new Date('2027-01-08T09:00:00Z');
});

function renderDetail(customer) {
  return renderApp(device, {screen: 'CustomerDetail', params: {customerId: customer.id}});
}

async function listActionLabels() {
  const buttons = await screen.findAllByRole('button', {name: /^(New|Record|Log) /});
  return buttons.map(button => button.props.accessibilityLabel);
}

test('offers every action, with the invoice first', async () => {
  await renderDetail(await addCustomer(device));

  expect(await listActionLabels()).toEqual([
    'New invoice',
    'Record payment',
    'New order',
    'New delivery note',
    'Log visit',
  ]);
});

test('a monthly customer leads with the delivery note', async () => {
  await renderDetail(await addCustomer(device, {invoicingMode: 'monthly'}));

  expect((await listActionLabels())[0]).toBe('New delivery note');
});

test('delivers a due order from the pinned actions', async () => {
  const customer = await addCustomer(device);
  const order = await confirmOrder(device, customer, await addProduct(device), '2027-01-08');
  await renderDetail(customer);

  await userEvent.press(await screen.findByRole('button', {name: 'Deliver order'}));

  expect(await screen.findByText(`From order ${order.number}`)).toBeOnTheScreen();
});

test('does not lead with an order for a later day', async () => {
  const customer = await addCustomer(device);
  await confirmOrder(device, customer, await addProduct(device), '2027-01-09');

  await renderDetail(customer);

  await screen.findByRole('button', {name: 'New invoice'});
  expect(screen.queryByRole('button', {name: 'Deliver order'})).toBeNull();
});

test('a deleted customer can only pay', async () => {
  const customer = await addCustomer(device);
  await deleteCustomer(device.context, customer.id);

  await renderDetail(customer);

  expect(await listActionLabels()).toEqual(['Record payment']);
});

test('shows the due date of an open invoice', async () => {
  const customer = await addCustomer(device, {paymentDays: 30});
  await issueInvoice(device, customer, '32.67');

  await renderDetail(customer);

  expect(await screen.findByText('Due 7 Feb 2027')).toBeVisible();
});

test('only the invoices past their due date are overdue', async () => {
  const customer = await addCustomer(device, {paymentDays: 30});
  await issueInvoice(device, customer, '32.67');
  device.currentTime = new Date('2027-02-10T09:00:00Z');
  await issueInvoice(device, customer, '12.10');

  await renderDetail(customer);

  expect(await screen.findByLabelText('Overdue: €32.67')).toBeVisible();
});

test.each([
  ['order', 'Orders to deliver'],
  ['deliveryNote', 'To invoice: €12.10'],
])('lists an open %s under "%s"', async (type, heading) => {
  const customer = await addCustomer(device);
  await confirmSale(device, {type, customer, product: await addProduct(device)});

  await renderDetail(customer);

  expect(await screen.findByRole('heading', {name: heading})).toBeVisible();
});

test('shows the visit history', async () => {
  const customer = await addCustomer(device);
  await runWrite(device.context, write => {
    const header = {id: createId(), userId: write.user.id, at: write.now.toISOString(), date: write.today};
    return recordTransaction(write, 'visits', {
      visit: {...header, customerId: customer.id, outcome: 'closed', note: 'De vacaciones'},
    });
  });

  await renderDetail(customer);

  expect(await screen.findByText('De vacaciones')).toBeVisible();
});

test('refunds the credit', async () => {
  const customer = await addCustomer(device);
  await addCashCredit(device, customer, '7.33');
  await renderDetail(customer);

  await userEvent.press(await screen.findByRole('button', {name: 'Refund'}));
  await userEvent.press(await screen.findByRole('button', {name: 'Record refund'}));

  expect(await screen.findByLabelText('Balance: €0.00')).toBeVisible();
});

test('directions lead to the delivery address', async () => {
  const {deviceState} = await renderDetail(await addCustomer(device, {deliveryAddress: 'Nave 4, Getafe'}));

  await userEvent.press(await screen.findByRole('button', {name: 'Directions'}));

  expect(deviceState.openedDirections).toEqual([{coordinates: null, address: 'Nave 4, Getafe'}]);
});

test('Call dials the phone number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
  await renderDetail(await addCustomer(device, {phone: '+34 600 11 22 33'}));

  await userEvent.press(await screen.findByRole('button', {name: 'Call'}));

  expect(openUrl).toHaveBeenCalledWith('tel:+34600112233');
});
