import {screen, userEvent} from '@testing-library/react-native';
import {setConfig} from '../../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../../dev/testing/fakeCompany.ts';
import {fillField, pressButton, renderApp, setViewport} from '../../../../../dev/testing/renderApp.tsx';
import {addSalesCatalog} from '../../../../../dev/testing/salesCatalog.ts';

async function openLineAsSeller(productName, config = {}) {
  const {device, addMember} = await createFakeCompany();
  const {customer} = await addSalesCatalog(device);
  await setConfig(device, config);
  await device.syncNow();
  await renderApp(await addMember('seller'), {
    screen: 'DocumentEditor',
    params: {type: 'order', customerId: customer.id},
  });
  await pressButton(new RegExp(`^${productName}`));
}

test('shows the base quantity of 2 boxes + 6', async () => {
  await openLineAsSeller('Cerveza rubia');

  await fillField('Boxes', '2');
  await fillField('Loose units', '6');

  expect(await screen.findByLabelText('Quantity: 54 ud')).toBeOnTheScreen();
});

test('moves the price to the tier of the typed quantity', async () => {
  await openLineAsSeller('Cerveza rubia');

  await fillField('Boxes', '2');

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('0.80');
});

test('keeps a typed price when the quantity reaches a tier', async () => {
  await openLineAsSeller('Cerveza rubia');
  await fillField('Unit price', '0,85');
  await pressButton('Add');

  await fillField('Cerveza rubia', '100');

  expect(await screen.findByLabelText('Net: €85.00')).toBeOnTheScreen();
});

test('resets a typed price to the price list', async () => {
  await openLineAsSeller('Cerveza rubia');
  await fillField('Unit price', '0,85');

  await pressButton('Reset price');

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('0.90');
});

test.each([
  ['Café molido', 'Quantity', '0', 'Enter a number greater than 0.'],
  ['Café molido', 'Discount', '120', 'Enter a percentage from 0 to 100.'],
  ['Café molido', 'Unit price', '1.234,5', 'Enter a number, without thousands separators.'],
  ['Cerveza rubia', 'Boxes', 'dos', 'Enter a number, without thousands separators.'],
])('refuses %s with %s %s', async (productName, label, text, expectedMessage) => {
  await openLineAsSeller(productName);
  await fillField(label, text);

  await pressButton('Add');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("refuses a discount above the seller's maximum", async () => {
  await openLineAsSeller('Café molido', {maxSellerDiscountPct: '10'});
  await fillField('Discount', '15');

  await pressButton('Add');

  expect(await screen.findByText('The discount on Café molido cannot exceed 10%.')).toBeOnTheScreen();
});

test('locks the price when sellers cannot change prices', async () => {
  await openLineAsSeller('Café molido', {sellersCanChangePrices: false});

  expect(await screen.findByLabelText('Unit price')).toBeDisabled();
});

test('keeps typed values through a rotation', async () => {
  await openLineAsSeller('Café molido');
  await fillField('Lot number', 'L2701');

  await setViewport('tablet');

  expect(screen.getByLabelText('Lot number')).toHaveDisplayValue('L2701');
});

test('adds an exempt free-text line', async () => {
  const {device} = await createFakeCompany();
  await renderApp(device, {screen: 'DocumentEditor', params: {isWalkIn: true}, viewport: 'tablet'});
  await pressButton('Free-text line');
  await fillField('Description', 'Curso');

  await pressButton('VAT: 21%');
  await userEvent.press(await screen.findByText('0%'));
  await pressButton('Tax exemption: Not exempt');
  await userEvent.press(await screen.findByText('Domestic supply (art. 20)'));
  await pressButton('Add');

  expect(await screen.findByText(/VAT exempt/)).toBeOnTheScreen();
});
