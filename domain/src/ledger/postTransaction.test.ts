import * as fc from 'fast-check';
import {
  attachInitialState,
  buildContent,
  buildDocument,
  buildInvoice,
  buildInvoicePayment,
  buildLine,
  buildStockOperation,
} from '../../../dev/testing/builders.ts';
import {TestLedger} from '../../../dev/testing/testLedger.ts';
import {convertDocuments, createRectification, createReturnNote} from '../documents/index.ts';
import {createId} from '../ids.ts';
import {getReversalFields} from '../payments/index.ts';
import {postTransaction} from './postTransaction.ts';

let ledger;
beforeEach(() => {
  ledger = new TestLedger();
});

function confirmLine(type, lineFields) {
  return ledger.confirmDocument(buildContent(type, {lines: [buildLine(lineFields)]}));
}

function convertDocument(source, targetType) {
  return ledger.confirmDocument(convertDocuments([ledger.getEntry(source)], targetType));
}

describe('stock', () => {
  test.each([
    ['order', '0'],
    ['deliveryNote', '-3'],
    ['invoice', '-3'],
  ])('a confirmed %s of 3 units changes it by %s', (type, expectedStock) => {
    confirmLine(type, {qty: '3'});

    expect(ledger.getStock()).toBe(expectedStock);
  });

  test('does not move for a service', () => {
    confirmLine('invoice', {tracksStock: false});

    expect(ledger.getStock()).toBe('0');
  });

  test('moves once along a conversion chain', () => {
    convertDocument(convertDocument(confirmLine('order', {qty: '3'}), 'deliveryNote'), 'invoice');

    expect(ledger.getStock()).toBe('-3');
  });

  test('R8: delivering 10 of 20 and taking 4 back bills 6 and leaves 14', () => {
    ledger.postTransaction({stockOperations: [buildStockOperation()]});
    const deliveryNote = confirmLine('deliveryNote', {qty: '10'});
    ledger.confirmDocument(
      createReturnNote(ledger.getEntry(deliveryNote), {
        returnCondition: 'saleable',
        quantities: {[deliveryNote.lines[0].id]: '4'},
      }),
    );
    const stockBefore = ledger.getStock();

    const invoice = convertDocument(deliveryNote, 'invoice');

    expect({billedQty: invoice.lines[0].qty, stockBefore, stockAfter: ledger.getStock()}).toEqual({
      billedQty: '6',
      stockBefore: '14',
      stockAfter: '14',
    });
  });

  test('leaves the counterpart warehouse on a load', () => {
    const counterpartWarehouseId = createId();

    ledger.postTransaction({stockOperations: [buildStockOperation({counterpartWarehouseId})]});

    expect(ledger.getStock(counterpartWarehouseId)).toBe('-20');
  });

  test('returns when the invoice is cancelled', () => {
    ledger.cancelDocument(confirmLine('invoice'));

    expect(ledger.getStock()).toBe('0');
  });
});

describe('payments', () => {
  test('a partial payment leaves the invoice open', () => {
    const invoice = confirmLine('invoice');

    ledger.postTransaction({payment: buildInvoicePayment(invoice, '5.00')});

    expect(ledger.getEntry(invoice).state).toMatchObject({isOpen: true, paidTotal: '5.00', openTotal: '7.10'});
  });

  test('an unallocated amount becomes credit', () => {
    const invoice = confirmLine('invoice', {qty: '3', discountPct: '10'});

    ledger.postTransaction({payment: {...buildInvoicePayment(invoice), amount: '40.00'}});

    expect(ledger.getCredit()).toBe('7.33');
  });

  test('a second payment of a paid invoice becomes credit', () => {
    const invoice = confirmLine('invoice');

    ledger.postTransaction({payment: buildInvoicePayment(invoice)});
    ledger.postTransaction({payment: buildInvoicePayment(invoice)});

    expect(ledger.getCredit()).toBe('12.10');
  });

  test('a reversal opens the invoice again', () => {
    const invoice = confirmLine('invoice');
    const payment = buildInvoicePayment(invoice);
    ledger.postTransaction({payment});

    ledger.postTransaction({payment: {...payment, ...getReversalFields(payment)}});

    expect(ledger.getEntry(invoice).state.openTotal).toBe('12.10');
  });

  test('cancelling a paid invoice turns its payment into credit', () => {
    const invoice = confirmLine('invoice');
    ledger.postTransaction({payment: buildInvoicePayment(invoice)});

    ledger.cancelDocument(invoice);

    expect(ledger.getCredit()).toBe('12.10');
  });

  test('an allocation to an invoice outside the history has no local effect', () => {
    const posting = postTransaction({payment: buildInvoicePayment(buildInvoice())}, []);

    expect(posting).toMatchObject({documentEffects: [], creditEffects: []});
  });
});

test('counts a conversion chain as one sale', () => {
  convertDocument(convertDocument(confirmLine('order'), 'deliveryNote'), 'invoice');

  expect(ledger.getSalesTotal()).toBe('12.10');
});

test('does not count a cancelled order as a sale', () => {
  ledger.cancelDocument(confirmLine('order'));

  expect(ledger.getSalesTotal()).toBe('0.00');
});

test('opens a delivery note again when its invoice is cancelled', () => {
  const deliveryNote = confirmLine('deliveryNote');

  ledger.cancelDocument(convertDocument(deliveryNote, 'invoice'));

  expect(ledger.getEntry(deliveryNote).state).toMatchObject({status: 'confirmed', openTotal: '12.10'});
});

describe('order of arrival', () => {
  const invoice = buildInvoice({lines: [buildLine({qty: '10'})]});

  function buildRectification(qty) {
    const source = attachInitialState(invoice);
    const input = {
      reason: 'returnedGoods',
      returnCondition: 'saleable',
      quantities: {[invoice.lines[0].id]: String(qty)},
    };
    return buildDocument(createRectification(source, input), {sources: [source]});
  }

  function postAfterInvoice(transactions) {
    const newLedger = new TestLedger();
    [{document: invoice}, ...transactions].forEach(transaction => newLedger.postTransaction(transaction));
    return {state: newLedger.getEntry(invoice).state, credit: newLedger.getCredit(), stock: newLedger.getStock()};
  }

  const paymentArbitrary = fc.stringMatching(/^[1-9]\d?\.\d\d$/).map(amount => buildInvoicePayment(invoice, amount));
  const transactionArbitrary = fc.oneof(
    {weight: 4, arbitrary: paymentArbitrary.map(payment => ({payment}))},
    {weight: 2, arbitrary: paymentArbitrary.map(payment => ({payment: {...payment, ...getReversalFields(payment)}}))},
    {weight: 3, arbitrary: fc.integer({min: 1, max: 10}).map(qty => ({document: buildRectification(qty)}))},
    {weight: 1, arbitrary: fc.constant({cancellation: {documentId: invoice.id, at: invoice.confirmedAt}})},
  );

  test('does not change the state of an invoice, the credit or the stock', () => {
    const permutations = fc
      .array(transactionArbitrary)
      .chain(items => fc.tuple(fc.constant(items), fc.shuffledSubarray(items, {minLength: items.length})));
    const property = fc.property(permutations, ([transactions, shuffledTransactions]) => {
      expect(postAfterInvoice(shuffledTransactions)).toEqual(postAfterInvoice(transactions));
    });
    fc.assert(property, {seed: 1, numRuns: 300});
  });
});
