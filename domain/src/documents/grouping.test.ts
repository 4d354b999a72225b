import {attachInitialState, buildContent, buildDocument, buildLine} from '../../../dev/testing/builders.ts';
import {createGroupedInvoices} from './grouping.ts';

function buildDeliveryNote(date, lineCount = 1) {
  const lines = Array.from({length: lineCount}, () => buildLine());
  return attachInitialState(buildDocument(buildContent('deliveryNote', {lines}), {now: new Date(`${date}T10:00:00Z`)}));
}

function countLines(deliveryNotes) {
  return createGroupedInvoices(deliveryNotes).map(invoice => invoice.lines.length);
}

test('never combines deliveries of two calendar months', () => {
  expect(countLines(['2027-01-04', '2027-01-31', '2027-02-01'].map(date => buildDeliveryNote(date)))).toEqual([2, 1]);
});

test('starts another invoice with the delivery note that would exceed 1,000 lines', () => {
  expect(countLines([600, 400, 1].map(lineCount => buildDeliveryNote('2027-01-04', lineCount)))).toEqual([1000, 1]);
});
