import {DomainError} from '@trajin/domain';
import axios, {type AxiosError, type AxiosResponse} from 'axios';
import {RequestFilteringHttpAgent, RequestFilteringHttpsAgent} from 'request-filtering-agent';
import {createInvalidResponseError, createRefusalError, createUnauthorizedError} from './errors.ts';

const DEFAULT_TIMEOUT_MS = 60_000;
const IDLE_SOCKET_TIMEOUT_MS = 2000;
const MAX_RESPONSE_BYTES = 32 * 1024 * 1024;
const MAX_RUN_BYTES = 512 * 1024 * 1024;
const MAX_RUN_DURATION_MS = 60 * 60_000;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
/** Cloudflare answers with 520 and above for a site that it cannot reach. */
const TRANSIENT_STATUSES = [408, 429, 502, 503, 504, 520, 521, 522, 523, 524, 525, 526, 530];

interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  headers: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  /** Returns the ERP's explanation if an error response is in the ERP's own format, which makes it a refusal. */
  getErrorMessage?(responseBody: unknown): string | undefined;
}

export interface HttpClient {
  /** Returns the response's JSON value. */
  sendRequest(request: HttpRequest): Promise<unknown>;
}

interface HttpClientOptions {
  baseUrl: string;
  /** Removed from error messages, in case the ERP quotes it. */
  apiKey: string;
  /** Each is `host` or `host:port`, and may resolve to a private address. */
  allowedHosts: readonly string[];
  timeoutMs?: number;
  /** A client serves one run. These limit the memory and the worker time that all its requests can take. */
  maxRunBytes?: number;
  maxRunDurationMs?: number;
}

/** A tenant chooses `baseUrl`, so the client checks each resolved address, uses no proxy and follows no redirect. */
export function createHttpClient({
  baseUrl,
  apiKey,
  allowedHosts,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  maxRunBytes = MAX_RUN_BYTES,
  maxRunDurationMs = MAX_RUN_DURATION_MS,
}: HttpClientOptions): HttpClient {
  const startTime = performance.now();
  let receivedBytes = 0;
  const url = URL.parse(baseUrl);
  const agentOptions = {
    allowPrivateIPAddress: allowedHosts.some(host => host === url?.host || host === url?.hostname),
    keepAlive: true,
    timeout: IDLE_SOCKET_TIMEOUT_MS,
  };
  const client = axios.create({
    baseURL: baseUrl,
    adapter: 'http',
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    allowAbsoluteUrls: false,
    proxy: false,
    maxRedirects: 0,
    maxContentLength: MAX_RESPONSE_BYTES,
    validateStatus: null,
    transformResponse: [countBytes, axios.defaults.transformResponse!].flat(),
  });

  /** `responseText` is undefined if the response was cut short. */
  function countBytes(responseText?: string): string | undefined {
    receivedBytes += Buffer.byteLength(responseText ?? '');
    return responseText;
  }

  function assertWithinRunLimits(): void {
    const durationMs = Math.round(performance.now() - startTime);
    if (receivedBytes >= maxRunBytes || durationMs >= maxRunDurationMs) {
      throw new DomainError(
        'erpRunLimitExceeded',
        `A run must stay under ${maxRunBytes} bytes and ${maxRunDurationMs} ms, got ${receivedBytes} and ${durationMs}`,
      );
    }
  }

  return {
    async sendRequest(request) {
      assertWithinRunLimits();
      const {method, path, headers, query, body} = request;
      const response = await client
        .request({method, url: path, headers, params: query, data: body, signal: AbortSignal.timeout(timeoutMs)})
        .catch(throwNetworkError);
      assertSuccess(request, response, apiKey);
      if (typeof response.data === 'string' && response.data !== '') {
        throw createInvalidResponseError(path, 'be JSON');
      }
      return response.data;
    },
  };
}

/** An AxiosError holds the request's headers, so it is never passed on, not even as a cause. */
function throwNetworkError({message, code}: AxiosError): never {
  // request-filtering-agent throws plain Errors.
  if (/^DNS lookup .* is not allowed/.test(message)) {
    throw new DomainError('erpAddressRefused', 'url must resolve to a public address or be in ERP_ALLOWED_HOSTS');
  }
  throw createUnreachableError(code === 'ERR_CANCELED' ? 'ETIMEDOUT' : (code ?? 'ERR_NETWORK'));
}

function createUnreachableError(reason: string): DomainError {
  return new DomainError('erpUnreachable', `The request to the ERP failed with ${reason}`, {reason});
}

function assertSuccess(request: HttpRequest, {status, data}: AxiosResponse, apiKey: string): void {
  if (status < 300) {
    return;
  }
  if (status === 401) {
    throw createUnauthorizedError();
  }
  if (REDIRECT_STATUSES.includes(status)) {
    throw new DomainError('erpRedirected', `url must not redirect, got status ${status}`);
  }
  const erpMessage = request.getErrorMessage?.(data);
  if (erpMessage === undefined && TRANSIENT_STATUSES.includes(status)) {
    throw createUnreachableError(`HTTP ${status}`);
  }
  const message = erpMessage ?? `${describeBody(data)} (HTTP ${status}, ${request.path})`;
  throw createRefusalError(redactApiKey(message, apiKey), status);
}

/** An HTML error page explains nothing to an admin, so only JSON is quoted. */
function describeBody(body: {message?: unknown} | string | null): string {
  if (body === null || typeof body !== 'object') {
    return '';
  }
  return typeof body.message === 'string' ? body.message : JSON.stringify(body);
}

export function redactApiKey(message: string, apiKey: string): string {
  return message.replaceAll(apiKey, '***');
}
