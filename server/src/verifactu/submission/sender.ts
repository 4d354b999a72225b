import {getCertificateValidity, type Producer, type WaitReason} from '@trajin/domain';
import {summarizeCertificate, type ClientCertificate} from '../certificates/clientCertificate.ts';
import {findCertificate} from '../certificates/companyCertificate.ts';
import type {VerifactuContext} from '../context.ts';
import type {IssuerKey} from '../../database/models/verifactuModels.ts';

/** An issuer with all that a request to AEAT needs. */
export interface Sender extends IssuerKey {
  producer: Producer;
  certificate: ClientCertificate;
}

/** Returns the reason instead if something is missing. */
export async function loadSender(
  context: VerifactuContext,
  issuer: IssuerKey,
): Promise<Sender | {waitReason: WaitReason}> {
  const {producer} = context.aeat;
  if (!producer) {
    return {waitReason: 'producerMissing'};
  }
  const certificate = await findCertificate(context, issuer);
  if (!certificate) {
    return {waitReason: 'certificateMissing'};
  }
  if (getCertificateValidity(summarizeCertificate(certificate), context.clock.getCurrentTime()) === 'expired') {
    return {waitReason: 'certificateExpired'};
  }
  return {...issuer, producer, certificate};
}
