import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {TEST_TIME} from '../../../../dev/testing/builders.ts';
import {addCustomer, addProduct, confirmSale, payInvoice, saveRow} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';

let device, customer, product;

beforeEach(async () => {
  ({device} = await createFakeCompany());
  device.currentTime = TEST_TIME;
  customer = await addCustomer(device);
  product = await addProduct(device);
});

const renderReturn = ({id}) => renderApp(device, {screen: 'ReturnEntry', params: {documentId: id}});

test('rectifies a whole invoice in one tap', async () => {
  await renderReturn(await confirmSale(device, {customer, product, qty: '3'}));

  await pressButton('Issue rectifying invoice');

  expect(await screen.findByText('A1R-2027-000001')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: -€36.30')).toBeOnTheScreen();
});

test('totals a partial rectification as it is entered', async () => {
  await renderReturn(await confirmSale(device, {customer, product, qty: '3'}));

  await userEvent.press(await screen.findByRole('radio', {name: 'Some of it'}));
  await pressButton('Increase Café molido');

  expect(screen.getByLabelText('Total: -€12.10')).toBeOnTheScreen();
});

test('opens the corrected invoice at the invoiced price after a wrong-data rectification', async () => {
  const invoice = await confirmSale(device, {customer, product, qty: '3'});
  await saveRow(device, 'products', {...product, basePrice: '20'});
  await renderApp(device, {screen: 'ReturnEntry', params: {documentId: invoice.id, reason: 'wrongData'}});

  await pressButton('Issue rectifying invoice');
  await pressButton('Issue corrected invoice');

  expect(await screen.findByLabelText('Total: €36.30')).toBeOnTheScreen();
});

test('limits a quantity to what was delivered', async () => {
  await renderReturn(await confirmSale(device, {type: 'deliveryNote', customer, product, qty: '3'}));

  await fireEvent.changeText(await screen.findByLabelText('Café molido'), '9');

  expect(screen.getByLabelText('Café molido')).toHaveDisplayValue('3');
});

test('asks for a quantity before it confirms a return', async () => {
  await renderReturn(await confirmSale(device, {type: 'deliveryNote', customer, product}));

  await pressButton('Confirm return');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a quantity on at least one line.');
});

test('says how much to give back for a paid walk-in sale', async () => {
  const sale = await confirmSale(device, {customer: null, product});
  await payInvoice(device, sale);
  await renderReturn(sale);

  expect(await screen.findByText(/^Give €12.10 back to the buyer/)).toBeOnTheScreen();
});

test('offers nothing for an order', async () => {
  await renderReturn(await confirmSale(device, {type: 'order', customer, product}));

  expect(await screen.findByText('This document has nothing that you can rectify or take back')).toBeOnTheScreen();
});
