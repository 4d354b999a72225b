import {attachInitialState, buildContent, buildDocument, buildLine} from '../../../dev/testing/builders.ts';
import {convertDocuments} from '../documents/conversion.ts';
import {deliversExcessFreeGoods, leavesExcessFreeGoods} from './freeGoods.ts';

const paidLine = buildLine({qty: '20'});
const freeLine = buildLine({qty: '2', discountPct: '100', priceSource: 'freeGoods'});

test.each([
  ['20', '2', false],
  ['10', '1', false],
  ['10', '2', true],
  ['0', '1', true],
])('delivering %s of 20 paid and %s of 2 free units has excess free goods: %s', (paidQty, freeQty, expected) => {
  const order = attachInitialState(buildDocument(buildContent('order', {lines: [paidLine, freeLine]})));
  const [paidDelivery, freeDelivery] = convertDocuments([order], 'deliveryNote').lines;
  const lines = [
    {...paidDelivery, qty: paidQty},
    {...freeDelivery, qty: freeQty},
  ];

  expect(deliversExcessFreeGoods(lines[1], lines, [order])).toBe(expected);
});

test.each([
  ['0', '0', false],
  ['10', '1', false],
  ['20', '1', true],
])('returning %s of 20 paid and %s of 2 free units leaves excess free goods: %s', (paidQty, freeQty, expected) => {
  const quantities = {[paidLine.id]: paidQty, [freeLine.id]: freeQty};

  expect(leavesExcessFreeGoods(freeLine, [paidLine, freeLine], quantities)).toBe(expected);
});

test('a paid line never has excess free goods', () => {
  expect(leavesExcessFreeGoods(paidLine, [paidLine, freeLine], {[paidLine.id]: '20'})).toBe(false);
});
