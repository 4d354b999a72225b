import {X509Certificate} from 'node:crypto';
import {DomainError, type CertificateSummary, type CertificateUpload} from '@trajin/domain';
import {runWorker} from '../runWorker.ts';

/** A TLS client identity, in PEM. */
export interface ClientCertificate {
  key: string;
  /** The holder's certificate, followed by those of its authorities. */
  cert: string;
}

export type Pkcs12Result = {certificate: ClientCertificate} | {errorCode: string; message: string};

/** Throws DomainError `certificatePassword`, `certificateWithoutKey` or `certificateUnreadable`. */
export async function readPkcs12(upload: CertificateUpload): Promise<ClientCertificate> {
  // Browsers export with up to 600,000 key derivation rounds, which take seconds in JavaScript.
  const result = await runWorker<Pkcs12Result>(new URL('./pkcs12Worker.ts', import.meta.url), upload);
  if ('errorCode' in result) {
    const field = result.errorCode === 'certificatePassword' ? 'password' : 'pkcs12';
    throw new DomainError(result.errorCode, `${field} cannot be used: ${result.message}`, {field});
  }
  return result.certificate;
}

export function summarizeCertificate({cert}: ClientCertificate): CertificateSummary {
  const certificate = new X509Certificate(cert);
  const {subject, issuer} = certificate.toLegacyObject();
  return {
    holderName: String(subject.CN ?? subject.O ?? certificate.subject),
    authorityName: String(issuer.CN ?? issuer.O ?? certificate.issuer),
    expiresAt: certificate.validToDate.toISOString(),
  };
}

/** A seal certificate names an entity alone, so its subject has no given name. */
export function isSealCertificate({cert}: ClientCertificate): boolean {
  return !/(^|\+ )GN=/m.test(new X509Certificate(cert).subject);
}
