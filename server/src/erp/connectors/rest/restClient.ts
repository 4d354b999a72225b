import {DomainError, type RestMapping, type RestResource} from '@trajin/domain';
import {PREVIEW_PAGE_SIZE, type ReadQuery} from '../connector.ts';
import {allowNotFound, createInvalidResponseError} from '../errors.ts';
import type {HttpClient} from '../httpClient.ts';
import {readText} from '../values.ts';
import {getPathValue, mapFromErp, mapToErp, type MappedRecord} from './fieldPaths.ts';
import {assertWithinReadLimits} from '../readLimits.ts';

type Query = Record<string, string | number | undefined>;
type ExportedType = 'customer' | 'document' | 'payment' | 'cancellation';

interface PagePosition {
  pageIndex: number;
  offset: number;
  cursor: string | null;
}

export class RestClient {
  private readonly httpClient: HttpClient;
  private readonly mapping: RestMapping;
  private readonly headers: Record<string, string>;

  constructor(httpClient: HttpClient, mapping: RestMapping, apiKey: string) {
    this.httpClient = httpClient;
    this.mapping = mapping;
    this.headers = {[mapping.authHeader]: mapping.authScheme === null ? apiKey : `${mapping.authScheme} ${apiKey}`};
  }

  /** Reads on until a page is empty, because an API may return fewer records than `pageSize` asks for. */
  async listRecords(path: string, {changedSince, isPreview}: ReadQuery): Promise<unknown[]> {
    const {pagingStyle, pageSize, changedSinceParameter, nextCursorPath} = this.mapping;
    const filter = changedSince && changedSinceParameter ? {[changedSinceParameter]: changedSince.toISOString()} : {};
    let records: unknown[] = [];
    let cursor: string | null = null;
    let previousPageText = '';
    for (let pageIndex = 0; ; pageIndex++) {
      const paging = this.getPagingQuery({pageIndex, offset: records.length, cursor}, isPreview);
      const body = await this.sendGet(path, {...filter, ...paging});
      const page = this.getList(path, body);
      const pageText = JSON.stringify(page);
      if (pageText === previousPageText) {
        throw new DomainError('erpPagingIgnored', `${path} returned page ${pageIndex - 1} twice`, {path});
      }
      previousPageText = pageText;
      records = records.concat(page);
      assertWithinReadLimits(path, records.length, pageIndex);
      const nextCursor = getPathValue(body, nextCursorPath);
      // With a wrong nextCursorPath, the first page would pass for the whole list and the other rows would be deleted.
      if (pagingStyle === 'cursor' && nextCursor === undefined && pageIndex === 0 && page.length === pageSize) {
        throw createInvalidResponseError(path, `have nextCursorPath ${nextCursorPath} after a full first page`);
      }
      cursor = readText(nextCursor);
      if (isPreview || page.length === 0 || pagingStyle === 'none' || (pagingStyle === 'cursor' && cursor === null)) {
        return records;
      }
    }
  }

  /** Returns null if the collection at `path` has no record with `externalId`. */
  async findRecord(path: string, externalId: string): Promise<unknown> {
    const [collectionPath] = path.split(/\/?(\?|$)/);
    const body = await allowNotFound(this.sendGet(`${collectionPath}/${encodeURIComponent(externalId)}`));
    return body === null ? null : getPathValue(body, this.mapping.recordPath);
  }

  /** Creates `record` unless the ERP has its reference, and returns it as the ERP holds it. */
  async ensureRecord<Type extends ExportedType>(
    resource: RestResource,
    type: Type,
    record: MappedRecord<Type> & {reference: string},
  ): Promise<MappedRecord<Type>> {
    const path = this.mapping.paths[resource];
    if (path === null || this.mapping.fields[type].reference === null) {
      throw new DomainError('erpNotMapped', `paths.${resource} and fields.${type}.reference are required, got null`);
    }
    let erpRecord = await this.findByReference(path, type, record.reference);
    if (!erpRecord) {
      await this.httpClient.sendRequest({
        method: 'POST',
        path,
        headers: this.headers,
        body: mapToErp(this.mapping, type, record),
      });
      erpRecord = await this.findByReference(path, type, record.reference);
    }
    if (!erpRecord) {
      throw new DomainError('erpReferenceLost', `${path} has no record with reference ${record.reference} after POST`, {
        path,
      });
    }
    return mapFromErp(this.mapping, type, erpRecord);
  }

  private async findByReference(path: string, type: ExportedType, reference: string): Promise<unknown> {
    const {referenceParameter, fields} = this.mapping;
    const records = this.getList(path, await this.sendGet(path, {[referenceParameter]: reference}));
    if (records.some(record => getPathValue(record, fields[type].reference) !== reference)) {
      throw new DomainError('erpReferenceIgnored', `${path} does not filter by ${referenceParameter}`, {path});
    }
    return records[0];
  }

  private getPagingQuery({pageIndex, offset, cursor}: PagePosition, isPreview = false): Query {
    const {pagingStyle, pageParameter, pageSizeParameter, pageSize} = this.mapping;
    if (pagingStyle === 'none') {
      return {};
    }
    const positions = {pageFromOne: pageIndex + 1, pageFromZero: pageIndex, offset, cursor: cursor ?? undefined};
    return {[pageParameter]: positions[pagingStyle], [pageSizeParameter]: isPreview ? PREVIEW_PAGE_SIZE : pageSize};
  }

  private getList(path: string, body: unknown): unknown[] {
    const list = getPathValue(body, this.mapping.listPath);
    if (!Array.isArray(list)) {
      throw createInvalidResponseError(path, `have an array at listPath ${this.mapping.listPath}`);
    }
    return list;
  }

  private sendGet(path: string, query?: Query): Promise<unknown> {
    return this.httpClient.sendRequest({method: 'GET', path, headers: this.headers, query});
  }
}
