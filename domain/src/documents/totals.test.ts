import * as fc from 'fast-check';
import {buildLine} from '../../../dev/testing/builders.ts';
import {calculateDocumentTotals} from './totals.ts';

test('totals 3 × 10.00 with a 10% discount and 21% VAT', () => {
  const totals = calculateDocumentTotals([{qty: '3', unitPrice: '10.00', discountPct: '10', vatRate: '21'}]);

  expect(totals).toMatchObject({netTotal: '27.00', vatTotal: '5.67', surchargeTotal: '0.00', grossTotal: '32.67'});
});

test.each([
  ['1', '0', '1.01'],
  ['1', '100', '0.00'],
  ['-1', '0', '-1.01'],
  ['-1', '100', '0.00'],
])('R6: %s × 1.005 with a discount of %s percent is %s', (qty, discountPct, expected) => {
  expect(calculateDocumentTotals([buildLine({qty, unitPrice: '1.005', discountPct})]).netTotal).toBe(expected);
});

test('rounds VAT once per rate, not per line', () => {
  const lines = [buildLine({unitPrice: '0.02'}), buildLine({unitPrice: '0.02'})];

  expect(calculateDocumentTotals(lines).vatTotal).toBe('0.01');
});

test('groups equal rates regardless of their spelling, highest rate first', () => {
  const {taxGroups} = calculateDocumentTotals(['4', '21.00', '21'].map(vatRate => buildLine({vatRate})));

  expect(taxGroups).toMatchObject([
    {vatRate: '21', netAmount: '20.00'},
    {vatRate: '4', netAmount: '10.00'},
  ]);
});

test('keeps an exempt line apart from a line at 0%', () => {
  const {taxGroups} = calculateDocumentTotals([
    buildLine({vatRate: '0'}),
    buildLine({vatRate: '0', exemptionCode: 'E1'}),
  ]);

  expect(taxGroups.map(group => group.exemptionCode)).toEqual([null, 'E1']);
});

test('adds the surcharge to the gross total', () => {
  const totals = calculateDocumentTotals([buildLine({unitPrice: '100', surchargeRate: '5.2'})]);

  expect(totals).toMatchObject({surchargeTotal: '5.20', grossTotal: '126.20'});
});

test.each(['-1', '100.01'])('rejects a discount of %s', discountPct => {
  expect(() => calculateDocumentTotals([buildLine({discountPct})])).toThrow(
    `discountPct must be in [0, 100], got ${discountPct}`,
  );
});

describe('against integer arithmetic', () => {
  // Quantities are in thousandths, prices in ten-thousandths and rates in hundredths of a percent.
  const scaledLineArbitrary = fc.record({
    qty: fc.oneof(fc.bigInt(-9_999_999n, 9_999_999n), fc.constantFrom(-1000n, 500n, 1000n)),
    unitPrice: fc.oneof(
      fc.bigInt(0n, 99_999_999n),
      fc.bigInt(0n, 2000n).map(halfCents => halfCents * 50n),
    ),
    discountPct: fc.oneof(fc.bigInt(0n, 10_000n), fc.constant(0n)),
    rates: fc.constantFrom([2100n, 0n], [2100n, 520n], [1000n, 140n], [400n, 50n], [950n, 0n], [0n, 0n]),
  });

  function divideRounded(dividend, divisor) {
    return (dividend + (dividend < 0n ? -divisor : divisor) / 2n) / divisor;
  }

  function formatScaled(value, decimalCount) {
    const digits = String(value < 0n ? -value : value).padStart(decimalCount + 1, '0');
    return `${value < 0n ? '-' : ''}${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
  }

  function formatLine({qty, unitPrice, discountPct, rates}) {
    return {
      qty: formatScaled(qty, 3),
      unitPrice: formatScaled(unitPrice, 4),
      discountPct: formatScaled(discountPct, 2),
      vatRate: formatScaled(rates[0], 2),
      surchargeRate: formatScaled(rates[1], 2),
    };
  }

  function calculateExpectedTotals(lines) {
    let [netCents, vatCents, surchargeCents] = [0n, 0n, 0n];
    for (const [[vatRate, surchargeRate], group] of Map.groupBy(lines, line => line.rates)) {
      const groupCents = group.reduce(
        (sum, line) => sum + divideRounded(line.qty * line.unitPrice * (10_000n - line.discountPct), 10n ** 9n),
        0n,
      );
      netCents += groupCents;
      vatCents += divideRounded(groupCents * vatRate, 10_000n);
      surchargeCents += divideRounded(groupCents * surchargeRate, 10_000n);
    }
    return {
      netTotal: formatScaled(netCents, 2),
      vatTotal: formatScaled(vatCents, 2),
      surchargeTotal: formatScaled(surchargeCents, 2),
      grossTotal: formatScaled(netCents + vatCents + surchargeCents, 2),
    };
  }

  test('gives the same totals for any lines', () => {
    const property = fc.property(fc.array(scaledLineArbitrary), lines => {
      expect(calculateDocumentTotals(lines.map(formatLine))).toMatchObject(calculateExpectedTotals(lines));
    });
    fc.assert(property, {seed: 1, numRuns: 1000});
  });
});
