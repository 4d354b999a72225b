import {ConnectorDriver, createTestConnector} from '../../../../dev/erp/connectorDriver.ts';
import {CONTRACT_ERPS} from '../../../../dev/erp/contractErps.ts';
import {FULL_READ, PREVIEW_READ} from './connector.ts';

describe.each(CONTRACT_ERPS)('$name', ({startErp}) => {
  let erp, connector, customer, product;

  beforeAll(async () => {
    erp = await startErp();
    connector = createTestConnector(erp);
    customer = await readCustomer('Bar La Plaza');
    product = (await connector.readProducts(FULL_READ)).rows.find(row => row.sku === 'P1');
  });
  afterAll(() => erp.server.close());

  async function readCustomer(name) {
    return (await connector.readCustomers(FULL_READ)).rows.find(row => row.name === name);
  }

  test('reads a customer, with null for its empty fields', () => {
    expect(customer).toMatchObject({
      code: 'C001',
      taxId: expect.stringMatching(/^(ES)?12345678Z$/),
      address: 'Plaza Mayor 3\n28012 Madrid',
      phone: null,
      email: null,
      paymentDays: 30,
      creditLimit: null,
      appliesSurcharge: false,
      deleted: false,
    });
  });

  test('reads that a customer pays the surcharge', async () => {
    expect(await readCustomer('Ultramarinos Soto')).toMatchObject({appliesSurcharge: true, paymentDays: 0});
  });

  test('reads a product with its net price and VAT rate', () => {
    expect(product).toMatchObject({
      name: 'Cerveza',
      basePrice: '10',
      vatRate: '21',
      barcode: null,
      active: true,
      tracksStock: true,
    });
  });

  test("reads the customer's price list", async () => {
    const {rows} = await connector.readPriceLists(FULL_READ);

    expect(rows.map(row => row.externalId)).toContain(customer.priceListExternalId);
  });

  test('reads the price of a product in a price list', async () => {
    const {rows, problems} = await connector.readPrices(FULL_READ);

    expect(problems).toEqual([]);
    expect(rows).toEqual([
      {
        priceListExternalId: customer.priceListExternalId,
        productExternalId: product.externalId,
        price: '9',
        discountPct: '0',
        minQty: '0',
        validFrom: null,
        validTo: null,
      },
    ]);
  });

  test('reads stock', async () => {
    const {rows} = await connector.readStock(FULL_READ);

    expect(rows).toContainEqual({productExternalId: product.externalId, qty: '100'});
  });

  test('reads what is left to collect of a partly paid invoice', async () => {
    const {rows} = await connector.readOpenInvoices(FULL_READ);

    expect(rows).toMatchObject([
      {
        number: 'F-2026-0001',
        customerExternalId: customer.externalId,
        date: '2026-12-01',
        netTotal: '100.00',
        grossTotal: '121.00',
        openTotal: '100.00',
        status: 'confirmed',
      },
    ]);
  });

  test('omits an invoice that does not exist', async () => {
    expect(await connector.findInvoices(['999999'])).toEqual([]);
  });

  test('reads rows for a preview', async () => {
    const {rows} = await connector.readProducts(PREVIEW_READ);

    expect(rows.map(row => row.sku)).toEqual(['P1', 'P2']);
  });

  test('reads only what changed, and marks the result as partial', async () => {
    await new ConnectorDriver(erp).exportCustomer({name: 'Bodega Nueva'});

    const read = await connector.readCustomers({changedSince: new Date(Date.now() - 60_000)});

    expect(read).toMatchObject({rows: [{name: 'Bodega Nueva'}], isComplete: false});
  });

  test("keeps an exported customer's terms", async () => {
    const driver = new ConnectorDriver(erp);
    driver.externalIds.set('price-list', customer.priceListExternalId);
    const terms = {
      name: "L'Hostal & Cía",
      phone: '910000000',
      paymentDays: 30,
      creditLimit: '500.00',
      appliesSurcharge: true,
    };

    await driver.exportCustomer({...terms, priceListId: 'price-list'});

    expect(await readCustomer(terms.name)).toMatchObject({...terms, priceListExternalId: customer.priceListExternalId});
  });

  test('reports a wrong key', async () => {
    const read = createTestConnector({...erp, apiKey: 'wrongkey'}).readProducts(FULL_READ);

    await expect(read).rejects.toMatchObject({code: 'erpUnauthorized'});
  });
});
