import {fireEvent, screen} from '@testing-library/react-native';
import {addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {addSalesCatalog} from '../../../../dev/testing/salesCatalog.ts';
import {enterStock} from '../../../../dev/testing/stockActions.ts';

describe('an empty catalogue', () => {
  test('offers a standalone admin to import', async () => {
    const {device} = await createFakeCompany();
    await renderApp(device, {screen: 'ProductList'});

    await pressButton('Import from a spreadsheet');

    expect(await screen.findByRole('heading', {name: 'Import'})).toBeVisible();
  });

  test('offers nothing in ERP mode', async () => {
    const {device} = await createFakeCompany({mode: 'erp'});
    await renderApp(device, {screen: 'ProductList'});

    await screen.findByText('They arrive from the ERP when you sync.');

    expect(screen.queryByRole('button', {name: /Add|Import/})).toBeNull();
  });
});

test('lists no quantity in a company that has sold without recording stock', async () => {
  const {device} = await createFakeCompany();
  const {customer, beer} = await addSalesCatalog(device);
  await confirmSale(device, {customer, product: beer, qty: '3'});

  await renderApp(device, {screen: 'ProductList'});

  expect(await screen.findByRole('button', {name: /Cerveza rubia/})).toHaveTextContent(/CER1$/);
});

describe('a catalogue', () => {
  let device, catalog;

  beforeEach(async () => {
    ({device} = await createFakeCompany());
    catalog = await addSalesCatalog(device);
    await enterStock(device, 'receive', [[catalog.beer, '240']]);
    await enterStock(device, 'load', [[catalog.beer, '54']]);
  });

  function renderBeerDetail() {
    return renderApp(device, {screen: 'ProductDetail', params: {productId: catalog.beer.id}});
  }

  test('lists the price and the stock in the van and the warehouse', async () => {
    await renderApp(device, {screen: 'ProductList'});

    expect(await screen.findByRole('button', {name: /Cerveza rubia/})).toHaveTextContent(
      /€1\.00.*Van 54.*Warehouse 186/,
    );
  });

  test('lists a service without stock', async () => {
    await addProduct(device, {name: 'Alquiler de grifo', tracksStock: false});
    await renderApp(device, {screen: 'ProductList'});

    expect(await screen.findByRole('button', {name: /Alquiler/})).toHaveTextContent(/Service$/);
  });

  test('opens a scanned product', async () => {
    await renderApp(device, {screen: 'ProductList'});

    await pressButton('Scan barcode');
    await fireEvent.changeText(await screen.findByLabelText('Simulated barcode'), '8410000000016');
    await pressButton('Simulate scan');

    expect(await screen.findByRole('heading', {name: 'Café molido'})).toBeVisible();
  });

  test('keeps the list beside the chosen product on a tablet', async () => {
    await renderApp(device, {screen: 'ProductList', viewport: 'tablet'});

    await pressButton(/Cerveza rubia/);

    expect(await screen.findByLabelText('Van: 54, 2 boxes + 6 ud')).toBeVisible();
    expect(screen.getByText('Agua mineral')).toBeVisible();
  });

  test('shows that an order reserves stock without moving it', async () => {
    await confirmSale(device, {type: 'order', customer: catalog.customer, product: catalog.beer, qty: '12'});
    await renderBeerDetail();

    expect(await screen.findByLabelText('Reserved: 12, ud')).toBeVisible();
    expect(screen.getByLabelText(/^Van: 54/)).toBeVisible();
  });

  test('shows each tier of the price lists of a product', async () => {
    await renderBeerDetail();

    expect(await screen.findByRole('button', {name: /From 48 ud/})).toHaveTextContent(/Hostelería.*€0\.80/);
  });

  test('opens the document of a stock move', async () => {
    await confirmSale(device, {customer: catalog.customer, product: catalog.beer, qty: '10'});
    await renderBeerDetail();

    await pressButton(/View A1-/);

    expect(await screen.findByLabelText('Total: €12.10')).toBeVisible();
  });
});
