import {startQuietServer} from '../../../../dev/aeat/submissionSetup.ts';
import {createTestIssuer, TestIssuer} from '../../../../dev/aeat/testIssuer.ts';
import {TEST_TIME} from '../../../../dev/testing/builders.ts';

const ONE_HOUR_MS = 3_600_000;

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

async function loseResponseAndRetry() {
  server.aeat.disruptions.push({kind: 'drop'});
  await issuer.submitRecords();
  server.clock.advanceTime(ONE_HOUR_MS);
  await issuer.submitRecords();
}

/** Returns the records to the state of a backup that was made before their first attempt. */
async function restoreBackup() {
  await server.context.database.sequelize.query(
    "UPDATE invoice_records SET submit_status = 'pending', attempts = 0, receipt_code = NULL WHERE company_id = $1",
    {bind: [issuer.member.companyId]},
  );
}

function cloneTablet() {
  return new TestIssuer(server, issuer.member);
}

describe.each([true, false])('when AEAT allows queries: %s', allowsQueries => {
  beforeEach(() => {
    server.aeat.behavior.allowsQueries = allowsQueries;
  });

  test('R11: after a lost response, error 3000 resolves to the stored state', async () => {
    server.aeat.behavior.errorCodes['A1-2027-000002'] = 2006;
    await issuer.pushInvoices(2);

    await loseResponseAndRetry();

    expect(await issuer.listRecords()).toMatchObject([
      {submitStatus: 'accepted', responseCode: null, attempts: 2},
      {submitStatus: 'acceptedWithErrors', responseCode: '2006', attempts: 2},
    ]);
  });

  test('R11: a cancellation whose response was lost resolves to accepted', async () => {
    const [invoice] = await issuer.pushInvoices(1);
    await issuer.submitRecords();
    await issuer.pushTransactions([issuer.cancelInvoice(invoice)]);

    await loseResponseAndRetry();

    expect(await issuer.listStatuses()).toEqual(['accepted', 'accepted']);
  });

  test("rejects a cloned tablet's repeated number, even after a lost response", async () => {
    await issuer.pushInvoices(1);
    await issuer.submitRecords();
    await cloneTablet().pushInvoices(1);

    await loseResponseAndRetry();

    expect(await issuer.listRecords()).toMatchObject([
      {submitStatus: 'accepted'},
      {submitStatus: 'rejected', responseCode: '3000'},
    ]);
  });
});

test('R11: a record resolves to the stored state after a crash between sending and saving', async () => {
  await issuer.pushInvoices(1);
  const {client} = server.aeat.settings;
  issuer.context.aeat.client = {
    postEnvelope: (xml, certificate) =>
      client.postEnvelope(xml, certificate).then(() => Promise.reject(new Error('Killed'))),
  };
  await expect(issuer.submitRecords()).rejects.toThrow('Killed');
  issuer.context.aeat.client = client;

  server.clock.setTime(await issuer.submitRecords());
  await issuer.submitRecords();

  expect(await issuer.listStatuses()).toEqual(['accepted']);
});

test('resolves the records of a server restored from a backup, across pages of the query', async () => {
  server.aeat.behavior.queryPageSize = 2;
  await issuer.pushInvoices(3);
  await issuer.submitRecords();
  await restoreBackup();

  await issuer.submitRecords();

  expect(await issuer.listStatuses()).toEqual(['accepted', 'accepted', 'accepted']);
});

test('resolves both records of a cancelled invoice after a restore', async () => {
  const invoice = issuer.issueInvoice();
  await issuer.pushTransactions([invoice, issuer.cancelInvoice(invoice)]);
  await issuer.submitRecords();
  await restoreBackup();

  await issuer.submitRecords();

  expect(await issuer.listStatuses()).toEqual(['accepted', 'accepted']);
});

describe("after a restore, when AEAT's latest record of the invoice is unknown", () => {
  async function resendRegistration(aeatReference) {
    const {companyId} = issuer.member;
    await issuer.pushInvoices(1);
    await issuer.submitRecords();
    const [storedInvoice] = server.aeat.listStoredInvoices(companyId);
    Object.assign(storedInvoice.record, {RefExterna: aeatReference, Huella: 'A'.repeat(64)});
    await restoreBackup();
    await server.context.database.sequelize.query(
      'UPDATE company_versions SET restored_at = $1 WHERE company_id = $2',
      {bind: [TEST_TIME, companyId]},
    );
    await issuer.submitRecords();
  }

  test('accepts the registration if that record is a correction that no device has resent', async () => {
    await resendRegistration('01990000-0000-7000-8000-000000000001');

    expect(await issuer.listStatuses()).toEqual(['accepted']);
  });

  test('rejects the registration if that record is from another program', async () => {
    await resendRegistration('INV-17');

    expect(await issuer.listStatuses()).toEqual(['rejected']);
  });
});

test('keeps a duplicate pending, and the results of the other records, if the query fails', async () => {
  await issuer.pushInvoices(1);
  await issuer.submitRecords();
  await restoreBackup();
  await issuer.pushInvoices(1);
  server.aeat.disruptions.push({kind: 'delay', until: Promise.resolve()}, {kind: 'errorPage'});

  await issuer.submitRecords();

  expect(await issuer.listStatuses()).toEqual(['pending', 'accepted']);
});

test("does not let the cancellation of a repeated number cancel the other tablet's invoice", async () => {
  await issuer.pushInvoices(1);
  await issuer.submitRecords();
  const clone = cloneTablet();
  const repeatedInvoice = clone.issueInvoice();
  await clone.pushTransactions([repeatedInvoice, clone.cancelInvoice(repeatedInvoice)]);

  await issuer.submitRecords();

  expect(server.aeat.listStoredInvoices(issuer.member.companyId)).toMatchObject([{isCancelled: false}]);
  expect(await issuer.listStatuses()).toEqual(['accepted', 'rejected', 'rejected']);
});
