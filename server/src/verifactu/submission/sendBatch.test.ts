import {createHolderCertificate} from '../../../../dev/aeat/certificates.ts';
import {startQuietServer} from '../../../../dev/aeat/submissionSetup.ts';
import {createTestIssuer} from '../../../../dev/aeat/testIssuer.ts';
import {TEST_TIME} from '../../../../dev/testing/builders.ts';

const SERVER_FAULT = {kind: 'fault', side: 'Server', code: 3501};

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
  await issuer.pushInvoices(1);
});

function setCertificate(options) {
  const certificate = createHolderCertificate({taxId: issuer.member.company.taxId, ...options});
  issuer.context.aeat.findDefaultCertificate = () => certificate;
}

test.each([SERVER_FAULT, {kind: 'errorPage'}, {kind: 'drop'}])(
  'retries in a minute, without an alert, after a $kind',
  async disruption => {
    server.aeat.disruptions.push(disruption);

    await issuer.submitRecords();

    expect(await issuer.getStatus()).toMatchObject({
      pendingCount: 1,
      wait: {reason: 'serviceUnavailable', nextAttemptAt: '2027-01-08T09:01:00.000Z'},
    });
    expect(await issuer.listOpenAlerts()).toEqual([]);
  },
);

test('doubles the retry delay up to 50 minutes', async () => {
  const delayMinutes = [];
  server.aeat.disruptions.push(...Array(8).fill(SERVER_FAULT));

  while (server.aeat.disruptions.length > 0) {
    const dueAt = await issuer.submitRecords();
    delayMinutes.push((dueAt - server.clock.getCurrentTime()) / 60_000);
    server.clock.setTime(dueAt);
  }

  expect(delayMinutes).toEqual([1, 2, 4, 8, 16, 32, 50, 50]);
});

test('sets Incidencia after a failed attempt', async () => {
  server.aeat.disruptions.push(SERVER_FAULT);
  server.clock.setTime(await issuer.submitRecords());

  await issuer.submitRecords();

  expect(server.aeat.exchanges[0].requestXml).toContain('<Incidencia>S</Incidencia>');
});

test("keeps the records pending and alerts the admin with AEAT's text after a client fault", async () => {
  setCertificate({taxId: '12345678Z'});

  await issuer.submitRecords();

  expect(await issuer.listStatuses()).toEqual(['pending']);
  expect(await issuer.listOpenAlerts()).toMatchObject([
    {
      kind: 'aeatSubmissionBlocked',
      details: {reason: 'requestRefused', message: expect.stringContaining('Codigo[4112]')},
    },
  ]);
});

test('resolves the alert when a retry requested by the admin succeeds', async () => {
  server.aeat.disruptions.push({kind: 'fault', side: 'Client', code: 4104});
  await issuer.submitRecords();
  server.clock.advanceTime(60_000);

  await issuer.member.sendRequest('post', '/verifactu/retry');
  await issuer.submitRecords();

  expect(await issuer.listStatuses()).toEqual(['accepted']);
  expect(await issuer.listOpenAlerts()).toEqual([]);
});

test.each([
  ['certificateRefused', () => setCertificate({isTrusted: false})],
  ['certificateExpired', () => setCertificate({expiresAt: new Date('2027-01-07')})],
  ['certificateMissing', () => (issuer.context.aeat.findDefaultCertificate = undefined)],
  ['producerMissing', () => (issuer.context.aeat.producer = null)],
])('keeps the records pending and tells the admin the reason %s', async (reason, arrangeCause) => {
  arrangeCause();

  await issuer.submitRecords();

  expect(await issuer.getStatus()).toMatchObject({pendingCount: 1, wait: {reason}});
  expect(await issuer.listOpenAlerts()).toMatchObject([{details: {reason}}]);
});

test('keeps a record pending if the response has no line for it', async () => {
  await issuer.pushInvoices(1);
  const {client} = server.aeat.settings;
  issuer.context.aeat.client = {
    postEnvelope: async (xml, certificate) =>
      (await client.postEnvelope(xml, certificate)).replace(/<r:RespuestaLinea>.*?<\/r:RespuestaLinea>/, ''),
  };

  await issuer.submitRecords();

  expect(await issuer.listStatuses()).toEqual(['pending', 'accepted']);
});

describe('when one record makes AEAT refuse the whole request', () => {
  beforeEach(async () => {
    server.aeat.behavior.malformedNumbers = ['A1-2027-000003'];
    await issuer.pushInvoices(4);
    for (let minuteCount = 0; minuteCount < 5; minuteCount += 1) {
      await issuer.submitRecords();
      server.clock.advanceTime(60_000);
    }
  });

  test('R13: the other records go out', async () => {
    expect(await issuer.listStatuses()).toEqual(['accepted', 'accepted', 'pending', 'accepted', 'accepted']);
  });

  test('alerts the admin', async () => {
    expect(await issuer.listOpenAlerts()).toMatchObject([{details: {reason: 'recordRefused'}}]);
  });

  test('tries that record again within the hour', async () => {
    server.aeat.reset();
    server.clock.setTime('2027-01-08T10:00:00Z');

    await issuer.submitRecords();

    expect(await issuer.getStatus()).toMatchObject({pendingCount: 0, wait: null});
  });
});
