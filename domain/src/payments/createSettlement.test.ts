import {buildPayment, TEST_IDS} from '../../../dev/testing/builders.ts';
import {buildDayClosingInput} from '../../../dev/testing/paymentBuilders.ts';
import {createSettlement} from './createSettlement.ts';

const EVENT_FIELDS = {userId: TEST_IDS.user, at: '2027-01-08T18:00:00.000Z', date: '2027-01-08'};
const COFFEE = {productId: 'coffee', description: 'Café', unit: 'ud'};
const SUGAR = {productId: 'sugar', description: 'Azúcar', unit: 'kg'};

function settleDay(input, {payments = [], expectedQty = '10'} = {}) {
  const van = {warehouseId: 'van', unloadWarehouseId: 'central', expectedStock: [{...COFFEE, expectedQty}]};
  return createSettlement(buildDayClosingInput(input), {payments, salesTotal: '0.00', van}, EVENT_FIELDS);
}

test('nets the takings by method', () => {
  const payments = [
    buildPayment({amount: '30.00'}),
    buildPayment({kind: 'refund', amount: '-4.50'}),
    buildPayment({method: 'card', amount: '12.10'}),
  ];

  expect(settleDay({}, {payments}).settlement.takings).toEqual({
    cash: '25.50',
    card: '12.10',
    transfer: '0.00',
    cheque: '0.00',
  });
});

test('missing cash is a negative difference', () => {
  const {settlement} = settleDay({countedCash: '28.00'}, {payments: [buildPayment({amount: '30.00'})]});

  expect(settlement.cashDifference).toBe('-2.00');
});

test('moves no stock without a count or an unload', () => {
  expect(settleDay({}).stockOperations).toEqual([]);
});

test('a count without differences moves no stock', () => {
  expect(settleDay({countedProducts: []}).stockOperations).toEqual([]);
});

test('unloads the counted quantity after correcting the difference', () => {
  const {stockOperations} = settleDay({countedProducts: [{...COFFEE, countedQty: '8'}], unloadsVan: true});

  expect(stockOperations).toMatchObject([
    {kind: 'count', counterpartWarehouseId: null, lines: [{productId: 'coffee', qty: '-2'}]},
    {kind: 'unload', counterpartWarehouseId: 'central', lines: [{productId: 'coffee', qty: '-8'}]},
  ]);
});

test('counts a product that should not be in the van', () => {
  const {stockOperations} = settleDay({countedProducts: [{...SUGAR, countedQty: '1.5'}]});

  expect(stockOperations[0].lines).toEqual([{productId: 'sugar', qty: '1.5'}]);
});

test('a count brings negative stock to zero', () => {
  const {stockOperations} = settleDay({countedProducts: []}, {expectedQty: '-3'});

  expect(stockOperations[0].lines).toEqual([{productId: 'coffee', qty: '3'}]);
});

test('an unload skips negative stock', () => {
  expect(settleDay({unloadsVan: true}, {expectedQty: '-3'}).stockOperations).toEqual([]);
});
