import {fireEvent, screen} from '@testing-library/react-native';
import {switchToErpMode} from '../../../../dev/testing/erpMode.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {addSalesCatalog} from '../../../../dev/testing/salesCatalog.ts';

const EDITING_BUTTON_PATTERN = /Add price|Change prices|Rename or delete|Agua mineral/;

let company;

beforeEach(async () => {
  company = await createFakeCompany();
  await addSalesCatalog(company.device);
  await company.device.syncNow();
});

async function openPriceList(device = company.device) {
  await renderApp(device, {screen: 'PriceLists'});
  await pressButton(/Hostelería/);
  await screen.findByText('Buy 10, get 1 free');
}

test('opens a new list once it has a name', async () => {
  await renderApp(company.device, {screen: 'PriceLists'});

  await pressButton('New price list');
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Tiendas');
  await pressButton('Save');

  expect(await screen.findByRole('heading', {name: 'Tiendas'})).toBeVisible();
});

test('renames a list', async () => {
  await openPriceList();

  await pressButton('Rename or delete');
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Bares');
  await pressButton('Save');

  expect(await screen.findByRole('heading', {name: 'Bares'})).toBeVisible();
});

test('says how many customers a deletion affects', async () => {
  await openPriceList();

  await pressButton('Rename or delete');
  await pressButton('Delete price list');

  expect(await screen.findByText(/^1 customer goes back to base prices/)).toBeVisible();
});

test('returns to the lists after a deletion', async () => {
  await openPriceList();

  await pressButton('Rename or delete');
  await pressButton('Delete price list');
  await pressButton('Delete');

  expect(await screen.findByText('No price lists yet')).toBeVisible();
});

test('shows an edited price after its discount', async () => {
  await openPriceList();

  await pressButton(/Agua mineral/);
  await fireEvent.changeText(await screen.findByLabelText('Discount'), '10');
  await pressButton('Save');

  expect(await screen.findByText('€0.45')).toBeVisible();
});

test('removes a price', async () => {
  await openPriceList();
  await fireEvent.changeText(screen.getByRole('searchbox'), 'agua');

  await pressButton(/Agua mineral/);
  await pressButton('Remove price');
  await pressButton('Remove');

  expect(await screen.findByText('No results')).toBeVisible();
});

test('previews a percentage change', async () => {
  await openPriceList();

  await pressButton('Change prices');
  await fireEvent.changeText(await screen.findByLabelText('Percentage'), '2,5');

  expect(await screen.findByLabelText('Cerveza rubia · From 48 ud: €0.80 → €0.82')).toBeVisible();
});

test('is read-only for a seller', async () => {
  await openPriceList(await company.addMember('seller'));

  expect(screen.queryByRole('button', {name: EDITING_BUTTON_PATTERN})).toBeNull();
});

test('is read-only in ERP mode', async () => {
  await switchToErpMode(company.device);
  await openPriceList();

  expect(screen.queryByRole('button', {name: EDITING_BUTTON_PATTERN})).toBeNull();
});

test('shows the other lists beside a list that was opened directly on a tablet', async () => {
  const [priceList] = await company.device.repositories.rows.listAll('priceLists');
  await company.device.repositories.rows.upsertRows('priceLists', [{...priceList, id: 'other', name: 'Tiendas'}]);
  await renderApp(company.device, {screen: 'PriceListDetail', params: {priceListId: priceList.id}, viewport: 'tablet'});

  await pressButton(/Tiendas/);

  expect(await screen.findByRole('heading', {name: 'Tiendas'})).toBeVisible();
});
