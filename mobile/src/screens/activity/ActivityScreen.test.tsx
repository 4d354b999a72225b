import {fireEvent, screen, userEvent, within} from '@testing-library/react-native';
import {addCustomer} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {issueInvoice} from '../../../../dev/testing/paymentActions.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {logVisit} from '../../services/routes/logVisit.ts';

/** The admin has sold 100.00 to Bar Ejemplo, and the seller 25.00 to a walk-in buyer. */
async function createCompanyWithSales() {
  const {device, addMember} = await createFakeCompany();
  const sellerDevice = await addMember('seller', 'Javier Soto');
  await issueInvoice(sellerDevice, null, '25.00');
  await sellerDevice.syncNow();
  await issueInvoice(device, await addCustomer(device), '100.00');
  await device.syncNow();
  await sellerDevice.syncNow();
  return {device, sellerDevice};
}

test('says when the period has no sales', async () => {
  await renderApp((await createFakeCompany()).device, {screen: 'Activity'});

  expect(await screen.findByText('No sales in this period')).toBeVisible();
});

test('an admin narrows the sales of the company to one seller', async () => {
  await renderApp((await createCompanyWithSales()).device, {screen: 'Activity'});
  await screen.findByLabelText('Sales: €125.00, Tax included');

  await pressButton('Seller: All sellers');
  await pressButton('Javier Soto');

  expect(await screen.findByLabelText('Sales: €25.00, Tax included')).toBeVisible();
});

test('a seller sees only their own sales', async () => {
  await renderApp((await createCompanyWithSales()).sellerDevice, {screen: 'Activity'});

  expect(await screen.findByLabelText('Sales: €25.00, Tax included')).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Seller:/})).toBeNull();
});

test('the figures follow the period', async () => {
  await renderApp((await createCompanyWithSales()).device, {screen: 'Activity'});

  await pressButton(/^Period:/);
  await pressButton('Yesterday');

  expect(await screen.findByLabelText('Sales: €0.00, Tax included')).toBeVisible();
});

test('a chart draws an axis that covers its highest amount', async () => {
  await renderApp((await createCompanyWithSales()).device, {screen: 'Activity'});
  const chart = await screen.findByRole('img', {name: 'Bar chart: Sales per day'});

  await fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 300}}});

  expect(await within(chart).findByText('150', {includeHiddenElements: true})).toBeOnTheScreen();
});

test('a chart lists its amounts as text', async () => {
  await renderApp((await createCompanyWithSales()).device, {screen: 'Activity'});

  await pressButton('List the amounts: Sales per day');

  expect(await screen.findByLabelText(/^\w{3} \d+ \w{3} \d{4}: €125\.00$/)).toBeVisible();
});

test('the top customers are listed by rank', async () => {
  await renderApp((await createCompanyWithSales()).device, {screen: 'Activity'});

  expect(await screen.findByLabelText('1. Bar Ejemplo: €100.00')).toBeVisible();
  expect(screen.getByLabelText('2. Walk-in customer: €25.00')).toBeVisible();
});

test('the visit log shows the outcome and the note', async () => {
  const {device} = await createFakeCompany();
  const customer = await addCustomer(device);
  await logVisit(device.context, {customerId: customer.id, outcome: 'closed', note: 'Back on Monday'});
  await renderApp(device, {screen: 'Activity'});

  await userEvent.press(await screen.findByRole('radio', {name: 'Visit log'}));

  expect(await screen.findByRole('button', {name: /Bar Ejemplo/})).toHaveTextContent(/Closed.*Back on Monday/);
});
