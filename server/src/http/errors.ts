import {DomainError, type ErrorResponse} from '@trajin/domain';
import type {NextFunction, Request, Response} from 'express';

const BROKEN_RULE_STATUS = 422;

const STATUS_BY_CODE: Record<string, number> = {
  invalidInput: 400,
  unauthenticated: 401,
  forbidden: 403,
  notFound: 404,
  epochChanged: 409,
  installationUnknown: 409,
  payloadTooLarge: 413,
  updateRequired: 426,
  rateLimited: 429,
  serverError: 500,
  serviceUnavailable: 503,
};

/** What Express and its body parsers throw for a malformed request. */
interface HttpError extends Error {
  status?: number;
  type?: string;
  limit?: number;
}

export function getErrorStatus({code}: DomainError): number {
  return STATUS_BY_CODE[code] ?? BROKEN_RULE_STATUS;
}

/** Returns the part of `error` that is safe to send. The messages of other errors can quote the body or SQL. */
export function convertToDomainError(error: HttpError): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  const {status = 500, type = error.name, limit} = error;
  if (status === 413) {
    return new DomainError('payloadTooLarge', `body must be at most ${limit} bytes`, {limitBytes: limit});
  }
  if (status === 400 || status === 415) {
    return new DomainError('invalidInput', `request is malformed (${type})`, {field: '', reason: 'invalidValue'});
  }
  return new DomainError('serverError', 'Internal server error');
}

export function rejectUnknownRoute(request: Request): never {
  throw new DomainError('notFound', `${request.method} ${request.path} is not a route`);
}

export function sendErrorResponse(error: Error, _request: Request, response: Response, _next: NextFunction): void {
  const domainError = convertToDomainError(error);
  const {code, message, details} = domainError;
  if (code === 'serverError') {
    // pino-http logs `err` with the request.
    response.err = error;
  }
  if (code === 'unauthenticated') {
    response.set('WWW-Authenticate', 'Bearer');
  }
  if (details.retryAfterSeconds) {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  response.status(getErrorStatus(domainError)).json({code, message, details} satisfies ErrorResponse);
}
