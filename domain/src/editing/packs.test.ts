import {combinePacks, splitIntoPacks} from './packs.ts';

test.each([
  ['54', '24', '2', '6'],
  ['5', '24', '0', '5'],
  ['-54', '24', '-2', '-6'],
  ['5.3', '2.5', '2', '0.3'],
])('splits %s units in boxes of %s into %s boxes and %s', (qty, packSize, packCount, looseQty) => {
  expect(splitIntoPacks(qty, packSize)).toEqual({packCount, looseQty});
});

test('combines 2 boxes of 24 and 6 units into 54', () => {
  expect(combinePacks({packCount: '2', looseQty: '6'}, '24')).toBe('54');
});
