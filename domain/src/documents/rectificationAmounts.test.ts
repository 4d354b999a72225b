import {buildContent, buildInstallation, buildLine} from '../../../dev/testing/builders.ts';
import {getErrorCode} from '../../../dev/testing/errorCode.ts';
import {TestLedger} from '../../../dev/testing/testLedger.ts';
import {createRectification} from './rectification.ts';
import {verifyDocument} from './verifyDocument.ts';

let ledger;
beforeEach(() => {
  ledger = new TestLedger();
});

function confirmInvoice(...lines) {
  return ledger.confirmDocument(buildContent('invoice', {lines: lines.map(line => buildLine(line))}));
}

/** Issues one rectification of one unit for each of `lineIndexes`. */
function rectifyUnits(invoice, lineIndexes) {
  return lineIndexes.map(index =>
    ledger.confirmDocument(
      createRectification(ledger.getEntry(invoice), {
        reason: 'returnedGoods',
        returnCondition: null,
        quantities: {[invoice.lines[index].id]: '1'},
      }),
    ),
  );
}

test('the last rectification of a line takes what is left of its net amount', () => {
  const invoice = confirmInvoice({qty: '2', unitPrice: '1.005'});

  expect(rectifyUnits(invoice, [0, 0]).map(({netTotal}) => netTotal)).toEqual(['-1.01', '-1.00']);
});

test('the last rectification of a rate takes what is left of its VAT', () => {
  const invoice = confirmInvoice({unitPrice: '0.55', vatRate: '10'}, {unitPrice: '0.55', vatRate: '10'});

  expect(rectifyUnits(invoice, [0, 1]).map(({vatTotal}) => vatTotal)).toEqual(['-0.06', '-0.05']);
});

test('the last rectification of a rate takes what is left of its surcharge', () => {
  const invoice = confirmInvoice({qty: '3', unitPrice: '1', surchargeRate: '5.2'});

  expect(rectifyUnits(invoice, [0, 0, 0]).map(({surchargeTotal}) => surchargeTotal)).toEqual([
    '-0.05',
    '-0.05',
    '-0.06',
  ]);
});

test('rectifications that round down leave no cent open', () => {
  const invoice = confirmInvoice({qty: '2', unitPrice: '0.54', vatRate: '10'});

  rectifyUnits(invoice, [0, 0]);

  expect(ledger.getEntry(invoice).state.openTotal).toBe('0.00');
});

test('rectifications that round up stop at the VAT of the invoice', () => {
  const invoice = confirmInvoice({qty: '4', unitPrice: '0.05', vatRate: '10'});

  expect(rectifyUnits(invoice, [0, 0, 0]).map(({vatTotal}) => vatTotal)).toEqual(['-0.01', '-0.01', '0.00']);
});

test('verifyDocument accepts a rounding difference', () => {
  const [, lastRectification] = rectifyUnits(confirmInvoice({qty: '2', unitPrice: '0.545', vatRate: '10'}), [0, 0]);

  expect(() => verifyDocument(lastRectification, buildInstallation())).not.toThrow();
});

test('verifyDocument refuses a difference above 1.00', () => {
  const [rectification] = rectifyUnits(confirmInvoice({unitPrice: '10'}), [0]);
  const taxGroups = [{...rectification.taxGroups[0], vatAmount: '-3.11'}];
  const alteredRectification = {...rectification, taxGroups, vatTotal: '-3.11', grossTotal: '-13.11'};

  expect(getErrorCode(() => verifyDocument(alteredRectification, buildInstallation()))).toBe('arithmeticMismatch');
});
