import {inspect} from 'node:util';
import {AUTHORITY_CERTIFICATE, createHolderCertificate} from '../../../../dev/aeat/certificates.ts';
import {startFakeAeat} from '../../../../dev/aeat/fakeAeat.ts';
import {createAeatClient} from './client.ts';

const clock = {getCurrentTime: () => new Date()};
const sealCertificate = createHolderCertificate({taxId: 'B12345674'});

let personalHost;
let sealHost;

beforeEach(async () => {
  personalHost = await startFakeAeat({clock});
  sealHost = await startFakeAeat({clock});
});
afterEach(() => Promise.all([personalHost.close(), sealHost.close()]));

function createClient(options) {
  return createAeatClient({
    origins: {personal: personalHost.origin, seal: sealHost.origin},
    ca: AUTHORITY_CERTIFICATE,
    ...options,
  });
}

test("posts with a representative's certificate to the host for individuals", async () => {
  await createClient().postEnvelope('<a/>', createHolderCertificate({taxId: 'B12345674', givenName: 'Ana'}));

  expect(personalHost.exchanges).toMatchObject([{requestXml: '<a/>'}]);
});

test('posts with a seal certificate to the host for seals', async () => {
  await createClient().postEnvelope('<a/>', sealCertificate);

  expect(sealHost.exchanges).toMatchObject([{requestXml: '<a/>'}]);
});

test('sends nothing to a server whose certificate it does not trust', async () => {
  await expect(createClient({ca: undefined}).postEnvelope('<a/>', sealCertificate)).rejects.toMatchObject({
    reason: 'serviceUnavailable',
  });
  expect(sealHost.exchanges).toEqual([]);
});

test('aborts a request that takes longer than timeoutMs', async () => {
  sealHost.disruptions.push({kind: 'delay', until: new Promise(() => {})});

  await expect(createClient({timeoutMs: 100}).postEnvelope('<a/>', sealCertificate)).rejects.toMatchObject({
    reason: 'serviceUnavailable',
    message: 'The request timed out',
  });
});

test('keeps the private key out of its errors', async () => {
  sealHost.disruptions.push({kind: 'drop'});

  const error = await createClient()
    .postEnvelope('<a/>', sealCertificate)
    .catch(reason => reason);

  expect(error.name).toBe('AeatRequestError');
  expect(inspect(error, {depth: 10})).not.toContain('PRIVATE KEY');
});
