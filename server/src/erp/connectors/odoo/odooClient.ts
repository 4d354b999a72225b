import {DomainError} from '@trajin/domain';
import {FULL_READ, PREVIEW_PAGE_SIZE, type ReadQuery} from '../connector.ts';
import {createInvalidResponseError} from '../errors.ts';
import {assertWithinReadLimits} from '../readLimits.ts';
import type {OdooArguments, OdooTransport} from './transports.ts';

const PAGE_SIZE = 2000;

export type OdooDomain = [field: string, operator: string, value: unknown][];

/** An empty field is `false`, a many2one field is `[id, label]` and a to-many field is a list of IDs. */
export type OdooRecord = Record<string, unknown> & {id: number};

type FieldDefinitions = Record<string, {relation?: string} | undefined>;

export const INCLUDE_ARCHIVED: OdooDomain[number] = ['active', 'in', [true, false]];

export function getRelatedId(many2one: unknown): number | null {
  return Array.isArray(many2one) ? many2one[0] : null;
}

export function getRelatedLabel(many2one: unknown): string | null {
  return Array.isArray(many2one) ? many2one[1] : null;
}

/** The command that adds a new record to a to-many field. */
export function createLineCommand(values: object): unknown[] {
  return [0, 0, values];
}

/** The value that sets a to-many field to `ids`. */
export function createSetCommands(ids: number[]): unknown[] {
  return [[6, 0, ids]];
}

export class OdooClient {
  private readonly transport: OdooTransport;
  private readonly context: object;
  private readonly fieldsByModel = new Map<string, FieldDefinitions>();

  constructor(transport: OdooTransport, context: object = {}) {
    this.transport = transport;
    this.context = context;
  }

  callMethod(model: string, method: string, methodArguments: OdooArguments): Promise<unknown> {
    return this.transport(model, method, {...methodArguments, context: {...this.context, ...methodArguments.context}});
  }

  /** Pages by ID, so that a record deleted meanwhile does not shift another one out of the result. */
  async searchRecords(
    model: string,
    domain: OdooDomain,
    fields: string[],
    {changedSince, isPreview}: ReadQuery = FULL_READ,
  ): Promise<OdooRecord[]> {
    const conditions = changedSince
      ? [...domain, ['write_date', '>=', changedSince.toISOString().slice(0, 19).replace('T', ' ')]]
      : domain;
    const records: OdooRecord[] = [];
    for (;;) {
      const page = await this.callMethod(model, 'search_read', {
        domain: [...conditions, ['id', '>', records.at(-1)?.id ?? 0]],
        fields: ['id', ...fields],
        order: 'id',
        limit: isPreview ? PREVIEW_PAGE_SIZE : PAGE_SIZE,
      });
      if (!Array.isArray(page)) {
        throw createInvalidResponseError(model, 'be an array');
      }
      records.push(...page);
      assertWithinReadLimits(model, records.length);
      if (page.length < PAGE_SIZE || isPreview) {
        return records;
      }
    }
  }

  /** Throws DomainError `erpRecordMissing`, which quotes the first condition's value, if nothing matches `domain`. */
  async getRecord(model: string, domain: OdooDomain, fields: string[]): Promise<OdooRecord> {
    const [record] = await this.searchRecords(model, domain, fields);
    if (!record) {
      const [field, , value] = domain[0];
      throw new DomainError('erpRecordMissing', `${model} has no record with ${field} ${value}`, {model, value});
    }
    return record;
  }

  /** Returns the record that matches `domain`, after creating it from `buildValues` if there is none. */
  async ensureRecord(
    model: string,
    domain: OdooDomain,
    fields: string[],
    buildValues: () => Promise<object> | object,
  ): Promise<OdooRecord> {
    const [record] = await this.searchRecords(model, domain, fields);
    if (record) {
      return record;
    }
    const [id] = (await this.callMethod(model, 'create', {vals_list: [await buildValues()]})) as number[];
    return this.getRecord(model, [['id', '=', id]], fields);
  }

  /** Field names differ between Odoo versions. */
  async getFields(model: string): Promise<FieldDefinitions> {
    const fields =
      this.fieldsByModel.get(model) ??
      ((await this.callMethod(model, 'fields_get', {attributes: ['type', 'relation']})) as FieldDefinitions);
    this.fieldsByModel.set(model, fields);
    return fields;
  }
}
