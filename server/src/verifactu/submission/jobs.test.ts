import {setTimeout as sleep} from 'node:timers/promises';
import {startQuietServer} from '../../../../dev/aeat/submissionSetup.ts';
import {createTestIssuer} from '../../../../dev/aeat/testIssuer.ts';
import {startSubmissionWorkers} from './jobs.ts';

let server;
let issuer;

beforeAll(async () => {
  server = await startQuietServer({runsWorkers: true});
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.aeat.reset();
  issuer = await createTestIssuer(server);
});

async function waitUntilSubmitted(testIssuer = issuer) {
  while ((await testIssuer.listStatuses()).includes('pending')) {
    await sleep(100);
  }
}

test('a push queues the submission of its records', async () => {
  await issuer.pushInvoices(2);

  await waitUntilSubmitted();

  expect(await issuer.listStatuses()).toEqual(['accepted', 'accepted']);
});

test('a record that arrives during the wait time is submitted afterwards, with no further push', async () => {
  server.aeat.behavior.waitSeconds = 2;
  await issuer.pushInvoices(1);
  await waitUntilSubmitted();
  await issuer.pushInvoices(1);

  await waitUntilSubmitted();

  expect(await issuer.listRecords()).toMatchObject([{attempts: 1}, {submitStatus: 'accepted', attempts: 1}]);
});

test('a full batch is submitted during the wait time', async () => {
  server.aeat.behavior.waitSeconds = 600;
  await issuer.pushInvoices(1);
  await waitUntilSubmitted();
  await issuer.pushInvoices(1000);

  await waitUntilSubmitted();

  expect(server.aeat.listStoredInvoices(issuer.member.companyId)).toHaveLength(1001);
});

test('a push during a backoff queues its submission for the end of the backoff', async () => {
  const {jobs} = server.context;
  const listJobs = () => jobs.findJobs('aeat-submission', {data: {companyId: issuer.member.companyId}});
  const waitUntilCompleted = async expectedCount => {
    while ((await listJobs()).filter(job => job.state === 'completed').length < expectedCount) {
      await sleep(100);
    }
  };
  server.aeat.disruptions.push({kind: 'errorPage'});
  await issuer.pushInvoices(1);
  await waitUntilCompleted(1);
  await jobs.deleteQueuedJobs('aeat-submission');

  await issuer.pushInvoices(1);
  await waitUntilCompleted(2);

  const {retryAt} = await server.context.database.aeatIssuers.findOne({where: {companyId: issuer.member.companyId}});
  const queuedJobs = (await listJobs()).filter(job => job.state === 'created');
  expect(queuedJobs.map(job => job.startAfter >= retryAt)).toEqual([true]);
});

test("a slow response for one company does not hold back another company's records", async () => {
  const {promise, resolve: releaseResponse} = Promise.withResolvers();
  server.aeat.disruptions.push({kind: 'delay', until: promise});
  await issuer.pushInvoices(1);
  while (server.aeat.exchanges.length === 0) {
    await sleep(100);
  }
  const otherIssuer = await createTestIssuer(server);
  await otherIssuer.pushInvoices(1);

  await waitUntilSubmitted(otherIssuer);

  expect(await issuer.listStatuses()).toEqual(['pending']);
  releaseResponse();
});

test('a process that starts sends the records whose job was lost', async () => {
  const newServer = await startQuietServer();
  const waitingIssuer = await createTestIssuer(newServer);
  await waitingIssuer.pushInvoices(1);
  await newServer.context.jobs.deleteAllJobs('aeat-submission');

  await startSubmissionWorkers(newServer.context);
  await waitUntilSubmitted(waitingIssuer);

  expect(await waitingIssuer.listStatuses().finally(newServer.stop)).toEqual(['accepted']);
});

test('raises no alert for an intact chain that arrives in several pushes', async () => {
  await issuer.pushInvoices(2);
  await issuer.pushInvoices(1);

  expect(await issuer.listOpenAlerts()).toEqual([]);
});

test('alerts the admin of a record whose predecessor never arrived', async () => {
  const [first, , third] = [issuer.issueInvoice(), issuer.issueInvoice(), issuer.issueInvoice()];

  await issuer.pushTransactions([first, third]);

  expect(await issuer.listOpenAlerts()).toMatchObject([{kind: 'brokenChain', details: {number: 'A1-2027-000003'}}]);
});

test('alerts the admin of a wrong link, and sends the record unaltered', async () => {
  await issuer.pushInvoices(1);
  issuer.chainHead = {...issuer.chainHead, hash: 'F'.repeat(64)};

  await issuer.pushInvoices(1);
  await waitUntilSubmitted();

  expect(await issuer.listOpenAlerts()).toMatchObject([{kind: 'brokenChain', details: {number: 'A1-2027-000002'}}]);
  expect(server.aeat.listStoredInvoices(issuer.member.companyId)[1].record.Encadenamiento).toMatchObject({
    RegistroAnterior: {Huella: 'F'.repeat(64)},
  });
});
