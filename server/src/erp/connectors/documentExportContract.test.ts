import {
  convertDocuments,
  createRectification,
  createReturnNote,
  replaceSimplifiedInvoice,
  subtractQuantities,
} from '@trajin/domain';
import {ConnectorDriver} from '../../../../dev/erp/connectorDriver.ts';
import {EXPORT_CASES} from '../../../../dev/erp/contractErps.ts';
import {buildContent, buildInvoicePayment, buildLine} from '../../../../dev/testing/builders.ts';
import {FULL_READ} from './connector.ts';

const FREE_TEXT_LINE = {productId: null, sku: null, tracksStock: false, description: 'Portes', unitPrice: '5'};

describe.each(EXPORT_CASES)('$name, losesResponses: $losesResponses', ({startErp, losesResponses}) => {
  let erp, driver, customer, initialStock;

  beforeAll(async () => {
    erp = await startErp();
    driver = new ConnectorDriver(erp, {losesResponses});
    await driver.linkProduct();
  });
  beforeEach(async () => {
    customer = await driver.exportCustomer();
    initialStock = await driver.readStock();
  });
  afterAll(() => erp.server.close());

  /** By default 3 × 10.00 with 10% discount and 21% VAT: 32.67. */
  function exportSale(type, lines = [{qty: '3', discountPct: '10'}], customerId = customer.id) {
    return driver.exportDocument(buildContent(type, {customerId, lines: lines.map(buildLine)}));
  }

  function exportConversion(sources, type) {
    return driver.exportDocument(
      convertDocuments(
        sources.map(source => driver.getSource(source)),
        type,
      ),
    );
  }

  function exportDelivery(order, qty) {
    const content = convertDocuments([driver.getSource(order)], 'deliveryNote');
    return driver.exportDocument({...content, lines: [{...content.lines[0], qty}]});
  }

  function exportRectification(invoice, returnCondition, qty = '1', reason = 'returnedGoods') {
    return driver.exportDocument(
      createRectification(driver.getSource(invoice), {
        reason,
        returnCondition,
        quantities: {[invoice.lines[0].id]: qty},
      }),
    );
  }

  async function getStockChange() {
    return subtractQuantities(await driver.readStock(), initialStock);
  }

  async function getOrderOutcome({receipt}) {
    const [closedOrder] = await driver.connector.findClosedOrders([receipt.externalId]);
    return closedOrder?.outcome ?? 'open';
  }

  async function countRecords({number}) {
    return (await erp.listDocumentNumbers()).filter(candidate => candidate === number).length;
  }

  test('creates a customer once', async () => {
    const {rows} = await driver.connector.readCustomers(FULL_READ);

    expect(rows.filter(row => row.name === customer.name)).toMatchObject([
      {externalId: driver.externalIds.get(customer.id)},
    ]);
  });

  test.each(['order', 'deliveryNote', 'invoice'])('creates one record for one %s', async type => {
    expect(await countRecords(await exportSale(type))).toBe(1);
  });

  test.each([
    ['order', '0'],
    ['deliveryNote', '-3'],
    ['invoice', '-3'],
  ])('one %s of 3 units changes stock by %s', async (type, expectedChange) => {
    await exportSale(type);

    expect(await getStockChange()).toBe(expectedChange);
  });

  describe.each(['order', 'invoice'])('the total of an %s', type => {
    test.each([
      ['a discount', [{qty: '3', discountPct: '10'}], '32.67'],
      ['a free-text line', [{}, FREE_TEXT_LINE], '18.15'],
      ['free goods', [{}, {discountPct: '100', priceSource: 'freeGoods'}], '12.10'],
      [
        'boxes from two lots',
        [
          {qty: '48', packSize: '24', lotNumber: 'L2701'},
          {qty: '6', packSize: '24', lotNumber: 'L2702'},
        ],
        '653.40',
      ],
      ['weighed goods and two VAT rates', [{qty: '1.25'}, {vatRate: '10'}], '26.13'],
      ['an exempt line', [{vatRate: '0', exemptionCode: 'E1'}], '10.00'],
      ['the surcharge', [{surchargeRate: '5.2'}, {vatRate: '10', surchargeRate: '1.4'}], '23.76'],
    ])('is the same in the ERP with %s', async (_shape, lines, expectedTotal) => {
      const {grossTotal, receipt} = await exportSale(type, lines);

      expect([grossTotal, receipt.grossTotal]).toEqual([expectedTotal, expectedTotal]);
    });
  });

  test('a partial delivery moves only the delivered quantity', async () => {
    await exportDelivery(await exportSale('order'), '2');

    expect(await getStockChange()).toBe('-2');
  });

  test.each([
    ['2', 'open'],
    ['3', 'delivered'],
  ])('delivering %s of 3 ordered units leaves the order %s', async (qty, expectedOutcome) => {
    const order = await exportSale('order');

    await exportDelivery(order, qty);

    expect(await getOrderOutcome(order)).toBe(expectedOutcome);
  });

  test('cancelling the invoice of an order opens the order again', async () => {
    const order = await exportSale('order');

    await driver.exportCancellation(await exportConversion([order], 'invoice'));

    expect(await getOrderOutcome(order)).toBe('open');
  });

  test('an order, its delivery note and their invoice move stock once', async () => {
    const deliveryNote = await exportConversion([await exportSale('order')], 'deliveryNote');

    await exportConversion([deliveryNote], 'invoice');

    expect(await getStockChange()).toBe('-3');
  });

  test.each([
    ['saleable', '0'],
    ['damaged', '-3'],
  ])('a delivery and its %s return change stock by %s', async (returnCondition, expectedChange) => {
    const deliveryNote = await exportSale('deliveryNote');

    const returnNote = await driver.exportDocument(createReturnNote(driver.getSource(deliveryNote), {returnCondition}));

    expect([await countRecords(returnNote), await getStockChange()]).toEqual([1, expectedChange]);
  });

  test('the invoice of a partly returned delivery bills only what the customer kept', async () => {
    const deliveryNote = await exportSale('deliveryNote', [{qty: '10'}]);
    const quantities = {[deliveryNote.lines[0].id]: '4'};
    await driver.exportDocument(
      createReturnNote(driver.getSource(deliveryNote), {returnCondition: 'saleable', quantities}),
    );

    const invoice = await exportConversion([deliveryNote], 'invoice');

    expect([await driver.readDebt(invoice), await getStockChange()]).toEqual(['72.60', '-6']);
  });

  test('delivered free goods leave stock', async () => {
    await exportSale('deliveryNote', [{qty: '10'}, {discountPct: '100', priceSource: 'freeGoods'}]);

    expect(await getStockChange()).toBe('-11');
  });

  test('an invoice keeps its own number and dates', async () => {
    const invoice = await exportSale('invoice');

    expect(await driver.readInvoice(invoice)).toMatchObject({
      number: invoice.number,
      date: '2027-01-08',
      dueDate: '2027-01-08',
      status: 'confirmed',
      openTotal: '32.67',
    });
  });

  test('a grouped invoice covers all its delivery notes', async () => {
    const invoice = await exportConversion(
      [await exportSale('deliveryNote'), await exportSale('deliveryNote')],
      'invoice',
    );

    expect(await driver.readDebt(invoice)).toBe('65.34');
  });

  test('a simplified invoice needs no customer', async () => {
    expect(await driver.readDebt(await exportSale('invoice', [{}], null))).toBe('12.10');
  });

  test('a replacing invoice leaves the debt and the stock move on the simplified invoice', async () => {
    const simplifiedInvoice = await exportSale('invoice', [{}], null);

    const replacement = await driver.exportDocument(
      replaceSimplifiedInvoice(driver.getSource(simplifiedInvoice), customer.id),
    );

    expect(await driver.readInvoice(replacement)).toMatchObject({number: replacement.number, openTotal: '0.00'});
    expect([await driver.readDebt(simplifiedInvoice), await getStockChange()]).toEqual(['12.10', '-1']);
  });

  test('the credit from rectifying a replacing invoice settles the simplified invoice', async () => {
    const simplifiedInvoice = await exportSale('invoice', [{}], null);
    const replacement = await driver.exportDocument(
      replaceSimplifiedInvoice(driver.getSource(simplifiedInvoice), customer.id),
    );
    await exportRectification(replacement, null, '1');

    await driver.exportPayment({
      ...buildInvoicePayment(simplifiedInvoice),
      kind: 'creditApplication',
      customerId: customer.id,
      amount: '0.00',
      method: null,
    });

    expect(await driver.readDebt(simplifiedInvoice)).toBe('0.00');
  });

  test.each(['returnedGoods', 'wrongData'])(
    'a rectifying invoice for %s reduces the debt of its original',
    async reason => {
      const invoice = await exportSale('invoice');

      const {receipt} = await exportRectification(invoice, null, '1', reason);

      expect([receipt.grossTotal, await driver.readDebt(invoice)]).toEqual(['-10.89', '21.78']);
    },
  );

  test('a rectifying invoice gives the surcharge back', async () => {
    const invoice = await exportSale('invoice', [{qty: '2', surchargeRate: '5.2'}]);

    const {receipt} = await exportRectification(invoice, null);

    expect([receipt.grossTotal, await driver.readDebt(invoice)]).toEqual(['-12.62', '12.62']);
  });

  test('a rectifying invoice returns saleable goods to stock', async () => {
    await exportRectification(await exportSale('invoice'), 'saleable');

    expect(await getStockChange()).toBe('-2');
  });

  test('cancelling an invoice returns its goods', async () => {
    const invoice = await exportSale('invoice');

    await driver.exportCancellation(invoice);

    expect([(await driver.readInvoice(invoice)).status, await getStockChange()]).toEqual(['cancelled', '0']);
  });

  test('cancels the rest of a partly delivered order', async () => {
    const order = await exportSale('order');
    await exportDelivery(order, '2');

    await driver.exportCancellation(order);

    expect([await getOrderOutcome(order), await getStockChange()]).toEqual(['cancelled', '-2']);
  });
});
