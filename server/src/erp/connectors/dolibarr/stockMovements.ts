import type {ExportedDocument, ExportedLine} from '../connector.ts';
import type {DolibarrClient} from './dolibarrClient.ts';

/**
 * Creates the missing stock movement of each line. Documents are validated without a warehouse,
 * so Dolibarr's own stock rules move nothing for them.
 */
export async function moveStock(
  client: DolibarrClient,
  reference: string,
  {number, lines}: ExportedDocument,
  getStockChange: (line: ExportedLine) => string,
): Promise<void> {
  const movedLines = lines.filter(line => line.movesStock);
  if (movedLines.length === 0) {
    return;
  }
  const movements = await client.listRows('/stockmovements', {
    properties: ['inventorycode'],
    filters: [`(t.inventorycode:like:'${reference}%')`],
  });
  const existingCodes = new Set(movements.map(movement => movement.inventorycode));
  for (const line of movedLines) {
    const movementCode = `${reference}-${lines.indexOf(line)}`;
    if (!existingCodes.has(movementCode)) {
      await client.sendPost('/stockmovements', {
        product_id: line.productExternalId,
        warehouse_id: client.settings.warehouseId,
        qty: getStockChange(line),
        lot: line.lotNumber ?? '',
        movementcode: movementCode,
        movementlabel: number,
      });
    }
  }
}
