import {
  buildContent,
  buildCustomer,
  buildDocument,
  buildInstallation,
  buildInvoice,
  buildLine,
} from '../../../../dev/testing/builders.ts';
import {decodeReceipt} from '../../../../dev/testing/decodeReceipt.ts';
import {buildPrintout, TEST_SIGNATURE} from '../../../../dev/testing/printouts.ts';
import {encodeReceipt, encodeTestPage} from './encodeReceipt.ts';

const NARROW_FORMAT = {paperWidthMm: 58, codePage: 'cp858'};
const INVOICE = buildInvoice(
  {lines: [buildLine({qty: '3', discountPct: '10'})]},
  {customer: buildCustomer({name: 'Cafetería Muñoz'})},
);

function printDocument(document, format) {
  return decodeReceipt(encodeReceipt(buildPrintout(document), {...NARROW_FORMAT, ...format}));
}

test.each(['cp858', 'windows1252'])('R16: prints the exact name and amount on 58 mm paper in %s', codePage => {
  const {lines} = printDocument(INVOICE, {codePage});

  expect(lines).toContain('Cafetería Muñoz');
  expect(lines).toContain('Total                    32,67 €');
});

test('puts the figures of a row with a long description on their own line', () => {
  const row = {
    description: 'Aceite de oliva virgen extra',
    details: [],
    figures: ['-1 ud'],
    figureSummary: 'Contado 11 de 12',
  };
  const table = {descriptionTitle: 'Recuento', figureTitles: ['Diferencia'], rows: [row]};

  const {lines} = decodeReceipt(encodeReceipt({...buildPrintout(INVOICE), table}, NARROW_FORMAT));

  expect(lines).toContain(' Contado 11 de 12          -1 ud');
});

test('R16: prints a decodable QR on 58 mm paper', () => {
  expect(printDocument(INVOICE).qrCodes).toMatchObject([
    {
      payload:
        'https://prewww2.aeat.es/wlpl/TIKE-CONT/ValidarQR?nif=B12345674&numserie=A1-2027-000001&fecha=08-01-2027&importe=32.67',
    },
  ]);
});

test.each([
  ['a usual', INVOICE],
  [
    'the longest',
    buildInvoice(
      {lines: [buildLine({qty: '8000000'})]},
      {installation: buildInstallation({environment: 'production', subSeries: 'ABCDEF999999'})},
    ),
  ],
])('prints the QR of %s payload at 30 to 40 mm', (_name, invoice) => {
  const [{size}] = printDocument(invoice).qrCodes;

  expect(size).toBeGreaterThanOrEqual(30);
  expect(size).toBeLessThanOrEqual(40);
});

test('starts an invoice with the QR between its legends', () => {
  expect(printDocument(INVOICE).text).toMatch(/^QR tributario: VERI\*FACTU Distribuciones Ejemplo SL/);
});

test('prints the base and the tax of each rate', () => {
  expect(printDocument(INVOICE).text).toContain('IVA 21% sobre 27,00 € 5,67 €');
});

test.each([
  [58, 32],
  [80, 48],
])('fits the longest texts to %i mm paper in %i columns', (paperWidthMm, columnCount) => {
  const lines = [buildLine({description: 'X'.repeat(250), unit: 'u'.repeat(64), qty: '1234567.125'})];
  const receipt = printDocument(buildInvoice({lines}), {paperWidthMm, codePage: 'cp850'});

  expect(Math.max(...receipt.lines.map(line => line.length))).toBe(columnCount);
});

test.each(['cp850', 'cp437'])('spells out the euro in %s, which lacks its sign', codePage => {
  expect(printDocument(INVOICE, {codePage}).lines).toContain('Total                  32,67 EUR');
});

test('replaces a typographic apostrophe that the code page lacks', () => {
  const invoice = buildInvoice({}, {customer: buildCustomer({name: 'L’Àvia'})});

  expect(printDocument(invoice).lines).toContain("L'Àvia");
});

describe('a signature', () => {
  const deliveryNote = buildDocument(
    buildContent('deliveryNote', {signature: {...TEST_SIGNATURE, path: 'M0 100L200 100M400 100L600 100'}}),
  );

  /** Returns the lengths of the runs of columns that hold any ink. */
  function measureStrokes({data, width, height}) {
    const hasBlackPixel = x => Array.from({length: height}, (_value, y) => data[(y * width + x) * 4]).includes(0);
    const profile = Array.from({length: width}, (_value, x) => (hasBlackPixel(x) ? '#' : ' ')).join('');
    return profile.match(/#+/g).map(run => run.length);
  }

  test('prints each stroke and lifts the pen between them', () => {
    expect(printDocument(deliveryNote).images.map(measureStrokes)).toEqual([[123, 123]]);
  });

  test('is followed by the name of the signer', () => {
    expect(printDocument(deliveryNote).text).toMatch(/Recibí conforme -+ Rosa Gil$/);
  });
});

test('fills one line of the test page with the ruler', () => {
  const {lines} = decodeReceipt(encodeTestPage({title: 'Prueba', sampleText: 'ñ'}, NARROW_FORMAT));

  expect(lines).toContain('<==============================>');
});
