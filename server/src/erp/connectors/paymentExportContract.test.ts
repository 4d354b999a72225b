import {createRectification, getReversalFields} from '@trajin/domain';
import {ConnectorDriver} from '../../../../dev/erp/connectorDriver.ts';
import {EXPORT_CASES} from '../../../../dev/erp/contractErps.ts';
import {buildContent, buildInvoicePayment, buildLine, buildPayment} from '../../../../dev/testing/builders.ts';
import {FULL_READ} from './connector.ts';

describe.each(EXPORT_CASES)('$name, losesResponses: $losesResponses', ({startErp, losesResponses}) => {
  let erp, driver, customer;

  beforeAll(async () => {
    erp = await startErp();
    driver = new ConnectorDriver(erp, {losesResponses});
    await driver.linkProduct();
  });
  beforeEach(async () => {
    customer = await driver.exportCustomer();
  });
  afterAll(() => erp.server.close());

  /** By default 3 × 10.00 with 10% discount and 21% VAT: 32.67. */
  function exportSale(type, lines = [{qty: '3', discountPct: '10'}], customerId = customer.id) {
    return driver.exportDocument(buildContent(type, {customerId, lines: lines.map(buildLine)}));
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

  function exportReversal(payment) {
    return driver.exportPayment({...payment, ...getReversalFields(payment)}, payment);
  }

  async function createCredit() {
    const invoice = await exportSale('invoice');
    await driver.exportPayment({...buildInvoicePayment(invoice), amount: '40.00'});
    return invoice;
  }

  function applyCredit(invoice, amount) {
    return driver.exportPayment({
      ...buildInvoicePayment(invoice, amount),
      kind: 'creditApplication',
      amount: '0.00',
      method: null,
    });
  }

  test.each(['cash', 'card', 'transfer', 'cheque'])('a %s payment reduces the debt', async method => {
    const invoice = await exportSale('invoice');

    await driver.exportPayment({...buildInvoicePayment(invoice, '10.00'), method});

    expect(await driver.readDebt(invoice)).toBe('22.67');
  });

  test('a payment goes to each invoice as allocated', async () => {
    const invoices = [await exportSale('invoice'), await exportSale('invoice')];
    const allocations = [
      ...buildInvoicePayment(invoices[0], '5.00').allocations,
      ...buildInvoicePayment(invoices[1]).allocations,
    ];

    await driver.exportPayment(buildPayment({customerId: customer.id, amount: '37.67', allocations}));

    expect([await driver.readDebt(invoices[0]), await driver.readDebt(invoices[1])]).toEqual(['27.67', '0.00']);
  });

  test('an overpayment is received whole', async () => {
    await createCredit();

    expect(await erp.sumPayments(driver.externalIds.get(customer.id))).toBe(40);
  });

  test('a credit application reduces the debt and moves no money', async () => {
    await createCredit();
    const invoice = await exportSale('invoice');

    await applyCredit(invoice, '5.00');

    expect([await driver.readDebt(invoice), await erp.sumPayments(driver.externalIds.get(customer.id))]).toEqual([
      '27.67',
      40,
    ]);
  });

  test('the payment of a cancelled invoice can be applied to another', async () => {
    const [cancelledInvoice, invoice] = [await exportSale('invoice'), await exportSale('invoice')];
    await driver.exportPayment(buildInvoicePayment(cancelledInvoice));
    await driver.exportCancellation(cancelledInvoice);

    await applyCredit(invoice, '32.67');

    expect([await driver.readDebt(invoice), (await driver.readInvoice(cancelledInvoice)).status]).toEqual([
      '0.00',
      'cancelled',
    ]);
  });

  test('a refund pays credit back and leaves the invoice paid', async () => {
    const invoice = await createCredit();

    await driver.exportPayment(buildPayment({kind: 'refund', customerId: customer.id, amount: '-7.33'}));

    expect([await driver.readDebt(invoice), await erp.sumPayments(driver.externalIds.get(customer.id))]).toEqual([
      '0.00',
      32.67,
    ]);
  });

  test('a walk-in sale that is rectified and refunded leaves no debt', async () => {
    const invoice = await exportSale('invoice', [{}], null);
    await driver.exportPayment(buildInvoicePayment(invoice));
    await exportRectification(invoice, 'saleable');

    await driver.exportPayment({...buildInvoicePayment(invoice, '-12.10'), kind: 'refund'});

    expect((await driver.readInvoice(invoice)).openTotal).toBe('0.00');
  });

  test('reversing a collection puts the invoice among the open ones again', async () => {
    const invoice = await exportSale('invoice');

    await exportReversal(await driver.exportPayment(buildInvoicePayment(invoice)));

    const {rows} = await driver.connector.readOpenInvoices(FULL_READ);
    expect(rows.find(row => row.number === invoice.number)).toMatchObject({openTotal: '32.67'});
  });

  test('reversing a credit application restores the debt', async () => {
    await createCredit();
    const invoice = await exportSale('invoice');

    await exportReversal(await applyCredit(invoice, '5.00'));

    expect(await driver.readDebt(invoice)).toBe('32.67');
  });

  test('reversing a refund restores the money received', async () => {
    await createCredit();

    await exportReversal(
      await driver.exportPayment(buildPayment({kind: 'refund', customerId: customer.id, amount: '-7.33'})),
    );

    expect(await erp.sumPayments(driver.externalIds.get(customer.id))).toBe(40);
  });
});
