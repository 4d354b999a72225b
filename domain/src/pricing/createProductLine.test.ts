import {buildProduct} from '../../../dev/testing/builders.ts';
import {createProductLine} from './createProductLine.ts';

const context = {customer: {appliesSurcharge: true}, priceListItems: [], territory: 'mainland', date: '2027-01-08'};

test.each([
  ['21', '5.2'],
  ['10.00', '1.4'],
  ['4', '0.5'],
  ['0', '0'],
])('VAT of %s carries a surcharge of %s', (vatRate, expectedRate) => {
  expect(createProductLine(buildProduct({vatRate}), '1', context).surchargeRate).toBe(expectedRate);
});

test.each([{customer: null}, {customer: {appliesSurcharge: false}}, {territory: 'ceutaMelilla'}])(
  'adds no surcharge with %j',
  overrides => {
    expect(createProductLine(buildProduct({vatRate: '4'}), '1', {...context, ...overrides}).surchargeRate).toBe('0');
  },
);

test('charges no tax on an exempt product', () => {
  expect(createProductLine(buildProduct({exemptionCode: 'E1'}), '1', context)).toMatchObject({
    vatRate: '0',
    surchargeRate: '0',
  });
});
