import {buildOpenInvoice, buildPaymentInput} from '../../../dev/testing/paymentBuilders.ts';
import {calculateAmountDue, listPaymentProblems, planPayment} from './planPayment.ts';

const older = buildOpenInvoice({number: 'N1', grossTotal: '32.67'});
const newer = buildOpenInvoice({number: 'N2', grossTotal: '20.00'});
const large = buildOpenInvoice({number: 'N3', grossTotal: '1000.00', openTotal: '100.00'});
const account = {openInvoices: [older, newer, large], creditAmount: '5.00', cashCreditAmount: '0.00'};

function createPlan(fields) {
  return planPayment(buildPaymentInput(fields), account);
}

function listProblemCodes(fields) {
  return listPaymentProblems(buildPaymentInput(fields), createPlan(fields)).map(problem => problem.code);
}

describe('planPayment', () => {
  test('gives nothing to an invoice that is not selected', () => {
    expect(createPlan({invoiceIds: [newer.id], amount: '40.00'}).allocations).toMatchObject([
      {invoiceNumber: 'N2', amount: '20.00'},
    ]);
  });

  test('gives the other invoices what a fixed allocation leaves', () => {
    const plan = createPlan({
      invoiceIds: [older.id, newer.id],
      amount: '30.00',
      fixedAllocations: {[newer.id]: '20.00'},
    });

    expect(plan.allocations).toMatchObject([
      {invoiceNumber: 'N2', amount: '20.00'},
      {invoiceNumber: 'N1', amount: '10.00'},
    ]);
  });

  test('leaves the change out of the collected amount', () => {
    expect(createPlan({invoiceIds: [older.id], amount: '40.00', givesChange: true})).toMatchObject({
      collectedAmount: '32.67',
      changeAmount: '7.33',
    });
  });

  test('gives no change for a card payment', () => {
    expect(createPlan({invoiceIds: [older.id], amount: '40.00', givesChange: true, method: 'card'}).changeAmount).toBe(
      '0.00',
    );
  });

  test('always gives change on a walk-in sale', () => {
    expect(createPlan({customerId: null, invoiceIds: [older.id], amount: '40.00'}).changeAmount).toBe('7.33');
  });

  test('applies credit before the money', () => {
    expect(createPlan({invoiceIds: [newer.id], amount: '20.00', usesCredit: true})).toMatchObject({
      creditAllocations: [{amount: '5.00'}],
      allocations: [{amount: '15.00'}],
    });
  });

  test('the resulting balance covers every open invoice and the credit', () => {
    expect(createPlan({invoiceIds: [older.id], amount: '32.67'}).resultingBalance).toBe('115.00');
  });
});

describe('calculateAmountDue', () => {
  test('subtracts the credit that is used', () => {
    expect(calculateAmountDue(buildPaymentInput({invoiceIds: [older.id, newer.id], usesCredit: true}), account)).toBe(
      '47.67',
    );
  });

  test('takes a fixed allocation instead of the open amount', () => {
    const input = buildPaymentInput({invoiceIds: [older.id, newer.id], fixedAllocations: {[older.id]: '10.00'}});

    expect(calculateAmountDue(input, account)).toBe('30.00');
  });
});

describe('listPaymentProblems', () => {
  test('an allocation cannot exceed the open amount of its invoice', () => {
    expect(
      listProblemCodes({invoiceIds: [older.id], amount: '40.00', fixedAllocations: {[older.id]: '32.68'}}),
    ).toEqual(['allocationExceedsOpenTotal']);
  });

  test('allocations cannot exceed the amount', () => {
    expect(
      listProblemCodes({invoiceIds: [older.id], amount: '10.00', fixedAllocations: {[older.id]: '10.01'}}),
    ).toEqual(['allocationsExceedAmount']);
  });

  test('refuses cash for a small instalment of an invoice of 1,000', () => {
    expect(listProblemCodes({invoiceIds: [large.id], amount: '1.00'})).toEqual(['cashLimitExceeded']);
  });

  test('accepts a transfer for an invoice of 1,000', () => {
    expect(listProblemCodes({invoiceIds: [large.id], method: 'transfer'})).toEqual([]);
  });

  test('refuses a payment of zero', () => {
    expect(listProblemCodes({invoiceIds: [older.id], amount: '0.00'})).toEqual(['emptyPayment']);
  });

  test('accepts zero when credit is applied', () => {
    expect(listProblemCodes({invoiceIds: [older.id], amount: '0.00', usesCredit: true})).toEqual([]);
  });

  test('refuses a card payment above a walk-in invoice', () => {
    expect(listProblemCodes({customerId: null, invoiceIds: [older.id], amount: '40.00', method: 'card'})).toEqual([
      'walkInOverpayment',
    ]);
  });
});
