import {generateKeyPairSync, randomBytes} from 'node:crypto';
import forge from 'node-forge';
import type {ClientCertificate} from '../../server/src/verifactu/certificates/clientCertificate.ts';

const {pki} = forge;

type DistinguishedName = forge.pki.CertificateField[];

const AUTHORITY_NAME = [{name: 'commonName', value: 'Autoridad de pruebas'}];
const VALID_FROM = new Date('2020-01-01T00:00:00Z');
const VALID_TO = new Date('2049-12-31T12:00:00Z');
const IP_ADDRESS_NAME_TYPE = 7;

// Generating a key is the slow part, so every certificate of a process shares one.
const keyPair = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  publicKeyEncoding: {type: 'spki', format: 'pem'},
  privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
});

interface CertificateFields {
  subject: DistinguishedName;
  issuer?: DistinguishedName;
  expiresAt?: Date;
  extensions?: object[];
}

function createCertificate({
  subject,
  issuer = AUTHORITY_NAME,
  expiresAt = VALID_TO,
  extensions = [],
}: CertificateFields): ClientCertificate {
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.publicKeyFromPem(keyPair.publicKey);
  certificate.serialNumber = `01${randomBytes(8).toString('hex')}`;
  certificate.validity = {notBefore: VALID_FROM, notAfter: expiresAt};
  certificate.setSubject(subject);
  certificate.setIssuer(issuer);
  certificate.setExtensions(extensions);
  certificate.sign(pki.privateKeyFromPem(keyPair.privateKey), forge.md.sha256.create());
  return {key: keyPair.privateKey, cert: pki.certificateToPem(certificate)};
}

export const AUTHORITY_CERTIFICATE = createCertificate({
  subject: AUTHORITY_NAME,
  extensions: [{name: 'basicConstraints', cA: true}],
}).cert;

export function createServerCertificate(ip: string): ClientCertificate {
  return createCertificate({
    subject: [{name: 'commonName', value: 'Fake AEAT'}],
    extensions: [{name: 'subjectAltName', altNames: [{type: IP_ADDRESS_NAME_TYPE, ip}]}],
  });
}

interface HolderOptions {
  taxId: string;
  /** The fake keeps separate records for each company ID, because test companies share a tax ID. */
  companyId?: string;
  expiresAt?: Date;
  /** Makes it the certificate of an individual or a representative instead of a seal. */
  givenName?: string;
  /** False gives a self-signed certificate, which the fake refuses. */
  isTrusted?: boolean;
}

export function createHolderCertificate({
  taxId,
  companyId = 'default',
  expiresAt,
  givenName,
  isTrusted = true,
}: HolderOptions): ClientCertificate {
  const subject = [
    {name: 'commonName', value: `Certificado de pruebas ${taxId}`},
    {name: 'serialNumber', value: taxId},
    {name: 'organizationalUnitName', value: companyId},
    ...(givenName ? [{name: 'givenName', value: givenName}] : []),
  ];
  return createCertificate({subject, issuer: isTrusted ? AUTHORITY_NAME : subject, expiresAt});
}

/** Returns a 3DES-encrypted PKCS#12 file. */
export function exportPkcs12({key, cert}: ClientCertificate, password: string): Buffer {
  const certificates = [cert, AUTHORITY_CERTIFICATE].map(pem => pki.certificateFromPem(pem));
  const archive = forge.pkcs12.toPkcs12Asn1(pki.privateKeyFromPem(key), certificates, password, {algorithm: '3des'});
  return Buffer.from(forge.asn1.toDer(archive).getBytes(), 'binary');
}
