import {buildPayment} from '../../../dev/testing/builders.ts';
import {buildOpenInvoice} from '../../../dev/testing/paymentBuilders.ts';
import {createAllocation} from './allocatePayment.ts';
import {allocateCredit, calculateCashCredit, isCashAllowed} from './cashLimit.ts';
import {getReversalFields} from './verifyPayment.ts';

const largeInvoice = buildOpenInvoice({number: 'N1', grossTotal: '1000.00'});
const smallInvoice = buildOpenInvoice({number: 'N2', grossTotal: '60.00'});
const cashAdvance = buildPayment({method: 'cash', amount: '100.00'});
const cardAdvance = buildPayment({method: 'card', amount: '50.00'});

function buildCreditApplication(invoice, amount) {
  return buildPayment({
    kind: 'creditApplication',
    method: null,
    amount: '0.00',
    allocations: [createAllocation(invoice, amount)],
  });
}

test.each([
  ['999.99', true],
  ['1000.00', false],
])('isCashAllowed(%s) is %s', (total, expected) => {
  expect(isCashAllowed(total)).toBe(expected);
});

describe('calculateCashCredit', () => {
  test('counts only the advances made in cash', () => {
    expect(calculateCashCredit('150.00', [cashAdvance, cardAdvance], [])).toBe('100.00');
  });

  test('spends cash first on an invoice that allows it', () => {
    const payments = [cashAdvance, cardAdvance, buildCreditApplication(smallInvoice, '60.00')];

    expect(calculateCashCredit('90.00', payments, [smallInvoice])).toBe('40.00');
  });

  test('spends no cash on an invoice that refuses it', () => {
    const payments = [cashAdvance, cardAdvance, buildCreditApplication(largeInvoice, '50.00')];

    expect(calculateCashCredit('100.00', payments, [largeInvoice])).toBe('100.00');
  });

  test('subtracts a refund', () => {
    const payments = [cashAdvance, cardAdvance, buildPayment({kind: 'refund', amount: '-30.00'})];

    expect(calculateCashCredit('120.00', payments, [])).toBe('70.00');
  });

  test('ignores a reversed advance', () => {
    const payments = [cashAdvance, cardAdvance, buildPayment(getReversalFields(cashAdvance))];

    expect(calculateCashCredit('50.00', payments, [])).toBe('0.00');
  });
});

test('allocateCredit keeps cash credit for the invoices that allow cash', () => {
  const allocations = allocateCredit({creditAmount: '150.00', cashCreditAmount: '100.00'}, [
    largeInvoice,
    smallInvoice,
  ]);

  expect(allocations).toMatchObject([
    {invoiceNumber: 'N1', amount: '50.00'},
    {invoiceNumber: 'N2', amount: '60.00'},
  ]);
});
