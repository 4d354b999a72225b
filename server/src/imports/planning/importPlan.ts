import {
  CREATION_IMPORT_FIELDS,
  listChangedFields,
  listRequiredImportFields,
  type Company,
  type ImportColumn,
  type ImportCounts,
  type ImportField,
  type ImportKind,
  type ImportRowError,
  type StockLevel,
  type SyncedRows,
} from '@trajin/domain';
import type {CompanyScope} from '../../database/companyScope.ts';
import type {ParsedRow} from '../parsing/parseRows.ts';

export const IMPORTED_TABLES = ['products', 'priceLists', 'priceListItems', 'customers'] as const;
type ImportedTable = (typeof IMPORTED_TABLES)[number];

export interface PlanningScope extends CompanyScope {
  company: Company;
  now: Date;
}

/** What applying a file would write, and what prevents it. */
export class ImportPlan {
  readonly records: {[Table in ImportedTable]: SyncedRows[Table][]} = {
    products: [],
    priceLists: [],
    priceListItems: [],
    customers: [],
  };
  /** By stock level ID. `qty` is the difference from the current level. */
  readonly stockDifferences = new Map<string, Omit<StockLevel, 'id'>>();
  readonly counts: ImportCounts = {created: 0, updated: 0, unchanged: 0};
  readonly errors: ImportRowError[] = [];
  readonly missingFields: Set<ImportField>;
  private readonly kind: ImportKind;
  private readonly matchedFields: readonly (ImportField | null)[];

  constructor(kind: ImportKind, columns: readonly ImportColumn[]) {
    this.kind = kind;
    this.matchedFields = columns.map(column => column.field);
    this.missingFields = new Set(
      listRequiredImportFields(kind, columns).filter(field => !this.matchedFields.includes(field)),
    );
  }

  isApplicable(): boolean {
    return this.errors.length === 0 && this.missingFields.size === 0;
  }

  addError({rowNumber, values}: ParsedRow, field: ImportField, code: string): void {
    this.errors.push({rowNumber, field, code, value: String(values[field] ?? '')});
  }

  /** Returns the one record that `field` of `row` refers to. Otherwise adds an error and returns null. */
  resolveReference<Match>(
    row: ParsedRow,
    field: ImportField,
    matches: readonly Match[] | undefined,
    unknownCode: string,
  ): Match | null {
    if (matches?.length === 1) {
      return matches[0];
    }
    this.addError(row, field, matches?.length ? 'severalMatches' : unknownCode);
    return null;
  }

  /** Tells whether `row` can update its one match or create a record. Otherwise adds the reason. */
  checkTarget(row: ParsedRow, keyField: ImportField, matches: readonly object[]): boolean {
    if (matches.length > 1) {
      this.addError(row, keyField, 'severalMatches');
      return false;
    }
    const absentFields =
      matches.length === 1 ? [] : CREATION_IMPORT_FIELDS[this.kind].filter(field => row.values[field] === undefined);
    for (const field of absentFields) {
      this.addError(row, field, 'requiredForNewRecord');
      if (!this.matchedFields.includes(field)) {
        this.missingFields.add(field);
      }
    }
    return absentFields.length === 0;
  }

  /** An unchanged record is not written, so devices do not download it again. */
  putRecord<Table extends ImportedTable>(
    table: Table,
    record: SyncedRows[Table],
    storedRecord: SyncedRows[Table] | undefined,
  ): void {
    if (storedRecord && listChangedFields(record, storedRecord).length === 0) {
      this.counts.unchanged += 1;
      return;
    }
    this.counts[storedRecord ? 'updated' : 'created'] += 1;
    this.records[table].push(record);
  }
}
