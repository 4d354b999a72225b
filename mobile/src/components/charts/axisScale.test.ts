import {getAxisScale} from './axisScale.ts';

test('rounds the step up to 1, 2 or 5 times a power of ten', () => {
  expect(getAxisScale([310, 1234.5])).toEqual({step: 500, positiveSectionCount: 3, negativeSectionCount: 0});
});

test('adds sections below zero for a negative value', () => {
  expect(getAxisScale([60, -15])).toEqual({step: 20, positiveSectionCount: 3, negativeSectionCount: 1});
});

test('has one section if every value is zero', () => {
  expect(getAxisScale([0, 0])).toEqual({step: 1, positiveSectionCount: 1, negativeSectionCount: 0});
});
