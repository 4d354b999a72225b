import type {ClosedOrder} from '../connector.ts';
import {readBoolean} from '../values.ts';
import type {DolibarrClient, DolibarrRow} from './dolibarrClient.ts';

export const ORDER_STATUS = {cancelled: -1, draft: 0, validated: 1, delivered: 3};

export async function findClosedOrders(client: DolibarrClient, externalIds: string[]): Promise<ClosedOrder[]> {
  const outcomes: Record<string, ClosedOrder['outcome']> = {
    [ORDER_STATUS.cancelled]: 'cancelled',
    [ORDER_STATUS.delivered]: 'delivered',
  };
  const orders = await client.findRows('/orders', externalIds, ['statut']);
  return orders
    .map(({id, statut}) => ({externalId: String(id), outcome: outcomes[String(statut)]}))
    .filter(order => order.outcome);
}

/** Marks the order as delivered and billed, so that the office does not invoice what Trajín invoices. */
export async function closeOrder(client: DolibarrClient, order: DolibarrRow): Promise<void> {
  if (Number(order.statut) === ORDER_STATUS.validated) {
    await client.sendPost(`/orders/${order.id}/close`, {notrigger: 0});
  }
  if (!readBoolean(order.billed)) {
    await client.sendPost(`/orders/${order.id}/setinvoiced`);
  }
}

export async function reopenOrder(client: DolibarrClient, order: DolibarrRow): Promise<void> {
  if (Number(order.statut) === ORDER_STATUS.delivered) {
    await client.sendPost(`/orders/${order.id}/reopen`);
  }
}
