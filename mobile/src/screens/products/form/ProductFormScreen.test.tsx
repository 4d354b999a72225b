import {screen} from '@testing-library/react-native';
import {addProduct, setConfig} from '../../../../../dev/testing/deviceActions.ts';
import {switchToErpMode} from '../../../../../dev/testing/erpMode.ts';
import {createFakeCompany} from '../../../../../dev/testing/fakeCompany.ts';
import {fillFields, pressButton, renderApp} from '../../../../../dev/testing/renderApp.tsx';

const REQUIRED_TEXTS = {Name: 'Leche entera', SKU: 'LEC1', 'Base price': '0,895'};

async function saveAndRead(device) {
  await pressButton('Save');
  await screen.findByRole('button', {name: 'Open menu'});
  return device.repositories.products.findByBarcode('LEC1');
}

test('prefills the unit and the default tax rate of the company', async () => {
  const {device} = await createFakeCompany({defaultVat: '10'});
  await renderApp(device, {screen: 'ProductForm'});

  await fillFields(REQUIRED_TEXTS);

  expect(await saveAndRead(device)).toMatchObject({basePrice: '0.895', unit: 'ud', vatRate: '10'});
});

test('proposes the next free SKU', async () => {
  const {device} = await createFakeCompany();
  await addProduct(device, {sku: 'R1-0007'});

  await renderApp(device, {screen: 'ProductForm'});

  expect(await screen.findByLabelText('SKU')).toHaveDisplayValue('R1-0008');
});

test('offers the IGIC rates in the Canary Islands', async () => {
  const {device} = await createFakeCompany({territory: 'canaryIslands', defaultVat: '7'});
  await renderApp(device, {screen: 'ProductForm'});

  await pressButton('IGIC: 7%');

  expect(await screen.findByRole('button', {name: '9.5%'})).toBeVisible();
});

test('an exemption sets the tax rate to 0', async () => {
  const {device} = await createFakeCompany();
  await renderApp(device, {screen: 'ProductForm'});
  await fillFields(REQUIRED_TEXTS);

  await pressButton('More options');
  await pressButton('Tax exemption: Not exempt');
  await pressButton('Export (art. 21)');

  expect(await saveAndRead(device)).toMatchObject({exemptionCode: 'E2', vatRate: '0'});
});

test('names the product that already has the SKU', async () => {
  const {device} = await createFakeCompany();
  await addProduct(device, {sku: 'LEC1', name: 'Leche desnatada'});
  await renderApp(device, {screen: 'ProductForm'});

  await fillFields(REQUIRED_TEXTS);
  await pressButton('Save');

  expect(await screen.findByText('Leche desnatada already has this SKU.')).toBeVisible();
});

test('expands the folded fields when one has an error', async () => {
  const {device} = await createFakeCompany();
  await renderApp(device, {screen: 'ProductForm'});
  await pressButton('More options');
  await fillFields({...REQUIRED_TEXTS, 'Units per box': '0'});
  await pressButton('More options');

  await pressButton('Save');

  expect(await screen.findByText('Enter a number greater than 0.')).toBeVisible();
});

describe('in ERP mode', () => {
  let device;

  beforeEach(async () => {
    ({device} = await createFakeCompany());
    const product = await addProduct(device, {sku: 'LEC1', basePrice: '10.00'});
    await setConfig(device, {erpEditableProductFields: ['barcode']});
    await switchToErpMode(device);
    await renderApp(device, {screen: 'ProductForm', params: {productId: product.id}});
  });

  test('disables a field that the config does not allow', async () => {
    expect(await screen.findByLabelText('Base price')).toBeDisabled();
  });

  test('saves an allowed field and leaves the others as the ERP wrote them', async () => {
    await fillFields({Barcode: '8410000000016'});

    expect(await saveAndRead(device)).toMatchObject({barcode: '8410000000016', basePrice: '10.00'});
  });
});

test('a seller has no edit action', async () => {
  const {device, addMember} = await createFakeCompany();
  const product = await addProduct(device);
  await device.syncNow();
  await renderApp(await addMember('seller'), {screen: 'ProductDetail', params: {productId: product.id}});

  await screen.findByRole('heading', {name: 'Café molido'});

  expect(screen.queryByRole('button', {name: 'Edit product'})).toBeNull();
});
