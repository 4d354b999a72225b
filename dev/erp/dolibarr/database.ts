import {formatSqlTime, roundCents, sumCents} from '../fakeErp.ts';
import {ResponseError, type Json} from '../fakeServer.ts';

/** The database's clock is this far behind UTC, as on a server hosted in America. */
const TIME_ZONE_OFFSET_MS = 6 * 60 * 60 * 1000;

const PROPERTIES_BY_COLUMN: Record<string, string> = {rowid: 'id', fk_soc: 'socid'};

const OPERATORS: Record<string, (value: unknown, operand: string) => boolean> = {
  '=': (value, operand) => String(value) === operand,
  '>': (value, operand) => Number(value) > Number(operand),
  '>=': (value, operand) => String(value) >= operand,
  in: (value, operand) => operand.split(',').includes(String(value)),
  like: (value, operand) => String(value).startsWith(operand.replace(/%$/, '')),
};

export function createApiError(code: number, message: string, ...reasons: string[]): ResponseError {
  return new ResponseError(code, {error: {code, message, ...reasons}});
}

export class DolibarrDatabase {
  readonly tables: Record<string, Json[]> = {
    thirdparties: [],
    products: [],
    warehouses: [],
    orders: [],
    invoices: [],
    stockmovements: [],
    payments: [],
    discounts: [],
  };

  insertRow(table: string, values: Json, modifiedAt = new Date()): Json {
    const row = {...values, id: String(this.tables[table].length + 1)};
    this.tables[table].push(row);
    return this.updateRow(row, {}, modifiedAt);
  }

  updateRow(row: Json, values: Json, modifiedAt = new Date()): Json {
    return Object.assign(row, values, {tms: formatSqlTime(new Date(modifiedAt.getTime() - TIME_ZONE_OFFSET_MS))});
  }

  getRow(table: string, value: unknown, property = 'id'): Json {
    const row = this.tables[table].find(candidate => candidate[property] === String(value));
    if (!row) {
      throw createApiError(404, `Not Found: ${table} not found`);
    }
    return row;
  }

  /** `sqlfilters` is a list of conditions such as `(t.rowid:>:7)`, joined by `and`. */
  filterRows(table: string, sqlfilters = ''): Json[] {
    const conditions = [...sqlfilters.matchAll(/\(t\.(\w+):([^:]+):'?(.*?)'?\)/g)];
    return this.tables[table].filter(row =>
      conditions.every(([, column, operator, operand]) =>
        OPERATORS[operator](row[PROPERTIES_BY_COLUMN[column] ?? column], operand),
      ),
    );
  }

  getRemainder(invoice: Json): number {
    const settlements = [...this.tables.payments, ...this.tables.discounts].filter(
      row => row.fk_facture === invoice.id,
    );
    return roundCents(invoice.total_ttc - sumCents(settlements.map(row => row.amount)));
  }
}
