import {formatSqlTime} from '../fakeErp.ts';
import type {Json} from '../fakeServer.ts';

type Domain = [field: string, operator: string, operand: unknown][];

/** The model that each many2one field refers to. */
const RELATIONS: Record<string, string> = {
  account_id: 'account.account',
  categ_id: 'product.category',
  commercial_partner_id: 'res.partner',
  company_id: 'res.company',
  currency_id: 'res.currency',
  in_type_id: 'stock.picking.type',
  lot_stock_id: 'stock.location',
  move_id: 'account.move',
  order_id: 'sale.order',
  out_type_id: 'stock.picking.type',
  payment_id: 'account.payment.term',
  picking_id: 'stock.picking',
  pricelist_id: 'product.pricelist',
  product_id: 'product.product',
  product_tmpl_id: 'product.template',
  property_account_position_id: 'account.fiscal.position',
  property_payment_term_id: 'account.payment.term',
  property_product_pricelist: 'product.pricelist',
  uom_id: 'uom.uom',
};

const OPERATORS: Record<string, (value: unknown, operand: unknown) => boolean> = {
  '=': (value, operand) => value === operand,
  '!=': (value, operand) => value !== operand,
  '>': (value, operand) => Number(value) > Number(operand),
  '<': (value, operand) => Number(value) < Number(operand),
  '>=': (value, operand) => String(value) >= String(operand),
  in: (value, operand) => (operand as unknown[]).includes(value),
  'not in': (value, operand) => !(operand as unknown[]).includes(value),
  like: (value, operand) => String(value).includes(String(operand)),
  child_of: (value, operand) => value === operand,
};

export class UserError extends Error {}

export class OdooDatabase {
  readonly version: 18 | 19;
  private readonly tables: Record<string, Json[]> = {};

  constructor(version: 18 | 19) {
    this.version = version;
  }

  listRecords(model: string): Json[] {
    return (this.tables[model] ??= []);
  }

  insertRecord(model: string, values: Json, writtenAt = new Date()): Json {
    const records = this.listRecords(model);
    records.push({active: true, ...values, id: records.length + 1, write_date: formatSqlTime(writtenAt)});
    return records.at(-1)!;
  }

  getRecord(model: string, id: number): Json {
    const record = this.listRecords(model)[id - 1];
    if (!record) {
      throw new UserError(`Record does not exist or has been deleted. (Record: ${model}(${id},))`);
    }
    return record;
  }

  /** Archived records are left out unless `domain` mentions `active`. */
  searchRecords(model: string, domain: Domain): Json[] {
    const includesArchived = domain.some(([field]) => field === 'active');
    return this.listRecords(model).filter(
      record =>
        (includesArchived || record.active) &&
        domain.every(([field, operator, operand]) => OPERATORS[operator](record[field] ?? false, operand)),
    );
  }

  /** An empty field reads as `false`, and a many2one field as `[id, label]`. */
  readRecord(record: Json, fields: string[]): Json {
    const readField = (field: string): unknown => {
      const value = record[field] ?? false;
      return value && RELATIONS[field] ? [value, this.listRecords(RELATIONS[field])[value - 1]?.name ?? ''] : value;
    };
    return Object.fromEntries(fields.map(field => [field, readField(field)]));
  }
}

/** Returns the values of the `[0, 0, values]` commands of a to-many field. */
export function listCreatedValues(commands: [number, number, Json][] = []): Json[] {
  return commands.map(([, , values]) => values);
}
