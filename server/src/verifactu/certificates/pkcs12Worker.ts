// Uses node-forge because Node's OpenSSL refuses RC2-40, with which Spanish authorities' exports are still encrypted.
import {createPrivateKey, X509Certificate, type KeyObject} from 'node:crypto';
import {createSecureContext} from 'node:tls';
import {parentPort, workerData} from 'node:worker_threads';
import type {CertificateUpload} from '@trajin/domain';
import forge from 'node-forge';
import type {Pkcs12Result} from './clientCertificate.ts';

const {asn1, pki, util} = forge;

function isPasswordError(error: unknown): boolean {
  return String(error).includes('MAC could not be verified');
}

function decryptArchive({pkcs12, password}: CertificateUpload): forge.pkcs12.Pkcs12Pfx {
  const archive = asn1.fromDer(util.decode64(pkcs12));
  try {
    return forge.pkcs12.pkcs12FromAsn1(archive, password);
  } catch (error) {
    if (isPasswordError(error)) {
      throw error;
    }
    // The MAC takes the password as UTF-16 and AES takes it as UTF-8, but node-forge passes one string to both.
    // The first call has verified the MAC, which is the archive's third element.
    const archiveWithoutMac = {...archive, value: archive.value.slice(0, 2)};
    return forge.pkcs12.pkcs12FromAsn1(archiveWithoutMac, util.encodeUtf8(password));
  }
}

function encodeDer(value: forge.asn1.Asn1): Buffer {
  return Buffer.from(asn1.toDer(value).getBytes(), 'binary');
}

// node-forge decodes RSA only, and leaves other keys and certificates in `bag.asn1`.
function readKey(bag: forge.pkcs12.Bag): KeyObject {
  const keyInfo = bag.key ? pki.wrapRsaPrivateKey(pki.privateKeyToAsn1(bag.key)) : bag.asn1;
  return createPrivateKey({key: encodeDer(keyInfo), format: 'der', type: 'pkcs8'});
}

function readCertificate(bag: forge.pkcs12.Bag): X509Certificate {
  return new X509Certificate(encodeDer(bag.cert ? pki.certificateToAsn1(bag.cert) : bag.asn1));
}

function extractClientCertificate(upload: CertificateUpload): Pkcs12Result {
  const bags = decryptArchive(upload).safeContents.flatMap(contents => contents.safeBags);
  const certificates = bags.filter(bag => bag.type === pki.oids.certBag).map(readCertificate);
  const [key] = bags.filter(bag => bag.type !== pki.oids.certBag).map(readKey);
  const holderCertificate = key && certificates.find(candidate => candidate.checkPrivateKey(key));
  if (!holderCertificate) {
    return {errorCode: 'certificateWithoutKey', message: 'it holds no certificate with its private key'};
  }
  const chain = [holderCertificate, ...certificates.filter(candidate => candidate !== holderCertificate)];
  const certificate = {key: key.export({format: 'pem', type: 'pkcs8'}).toString(), cert: chain.join('')};
  // Throws now, instead of at each submission, if OpenSSL finds the key or the signature too weak.
  createSecureContext(certificate);
  return {certificate};
}

try {
  parentPort!.postMessage(extractClientCertificate(workerData));
} catch (error) {
  const errorCode = isPasswordError(error) ? 'certificatePassword' : 'certificateUnreadable';
  parentPort!.postMessage({errorCode, message: String(error)} satisfies Pkcs12Result);
}
