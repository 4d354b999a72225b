import {readFileSync} from 'node:fs';
import {createHolderCertificate, exportPkcs12} from '../../../../dev/aeat/certificates.ts';
import {startQuietServer} from '../../../../dev/aeat/submissionSetup.ts';
import {createTestIssuer} from '../../../../dev/aeat/testIssuer.ts';

// OpenSSL 3 exported these files from a throwaway key: `pkcs12 -export`, with `-legacy` and with `-nokeys`.
const readSampleFile = fileName => readFileSync(new URL(`../../../../dev/aeat/pkcs12/${fileName}`, import.meta.url));
const SAMPLE_PASSWORD = 'año€';

let server;
let issuer;

beforeAll(async () => {
  server = await startQuietServer();
  server.aeat.settings.findDefaultCertificate = undefined;
});
afterAll(() => server.stop());
beforeEach(async () => {
  issuer = await createTestIssuer(server);
});

function uploadFile(bytes, password = SAMPLE_PASSWORD) {
  return issuer.member.sendRequest('put', '/verifactu/certificate', {pkcs12: bytes.toString('base64'), password});
}

function createFile(options) {
  return exportPkcs12(createHolderCertificate({taxId: issuer.member.company.taxId, ...options}), SAMPLE_PASSWORD);
}

test.each(['aes.p12', 'rc2-40.p12'])(
  'reads %s with a non-ASCII password and returns only its summary',
  async fileName => {
    await uploadFile(readSampleFile(fileName));

    expect((await issuer.member.sendRequest('get', '/verifactu/status')).body).toEqual({
      certificate: {
        holderName: 'MUÑOZ PRUEBAS - 12345678Z',
        authorityName: 'Autoridad de pruebas',
        expiresAt: '2049-12-31T12:00:00.000Z',
      },
      pendingCount: 0,
      wait: null,
    });
  },
);

test('sends the waiting records with the uploaded certificate', async () => {
  await issuer.pushInvoices(1);
  await issuer.submitRecords();

  await uploadFile(createFile());
  await issuer.submitRecords();

  expect(await issuer.listStatuses()).toEqual(['accepted']);
});

test('stores the private key encrypted', async () => {
  await uploadFile(readSampleFile('aes.p12'));

  const {encryptedCertificate} = await server.context.database.aeatCertificates.findByPk(issuer.member.companyId);

  expect(encryptedCertificate + Buffer.from(encryptedCertificate, 'base64')).not.toContain('PRIVATE KEY');
});

test('refuses a wrong password and keeps the previous certificate', async () => {
  await uploadFile(readSampleFile('aes.p12'));

  const response = await uploadFile(createFile(), 'ano');

  expect(response).toMatchObject({status: 422, body: {code: 'certificatePassword', details: {field: 'password'}}});
  expect((await issuer.getStatus()).certificate.holderName).toBe('MUÑOZ PRUEBAS - 12345678Z');
});

test.each([
  ['a file without a key', 'certificateWithoutKey', () => readSampleFile('without-key.p12')],
  ['a truncated file', 'certificateUnreadable', () => readSampleFile('aes.p12').subarray(0, 500)],
  ['an empty file', 'certificateUnreadable', () => Buffer.alloc(0)],
  ['an expired certificate', 'certificateExpired', () => createFile({expiresAt: new Date('2025-01-01')})],
  ['a file of 100 kB', 'invalidInput', () => Buffer.alloc(100_000)],
])('refuses %s with %s', async (_description, code, getBytes) => {
  expect((await uploadFile(getBytes())).body.code).toBe(code);
});

test('asks for the certificate again after SECRET_KEY has changed', async () => {
  await uploadFile(createFile());
  await issuer.pushInvoices(1);

  issuer.context.secretKey = Buffer.alloc(32);

  expect(await issuer.getStatus()).toMatchObject({certificate: null, wait: {reason: 'certificateMissing'}});
});

test('deletes the certificate', async () => {
  await uploadFile(readSampleFile('aes.p12'));

  await issuer.member.sendRequest('delete', '/verifactu/certificate');

  expect((await issuer.getStatus()).certificate).toBeNull();
});
