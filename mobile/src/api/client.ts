import {
  DomainError,
  INSTALLATION_HEADER,
  OAUTH_CLIENT,
  OAUTH_PATHS,
  PROTOCOL_VERSION_HEADER,
  SYNC_PROTOCOL_VERSION,
} from '@trajin/domain';
import axios, {isAxiosError, type AxiosInstance, type AxiosRequestConfig} from 'axios';
import * as v from 'valibot';
import type {CorePlatformServices, Tokens} from '../platform/types.ts';
import {RequestRefusedError, translateApiError} from './apiError.ts';

const REQUEST_TIMEOUT_MS = 15_000;
const FORM_HEADERS = {'Content-Type': 'application/x-www-form-urlencoded'};

const tokenResponseSchema = v.object({access_token: v.string(), refresh_token: v.string()});

export interface TokenListener {
  onTokensRefreshed(): Promise<void>;
  onRefreshRefused(): Promise<void>;
}

/** The server as one signed-in user sees it. Every failure is a DomainError; see translateApiError. */
export class ApiClient {
  tokens: Tokens;
  installationId: string | null = null;
  private readonly http: AxiosInstance;
  private readonly oauthHttp: AxiosInstance;
  private readonly listener: TokenListener;
  private readonly abortController = new AbortController();
  private runningRefresh: Promise<void> | null = null;

  constructor({buildConfig, httpAdapter}: CorePlatformServices, tokens: Tokens, listener: TokenListener) {
    const defaults = {baseURL: buildConfig.serverUrl, timeout: REQUEST_TIMEOUT_MS, adapter: httpAdapter};
    this.tokens = tokens;
    this.listener = listener;
    this.oauthHttp = axios.create({...defaults, headers: FORM_HEADERS});
    this.http = axios.create({...defaults, signal: this.abortController.signal});
    this.http.interceptors.request.use(config => {
      config.headers.set({
        Authorization: `Bearer ${this.tokens.accessToken}`,
        [PROTOCOL_VERSION_HEADER]: SYNC_PROTOCOL_VERSION,
        [INSTALLATION_HEADER]: this.installationId,
      });
      return config;
    });
  }

  /** Sends an authenticated request and validates the response body. After a 401 it refreshes the tokens and repeats once. */
  async request<Schema extends v.GenericSchema>(
    responseSchema: Schema,
    config: AxiosRequestConfig,
  ): Promise<v.InferOutput<Schema>> {
    const usedTokens = this.tokens;
    try {
      const response = await this.http.request(config).catch(async (error: unknown) => {
        if (!isUnauthorized(error)) {
          throw error;
        }
        if (this.tokens === usedTokens) {
          this.runningRefresh ??= this.refreshTokens().finally(() => (this.runningRefresh = null));
        }
        await this.runningRefresh;
        return this.http.request(config);
      });
      return parseResponse(responseSchema, response.data, config.url);
    } catch (error) {
      throw translateApiError(error);
    }
  }

  /** Makes running and later calls of `request` fail with the code `offline`. */
  abortRequests(): void {
    this.abortController.abort();
  }

  async revokeTokens(): Promise<void> {
    await this.oauthHttp.post(OAUTH_PATHS.revocation, {
      client_id: OAUTH_CLIENT.clientId,
      token: this.tokens.refreshToken,
    });
  }

  private async refreshTokens(): Promise<void> {
    const body = {
      client_id: OAUTH_CLIENT.clientId,
      grant_type: 'refresh_token',
      refresh_token: this.tokens.refreshToken,
    };
    try {
      const response = await this.oauthHttp.post(OAUTH_PATHS.refresh, body, {signal: this.abortController.signal});
      const tokens = parseResponse(tokenResponseSchema, response.data, OAUTH_PATHS.refresh);
      this.tokens = {accessToken: tokens.access_token, refreshToken: tokens.refresh_token};
    } catch (error) {
      if (isUnauthorized(error)) {
        await this.listener.onRefreshRefused();
      }
      // Another 4xx from the token endpoint says nothing about the request that needed the refresh.
      const apiError = translateApiError(error);
      throw apiError instanceof RequestRefusedError ? new DomainError('serverUnavailable', apiError.message) : apiError;
    }
    await this.listener.onTokensRefreshed();
  }
}

function isUnauthorized(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

/** A body of another shape, such as a captive portal's page, counts as no response from the server. */
function parseResponse<Schema extends v.GenericSchema>(
  schema: Schema,
  body: unknown,
  url: string | undefined,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, body, {abortEarly: true});
  if (!result.success) {
    throw new DomainError(
      'serverUnavailable',
      `The response of ${url} is invalid at ${v.getDotPath(result.issues[0]) ?? 'its root'}`,
    );
  }
  return result.output;
}
