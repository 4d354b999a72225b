// Bodies of the certificate and submission status routes.
import * as v from 'valibot';
import {MS_PER_DAY} from '../dates.ts';
import {counterSchema, instantSchema} from '../schemas/fields.ts';

export const MAX_CERTIFICATE_BYTES = 96 * 1024;
const EXPIRY_WARNING_DAYS = 30;

export const certificateUploadSchema = v.object({
  /** The `.p12` or `.pfx` file in base64. */
  pkcs12: v.pipe(
    v.string('required'),
    v.maxLength((MAX_CERTIFICATE_BYTES / 3) * 4, 'tooLong'),
    v.base64('invalidValue'),
  ),
  password: v.pipe(v.string('required'), v.maxLength(256, 'tooLong')),
});
export type CertificateUpload = v.InferOutput<typeof certificateUploadSchema>;

const certificateSummarySchema = v.object({
  holderName: v.string(),
  authorityName: v.string(),
  expiresAt: instantSchema,
});
export type CertificateSummary = v.InferOutput<typeof certificateSummarySchema>;

export type CertificateValidity = 'valid' | 'expiringSoon' | 'expired';

export function getCertificateValidity(
  {expiresAt}: Pick<CertificateSummary, 'expiresAt'>,
  now: Date,
): CertificateValidity {
  const remainingDays = (Date.parse(expiresAt) - now.getTime()) / MS_PER_DAY;
  if (remainingDays <= 0) {
    return 'expired';
  }
  return remainingDays <= EXPIRY_WARNING_DAYS ? 'expiringSoon' : 'valid';
}

/** Why AEAT has not received the pending records. */
const WAIT_REASONS = [
  'queued',
  'serviceUnavailable',
  'certificateMissing',
  'certificateExpired',
  'certificateRefused',
  'requestRefused',
  'recordRefused',
  'producerMissing',
  'environmentMismatch',
] as const;
export type WaitReason = (typeof WAIT_REASONS)[number];

export function needsIntervention(reason: WaitReason): boolean {
  return reason !== 'queued' && reason !== 'serviceUnavailable';
}

export const submissionStatusSchema = v.object({
  certificate: v.nullable(certificateSummarySchema),
  pendingCount: counterSchema,
  /** Null when no record is pending. */
  wait: v.nullable(
    v.object({
      reason: v.picklist(WAIT_REASONS),
      /** AEAT's own text, when it refused a request. */
      message: v.nullable(v.string()),
      nextAttemptAt: v.nullable(instantSchema),
    }),
  ),
});
export type SubmissionStatus = v.InferOutput<typeof submissionStatusSchema>;
