import {splitIntoChunks, type ErpSettings} from '@trajin/domain';
import {FULL_READ, PREVIEW_PAGE_SIZE, type ReadQuery} from '../connector.ts';
import {allowNotFound, createInvalidResponseError} from '../errors.ts';
import type {HttpClient} from '../httpClient.ts';
import {assertWithinReadLimits} from '../readLimits.ts';

const PAGE_SIZE = 500;
const IDS_PER_REQUEST = 200;
const HALF_DAY_MS = 12 * 60 * 60 * 1000;

type Parameters = Record<string, string | number>;

/** Dolibarr sends most numbers as strings. */
export type DolibarrRow = Record<string, unknown> & {id: string};

interface ListOptions {
  properties: string[];
  /** Conditions in Dolibarr's syntax, such as `(t.fk_soc:=:7)`. */
  filters?: string[];
  parameters?: Parameters;
}

export class DolibarrClient {
  readonly settings: ErpSettings<'dolibarr'>;
  private readonly httpClient: HttpClient;
  private readonly apiKey: string;

  constructor(httpClient: HttpClient, settings: ErpSettings<'dolibarr'>, apiKey: string) {
    this.httpClient = httpClient;
    this.settings = settings;
    this.apiKey = apiKey;
  }

  sendGet<Result = DolibarrRow>(path: string, query?: Parameters): Promise<Result> {
    return this.sendRequest('GET', path, {query}) as Promise<Result>;
  }

  sendPost(path: string, body: object = {}): Promise<unknown> {
    return this.sendRequest('POST', path, {body});
  }

  sendPut(path: string, body: object = {}): Promise<unknown> {
    return this.sendRequest('PUT', path, {body});
  }

  /** Pages by row ID, so that a row deleted meanwhile does not shift another one out of the result. */
  async listRows(
    path: string,
    {properties, filters = [], parameters}: ListOptions,
    {changedSince, isPreview}: ReadQuery = FULL_READ,
  ): Promise<DolibarrRow[]> {
    const conditions = changedSince ? [...filters, createChangedSinceFilter(changedSince)] : filters;
    const rows: DolibarrRow[] = [];
    let page: DolibarrRow[];
    do {
      page = await this.readPage(path, {
        ...parameters,
        properties: ['id', ...properties].join(),
        sortfield: 't.rowid',
        sortorder: 'ASC',
        limit: isPreview ? PREVIEW_PAGE_SIZE : PAGE_SIZE,
        sqlfilters: [`(t.rowid:>:${rows.at(-1)?.id ?? 0})`, ...conditions].join(' and '),
      });
      rows.push(...page);
      assertWithinReadLimits(path, rows.length);
    } while (page.length === PAGE_SIZE && !isPreview);
    return rows;
  }

  async findRows(path: string, ids: string[], properties: string[]): Promise<DolibarrRow[]> {
    const rows: DolibarrRow[] = [];
    for (const chunk of splitIntoChunks(ids, IDS_PER_REQUEST)) {
      rows.push(...(await this.listRows(path, {properties, filters: [`(t.rowid:in:${chunk.join()})`]})));
    }
    return rows;
  }

  private async readPage(path: string, query: Parameters): Promise<DolibarrRow[]> {
    const page = await allowNotFound(this.sendGet<unknown>(path, query));
    if (page === null) {
      // An empty list is a 404. So is a wrong URL or a site that is down, which this request tells apart.
      await this.sendGet('/status');
      return [];
    }
    if (!Array.isArray(page)) {
      throw createInvalidResponseError(path, 'be an array');
    }
    return page;
  }

  private sendRequest(
    method: 'GET' | 'POST' | 'PUT',
    path: string,
    content: {query?: Parameters; body?: object},
  ): Promise<unknown> {
    return this.httpClient.sendRequest({
      method,
      path: `/api/index.php${path}`,
      headers: {DOLAPIKEY: this.apiKey},
      getErrorMessage,
      ...content,
    });
  }
}

/** The reasons of a refusal are numbered properties beside `message`. */
function getErrorMessage(body: unknown): string | undefined {
  const {message, ...details} = (body as {error?: Record<string, unknown>} | null)?.error ?? {};
  const reasons = Object.values(details).filter(value => typeof value === 'string' && value !== '');
  return message ? [message, ...reasons].join('. ') : undefined;
}

/** `tms` is in the database's time zone, which the API does not tell. No zone is more than 12 hours behind UTC. */
function createChangedSinceFilter(changedSince: Date): string {
  const timestamp = new Date(changedSince.getTime() - HALF_DAY_MS).toISOString();
  return `(t.tms:>=:'${timestamp.slice(0, 10)} ${timestamp.slice(11, 19)}')`;
}

/** Noon UTC falls on `date` in the server's time zone too. */
export function convertToTimestamp(date: string): number {
  return (Date.parse(date) + HALF_DAY_MS) / 1000;
}

/** Dolibarr sends a date as its midnight in the server's time zone. */
export function convertToDate(timestamp: unknown): string | null {
  return timestamp ? (new Date(Number(timestamp) * 1000 + HALF_DAY_MS).toJSON()?.slice(0, 10) ?? null) : null;
}
