import {DomainError, errorResponseSchema} from '@trajin/domain';
import {isAxiosError} from 'axios';
import * as v from 'valibot';

const CODES_BY_STATUS: Record<number, string> = {
  401: 'signInRequired',
  408: 'serverUnavailable',
  426: 'updateRequired',
  429: 'rateLimited',
};

/** Without the API's error body, these come from a captive portal, or from a proxy whose server is stopped. */
const INTERMEDIARY_STATUSES = [403, 404];

/** A request that the server understood and refused with a 4xx status. Sending it again unchanged will not help. */
export class RequestRefusedError extends DomainError {}

/** Converts an axios error to a DomainError whose code has a translation. Returns other errors unchanged. */
export function translateApiError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  const {response, config} = error;
  const message = `${config?.method?.toUpperCase()} ${config?.url} failed: ${error.message}`;
  if (!response) {
    return new DomainError('offline', message);
  }
  const code = response.status >= 500 ? 'serverUnavailable' : CODES_BY_STATUS[response.status];
  if (code) {
    return new DomainError(code, message);
  }
  if (v.is(errorResponseSchema, response.data)) {
    return new RequestRefusedError(response.data.code, response.data.message, response.data.details);
  }
  return INTERMEDIARY_STATUSES.includes(response.status)
    ? new DomainError('serverUnavailable', message)
    : new RequestRefusedError('requestRefused', message);
}
