import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp, setViewport} from '../../../../dev/testing/renderApp.tsx';
import {addSalesCatalog, confirmProducts} from '../../../../dev/testing/salesCatalog.ts';
import * as contextRow from '../../components/rows/ContextRow.tsx';
import * as listRow from '../../components/rows/ListRow.tsx';
import * as pagedList from '../../components/rows/PagedList.tsx';
import * as totalsFooter from '../../components/summaries/TotalsFooter.tsx';

async function arrangeCompany(setup = {}) {
  const {device} = await createFakeCompany(setup);
  const catalog = await addSalesCatalog(device);
  device.setConnected(false);
  const params = {type: 'invoice', customerId: catalog.customer.id};
  return {
    ...catalog,
    device,
    renderEditor: options => renderApp(device, {screen: 'DocumentEditor', params, ...options}),
  };
}

async function submitSearch(text) {
  const field = await screen.findByLabelText('Search products');
  await fireEvent.changeText(field, text);
  await fireEvent(field, 'submitEditing', {nativeEvent: {text}});
}

afterEach(() => jest.restoreAllMocks());

test('opens on the usual products with their last quantity and price', async () => {
  const {device, customer, coffee, renderEditor} = await arrangeCompany();
  await confirmSale(device, {customer, product: coffee, qty: '3'});

  await renderEditor();

  expect(await screen.findByText('Last: 3 × €10.00')).toBeOnTheScreen();
});

test('adds a unit for each code from a keyboard-mode scanner', async () => {
  await (await arrangeCompany()).renderEditor();

  await submitSearch('8410000000016');
  await submitSearch('8410000000016');

  expect(await screen.findByText('2 ud × €10.00')).toBeOnTheScreen();
});

test('reports an unknown barcode and clears it for the next scan', async () => {
  await (await arrangeCompany()).renderEditor();

  await submitSearch('8400000000000');

  expect(await screen.findByText('No product has the code 8400000000000.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search products')).toHaveDisplayValue('');
});

test('keeps typed words as the search after Enter', async () => {
  await (await arrangeCompany()).renderEditor();

  await submitSearch('queso');

  expect(await screen.findByDisplayValue('queso')).toBeOnTheScreen();
});

test('explains a denied camera', async () => {
  await (await arrangeCompany()).renderEditor({deviceState: {cameraProblem: 'denied'}});

  await pressButton('Scan barcode');

  expect(await screen.findByText('Trajín cannot use the camera')).toBeOnTheScreen();
});

test('names the tax of the Canary Islands on an exempt line', async () => {
  const {device, renderEditor} = await arrangeCompany({territory: 'canaryIslands'});
  await addProduct(device, {sku: 'CUR1', name: 'Curso de barista', exemptionCode: 'E1'});
  await renderEditor();

  await submitSearch('CUR1');

  expect(await screen.findByText('IGIC exempt')).toBeOnTheScreen();
});

test('keeps the search text through a rotation', async () => {
  await (await arrangeCompany()).renderEditor();
  await fireEvent.changeText(await screen.findByLabelText('Search products'), 'queso');

  await setViewport('tablet');

  expect(screen.getByLabelText('Search products')).toHaveDisplayValue('queso');
});

// React Native's Keyboard module retains its visibility between tests.
afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

test('reduces the footer to the total while the keyboard is up', async () => {
  await (await arrangeCompany()).renderEditor();
  await pressButton('Increase Café molido');

  await act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {screenY: 440, height: 300}}));

  expect(screen.getByRole('button', {name: 'Total: €12.10'})).toBeOnTheScreen();
});

test('restores the footer when the keyboard hides', async () => {
  await (await arrangeCompany()).renderEditor();
  await pressButton('Increase Café molido');
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {screenY: 440, height: 300}}));

  await act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  expect(screen.getByRole('button', {name: 'Confirm'})).toBeOnTheScreen();
});

test('renders only the changed line and the totals when a quantity changes in a 200-line document', async () => {
  const {device, customer, renderEditor} = await arrangeCompany();
  const products = await Promise.all(
    Array.from({length: 200}, (_, index) => addProduct(device, {name: `Producto ${index}`})),
  );
  await confirmProducts(
    device,
    'order',
    customer,
    products.map(product => [product, '1']),
  );
  const renderSpies = [
    jest.spyOn(listRow, 'ListRow'),
    jest.spyOn(totalsFooter, 'TotalsFooter'),
    jest.spyOn(pagedList, 'PagedList'),
    jest.spyOn(contextRow, 'ContextRow'),
  ];
  const [rowSpy, totalsSpy, listSpy, contextRowSpy] = renderSpies;
  await renderEditor();
  await pressButton('Repeat last order');
  await screen.findByLabelText('quantity of Producto 2');
  renderSpies.forEach(spy => spy.mockClear());

  await pressButton('Increase quantity of Producto 1');

  expect(await screen.findByLabelText('Total: €2,432.10')).toBeOnTheScreen();
  expect(rowSpy.mock.calls.map(([props]) => props.title)).toEqual(['Producto 1']);
  expect(totalsSpy).toHaveBeenCalledTimes(1);
  expect(listSpy).not.toHaveBeenCalled();
  expect(contextRowSpy).not.toHaveBeenCalled();
});
