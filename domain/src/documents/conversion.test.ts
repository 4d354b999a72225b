import {buildContent, buildLine, TEST_IDS} from '../../../dev/testing/builders.ts';
import {getErrorCode} from '../../../dev/testing/errorCode.ts';
import {TestLedger} from '../../../dev/testing/testLedger.ts';
import {createId} from '../ids.ts';
import {convertDocuments, replaceSimplifiedInvoice} from './conversion.ts';

let ledger;
beforeEach(() => {
  ledger = new TestLedger();
});

function confirmTenUnits(type, context) {
  return ledger.confirmDocument(buildContent(type, {lines: [buildLine({qty: '10'})]}), context);
}

function convertUnits(source, targetType, qty) {
  const content = convertDocuments([ledger.getEntry(source)], targetType);
  return ledger.confirmDocument({...content, lines: [{...content.lines[0], qty}]});
}

test('links a converted document to its source', () => {
  const order = confirmTenUnits('order');

  expect(convertUnits(order, 'invoice', '10')).toMatchObject({
    sourceDocId: order.id,
    sources: [{number: 'A1P-2027-000001'}],
  });
});

test('offers what is left of a partly delivered order', () => {
  const order = confirmTenUnits('order');
  convertUnits(order, 'deliveryNote', '4');

  expect(convertDocuments([ledger.getEntry(order)], 'deliveryNote').lines).toMatchObject([{qty: '6'}]);
});

test('refuses to convert a delivery note twice', () => {
  const deliveryNote = confirmTenUnits('deliveryNote');
  convertUnits(deliveryNote, 'invoice', '10');

  expect(getErrorCode(() => convertUnits(deliveryNote, 'invoice', '10'))).toBe('sourceUnavailable');
});

test('refuses to invoice more than was delivered', () => {
  expect(getErrorCode(() => convertUnits(confirmTenUnits('deliveryNote'), 'invoice', '11'))).toBe('exceedsSource');
});

test('counts only the units beyond the order as a new sale', () => {
  expect(convertUnits(confirmTenUnits('order'), 'deliveryNote', '11').addedSalesTotal).toBe('12.10');
});

test('dates the operation of a grouped invoice at its latest delivery', () => {
  const deliveryNotes = ['2027-01-05', '2027-01-02'].map(date =>
    confirmTenUnits('deliveryNote', {now: new Date(date)}),
  );

  const invoice = ledger.confirmDocument(
    convertDocuments(
      deliveryNotes.map(note => ledger.getEntry(note)),
      'invoice',
    ),
  );

  expect(invoice.operationDate).toBe('2027-01-05');
});

test('refuses to group the delivery notes of two customers', () => {
  const deliveryNotes = [createId(), createId()].map(customerId =>
    ledger.confirmDocument(buildContent('deliveryNote', {customerId})),
  );
  const content = convertDocuments(
    deliveryNotes.map(note => ledger.getEntry(note)),
    'invoice',
  );

  expect(getErrorCode(() => ledger.confirmDocument(content))).toBe('sourceUnavailable');
});

test('replaces a simplified invoice without a second debt or sale', () => {
  const simplifiedInvoice = ledger.confirmDocument(buildContent('invoice', {customerId: null}));

  const invoice = ledger.confirmDocument(
    replaceSimplifiedInvoice(ledger.getEntry(simplifiedInvoice), TEST_IDS.customer),
  );

  expect(ledger.getEntry(invoice)).toMatchObject({
    document: {invoiceType: 'F3', grossTotal: '12.10'},
    state: {openTotal: '0.00', salesTotal: '0.00'},
  });
});

test('refuses to replace a full invoice', () => {
  const entry = ledger.getEntry(confirmTenUnits('invoice'));

  expect(getErrorCode(() => replaceSimplifiedInvoice(entry, TEST_IDS.customer))).toBe('sourceUnavailable');
});
