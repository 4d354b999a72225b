import {
  attachInitialState,
  buildCompany,
  buildContent,
  buildInstallation,
  buildInvoice,
  buildInvoicePayment,
  buildLine,
  TEST_IDS,
} from '../../../dev/testing/builders.ts';
import {getErrorCode} from '../../../dev/testing/errorCode.ts';
import {TestLedger} from '../../../dev/testing/testLedger.ts';
import {
  canIssueCorrectedInvoice,
  canRectifyInvoice,
  createCorrectedInvoice,
  createRectification,
} from './rectification.ts';

let ledger;
beforeEach(() => {
  ledger = new TestLedger();
});

function confirmInvoice(lineFields, customerId = TEST_IDS.customer) {
  return ledger.confirmDocument(buildContent('invoice', {customerId, lines: [buildLine(lineFields)]}));
}

function rectifyInvoice(invoice, {qty, ...input} = {}, context = {}) {
  const quantities = qty && {[invoice.lines[0].id]: qty};
  return ledger.confirmDocument(
    createRectification(ledger.getEntry(invoice), {
      reason: 'returnedGoods',
      returnCondition: null,
      quantities,
      ...input,
    }),
    context,
  );
}

test('R6: the rectification of 1 × 1.005 is -1.01', () => {
  expect(rectifyInvoice(confirmInvoice({unitPrice: '1.005'})).netTotal).toBe('-1.01');
});

test('R9: a rectification negates the base, the VAT and the surcharge', () => {
  const rectification = rectifyInvoice(confirmInvoice({unitPrice: '100', surchargeRate: '5.2'}));

  expect(rectification).toMatchObject({
    netTotal: '-100.00',
    vatTotal: '-21.00',
    surchargeTotal: '-5.20',
    grossTotal: '-126.20',
  });
});

test.each([
  ['R1', 'priceChange', TEST_IDS.customer],
  ['R4', 'wrongData', TEST_IDS.customer],
  ['R5', 'wrongData', null],
])('selects type %s for the reason %s', (expectedType, reason, customerId) => {
  expect(rectifyInvoice(confirmInvoice({}, customerId), {reason}).invoiceType).toBe(expectedType);
});

test('refuses more than earlier rectifications have left', () => {
  const invoice = confirmInvoice({qty: '3'});
  rectifyInvoice(invoice, {qty: '2'});

  expect(getErrorCode(() => rectifyInvoice(invoice, {qty: '2'}))).toBe('exceedsSource');
});

test('refuses to rectify a rectification', () => {
  const rectification = rectifyInvoice(confirmInvoice());

  expect(getErrorCode(() => rectifyInvoice(rectification))).toBe('sourceUnavailable');
});

test('leaves an invoice from the ERP to the ERP', () => {
  expect(canRectifyInvoice(attachInitialState({...buildInvoice(), installationId: null}))).toBe(false);
});

test('reduces the open amount of the original', () => {
  const invoice = confirmInvoice({qty: '3'});

  rectifyInvoice(invoice, {qty: '1'});

  expect(ledger.getEntry(invoice).state.openTotal).toBe('24.20');
});

test('turns what was already paid into customer credit', () => {
  const invoice = confirmInvoice();
  ledger.postTransaction({payment: buildInvoicePayment(invoice, '5.00')});

  rectifyInvoice(invoice);

  expect(ledger.getCredit()).toBe('5.00');
});

test.each([
  ['saleable', '0'],
  ['damaged', '-1'],
  [null, '-1'],
])('a return in condition %s leaves a stock of %s', (returnCondition, expectedStock) => {
  rectifyInvoice(confirmInvoice(), {returnCondition});

  expect(ledger.getStock()).toBe(expectedStock);
});

test('refuses an invoice issued under an earlier tax ID', () => {
  const company = buildCompany({taxId: 'X1234567L'});

  expect(getErrorCode(() => rectifyInvoice(confirmInvoice(), {}, {company}))).toBe('differentIssuer');
});

test('refuses a test invoice in production', () => {
  const installation = buildInstallation({environment: 'production'});

  expect(getErrorCode(() => rectifyInvoice(confirmInvoice(), {}, {installation}))).toBe('differentEnvironment');
});

test('keeps the tax of the invoice after the company changes its territory', () => {
  const company = buildCompany({territory: 'canaryIslands'});

  expect(rectifyInvoice(confirmInvoice(), {}, {company}).issuer.territory).toBe('mainland');
});

describe('a corrected invoice', () => {
  function correctInvoice(invoice, context) {
    const rectification = rectifyInvoice(invoice, {reason: 'wrongData', returnCondition: 'saleable'}, context);
    return ledger.confirmDocument(createCorrectedInvoice(ledger.getEntry(rectification)), context);
  }

  test('leaves the goods out of stock once', () => {
    correctInvoice(confirmInvoice({qty: '3'}));

    expect(ledger.getStock()).toBe('-3');
  });

  test('has the date of the first invoice as its operation date', () => {
    expect(correctInvoice(confirmInvoice(), {now: new Date('2027-01-20T09:00:00Z')}).operationDate).toBe('2027-01-08');
  });

  test('is not offered if the goods did not return to stock', () => {
    const rectification = rectifyInvoice(confirmInvoice(), {reason: 'wrongData', returnCondition: null});

    expect(canIssueCorrectedInvoice(ledger.getEntry(rectification))).toBe(false);
  });
});
