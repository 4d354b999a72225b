import {createTestIssuer, TestIssuer} from '../../../../dev/aeat/testIssuer.ts';
import {TEST_TIME} from '../../../../dev/testing/builders.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';

let server;
let issuer;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.setTime(TEST_TIME);
});
afterAll(() => server.stop());
beforeEach(async () => {
  issuer = await createTestIssuer(server);
});

async function fetchReport() {
  return (await issuer.member.sendRequest('get', '/accounting/integrity')).body;
}

/** Changes a row as someone with direct access to the database could. */
function alterRow(tableName, id, assignment) {
  return server.context.database.sequelize.query(`
    ALTER TABLE ${tableName} DISABLE TRIGGER USER;
    UPDATE ${tableName} SET ${assignment} WHERE id = '${id}';
    ALTER TABLE ${tableName} ENABLE TRIGGER USER`);
}

test('lists each chain and series, with no break when all are intact', async () => {
  const [invoice] = await issuer.pushInvoices(2);
  const secondTablet = new TestIssuer(server, await server.addDevice(issuer.member.account));
  await secondTablet.pushTransactions([
    secondTablet.cancelInvoice(invoice),
    secondTablet.issueInvoice({customerId: null}),
  ]);

  expect(await fetchReport()).toMatchObject({
    chains: [
      {subSeries: 'A1', recordCount: 2, breakCount: 0},
      {subSeries: 'A2', recordCount: 2, breakCount: 0},
    ],
    series: [
      {series: 'A1', year: 2027, documentCount: 2, breakCount: 0},
      {series: 'A2S', year: 2027, documentCount: 1, breakCount: 0},
    ],
    breaks: [],
  });
});

test('follows a chain across pages', async () => {
  await issuer.pushInvoices(1001);

  expect((await fetchReport()).chains).toMatchObject([{recordCount: 1001, breakCount: 0}]);
});

test('accepts a series that starts again in a new year', async () => {
  const lastYearInvoice = issuer.issueInvoice({}, {now: new Date('2026-12-31T10:00:00Z')});
  await issuer.pushTransactions([lastYearInvoice, issuer.issueInvoice({}, {sequence: 1})]);

  expect((await fetchReport()).breaks).toEqual([]);
});

test('reports a lost invoice in its chain and in its series', async () => {
  issuer.issueInvoice();
  await issuer.pushInvoices(2);

  expect((await fetchReport()).breaks).toMatchObject([
    {kind: 'missingRecord', number: 'A1-2027-000002'},
    {kind: 'numberGap', number: 'A1-2027-000002'},
  ]);
});

test("reports a cloned tablet's fork and repeated number", async () => {
  await issuer.pushInvoices(2);
  const [{document}] = await new TestIssuer(server, issuer.member).pushInvoices(1);

  expect((await fetchReport()).breaks).toMatchObject([
    {kind: 'forkedChain', documentId: document.id},
    {kind: 'duplicateNumber', documentId: document.id},
  ]);
});

test('reports a record that links to another hash than its predecessor has', async () => {
  await issuer.pushInvoices(1);
  issuer.chainHead = {...issuer.chainHead, hash: 'F'.repeat(64)};
  await issuer.pushInvoices(2);

  expect((await fetchReport()).breaks).toMatchObject([{kind: 'brokenLink', number: 'A1-2027-000002'}]);
});

test('reports a record that was changed in the database', async () => {
  const [{record}] = await issuer.pushInvoices(1);
  await alterRow('invoice_records', record.id, "generated_at = '2027-01-01T10:00:00+01:00'");

  expect((await fetchReport()).breaks).toMatchObject([{kind: 'alteredRecord'}]);
});

test('reports an invoice whose total was changed in the database', async () => {
  const [{document}] = await issuer.pushInvoices(1);
  await alterRow('documents', document.id, 'gross_total = 1');

  expect((await fetchReport()).breaks).toMatchObject([{kind: 'alteredRecord'}]);
});
