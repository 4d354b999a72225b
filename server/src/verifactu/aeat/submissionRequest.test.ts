import {SAMPLE_PRODUCER} from '../../../../dev/aeat/fakeAeat.ts';
import {parseRequest} from '../../../../dev/aeat/messages.ts';
import {buildOutgoingRecord, buildSampleInvoices} from '../../../../dev/aeat/sampleInvoices.ts';
import {buildCustomer, buildInvoice, buildInvoiceRecord} from '../../../../dev/testing/builders.ts';
import {buildSubmissionRequest} from './submissionRequest.ts';

const invoices = buildSampleInvoices();

function buildXml(invoice, options, chain) {
  const entries = [buildOutgoingRecord(invoice, buildInvoiceRecord(invoice, chain, options))];
  return buildSubmissionRequest({entries, producer: SAMPLE_PRODUCER, isIncident: false});
}

async function buildElement(invoice, options, chain) {
  const [element] = parseRequest(await buildXml(invoice, options, chain)).RegFactuSistemaFacturacion.RegistroFactura;
  return element.RegistroAlta ?? element.RegistroAnulacion;
}

test('R9: declares the rectification of base 100 with VAT and surcharge as negative differences', async () => {
  expect(await buildElement(invoices.rectifiedSurcharge)).toMatchObject({
    TipoFactura: 'R1',
    TipoRectificativa: 'I',
    FacturasRectificadas: {IDFacturaRectificada: [{NumSerieFactura: invoices.surcharge.number}]},
    Desglose: {
      DetalleDesglose: [
        {
          BaseImponibleOimporteNoSujeto: '-100.00',
          CuotaRepercutida: '-21.00',
          TipoRecargoEquivalencia: '5.2',
          CuotaRecargoEquivalencia: '-5.20',
        },
      ],
    },
    CuotaTotal: '-26.20',
    ImporteTotal: '-126.20',
  });
});

test('R13: escapes markup and entity-like text in a name', async () => {
  const invoice = buildInvoice({}, {customer: buildCustomer({name: 'A&B; <Hijos> &amp; Cía'})});

  expect(await buildXml(invoice)).toContain('<NombreRazon>A&amp;B; &lt;Hijos&gt; &amp;amp; Cía</NombreRazon>');
});

test('names the simplified invoice that a replacement stands for', async () => {
  expect((await buildElement(invoices.replacement)).FacturasSustituidas).toEqual({
    IDFacturaSustituida: [
      {IDEmisorFactura: 'B12345674', NumSerieFactura: 'A1S-2027-000002', FechaExpedicionFactura: '08-01-2027'},
    ],
  });
});

test('gives a grouped invoice the date of its last delivery', async () => {
  expect((await buildElement(invoices.grouped)).FechaOperacion).toBe('04-01-2027');
});

test('describes the operation by its first line', async () => {
  expect((await buildElement(invoices.grouped)).DescripcionOperacion).toBe('Venta: Café molido y otros conceptos');
});

test.each([
  ['full', '01'],
  ['ipsi', '02'],
  ['igic', '03'],
])('declares the tax of the %s invoice as Impuesto %s', async (name, taxCode) => {
  expect((await buildElement(invoices[name])).Desglose.DetalleDesglose[0].Impuesto).toBe(taxCode);
});

test.each([
  ['exempt', 'E6'],
  ['ipsi', 'E6'],
  ['igic', 'E8'],
])('declares "other exemption" on the %s invoice as %s', async (name, expectedCode) => {
  expect((await buildElement(invoices[name])).Desglose.DetalleDesglose.at(-1).OperacionExenta).toBe(expectedCode);
});

test('declares an export under regime 02, with no rate', async () => {
  expect((await buildElement(invoices.exempt)).Desglose.DetalleDesglose[1]).toEqual({
    Impuesto: '01',
    ClaveRegimen: '02',
    OperacionExenta: 'E2',
    BaseImponibleOimporteNoSujeto: '10.00',
  });
});

test('links a record to the invoice key and the hash of its predecessor', async () => {
  const previousRecord = buildInvoiceRecord(invoices.full);

  expect((await buildElement(invoices.simplified, {}, {previousRecord})).Encadenamiento).toEqual({
    RegistroAnterior: {
      IDEmisorFactura: 'B12345674',
      NumSerieFactura: 'A1-2027-000001',
      FechaExpedicionFactura: '08-01-2027',
      Huella: previousRecord.hash,
    },
  });
});

test.each([
  [{kind: 'registration'}, {}],
  [{kind: 'amendment'}, {Subsanacion: 'S'}],
  [
    {kind: 'amendment', followsRejection: true},
    {Subsanacion: 'S', RechazoPrevio: 'S'},
  ],
  [
    {kind: 'amendment', followsRejection: true, isUnknownToAeat: true},
    {Subsanacion: 'S', RechazoPrevio: 'X'},
  ],
  [{kind: 'cancellation'}, {}],
  [{kind: 'cancellation', isUnknownToAeat: true}, {SinRegistroPrevio: 'S'}],
  [{kind: 'cancellation', followsRejection: true}, {RechazoPrevio: 'S'}],
])('writes the record %j with the flags %j', async (options, expectedFlags) => {
  const {Subsanacion, RechazoPrevio, SinRegistroPrevio} = await buildElement(invoices.full, options);

  expect({Subsanacion, RechazoPrevio, SinRegistroPrevio}).toEqual(expectedFlags);
});
