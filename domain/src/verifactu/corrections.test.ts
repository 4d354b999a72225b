import {buildCustomer, buildInvoice, buildInvoiceRecord, TEST_IDS, TEST_TIME} from '../../../dev/testing/builders.ts';
import {createAmendmentRecord, createCancellationRecord, sortRecordHistory} from './corrections.ts';

const invoice = buildInvoice();
const chain = {
  installationId: TEST_IDS.installation,
  previousRecord: null,
  now: TEST_TIME,
  timeZone: 'Europe/Madrid',
  appVersion: '1.0.0',
};

/** `text` lists records as `kind submitStatus responseCode?`, separated by commas. */
function buildHistory(text, source = invoice) {
  return text.split(', ').map(entry => {
    const [kind, submitStatus, responseCode = null] = entry.split(' ');
    return {...buildInvoiceRecord(source, {}, {kind}), submitStatus, responseCode};
  });
}

test.each([
  ['registration acceptedWithErrors', false, false],
  ['registration acceptedWithErrors, amendment rejected', false, true],
  ['registration rejected', true, false],
  ['registration rejected, amendment rejected', true, true],
  ['registration rejected, amendment acceptedWithErrors', false, false],
])(
  'an amendment after "%s" has isUnknownToAeat %s and followsRejection %s',
  (history, isUnknownToAeat, followsRejection) => {
    expect(createAmendmentRecord(invoice, buildHistory(history), chain)).toMatchObject({
      kind: 'amendment',
      isUnknownToAeat,
      followsRejection,
    });
  },
);

test.each([
  ['registration accepted', false, false],
  ['registration pending', false, false],
  ['registration rejected', true, false],
  ['registration accepted, cancellation rejected 1100', false, true],
  ['registration accepted, cancellation rejected 3002', true, true],
])(
  'a cancellation after "%s" has isUnknownToAeat %s and followsRejection %s',
  (history, isUnknownToAeat, followsRejection) => {
    expect(createCancellationRecord(invoice, buildHistory(history), chain)).toMatchObject({
      kind: 'cancellation',
      isUnknownToAeat,
      followsRejection,
    });
  },
);

test("an amendment links to the chain's latest record, not to the record that it corrects", () => {
  const previousRecord = buildInvoiceRecord(buildInvoice({}, {sequence: 7}));

  const record = createAmendmentRecord(invoice, buildHistory('registration rejected'), {...chain, previousRecord});

  expect(record).toMatchObject({invoiceNumber: 'A1-2027-000001', previousInvoice: {invoiceNumber: 'A1-2027-000007'}});
});

test('an amendment cannot declare a company as outside the census', () => {
  const companyInvoice = buildInvoice({}, {customer: buildCustomer({taxId: 'B00000000'})});
  const history = buildHistory('registration rejected', companyInvoice);

  expect(() => createAmendmentRecord(companyInvoice, history, chain, {name: 'Bar SL', isInCensus: false})).toThrow(
    'isInCensus must be true',
  );
});

test('R13: an amendment refuses a name of 121 characters', () => {
  const changes = {name: 'x'.repeat(121), isInCensus: true};

  expect(() => createAmendmentRecord(invoice, buildHistory('registration rejected'), chain, changes)).toThrow(
    'recipient.name is invalid (tooLong)',
  );
});

test("sorts one installation's records by chain index, even if its clock was set back", () => {
  const registration = buildInvoiceRecord(invoice, {now: new Date('2030-01-01')});
  const amendment = buildInvoiceRecord(
    invoice,
    {previousRecord: registration, now: new Date('2030-01-02')},
    {kind: 'amendment'},
  );
  const cancellation = buildInvoiceRecord(invoice, {previousRecord: amendment}, {kind: 'cancellation'});

  expect(sortRecordHistory([cancellation, amendment, registration])).toEqual([registration, amendment, cancellation]);
});
