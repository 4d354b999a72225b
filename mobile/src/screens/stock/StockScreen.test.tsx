import {screen} from '@testing-library/react-native';
import {confirmSale, setConfig} from '../../../../dev/testing/deviceActions.ts';
import {switchToErpMode} from '../../../../dev/testing/erpMode.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {addSalesCatalog} from '../../../../dev/testing/salesCatalog.ts';
import {enterStock} from '../../../../dev/testing/stockActions.ts';

let company, device, catalog;

beforeEach(async () => {
  company = await createFakeCompany();
  device = company.device;
  catalog = await addSalesCatalog(device);
  await enterStock(device, 'receive', [[catalog.beer, '240']]);
  await enterStock(device, 'load', [[catalog.beer, '54']]);
  await device.syncNow();
});

async function addSellerWithWater() {
  const sellerDevice = await company.addMember('seller');
  await enterStock(sellerDevice, 'load', [[catalog.water, '7']]);
  await sellerDevice.syncNow();
  return sellerDevice;
}

test('shows the van, warehouse and reserved quantities', async () => {
  await confirmSale(device, {type: 'order', customer: catalog.customer, product: catalog.beer, qty: '12'});
  await renderApp(device, {screen: 'Stock'});

  expect(await screen.findByLabelText('Cerveza rubia, Van: 54, Warehouse: 186, Reserved: 12')).toBeVisible();
});

test('has no column for a warehouse that is not tracked', async () => {
  await setConfig(device, {trackWarehouseStock: false});
  await renderApp(device, {screen: 'Stock'});

  expect(await screen.findByLabelText('Cerveza rubia, Van: 54, Reserved: 0')).toBeVisible();
});

test('lets an admin choose another van', async () => {
  const {user, warehouses} = await (await addSellerWithWater()).getWorkspace();
  await device.syncNow();
  await renderApp(device, {screen: 'Stock'});

  await pressButton(/^Van:/);
  await pressButton(warehouses.find(({id}) => id === user.vanWarehouseId).name);

  expect(await screen.findByLabelText(/^Agua mineral, Van: 7,/)).toBeVisible();
});

test('opens for a seller on the products in their own van', async () => {
  await renderApp(await addSellerWithWater(), {screen: 'Stock'});

  expect(await screen.findByLabelText(/, Van: /)).toHaveTextContent(/^Agua mineral/);
});

test('does not offer a seller to receive goods', async () => {
  await renderApp(await addSellerWithWater(), {screen: 'Stock'});

  await pressButton('More actions');
  await screen.findByText('Unload van');

  expect(screen.queryByText('Receive goods')).toBeNull();
});

test('has no actions when the ERP manages all stock', async () => {
  await setConfig(device, {erpAllowVanStockOperations: false});
  await switchToErpMode(device);
  await renderApp(device, {screen: 'Stock'});

  await screen.findByText('Stock is managed in the ERP.');

  expect(screen.queryByRole('button', {name: /^(Load van|Adjust|More actions)$/})).toBeNull();
});

test('saves the export on a device that cannot share', async () => {
  const {deviceState} = await renderApp(device, {screen: 'Stock', deviceState: {canShare: false}});

  await pressButton('Export to Excel');
  await screen.findByText('Spreadsheet saved to your files.');

  expect(deviceState.savedFiles).toMatchObject([{fileName: expect.stringMatching(/^Stock \d{4}-\d\d-\d\d\.xlsx$/)}]);
});
