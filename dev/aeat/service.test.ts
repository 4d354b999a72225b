import {buildSubmissionRequest} from '../../server/src/verifactu/aeat/submissionRequest.ts';
import {parseSubmissionResponse} from '../../server/src/verifactu/aeat/submissionResponse.ts';
import {buildInvoiceRecord, TEST_TIME} from '../testing/builders.ts';
import {SAMPLE_PRODUCER} from './fakeAeat.ts';
import {Registry} from './registry.ts';
import {buildOutgoingRecord, buildSampleInvoices} from './sampleInvoices.ts';
import {createDefaultBehavior, handleRequest} from './service.ts';

const invoices = buildSampleInvoices();

let call;

beforeEach(() => {
  call = {behavior: createDefaultBehavior(), registry: new Registry(), holderTaxId: 'B12345674', now: TEST_TIME};
});

function buildXml(name, options) {
  const entries = [buildOutgoingRecord(invoices[name], buildInvoiceRecord(invoices[name], {}, options))];
  return buildSubmissionRequest({entries, producer: SAMPLE_PRODUCER, isIncident: false});
}

async function submitXml(xml) {
  return (await parseSubmissionResponse(handleRequest(xml, call))).lines[0].outcome;
}

test.each(Object.keys(invoices))('accepts the %s invoice', async name => {
  expect(await submitXml(await buildXml(name))).toEqual({
    submitStatus: 'accepted',
    responseCode: null,
    responseMessage: null,
  });
});

test.each([
  ['1108', 'full', '<IDEmisorFactura>B12345674', '<IDEmisorFactura>12345678Z'],
  ['1112', 'full', '08-01-2027', '09-01-2027'],
  ['1114', 'wrongData', '<TipoRectificativa>I</TipoRectificativa>', ''],
  ['1124', 'full', '<TipoImpositivo>21', '<TipoImpositivo>7'],
  ['1130', 'full', 'A1-2027', 'A1=2027'],
  ['1142', 'full', '<CuotaRepercutida>5.67', '<CuotaRepercutida>15.68'],
  ['1146', 'grouped', '04-01-2027', '10-01-2027'],
  ['1150', 'simplified', 'NoSujeto>10.00', 'NoSujeto>3010.00'],
  ['1162', 'surcharge', '<TipoRecargoEquivalencia>5.2', '<TipoRecargoEquivalencia>1.4'],
  ['1189', 'simplified', '>F2<', '>F1<'],
  ['1190', 'full', '>F1<', '>F2<'],
  ['1199', 'exempt', '<ClaveRegimen>02', '<ClaveRegimen>01'],
  ['1245', 'ipsi', '<ClaveRegimen>01</ClaveRegimen>', ''],
  ['1289', 'exempt', '>E1<', '>E5<'],
])('rejects with %s the %s invoice in which %s becomes "%s"', async (responseCode, name, text, replacement) => {
  expect(await submitXml((await buildXml(name)).replace(text, replacement))).toMatchObject({
    submitStatus: 'rejected',
    responseCode,
  });
});

test.each([
  ['2000', 'full', '<ImporteTotal>32.67', '<ImporteTotal>32.68'],
  ['2000', 'simplified', '<ImporteTotal>12.10', '<ImporteTotal>12.1'],
  ['2005', 'exempt', 'NoSujeto>10.00', 'NoSujeto>30.00'],
  ['2006', 'surcharge', 'Equivalencia>5.20', 'Equivalencia>25.20'],
])('accepts with error %s the %s invoice in which %s becomes %s', async (responseCode, name, text, replacement) => {
  expect(await submitXml((await buildXml(name)).replace(text, replacement))).toMatchObject({
    submitStatus: 'acceptedWithErrors',
    responseCode,
  });
});

test.each([
  ['a missing element', '<IDVersion>1.0</IDVersion>', '', '4102'],
  ['elements out of order', /(<CuotaTotal>.*)(<ImporteTotal>.*<\/ImporteTotal>)/, '$2$1', '4102'],
  ['a bare ampersand', 'Bar Ejemplo', 'Bar & Ejemplo', '4103'],
  ['a control character', 'Bar Ejemplo', 'Bar\u0007', '4103'],
  ['a name of 121 characters', 'Bar Ejemplo', 'x'.repeat(121), '1100'],
])('refuses the whole request for %s', async (_description, text, replacement, code) => {
  await expect(submitXml((await buildXml('full')).replace(text, replacement))).rejects.toThrow(`Codigo[${code}]`);
});

test('reports 2004 for a late record without Incidencia', async () => {
  call.now = new Date('2027-01-08T09:04:01Z');

  expect((await submitXml(await buildXml('full'))).responseCode).toBe('2004');
});

test('reports 2007 for a second first record of an installation', async () => {
  await submitXml(await buildXml('full'));

  expect((await submitXml(await buildXml('simplified'))).responseCode).toBe('2007');
});

test.each(['amendment', 'cancellation'])('rejects with 3002 the %s of an invoice that it does not hold', async kind => {
  expect((await submitXml(await buildXml('full', {kind}))).responseCode).toBe('3002');
});

test('refuses a request that comes before the wait time has passed', async () => {
  call.behavior.waitSeconds = 60;
  await submitXml(await buildXml('full'));

  await expect(submitXml(await buildXml('simplified'))).rejects.toThrow('tiempo de espera');
});
