import {DomainError, type ErpFailure} from '@trajin/domain';

const MAX_REASON_LENGTH = 300;
const CONNECTION_ERROR_CODES = [
  'erpUnreachable',
  'erpAddressRefused',
  'erpRedirected',
  'erpUnauthorized',
  'erpRunLimitExceeded',
];
const LOST_RESPONSE_REASONS: unknown[] = ['ETIMEDOUT', 'ECONNRESET', 'HTTP 504', 'HTTP 524'];

/** True if `error` would happen for any record, so the run stops and the records stay pending. */
function isConnectionError(error: DomainError): boolean {
  return CONNECTION_ERROR_CODES.includes(error.code);
}

/** True if the ERP may have received the request and may still be processing it. */
export function isResponseLost(error: unknown): boolean {
  return error instanceof DomainError && LOST_RESPONSE_REASONS.includes(error.details.reason);
}

/** Returns the failure of one record or resource. Throws `error` again if it is not limited to one. */
export function getRecordFailure(error: unknown): ErpFailure {
  if (!(error instanceof DomainError) || isConnectionError(error)) {
    throw error;
  }
  return {code: error.code, details: error.details};
}

export function createUnauthorizedError(): DomainError {
  return new DomainError('erpUnauthorized', 'The ERP refused apiKey');
}

/** `erpMessage` is the ERP's own explanation, which admins see. */
export function createRefusalError(erpMessage: string, status?: number): DomainError {
  const reason = erpMessage
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_REASON_LENGTH)
    .toWellFormed();
  return new DomainError('erpRefused', `The ERP refused the request: ${reason}`, {reason, status});
}

export function isRefusalWithStatus(error: unknown, status: number): boolean {
  return error instanceof DomainError && error.code === 'erpRefused' && error.details.status === status;
}

export function createInvalidResponseError(path: string, expectation: string): DomainError {
  return new DomainError('erpInvalidResponse', `The response of ${path} must ${expectation}`, {path});
}

/** Resolves to null if the ERP answers `request` with 404. */
export async function allowNotFound<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (isRefusalWithStatus(error, 404)) {
      return null;
    }
    throw error;
  }
}
