import {fireEvent, screen} from '@testing-library/react-native';
import {getVanStock, setConfig} from '../../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp, setViewport} from '../../../../../dev/testing/renderApp.tsx';
import {addSalesCatalog} from '../../../../../dev/testing/salesCatalog.ts';
import {enterStock, getStockLevels} from '../../../../../dev/testing/stockActions.ts';

let device, catalog;

beforeEach(async () => {
  ({device} = await createFakeCompany());
  catalog = await addSalesCatalog(device);
});

async function startLoadOfBeer(qty) {
  await renderApp(device, {screen: 'StockEntry', params: {kind: 'load'}});
  await fireEvent.changeText(await screen.findByLabelText('Cerveza rubia'), qty);
}

test('cannot be confirmed without a quantity', async () => {
  await startLoadOfBeer('0');

  expect(screen.getByRole('button', {name: 'Confirm load'})).toBeDisabled();
});

test('warns on a line that exceeds the stock of the warehouse', async () => {
  await startLoadOfBeer('5');

  expect(await screen.findByRole('button', {name: /More than in stock/})).toHaveTextContent(/^Cerveza rubia/);
});

test('lists every short item when negative stock is not allowed', async () => {
  await setConfig(device, {allowNegativeStock: false});
  await startLoadOfBeer('5');
  await pressButton('Increase Queso curado');

  await pressButton('Confirm load');

  expect(await screen.findByText('Needs 5 ud')).toBeVisible();
  expect(screen.getByText('Needs 1 kg')).toBeVisible();
});

test('can be corrected and confirmed after a refusal', async () => {
  await enterStock(device, 'receive', [[catalog.beer, '4']]);
  await setConfig(device, {allowNegativeStock: false});
  await startLoadOfBeer('5');
  await pressButton('Confirm load');

  await pressButton('Keep editing');
  await pressButton('Decrease Cerveza rubia');
  await pressButton('Confirm load');
  await screen.findByRole('button', {name: 'Open menu'});

  expect(await getVanStock(device, catalog.beer)).toBe('4');
});

test('asks before Back discards typed quantities', async () => {
  await startLoadOfBeer('5');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeVisible();
});

test('asks before the last load replaces a typed quantity', async () => {
  await enterStock(device, 'load', [[catalog.beer, '48']]);
  await startLoadOfBeer('5');

  await pressButton('Last load');

  expect(await screen.findByText('Replace 1 quantity?')).toBeVisible();
});

test('keeps typed quantities through a rotation', async () => {
  await startLoadOfBeer('5');

  await setViewport('tablet');

  expect(await screen.findByLabelText('quantity of Cerveza rubia')).toHaveDisplayValue('5');
});

test('says so when there is nothing to deliver', async () => {
  await startLoadOfBeer('0');

  await pressButton('Today’s deliveries');

  expect(await screen.findByText('Nothing more needs loading for today’s deliveries.')).toBeOnTheScreen();
});

test('an admin who has no warehouse loads the van without making the warehouse negative', async () => {
  await startLoadOfBeer('5');

  await pressButton('I have no warehouse');
  await screen.findByText(/^Only van stock is counted/);
  await pressButton('Confirm load');

  await screen.findByText('1 product loaded');
  expect(await getStockLevels(device, catalog.beer)).toEqual({van: '5', central: '0'});
});
