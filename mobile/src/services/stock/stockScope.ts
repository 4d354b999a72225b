import type {Warehouse} from '@trajin/domain';
import type {Workspace} from '../workspace.ts';

/** The van and the central warehouse whose quantities a screen shows. Null hides that quantity. */
export interface StockScope {
  vanId: string | null;
  centralWarehouseId: string | null;
}

export type StockFigure = 'vanQty' | 'warehouseQty' | 'reservedQty';

export function getStockScope(
  {user, config, centralWarehouseId}: Workspace,
  vanId: string | null = user.vanWarehouseId,
): StockScope {
  // A user without a van sells from the central warehouse, whether or not loads are taken from it.
  const showsWarehouse = config.trackWarehouseStock || user.vanWarehouseId === null;
  return {vanId, centralWarehouseId: showsWarehouse ? centralWarehouseId : null};
}

export function listStockFigures({vanId, centralWarehouseId}: StockScope): StockFigure[] {
  const figures = [vanId !== null && 'vanQty', centralWarehouseId !== null && 'warehouseQty', 'reservedQty'] as const;
  return figures.filter(figure => figure !== false);
}

/** The user's own van and, for an admin, the others by name. */
export function listVisibleVans({user, warehouses}: Workspace): Warehouse[] {
  const ownVans = warehouses.filter(({id}) => id === user.vanWarehouseId);
  const otherVans = warehouses
    .filter(({id, kind}) => kind === 'van' && id !== user.vanWarehouseId)
    .sort((left, right) => left.name.localeCompare(right.name, 'es'));
  return user.role === 'admin' ? [...ownVans, ...otherVans] : ownVans;
}

/** The visible vans, then the central warehouse. */
export function listVisibleWarehouses(workspace: Workspace): Warehouse[] {
  const {centralWarehouseId} = getStockScope(workspace);
  return [...listVisibleVans(workspace), ...workspace.warehouses.filter(({id}) => id === centralWarehouseId)];
}
