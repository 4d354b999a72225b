// Sends every kind of request to the fake AEAT, and validates the requests and the responses against AEAT's schemas.
import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {InvoiceRecord, RecordOptions, SalesDocument} from '@trajin/domain';
import {validateXML, type XMLFileInfo} from 'xmllint-wasm';
import {queryStoredRecords} from '../../server/src/verifactu/aeat/recordQuery.ts';
import {buildSubmissionRequest, type OutgoingRecord} from '../../server/src/verifactu/aeat/submissionRequest.ts';
import {buildInvoiceRecord, TEST_TIME} from '../testing/builders.ts';
import {createHolderCertificate} from './certificates.ts';
import {SAMPLE_PRODUCER, startFakeAeat, type FakeAeat} from './fakeAeat.ts';
import {SCHEMA_BASE_URL} from './messages.ts';
import {buildOutgoingRecord, buildSampleInvoices} from './sampleInvoices.ts';

const MESSAGE_SCHEMAS = ['SuministroLR', 'RespuestaSuministro', 'ConsultaLR', 'RespuestaConsultaLR'];

/** A SOAP envelope whose body must be one of AEAT's messages, so that the text on the wire is validated unchanged. */
const ENVELOPE_SCHEMA = `
  <schema xmlns="http://www.w3.org/2001/XMLSchema" targetNamespace="http://schemas.xmlsoap.org/soap/envelope/" elementFormDefault="qualified">
    ${MESSAGE_SCHEMAS.map(name => `<import namespace="${SCHEMA_BASE_URL}/${name}.xsd" schemaLocation="${name}.xsd"/>`).join('')}
    <element name="Envelope"><complexType><sequence>
      <element name="Body"><complexType><sequence><any processContents="strict"/></sequence></complexType></element>
    </sequence></complexType></element>
  </schema>`;

const CORRECTIONS: Record<string, RecordOptions> = {
  amendment: {kind: 'amendment'},
  amendmentAfterRejection: {kind: 'amendment', followsRejection: true},
  amendmentOutsideCensus: {kind: 'amendment', recipient: {name: 'Bar Ejemplo', taxId: '12345678Z', isInCensus: false}},
  amendmentOfUnknownRecord: {kind: 'amendment', isUnknownToAeat: true},
  cancellation: {kind: 'cancellation'},
  cancellationAfterRejection: {kind: 'cancellation', followsRejection: true},
  cancellationOfUnknownRecord: {kind: 'cancellation', isUnknownToAeat: true, followsRejection: true},
};

async function readSchemas(schemaDirectory: string): Promise<XMLFileInfo[]> {
  const fileNames = (await readdir(schemaDirectory)).filter(fileName => fileName.endsWith('.xsd'));
  return Promise.all(
    fileNames.map(async fileName => {
      const text = await readFile(join(schemaDirectory, fileName), 'utf8');
      // AEAT imports the XML signature schema by URL. The directory holds a copy.
      return {
        fileName,
        contents: text.replace('schemaLocation="http://www.w3.org/TR/xmldsig-core/', 'schemaLocation="'),
      };
    }),
  );
}

async function collectMessages(fakeAeat: FakeAeat): Promise<XMLFileInfo[]> {
  const invoices = buildSampleInvoices();
  const {issuer, date} = invoices.full;
  const {client} = fakeAeat.settings;
  const certificate = createHolderCertificate({taxId: issuer.taxId});
  const messages: XMLFileInfo[] = [];
  let previousRecord: InvoiceRecord | null = null;

  function appendRecord(invoice: SalesDocument, options?: RecordOptions): OutgoingRecord {
    previousRecord = buildInvoiceRecord(invoice, {previousRecord}, options);
    return buildOutgoingRecord(invoice, previousRecord);
  }

  function collectExchanges(name: string): void {
    fakeAeat.exchanges.splice(0).forEach(({requestXml, responseXml}, index) => {
      messages.push({fileName: `${name}-${index}-request.xml`, contents: requestXml});
      messages.push({fileName: `${name}-${index}-response.xml`, contents: responseXml});
    });
  }

  async function submitEntries(name: string, entries: OutgoingRecord[], isIncident = false): Promise<void> {
    await client.postEnvelope(
      await buildSubmissionRequest({entries, producer: SAMPLE_PRODUCER, isIncident}),
      certificate,
    );
    collectExchanges(name);
  }

  for (const [name, invoice] of Object.entries(invoices)) {
    await submitEntries(name, [appendRecord(invoice)]);
  }
  for (const [name, options] of Object.entries(CORRECTIONS)) {
    await submitEntries(name, [appendRecord(invoices.full, options)]);
  }
  await submitEntries(
    'incidentBatchOfDuplicates',
    Object.values(invoices).map(invoice => appendRecord(invoice)),
    true,
  );

  fakeAeat.behavior.queryPageSize = 10;
  await queryStoredRecords(client, certificate, {issuer, issueDate: date, period: '2027-01'});
  await queryStoredRecords(client, certificate, {issuer, issueDate: date, period: '2026-12'});
  collectExchanges('query');
  return messages;
}

async function checkSchemas(schemaDirectory: string): Promise<void> {
  const preload = await readSchemas(schemaDirectory);
  const fakeAeat = await startFakeAeat({clock: {getCurrentTime: () => TEST_TIME}});
  const messages = await collectMessages(fakeAeat).finally(fakeAeat.close);
  const result = await validateXML({xml: messages, schema: ENVELOPE_SCHEMA, preload});
  if (!result.valid) {
    throw new Error(result.rawOutput.replace(/^.* validates\n/gm, ''));
  }

  // Guards against a schema set that accepts anything.
  const invalidRequest = String(messages[0].contents).replace('<TipoFactura>F1', '<TipoFactura>F9');
  if ((await validateXML({xml: invalidRequest, schema: ENVELOPE_SCHEMA, preload})).valid) {
    throw new Error('The schemas must reject TipoFactura F9, but they accept it');
  }
  console.log(
    `${messages.length / 2} requests and their responses are valid against the schemas in ${schemaDirectory}`,
  );
}

if (process.env.AEAT_SCHEMA_DIRECTORY) {
  await checkSchemas(process.env.AEAT_SCHEMA_DIRECTORY);
} else {
  console.error("Set AEAT_SCHEMA_DIRECTORY to a directory with AEAT's XSD files. docs/verifactu.md lists them.");
  process.exitCode = 1;
}
