import {convertDocuments} from '@trajin/domain';
import {ConnectorDriver, createTestConnector} from '../../../../../dev/erp/connectorDriver.ts';
import {startFakeOdoo} from '../../../../../dev/erp/odoo/fakeOdoo.ts';
import {buildContent, buildLine, buildPayment, TEST_IDS} from '../../../../../dev/testing/builders.ts';
import {FULL_READ} from '../connector.ts';

describe.each([18, 19])('Odoo %i', version => {
  let erp, driver;

  beforeEach(async () => {
    erp = await startFakeOdoo(version);
    driver = new ConnectorDriver(erp);
    driver.externalIds.set(TEST_IDS.customer, '2').set(TEST_IDS.product, '1');
  });
  afterEach(() => erp.server.close());

  test("quotes Odoo's reason for a refusal", async () => {
    driver.externalIds.set(TEST_IDS.customer, '99');

    await expect(driver.exportDocument(buildContent('invoice'))).rejects.toMatchObject({
      code: 'erpRefused',
      details: {reason: 'Record does not exist or has been deleted. (Record: res.partner(99,))'},
    });
  });

  test('names a journal code that does not exist', async () => {
    const connector = createTestConnector({...erp, settings: {...erp.settings, invoiceJournalCode: 'VENTAS'}});

    await expect(connector.readProducts(FULL_READ)).rejects.toMatchObject({
      code: 'erpRecordMissing',
      details: {value: 'VENTAS'},
    });
  });

  test('reads more than one page', async () => {
    const product = erp.database.getRecord('product.product', 1);
    Array.from({length: 2000}, () => erp.database.insertRecord('product.product', product));

    expect((await driver.connector.readProducts(FULL_READ)).rows).toHaveLength(2002);
  });

  test('reads an archived product as inactive', async () => {
    erp.database.getRecord('product.product', 1).active = false;

    expect((await driver.connector.readProducts(FULL_READ)).rows[0]).toMatchObject({sku: 'P1', active: false});
  });

  test('reports a product with two VAT taxes', async () => {
    erp.database.getRecord('product.product', 1).taxes_id = [1, 2];

    expect(await driver.connector.readProducts(FULL_READ)).toMatchObject({
      rows: [{sku: 'P2'}],
      problems: [{label: 'Cerveza', code: 'erpProductTaxUnclear'}],
    });
  });

  test('reports a price list in another currency', async () => {
    erp.database.getRecord('product.pricelist', 1).currency_id = 2;

    expect(await driver.connector.readPriceLists(FULL_READ)).toMatchObject({
      rows: [],
      problems: [{code: 'erpCurrencyUnsupported'}],
    });
  });

  test('reports a line whose tax Odoo lacks', async () => {
    const content = buildContent('invoice', {lines: [buildLine({vatRate: '0', exemptionCode: 'E6'})]});

    await expect(driver.exportDocument(content)).rejects.toMatchObject({code: 'erpTaxMissing'});
  });

  test('reports a delivery note without goods', async () => {
    const content = buildContent('deliveryNote', {lines: [buildLine({productId: null, tracksStock: false})]});

    await expect(driver.exportDocument(content)).rejects.toMatchObject({code: 'erpNoteWithoutGoods'});
  });

  test.each([
    ['2', {product_uom_qty: 3, state: 'assigned'}],
    ['5', {state: 'cancel'}],
  ])("delivering %s of 5 ordered units leaves the order's planned move as %j", async (qty, expectedMove) => {
    const order = await driver.exportDocument(buildContent('order', {lines: [buildLine({qty: '5'})]}));
    const content = convertDocuments([driver.getSource(order)], 'deliveryNote');

    await driver.exportDocument({...content, lines: [{...content.lines[0], qty}]});

    expect(erp.database.getRecord('stock.move', 1)).toMatchObject(expectedMove);
  });

  test('takes a payment on account', async () => {
    await driver.exportPayment(buildPayment({amount: '25.00'}));

    expect(erp.sumPayments('2')).toBe(25);
  });
});
