import {listDistinct} from '@trajin/domain';
import {describeLine} from '../accounting.ts';
import type {ExportedLine} from '../connector.ts';
import {
  createSetCommands,
  getRelatedId,
  INCLUDE_ARCHIVED,
  type OdooClient,
  type OdooDomain,
  type OdooRecord,
} from './odooClient.ts';
import type {OdooSession} from './session.ts';
import {selectLineTaxIds} from './taxes.ts';

/** Odoo takes a line's unit and income account from its product, so free-text lines use this service. */
const FREE_TEXT_PRODUCT = {
  default_code: 'TRAJIN-TEXTO',
  name: 'Concepto libre (Trajín)',
  type: 'service',
  sale_ok: false,
  purchase_ok: false,
};

/** Returns, for each of `lines`, the values that order lines and invoice lines have in common. */
export async function convertLines(
  {client, taxes}: OdooSession,
  lines: ExportedLine[],
  taxField: string,
): Promise<object[]> {
  const productIds = listDistinct(lines.map(line => line.productExternalId)).map(Number);
  const products = await client.searchRecords(
    'product.product',
    [['id', 'in', productIds], INCLUDE_ARCHIVED],
    ['taxes_id'],
  );
  const freeTextProductId = lines.some(line => line.productExternalId === null)
    ? await getFreeTextProductId(client)
    : null;
  return lines.map(line => {
    const productId = Number(line.productExternalId ?? freeTextProductId);
    const product = products.find(({id}) => id === productId);
    return {
      name: describeLine(line),
      product_id: productId,
      price_unit: Number(line.unitPrice),
      discount: Number(line.discountPct),
      [taxField]: createSetCommands(selectLineTaxIds(taxes, line, product)),
    };
  });
}

async function getFreeTextProductId(client: OdooClient): Promise<number> {
  const domain: OdooDomain = [['default_code', '=', FREE_TEXT_PRODUCT.default_code], INCLUDE_ARCHIVED];
  return (await client.ensureRecord('product.product', domain, [], () => FREE_TEXT_PRODUCT)).id;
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
