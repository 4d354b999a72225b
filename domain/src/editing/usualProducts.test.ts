import {buildLine} from '../../../dev/testing/builders.ts';
import {listPurchases, listUsualPurchases} from './usualProducts.ts';

test('adds up the lots of a product', () => {
  expect(listPurchases([buildLine({qty: '8'}), buildLine({qty: '4'})])).toMatchObject([{qty: '12'}]);
});

test('leaves out free goods, free-text lines and negative lines', () => {
  expect(
    listPurchases([buildLine({priceSource: 'freeGoods'}), buildLine({productId: null}), buildLine({qty: '-1'})]),
  ).toEqual([]);
});

test('lists the most often bought product first', () => {
  const sales = [
    {lines: [buildLine({productId: 'rare'}), buildLine({productId: 'frequent'})]},
    {lines: [buildLine({productId: 'frequent'})]},
  ];

  expect(listUsualPurchases(sales).map(purchase => purchase.productId)).toEqual(['frequent', 'rare']);
});

test('takes the quantity and the price from the newest sale', () => {
  const sales = [{lines: [buildLine({qty: '6', unitPrice: '9'})]}, {lines: [buildLine({qty: '2'})]}];

  expect(listUsualPurchases(sales)).toMatchObject([{qty: '6', unitPrice: '9'}]);
});
