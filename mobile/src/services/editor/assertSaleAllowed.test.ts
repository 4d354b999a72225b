import {createRectification} from '@trajin/domain';
import {
  addProduct,
  addVanStock,
  buildSaleContent,
  confirmSale,
  convertDocument,
  getVanStock,
  payInvoice,
  setConfig,
} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {addSalesCatalog, confirmProducts} from '../../../../dev/testing/salesCatalog.ts';
import {confirmDocument} from '../documents/confirmDocument.ts';

let device, addMember, customer, coffee, beer, water;

beforeEach(async () => {
  ({device, addMember} = await createFakeCompany());
  ({customer, coffee, beer, water} = await addSalesCatalog(device, {creditLimit: '121.00'}));
});

function sellCoffee(qty, type = 'invoice') {
  return confirmSale(device, {type, customer, product: coffee, qty});
}

function invoiceDocument(source) {
  return convertDocument(device, source, 'invoice');
}

describe('with negative stock off', () => {
  beforeEach(async () => {
    await addVanStock(device, coffee, '2');
    await setConfig(device, {allowNegativeStock: false});
  });

  test('lists every short product, with its lines added up', async () => {
    await addVanStock(device, water, '1');

    const sale = confirmProducts(device, 'invoice', customer, [
      [coffee, '2'],
      [water, '1'],
      [beer, '6'],
      [coffee, '1'],
    ]);

    await expect(sale).rejects.toMatchObject({
      code: 'shortSale',
      details: {
        items: [
          {sku: 'CAF1', requiredQty: '3', availableQty: '2'},
          {sku: 'CER1', requiredQty: '6', availableQty: '0'},
        ],
      },
    });
  });

  test('uses no number for a blocked sale', async () => {
    await expect(sellCoffee('3')).rejects.toMatchObject({code: 'shortSale'});

    expect((await sellCoffee('2')).sequence).toBe(1);
  });

  test('accepts an order for more than the stock', async () => {
    expect((await sellCoffee('3', 'order')).grossTotal).toBe('36.30');
  });

  test('blocks the invoice of an order for more than the stock', async () => {
    await expect(invoiceDocument(await sellCoffee('3', 'order'))).rejects.toMatchObject({code: 'shortSale'});
  });

  test('sells a service', async () => {
    const product = await addProduct(device, {tracksStock: false});

    expect((await confirmSale(device, {customer, product})).grossTotal).toBe('12.10');
  });

  test('invoices a delivery note that emptied the van', async () => {
    await invoiceDocument(await sellCoffee('2', 'deliveryNote'));

    expect(await getVanStock(device, coffee)).toBe('0');
  });
});

test('confirms a sale over the credit limit by default', async () => {
  expect((await sellCoffee('11')).grossTotal).toBe('133.10');
});

describe('with the credit limit as a block', () => {
  const enableBlock = () => setConfig(device, {blockOverCreditLimit: true});

  test('accepts a sale that reaches the limit exactly', async () => {
    await enableBlock();

    expect((await sellCoffee('10')).grossTotal).toBe('121.00');
  });

  test('adds open invoices and uninvoiced deliveries to the new gross', async () => {
    await enableBlock();
    await sellCoffee('4');
    await sellCoffee('4', 'deliveryNote');

    await expect(sellCoffee('3', 'order')).rejects.toMatchObject({
      code: 'creditLimitExceeded',
      details: {excess: '12.10'},
    });
  });

  test('does not count a paid invoice', async () => {
    await enableBlock();
    await payInvoice(device, await sellCoffee('10'));

    expect((await sellCoffee('10')).sequence).toBe(2);
  });

  test('invoices a delivery note of a customer who is over the limit', async () => {
    const deliveryNote = await sellCoffee('11', 'deliveryNote');
    await enableBlock();

    expect((await invoiceDocument(deliveryNote)).grossTotal).toBe('133.10');
  });

  test('rectifies an invoice of a customer who is over the limit', async () => {
    await sellCoffee('11');
    const original = await device.repositories.documents.getById((await sellCoffee('1')).id);
    await enableBlock();

    const content = createRectification(original, {reason: 'cancelledSale', returnCondition: null});

    expect((await confirmDocument(device.context, content)).grossTotal).toBe('-12.10');
  });
});

describe('with fixed prices and a maximum discount of 10%', () => {
  async function sellBeerAsSeller(pricing) {
    await setConfig(device, {sellersCanChangePrices: false, maxSellerDiscountPct: '10'});
    await device.syncNow();
    const seller = await addMember('seller');
    const content = await buildSaleContent(seller, {customer, product: beer, qty: '48'});
    return confirmDocument(seller.context, {
      ...content,
      lines: [{...content.lines[0], ...pricing, priceSource: 'manual'}],
    });
  }

  test("accepts a seller's discount on the customer's tier price", async () => {
    expect((await sellBeerAsSeller({unitPrice: '0.8', discountPct: '10'})).netTotal).toBe('34.56');
  });

  test("refuses a seller's own price", async () => {
    await expect(sellBeerAsSeller({unitPrice: '0.79'})).rejects.toMatchObject({code: 'priceChangeForbidden'});
  });
});
