import {
  companySetupSchema,
  DomainError,
  INSTALLATION_HEADER,
  installationRequestSchema,
  OAUTH_PATHS,
  parseInput,
  pushRequestSchema,
  resultsRequestSchema,
  submitRequestSchema,
  type SubmissionState,
} from '@trajin/domain';
import {AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig} from 'axios';
import {getErrorStatus} from '../../../server/src/http/errors.ts';
import {FakeAccounts, type FakeAccount} from './fakeAccounts.ts';

export interface FakeRequest {
  account: FakeAccount;
  body: unknown;
  query: Record<string, string | null>;
}

/** Returns the response body, or throws DomainError to refuse the request. */
export type FakeRouteHandler = (request: FakeRequest) => unknown;

/** An in-memory stand-in for the server. Hand `httpAdapter` to the app as a platform service. */
export class FakeBackend {
  readonly accounts = new FakeAccounts();
  /** Handlers of further routes, by `METHOD /path`. They take precedence over the built-in ones. */
  readonly routes: Record<string, FakeRouteHandler> = {};
  /** Answers every request with this HTTP status, or with no response. */
  failure: number | 'unreachable' | null = null;
  /** A delay at or past the request's timeout fails it at once, as that timeout would. */
  delayMs = 0;
  /** What `/verifactu/submit` does with a pending record. */
  recordOutcome: Partial<SubmissionState> = {submitStatus: 'accepted'};
  private lastRequest: Promise<unknown> = Promise.resolve();

  readonly httpAdapter: AxiosAdapter = async config => {
    if (this.failure === 'unreachable') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (this.delayMs >= config.timeout!) {
      throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED, config);
    }
    await new Promise(resolve => setTimeout(resolve, this.delayMs));
    // One request at a time, which stands in for the server's version lock.
    const request = this.lastRequest.then(() => this.createResponse(config));
    this.lastRequest = Promise.allSettled([request]);
    const response = await request;
    if (response.status >= 400) {
      throw new AxiosError(`Request failed with status code ${response.status}`, undefined, config, null, response);
    }
    return response;
  };

  private async createResponse(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const buildResponse = (status: number, body: unknown): AxiosResponse => {
      const data = config.responseType === 'arraybuffer' && status < 400 ? body : (JSON.stringify(body) ?? '');
      return {status, statusText: '', headers: {}, config, data};
    };
    if (typeof this.failure === 'number') {
      return buildResponse(this.failure, {
        code: 'requestRefused',
        message: `Simulated status ${this.failure}`,
        details: {},
      });
    }
    try {
      return buildResponse(200, await this.handleRequest(config));
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      return buildResponse(getErrorStatus(error), {code: error.code, message: error.message, details: error.details});
    }
  }

  private handleRequest({method, url, headers, data, params}: InternalAxiosRequestConfig): unknown {
    if (url === OAUTH_PATHS.revocation) {
      return {};
    }
    if (url === OAUTH_PATHS.refresh) {
      const {tokens} = this.accounts.authenticate('refreshToken', new URLSearchParams(data).get('refresh_token'));
      return {access_token: tokens.accessToken, refresh_token: tokens.refreshToken};
    }
    const account = this.accounts.authenticate(
      'accessToken',
      String(headers.get('Authorization')).replace('Bearer ', ''),
    );
    const route = `${method!.toUpperCase()} ${url}`;
    const request = {account, body: typeof data === 'string' ? JSON.parse(data) : data, query: params ?? {}};
    return route in this.routes
      ? this.routes[route](request)
      : this.handleBuiltInRoute(route, request, String(headers.get(INSTALLATION_HEADER)));
  }

  private handleBuiltInRoute(route: string, {account, body, query}: FakeRequest, installationId: string): unknown {
    if (route === 'POST /companies') {
      this.accounts.createCompany(account, parseInput(companySetupSchema, body));
    }
    const profile = this.accounts.getProfile(account);
    if (route === 'GET /me' || route === 'POST /companies') {
      return profile;
    }
    const store = account.store!;
    const {company, user} = profile.membership!;
    const actor = {userId: user.id, companyId: company.id, role: user.role, installationId};
    switch (route) {
      case 'POST /installations':
        return this.accounts.registerInstallation(store, parseInput(installationRequestSchema, body).id);
      case 'POST /sync/push':
        return store.pushItems(actor, parseInput(pushRequestSchema, body));
      case 'POST /sync/results':
        return store.findSentResults(parseInput(resultsRequestSchema, body).itemIds);
      case 'GET /sync/pull':
        return store.pullChanges(actor, query.since ?? undefined);
      case 'POST /verifactu/submit':
        return store.submitRecords(parseInput(submitRequestSchema, body).records, this.recordOutcome);
      case 'PUT /invoicing-lock':
        return store.acquireInvoicingLock(installationId);
      case 'DELETE /invoicing-lock':
        return store.releaseInvoicingLock(installationId);
      default:
        throw new DomainError('notFound', `${route} has no handler in FakeBackend.routes`);
    }
  }
}
