import type {Product, StockEntry} from '@trajin/domain';
import {recordStockEntry} from '../../mobile/src/services/stock/stockOperations.ts';
import type {TestDevice} from './testDevice.ts';

/** Loads or unloads the van of the device's user, or receives into the central warehouse. */
export async function enterStock(
  device: TestDevice,
  kind: StockEntry['kind'],
  quantities: [product: Product, qty: string][],
): Promise<void> {
  const {user, centralWarehouseId} = await device.getWorkspace();
  const warehouseId = kind === 'receive' ? centralWarehouseId : user.vanWarehouseId;
  const lines = quantities.map(([product, qty]) => ({productId: product.id, qty}));
  await recordStockEntry(device.context, {kind, warehouseId: warehouseId!, lines});
}

export async function getStockLevels(device: TestDevice, product: Product): Promise<{van: string; central: string}> {
  const {user, centralWarehouseId} = await device.getWorkspace();
  const warehouseIds = [user.vanWarehouseId!, centralWarehouseId!];
  const quantities = await device.repositories.inventory.getProductQuantities(product.id, warehouseIds);
  const [van, central] = warehouseIds.map(warehouseId => quantities.get(warehouseId) ?? '0');
  return {van, central};
}
