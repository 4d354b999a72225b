import {DomainError, getCertificateValidity, type CertificateUpload} from '@trajin/domain';
import {decryptSecret, encryptSecret} from '../../secrets.ts';
import type {VerifactuContext} from '../context.ts';
import type {IssuerKey} from '../../database/models/verifactuModels.ts';
import {readPkcs12, summarizeCertificate, type ClientCertificate} from './clientCertificate.ts';

/** Stores the key and the certificates of `upload`, encrypted. The file and its password are not kept. */
export async function saveCertificate(
  context: VerifactuContext,
  companyId: string,
  upload: CertificateUpload,
): Promise<void> {
  const certificate = await readPkcs12(upload);
  const {expiresAt} = summarizeCertificate(certificate);
  if (getCertificateValidity({expiresAt}, context.clock.getCurrentTime()) === 'expired') {
    throw new DomainError(
      'certificateExpired',
      `pkcs12 must hold a current certificate, got one that expired at ${expiresAt}`,
    );
  }
  const encryptedCertificate = encryptSecret(context.secretKey, JSON.stringify(certificate));
  await context.database.aeatCertificates.upsert({companyId, encryptedCertificate});
}

export async function findCertificate(
  context: VerifactuContext,
  {companyId, taxId}: IssuerKey,
): Promise<ClientCertificate | null> {
  const row = await context.database.aeatCertificates.findByPk(companyId);
  if (!row) {
    return context.aeat.findDefaultCertificate?.(companyId, taxId) ?? null;
  }
  try {
    return JSON.parse(decryptSecret(context.secretKey, row.encryptedCertificate));
  } catch {
    // Reported as missing, so that the admin is asked to upload it again.
    context.logger.warn({companyId}, 'SECRET_KEY does not decrypt the stored certificate');
    return null;
  }
}

export async function deleteCertificate({database}: VerifactuContext, companyId: string): Promise<void> {
  await database.aeatCertificates.destroy({where: {companyId}});
}
