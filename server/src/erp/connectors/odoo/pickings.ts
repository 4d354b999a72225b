import {DomainError, listDistinct} from '@trajin/domain';
import {describeLine} from '../accounting.ts';
import type {ExportedDocument, ExportedLine} from '../connector.ts';
import {getPartnerId} from './customers.ts';
import {convertToHtml, listOrderLines} from './lines.ts';
import {createLineCommand, getRelatedId, type OdooClient, type OdooDomain} from './odooClient.ts';
import type {OdooSession} from './session.ts';

/** `scrap` takes goods back from the customer without adding them to stock. */
type PickingKind = 'delivery' | 'return' | 'scrap';

const IS_PENDING: OdooDomain[number] = ['state', 'not in', ['done', 'cancel']];

/** Moves the goods of `document` with a validated picking. Returns its ID, or null if no goods move. */
export async function exportPicking(
  session: OdooSession,
  reference: string,
  document: ExportedDocument,
  kind: PickingKind,
): Promise<number | null> {
  const {client} = session;
  const lines = document.lines.filter(line =>
    kind === 'scrap' ? line.tracksStock && line.productExternalId !== null : line.movesStock,
  );
  if (lines.length === 0) {
    return null;
  }
  const origin = `${document.number} ${reference}`;
  const {id, state} = await client.ensureRecord('stock.picking', [['origin', '=', origin]], ['state'], async () => ({
    origin,
    ...(await buildPickingValues(session, document, lines, kind)),
  }));
  if (state !== 'done') {
    await validatePicking(client, id);
  }
  if (kind === 'delivery') {
    await reducePendingMoves(client, lines);
  }
  return id;
}

async function buildPickingValues(
  session: OdooSession,
  document: ExportedDocument,
  lines: ExportedLine[],
  kind: PickingKind,
): Promise<object> {
  const {client, warehouse} = session;
  const locations = await getLocations(session, kind);
  const orderLines = await listOrderLines(client, lines);
  // Odoo 18 requires `name`, and Odoo 19 no longer has it.
  const descriptionField = (await client.getFields('stock.move')).name ? 'name' : 'description_picking';
  const lineTexts = document.lines.map(line => `${line.qty} × ${describeLine(line)}: ${line.lineNet}`);
  return {
    ...locations,
    picking_type_id: getRelatedId(kind === 'delivery' ? warehouse.out_type_id : warehouse.in_type_id),
    partner_id: await getPartnerId(session, document.customerExternalId),
    // Keeps what a picking has no field for: amounts, services and free-text lines.
    note: convertToHtml([...lineTexts, document.notes ?? ''].join('\n')),
    move_ids: lines.map((line, index) =>
      createLineCommand({
        ...locations,
        [descriptionField]: describeLine(line),
        product_id: Number(line.productExternalId),
        product_uom_qty: Math.abs(Number(line.qty)),
        quantity: Math.abs(Number(line.qty)),
        picked: true,
        sale_line_id: orderLines[index]?.id ?? false,
        to_refund: kind !== 'delivery',
      }),
    ),
  };
}

async function getLocations({client, warehouse}: OdooSession, kind: PickingKind): Promise<object> {
  const getLocationId = async (usage: string): Promise<number> =>
    (await client.getRecord('stock.location', [['usage', '=', usage]], [])).id;
  const stockLocationId = getRelatedId(warehouse.lot_stock_id);
  const customerLocationId = await getLocationId('customer');
  if (kind === 'delivery') {
    return {location_id: stockLocationId, location_dest_id: customerLocationId};
  }
  return {
    location_id: customerLocationId,
    location_dest_id: kind === 'return' ? stockLocationId : await getLocationId('inventory'),
  };
}

/** `button_validate` succeeds without validating when it returns a wizard action, so the state is read back. */
async function validatePicking(client: OdooClient, id: number): Promise<void> {
  await client.callMethod('stock.picking', 'button_validate', {
    ids: [id],
    context: {skip_backorder: true, skip_sms: true},
  });
  const {name, state} = await client.getRecord('stock.picking', [['id', '=', id]], ['name', 'state']);
  if (state !== 'done') {
    throw new DomainError('erpPickingNotValidated', `state of picking ${name} must be done, got ${state}`, {name});
  }
}

/** Confirming an order planned its delivery. Leaves in that plan only what the seller has not delivered. */
async function reducePendingMoves(client: OdooClient, lines: ExportedLine[]): Promise<void> {
  const pickingIds: (number | null)[] = [];
  for (const orderLine of listDistinct(await listOrderLines(client, lines))) {
    const [move] = await client.searchRecords(
      'stock.move',
      [['sale_line_id', '=', orderLine.id], IS_PENDING],
      ['picking_id'],
    );
    if (move) {
      const remainingQty = Math.max(0, Number(orderLine.product_uom_qty) - Number(orderLine.qty_delivered));
      await client.callMethod('stock.move', 'write', {ids: [move.id], vals: {product_uom_qty: remainingQty}});
      pickingIds.push(getRelatedId(move.picking_id));
    }
  }
  for (const pickingId of listDistinct(pickingIds)) {
    const remainingMoves = await client.searchRecords(
      'stock.move',
      [['picking_id', '=', pickingId], ['product_uom_qty', '>', 0], IS_PENDING],
      [],
    );
    if (remainingMoves.length === 0) {
      await client.callMethod('stock.picking', 'action_cancel', {ids: [pickingId]});
    }
  }
}
