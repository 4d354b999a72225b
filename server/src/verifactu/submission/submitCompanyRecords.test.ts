import {listSubmittedIds, startQuietServer} from '../../../../dev/aeat/submissionSetup.ts';
import {createTestIssuer, TestIssuer} from '../../../../dev/aeat/testIssuer.ts';
import {buildInvoiceRecord, TEST_TIME} from '../../../../dev/testing/builders.ts';

let server;
let issuer;

beforeAll(async () => {
  server = await startQuietServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.setTime(TEST_TIME);
  server.aeat.reset();
  issuer = await createTestIssuer(server);
});

test('stores the status and the receipt code of an accepted record', async () => {
  await issuer.pushInvoices(1);

  await issuer.submitRecords();

  expect(await issuer.listRecords()).toMatchObject([
    {submitStatus: 'accepted', responseCode: null, receiptCode: expect.stringMatching(/^A-\w{14}$/), attempts: 1},
  ]);
});

test('stores the code of a record that is accepted with errors', async () => {
  server.aeat.behavior.errorCodes['A1-2027-000001'] = 2006;
  await issuer.pushInvoices(1);

  await issuer.submitRecords();

  expect(await issuer.listRecords()).toMatchObject([{submitStatus: 'acceptedWithErrors', responseCode: '2006'}]);
});

test('R12: does not resend a rejected record, and still sends later records', async () => {
  server.aeat.behavior.errorCodes['A1-2027-000001'] = 1239;
  await issuer.pushInvoices(2);
  await issuer.submitRecords();
  server.clock.advanceTime(86_400_000);
  await issuer.pushInvoices(1);

  await issuer.submitRecords();

  expect(await issuer.listRecords()).toMatchObject([
    {submitStatus: 'rejected', responseCode: '1239', receiptCode: null, attempts: 1},
    {submitStatus: 'accepted'},
    {submitStatus: 'accepted'},
  ]);
});

test('sends a chain in order of generation, whatever the order of arrival', async () => {
  const [first, second, third] = [issuer.issueInvoice(), issuer.issueInvoice(), issuer.issueInvoice()];
  await issuer.pushTransactions([third]);
  await issuer.pushTransactions([second, first]);

  await issuer.submitRecords();

  expect(listSubmittedIds(server)).toEqual([[first.record.id, second.record.id, third.record.id]]);
});

test("sends another installation's cancellation after the invoice's registration", async () => {
  const secondTablet = new TestIssuer(server, await server.addDevice(issuer.member.account));
  const [invoice] = await secondTablet.pushInvoices(1);
  await issuer.pushTransactions([issuer.cancelInvoice(invoice)]);

  await issuer.submitRecords();

  expect(await issuer.listStatuses()).toEqual(['accepted', 'accepted']);
});

test("does not reactivate an invoice with an amendment that crossed another device's cancellation", async () => {
  const [invoice] = await issuer.pushInvoices(1);
  const secondTablet = new TestIssuer(server, await server.addDevice(issuer.member.account));
  await secondTablet.pushTransactions([secondTablet.cancelInvoice(invoice)]);
  await issuer.submitRecords();
  const record = buildInvoiceRecord(invoice.document, {previousRecord: invoice.record}, {kind: 'amendment'});
  await issuer.pushTransactions([{record}]);

  await issuer.submitRecords();

  expect(server.aeat.listStoredInvoices(issuer.member.companyId)).toMatchObject([{isCancelled: true}]);
});

test('sends the records of each tax ID in a request of their own', async () => {
  const firstInvoice = issuer.issueInvoice();
  issuer.chainHead = null;
  const company = {...issuer.member.company, taxId: 'X1234567L'};
  await issuer.pushTransactions([firstInvoice, issuer.issueInvoice({}, {company})]);

  await issuer.submitRecords();

  expect(await issuer.listStatuses()).toEqual(['accepted', 'accepted']);
});

describe('after a response with TiempoEsperaEnvio 90', () => {
  beforeEach(async () => {
    server.aeat.behavior.waitSeconds = 90;
    await issuer.pushInvoices(1);
    await issuer.submitRecords();
  });

  test('holds a record for 90 seconds', async () => {
    await issuer.pushInvoices(1);
    server.clock.advanceTime(89_000);

    const dueAt = await issuer.submitRecords();

    expect(dueAt.toISOString()).toBe('2027-01-08T09:01:30.000Z');
    expect(server.aeat.exchanges).toHaveLength(1);
  });

  test('sends the record when they have passed', async () => {
    await issuer.pushInvoices(1);
    server.clock.advanceTime(90_000);

    await issuer.submitRecords();

    expect(await issuer.listStatuses()).toEqual(['accepted', 'accepted']);
  });

  test('sends 1,000 records at once and holds the rest', async () => {
    await issuer.pushInvoices(1001);

    await issuer.submitRecords();

    expect(listSubmittedIds(server).map(ids => ids.length)).toEqual([1, 1000]);
    expect(await issuer.getStatus()).toMatchObject({pendingCount: 1, wait: {reason: 'queued'}});
  });
});

test.each([
  [180, false],
  [181, true],
  [-181, true],
])('a record that is %i seconds old sets Incidencia: %s', async (ageSeconds, isIncident) => {
  await issuer.pushInvoices(1);
  server.clock.advanceTime(ageSeconds * 1000);

  await issuer.submitRecords();

  expect(server.aeat.exchanges[0].requestXml.includes('<Incidencia>S</Incidencia>')).toBe(isIncident);
});

test('sends a record once when several processes submit at the same time', async () => {
  const [{record}] = await issuer.pushInvoices(1);

  await Promise.all([issuer.submitRecords(), issuer.submitRecords(), issuer.submitRecords()]);

  expect(listSubmittedIds(server)).toEqual([[record.id]]);
});

test('never sends a test invoice from a production server', async () => {
  await issuer.pushInvoices(1);
  issuer.context.environment = 'production';

  await issuer.submitRecords();

  expect(server.aeat.exchanges).toEqual([]);
  expect(await issuer.listRecords()).toMatchObject([{submitStatus: 'rejected', responseCode: 'testInvoice'}]);
});

test('keeps a production record pending on a test server', async () => {
  await issuer.pushInvoices(1);
  await server.context.database.installations.update(
    {environment: 'production'},
    {where: {id: issuer.member.installation.id}},
  );

  await issuer.submitRecords();

  expect(await issuer.getStatus()).toMatchObject({pendingCount: 1, wait: {reason: 'environmentMismatch'}});
});
