import type {ClosedOrder} from '../connector.ts';
import {getRelatedId, type OdooRecord} from './odooClient.ts';
import type {OdooSession} from './session.ts';

export async function findClosedOrders({client}: OdooSession, externalIds: string[]): Promise<ClosedOrder[]> {
  const ids = externalIds.map(Number);
  const orders = await client.searchRecords('sale.order', [['id', 'in', ids]], ['state']);
  const lines = await client.searchRecords(
    'sale.order.line',
    [['order_id', 'in', ids]],
    ['order_id', 'product_uom_qty', 'qty_delivered', 'qty_delivered_method', 'qty_invoiced'],
  );
  const openOrderIds = new Set(lines.filter(isOpenLine).map(line => getRelatedId(line.order_id)));
  return orders
    .filter(({id, state}) => state === 'cancel' || !openOrderIds.has(id))
    .map(({id, state}) => ({externalId: String(id), outcome: state === 'cancel' ? 'cancelled' : 'delivered'}));
}

/** No picking delivers a service, so invoicing it completes its line. */
function isOpenLine(line: OdooRecord): boolean {
  const completedQty = line.qty_delivered_method === 'stock_move' ? line.qty_delivered : line.qty_invoiced;
  return Number(completedQty) < Number(line.product_uom_qty);
}
