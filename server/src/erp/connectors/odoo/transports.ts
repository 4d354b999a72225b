import type {ErpSettings} from '@trajin/domain';
import {cacheResult} from '../cacheResult.ts';
import {createInvalidResponseError, createRefusalError, createUnauthorizedError} from '../errors.ts';
import {redactApiKey, type HttpClient} from '../httpClient.ts';

/** `ids` selects the records. The other properties are the method's named arguments. */
export type OdooArguments = {ids?: number[]; context?: object} & Record<string, unknown>;
export type OdooTransport = (model: string, method: string, methodArguments: OdooArguments) => Promise<unknown>;

interface OdooError {
  name?: string;
  message?: string;
}

interface JsonRpcResponse {
  jsonrpc?: string;
  /** Absent when the method returns None. */
  result?: unknown;
  error?: {message?: string; data?: OdooError};
}

export function createJson2Transport(
  httpClient: HttpClient,
  {database}: ErpSettings<'odoo'>,
  apiKey: string,
): OdooTransport {
  const headers = {Authorization: `bearer ${apiKey}`, 'X-Odoo-Database': database};
  return (model, method, body) =>
    httpClient.sendRequest({method: 'POST', path: `/json/2/${model}/${method}`, headers, body, getErrorMessage});
}

function getErrorMessage(body: unknown): string | undefined {
  const error = body as OdooError | null;
  return error?.name ? String(error.message) : undefined;
}

export function createJsonRpcTransport(
  httpClient: HttpClient,
  {database, login}: ErpSettings<'odoo'>,
  apiKey: string,
): OdooTransport {
  async function callService(service: string, method: string, args: unknown[]): Promise<unknown> {
    const body = {jsonrpc: '2.0', method: 'call', id: 1, params: {service, method, args}};
    const response = (await httpClient.sendRequest({
      method: 'POST',
      path: '/jsonrpc',
      headers: {},
      body,
    })) as JsonRpcResponse | null;
    if (!response?.jsonrpc) {
      throw createInvalidResponseError('/jsonrpc', 'be a JSON-RPC response');
    }
    // Errors arrive with HTTP 200.
    const {error, result} = response;
    if (error?.data?.name === 'odoo.exceptions.AccessDenied') {
      throw createUnauthorizedError();
    }
    if (error) {
      throw createRefusalError(redactApiKey(String(error.data?.message ?? error.message), apiKey));
    }
    return result;
  }

  const getUserId = cacheResult(async () => {
    const userId = await callService('common', 'authenticate', [database, login, apiKey, {}]);
    if (!userId) {
      throw createUnauthorizedError();
    }
    return userId;
  });

  // Up to Odoo 18, `create` takes its values by position only.
  return async (model, method, {ids, vals_list: createdValues, ...namedArguments}) => {
    const positionalArguments = [ids, createdValues].filter(value => value !== undefined);
    return callService('object', 'execute_kw', [
      database,
      await getUserId(),
      apiKey,
      model,
      method,
      positionalArguments,
      namedArguments,
    ]);
  };
}
