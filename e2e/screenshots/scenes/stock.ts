import {buildPriceList, buildPriceListItem} from '../../../dev/testing/builders.ts';
import {addCustomer, addProduct, confirmSale, saveRow} from '../../../dev/testing/deviceActions.ts';
import {enterStock} from '../../../dev/testing/stockActions.ts';
import type {TestDevice} from '../../../dev/testing/testDevice.ts';
import type {ScreenName} from '../../../mobile/src/navigation/types.ts';
import type {BrowserApp} from '../../support/browserApp.ts';
import type {SceneContext, SceneTable} from '../scene.ts';

let arrangement: Promise<void> | undefined;

async function arrangeStock(device: TestDevice): Promise<void> {
  const oil = await addProduct(device, {
    sku: 'ACE5',
    name: 'Aceite de oliva virgen extra, garrafa de 5 l',
    basePrice: '38.9',
    vatRate: '4',
    packSize: '3',
    family: 'Aceites',
    barcode: '8410000000405',
  });
  const olives = await addProduct(device, {sku: 'ACG1', name: 'Aceituna gordal', basePrice: '5.75', unit: 'kg'});
  const tonic = await addProduct(device, {sku: 'TON20', name: 'Agua tónica 20 cl', basePrice: '0.485', packSize: '24'});
  await addProduct(device, {sku: 'ALQ1', name: 'Alquiler de grifo', basePrice: '25', tracksStock: false});
  await addProduct(device, {sku: 'ANI1', name: 'Anís dulce 1 l', basePrice: '9.2', active: false});
  const {id: priceListId} = await saveRow(device, 'priceLists', buildPriceList({name: 'Restaurantes'}));
  const items = [
    {productId: oil.id, price: '36.5'},
    {productId: oil.id, price: '36.5', discountPct: '5', minQty: '12'},
    {productId: olives.id, price: '5.2'},
    {productId: tonic.id, price: '0.45', buyQty: '48', freeQty: '6', validTo: '2099-03-31'},
    {productId: tonic.id, price: '0.47'},
  ];
  for (const item of items) {
    await saveRow(device, 'priceListItems', buildPriceListItem({priceListId, ...item}));
  }
  const customer = await addCustomer(device, {name: 'Mesón El Olivo', priceListId});
  await enterStock(device, 'receive', [
    [oil, '120'],
    [olives, '20'],
    [tonic, '12480'],
  ]);
  await enterStock(device, 'load', [
    [oil, '18'],
    [olives, '12.5'],
    [tonic, '240'],
  ]);
  await confirmSale(device, {customer, product: oil, qty: '4'});
  await confirmSale(device, {type: 'order', customer, product: oil, qty: '6'});
  await device.syncNow();
}

async function openScreen(
  {app, device}: SceneContext,
  name: ScreenName,
  ...buttonNames: (string | RegExp)[]
): Promise<BrowserApp> {
  arrangement ??= arrangeStock(device);
  await arrangement;
  await app.syncNow();
  await app.openScreen(name);
  for (const buttonName of buttonNames) {
    await app.getButton(buttonName).first().click();
  }
  return app;
}

const OIL_ROW = /^Aceite de oliva virgen extra, garrafa/;

export const scenes: SceneTable = {
  'product-list': context => openScreen(context, 'ProductList', OIL_ROW),
  'product-detail': async context => {
    const app = await openScreen(context, 'ProductList');
    const oil = await context.device.repositories.products.findByBarcode('ACE5');
    await app.openScreen('ProductDetail', {productId: oil!.id});
    await app.getText('Movements').waitFor();
  },
  'product-form': context => openScreen(context, 'ProductList', OIL_ROW, 'Edit product', 'More options'),
  'stock-table': context => openScreen(context, 'Stock', OIL_ROW),
  'stock-load': async context => {
    const app = await openScreen(context, 'Stock', 'Load van');
    await app.getField('Aceituna gordal').fill('12.5');
    await app.getField(OIL_ROW).fill('7');
  },
  'stock-adjustment': async context => {
    const app = await openScreen(context, 'Stock', OIL_ROW, 'Adjust', 'Common reasons', 'Breakage');
    await app.getField('Boxes').fill('1');
  },
  'price-lists': context => openScreen(context, 'PriceLists', /^Restaurantes/),
  'price-list-detail': context => openScreen(context, 'ProductList', OIL_ROW, /^Restaurantes/, 'Clear search'),
  'price-promotion': context => openScreen(context, 'PriceLists', /^Restaurantes/, /Promotion$/),
  'price-change': async context => {
    const app = await openScreen(context, 'PriceLists', /^Restaurantes/, 'Change prices');
    await app.getField('Percentage').fill('3.5');
  },
};
