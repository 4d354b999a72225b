import {listDistinct} from '@trajin/domain';
import {describeLine} from '../accounting.ts';
import type {ExportedLine} from '../connector.ts';
import {getRelatedId, INCLUDE_ARCHIVED, type OdooClient, type OdooRecord} from './odooClient.ts';
import type {OdooSession} from './session.ts';
import {selectLineTaxIds} from './taxes.ts';

/** The values that order lines and invoice lines have in common. */
export function convertLine(line: ExportedLine): {
  name: string;
  product_id: number | false;
  price_unit: number;
  discount: number;
} {
  return {
    name: describeLine(line),
    product_id: Number(line.productExternalId) || false,
    price_unit: Number(line.unitPrice),
    discount: Number(line.discountPct),
  };
}

/** Returns the tax IDs of each of `lines`. */
export async function listTaxIds({client, taxes}: OdooSession, lines: ExportedLine[]): Promise<number[][]> {
  const productIds = listDistinct(lines.map(line => line.productExternalId)).map(Number);
  const products = await client.searchRecords(
    'product.product',
    [['id', 'in', productIds], INCLUDE_ARCHIVED],
    ['taxes_id'],
  );
  return lines.map(line =>
    selectLineTaxIds(
      taxes,
      line,
      products.find(product => String(product.id) === line.productExternalId),
    ),
  );
}

/** Returns the Odoo order line of each of `lines`. An exported order line has its index as `sequence`. */
export async function listOrderLines(client: OdooClient, lines: ExportedLine[]): Promise<(OdooRecord | undefined)[]> {
  const orderIds = listDistinct(lines.map(line => line.orderLine?.orderExternalId)).map(Number);
  const fields = ['order_id', 'sequence', 'product_id', 'product_uom_qty', 'qty_delivered'];
  const records =
    orderIds.length > 0 ? await client.searchRecords('sale.order.line', [['order_id', 'in', orderIds]], fields) : [];
  return lines.map(({orderLine, productExternalId}) =>
    records.find(
      record =>
        String(getRelatedId(record.order_id)) === orderLine?.orderExternalId &&
        record.sequence === orderLine.index &&
        (productExternalId === null || String(getRelatedId(record.product_id)) === productExternalId),
    ),
  );
}

/** Odoo's note fields hold HTML. */
export function convertToHtml(text: string | null): string | false {
  return text ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>') : false;
}

/** Noon UTC falls on `date` in every Spanish time zone. */
export function convertToDatetime(date: string): string {
  return `${date} 12:00:00`;
}
