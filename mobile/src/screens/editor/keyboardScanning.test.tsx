import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {addProduct} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {addSalesCatalog} from '../../../../dev/testing/salesCatalog.ts';

const COFFEE_BARCODE = '8410000000016';

let device;

beforeEach(async () => {
  ({device} = await createFakeCompany());
  const {customer} = await addSalesCatalog(device);
  device.setConnected(false);
  await renderApp(device, {screen: 'DocumentEditor', params: {type: 'invoice', customerId: customer.id}});
  await pressButton('Increase Agua mineral');
});

/** Focusing a field selects its text, so the first key replaces it. */
async function focusField(label) {
  await fireEvent(await screen.findByLabelText(label), 'focus');
}

async function typeWithEnter(label, keys, precedingText = '') {
  const {onChangeText, onSubmitEditing} = screen.getByLabelText(label).props;
  // One act, because a slow render between two keys would count as a pause.
  await act(() => {
    [...keys].forEach((_key, index) => onChangeText(precedingText + keys.slice(0, index + 1)));
    onSubmitEditing?.({nativeEvent: {text: precedingText + keys}});
  });
}

test('adds the product that is scanned into a quantity field, which keeps its value', async () => {
  await focusField('Agua mineral');

  await typeWithEnter('Agua mineral', COFFEE_BARCODE);

  expect(screen.getByLabelText('Agua mineral')).toHaveDisplayValue('1');
  expect(await screen.findByLabelText('Total: €12.65')).toBeOnTheScreen();
});

test('reads a second scan, which follows the restored text', async () => {
  await focusField('Agua mineral');
  await typeWithEnter('Agua mineral', COFFEE_BARCODE);

  await typeWithEnter('Agua mineral', 'CAF1', '1');

  expect(await screen.findByText('Added Café molido: now 2.')).toBeOnTheScreen();
});

test('keeps the quantity after an unknown code', async () => {
  await focusField('Agua mineral');

  await typeWithEnter('Agua mineral', '0400000000000');

  expect(await screen.findByText('No product has the code 0400000000000.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Agua mineral')).toHaveDisplayValue('1');
});

test.each(['120', '1000', '12.50'])('takes %s and Enter as a quantity', async text => {
  await focusField('Agua mineral');

  await typeWithEnter('Agua mineral', text);

  expect(screen.getByLabelText('Agua mineral')).toHaveDisplayValue(text);
});

test('names the products that share a scanned code and adds neither', async () => {
  await act(() => addProduct(device, {name: 'Té verde', sku: 'TE1', barcode: COFFEE_BARCODE}));
  await focusField('Agua mineral');

  await typeWithEnter('Agua mineral', COFFEE_BARCODE);

  expect(
    await screen.findByText(/Several products have the code 8410000000016: Café molido, Té verde/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: €0.55')).toBeOnTheScreen();
});

describe('in the line dialog', () => {
  beforeEach(() => userEvent.press(screen.getByText('Agua mineral')));

  test.each(['Quantity', 'Unit price', 'Discount'])(
    'a scan into %s adds its product and changes no field',
    async label => {
      await focusField(label);

      await typeWithEnter(label, COFFEE_BARCODE);
      await screen.findByText('Added Café molido: now 1.');
      await pressButton('Save');

      expect(await screen.findByLabelText('Total: €12.65')).toBeOnTheScreen();
      expect(screen.queryByLabelText(label)).not.toBeOnTheScreen();
    },
  );

  test('a scan of the product of the line asks for the quantity', async () => {
    await focusField('Quantity');

    await typeWithEnter('Quantity', 'AGU1');

    expect(await screen.findByText('This line is already Agua mineral. Type its quantity.')).toBeOnTheScreen();
  });
});
