import {getStopStatus, moveStop} from './stops.ts';

test('a stop without events is pending', () => {
  expect(getStopStatus([])).toBe('pending');
});

test('a sale outranks an earlier visit that found the customer closed', () => {
  expect(getStopStatus(['closed', 'order'])).toBe('order');
});

test('a delivery outranks its collection', () => {
  expect(getStopStatus(['collection', 'delivery'])).toBe('delivery');
});

test('moves a stop towards the end', () => {
  expect(moveStop(['a', 'b', 'c'], 0, 2)).toEqual(['b', 'c', 'a']);
});

test('moves a stop towards the start', () => {
  expect(moveStop(['a', 'b', 'c'], 2, 1)).toEqual(['a', 'c', 'b']);
});
