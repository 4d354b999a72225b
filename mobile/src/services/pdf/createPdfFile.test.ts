import {createCanvas} from '@napi-rs/canvas';
import {
  convertDocuments,
  createInitialState,
  createRectification,
  createReturnNote,
  replaceSimplifiedInvoice,
} from '@trajin/domain';
import {
  attachInitialState,
  buildCompany,
  buildContent,
  buildCustomer,
  buildDocument,
  buildInstallation,
  buildInvoice,
  buildLine,
} from '../../../../dev/testing/builders.ts';
import {buildPrintout, TEST_SIGNATURE} from '../../../../dev/testing/printouts.ts';
import {readPageQrCodes, readPageTexts} from '../../../../dev/testing/readPdf.ts';
import {createPdfFile} from './createPdfFile.ts';

const LATER_TIME = new Date('2027-01-20T09:00:00Z');
const DISCOUNTED_LINE = buildLine({qty: '3', discountPct: '10'});

async function renderDocument(document, settings) {
  return (await createPdfFile(buildPrintout(document, settings))).base64;
}

async function readText(document, settings) {
  return (await readPageTexts(await renderDocument(document, settings))).join(' ');
}

function buildLines(lineCount) {
  return Array.from({length: lineCount}, (_value, index) => buildLine({description: `Artículo ${index + 1}`}));
}

describe('the tax QR', () => {
  let qrCodes;

  beforeAll(async () => {
    qrCodes = await readPageQrCodes(await renderDocument(buildInvoice({lines: buildLines(30)})));
  });

  test('decodes to the verification address of the invoice', () => {
    expect(qrCodes[0].payload).toBe(
      'https://prewww2.aeat.es/wlpl/TIKE-CONT/ValidarQR?nif=B12345674&numserie=A1-2027-000001&fecha=08-01-2027&importe=363.00',
    );
  });

  test('measures 30 to 40 mm', () => {
    expect(qrCodes[0].size).toBeGreaterThanOrEqual(30);
    expect(qrCodes[0].size).toBeLessThanOrEqual(40);
  });

  test('has a quiet zone of at least 2 mm', () => {
    expect(qrCodes[0].quietZone).toBeGreaterThanOrEqual(2);
  });

  test('is centred at the top of the A4 page', () => {
    expect(qrCodes[0].centerX).toBeCloseTo(105, 0);
    expect(qrCodes[0].top).toBeLessThan(25);
  });

  test('is on the first page only', () => {
    expect(qrCodes.slice(1)).toEqual([null]);
  });
});

describe('a full invoice', () => {
  let text;

  beforeAll(async () => {
    const company = buildCompany({iban: 'ES9121000418450200051332'});
    const invoice = buildInvoice({lines: [DISCOUNTED_LINE]}, {company, customer: buildCustomer({paymentDays: 30})});
    text = await readText(invoice, {config: {invoiceFooter: 'Registro Mercantil de Madrid'}});
  });

  test.each([
    ['its number', 'Factura A1-2027-000001'],
    ['its date', 'Fecha 08/01/2027'],
    ['the issuer', 'Distribuciones Ejemplo SL NIF B12345674 Calle Mayor 1 28013 Madrid'],
    ['the recipient', 'Bar Ejemplo NIF 12345678Z Calle de Toledo 2 28005 Madrid'],
    ['the quantity, price, discount and rate of a line', 'Café molido P1 3 ud 10,00 € 10 % 21 % 27,00 €'],
    ['the base and the tax of each rate', 'IVA 21 % 27,00 € 5,67 €'],
    ['the total', 'Total 32,67 €'],
    ['the legends of the QR', 'QR tributario: VERI*FACTU'],
    ['the due date', 'Vencimiento 07/02/2027'],
    ['the IBAN', 'ES91 2100 0418 4502 0005 1332'],
    ['the footer', 'Registro Mercantil de Madrid'],
    ['the mark of the test environment', 'SIN VALIDEZ FISCAL'],
  ])('shows %s', (_name, expectedText) => {
    expect(text).toContain(expectedText);
  });
});

describe('taxes', () => {
  test('shows the rate and the amount of the surcharge', async () => {
    const invoice = buildInvoice({lines: [buildLine({qty: '10', surchargeRate: '5.2'})]});

    expect(await readText(invoice)).toContain('Recargo de equivalencia 5,2 % 100,00 € 5,20 €');
  });

  test.each([
    ['canaryIslands', '7', 'IGIC 7 % 10,00 € 0,70 €'],
    ['ceutaMelilla', '4', 'IPSI 4 % 10,00 € 0,40 €'],
  ])('names the tax of %s', async (territory, vatRate, expectedText) => {
    const invoice = buildInvoice({lines: [buildLine({vatRate})]}, {company: buildCompany({territory})});

    expect(await readText(invoice)).toContain(expectedText);
  });

  test.each([
    ['mainland', 'Operación exenta de IVA por el artículo 20 de la Ley 37/1992.'],
    ['canaryIslands', 'Operación exenta de IGIC.'],
  ])('states an exemption in %s', async (territory, expectedText) => {
    const lines = [buildLine({vatRate: '0', exemptionCode: 'E1'})];

    expect(await readText(buildInvoice({lines}, {company: buildCompany({territory})}))).toContain(expectedText);
  });
});

describe('derived documents', () => {
  const buildDeliveryNote = sequence => attachInitialState(buildDocument(buildContent('deliveryNote'), {sequence}));

  test('a rectifying invoice names the original, its operation date and the reason', async () => {
    const original = attachInitialState(buildInvoice());
    const content = createRectification(original, {reason: 'returnedGoods', returnCondition: 'saleable'});

    expect(await readText(buildDocument(content, {sources: [original], now: LATER_TIME}))).toMatch(
      /Factura rectificativa.*Fecha de operación 08\/01\/2027.*Rectifica a A1-2027-000001 del 08\/01\/2027 Motivo Devolución de género/,
    );
  });

  test('a replacement names the simplified invoice', async () => {
    const original = attachInitialState(buildInvoice({customerId: null}));
    const replacement = buildDocument(replaceSimplifiedInvoice(original, buildCustomer().id), {sources: [original]});

    expect(await readText(replacement)).toContain('Sustituye a A1S-2027-000001');
  });

  test('a grouped invoice puts its lines under their delivery notes', async () => {
    const sources = [buildDeliveryNote(1), buildDeliveryNote(2)];

    expect(await readText(buildDocument(convertDocuments(sources, 'invoice'), {sources}))).toMatch(
      /Albarán A1A-2027-000001 del 08\/01\/2027 Café.*Albarán A1A-2027-000002 del 08\/01\/2027 Café/,
    );
  });

  test('a return note states the condition of the goods', async () => {
    const source = buildDeliveryNote(1);
    const returnNote = buildDocument(createReturnNote(source, {returnCondition: 'damaged'}), {sources: [source]});

    expect(await readText(returnNote)).toContain('Género Dañado');
  });
});

test('titles an invoice without a customer as simplified', async () => {
  expect(await readText(buildInvoice({customerId: null}))).toContain('Factura simplificada A1S-2027-000001');
});

test('shows boxes and the lot on a delivery note', async () => {
  const lines = [buildLine({qty: '30', packSize: '12', lotNumber: 'L2701'})];

  expect(await readText(buildDocument(buildContent('deliveryNote', {lines})))).toContain('2 cajas + 6 ud · Lote L2701');
});

test('names who signed a delivery note', async () => {
  const deliveryNote = buildDocument(buildContent('deliveryNote', {signature: TEST_SIGNATURE}));

  expect(await readText(deliveryNote)).toContain('Recibí conforme Rosa Gil');
});

test('shows the delivery date of an order', async () => {
  expect(await readText(buildDocument(buildContent('order', {deliveryDate: '2027-01-11'})))).toContain(
    'Fecha de entrega 11/01/2027',
  );
});

test('has no test mark in production', async () => {
  const invoice = buildInvoice({}, {installation: buildInstallation({environment: 'production'})});

  expect(await readText(invoice)).not.toContain('PRUEBA');
});

test('marks every page of a cancelled invoice', async () => {
  const invoice = buildInvoice({lines: buildLines(30)});
  const state = {...createInitialState(invoice), status: 'cancelled'};

  expect(await readPageTexts(await renderDocument(invoice, {state}))).toEqual([
    expect.stringContaining('ANULADA'),
    expect.stringContaining('ANULADA'),
  ]);
});

test('repeats the column titles and the number on a further page', async () => {
  const [, secondPage] = await readPageTexts(await renderDocument(buildInvoice({lines: buildLines(30)})));

  expect(secondPage).toMatch(/^Descripción Cantidad.*Artículo 30.*Factura A1-2027-000001 2 \/ 2$/);
});

test('keeps the amount on the page beside a description of 250 characters with no space', async () => {
  const invoice = buildInvoice({lines: [buildLine({description: 'X'.repeat(250)})]});

  expect(await readText(invoice)).toContain('1 ud 10,00 € 21 % 10,00 €');
});

test.each([
  ['narrow', 'aceite de oliva '.repeat(15)],
  ['wide', 'WWWWWWWWW '.repeat(8)],
])('wraps a long description of %s characters within the page', async (_name, words) => {
  const invoice = buildInvoice({lines: [buildLine({description: `${words}final`})]});

  expect(await readText(invoice)).toContain('final P1');
});

test('prints names in other European alphabets', async () => {
  const invoice = buildInvoice({}, {customer: buildCustomer({name: 'Ștefan Łukasz Иванов'})});

  expect(await readText(invoice)).toContain('Ștefan Łukasz Иванов');
});

test('leaves the legends of the QR untranslated in English', async () => {
  expect(await readText(buildInvoice(), {language: 'en'})).toContain(
    'QR tributario: VERI*FACTU Invoice A1-2027-000001',
  );
});

test('embeds the logo', async () => {
  const invoiceLogo = createCanvas(60, 20).toDataURL('image/png');

  expect(atob(await renderDocument(buildInvoice(), {config: {invoiceLogo}}))).toContain('/Subtype /Image');
});

test('renders the invoice without a logo that cannot be decoded', async () => {
  expect(await readText(buildInvoice(), {config: {invoiceLogo: 'data:image/jpeg;base64,/9j/4AAQ'}})).toContain(
    'Total 12,10 €',
  );
});

test('names the file in plain ASCII', async () => {
  const file = await createPdfFile(buildPrintout(buildDocument(buildContent('deliveryNote'))));

  expect(file.fileName).toBe('Albaran-A1A-2027-000001.pdf');
});
