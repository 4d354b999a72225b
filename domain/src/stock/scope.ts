import type {AccessContext} from '../permissions/masterData.ts';
import {canRunStockOperation} from '../permissions/transactions.ts';
import type {Warehouse} from '../schemas/stock.ts';
import type {StockEntry} from './entry.ts';

interface StockAccess extends AccessContext {
  warehouses: readonly Warehouse[];
  centralWarehouseId: string | null;
}

/** The van and the central warehouse whose quantities a screen shows. Null hides that quantity. */
export interface StockScope {
  vanId: string | null;
  centralWarehouseId: string | null;
}

export type StockFigure = 'vanQty' | 'warehouseQty' | 'reservedQty';

export function getStockScope(
  {user, config, centralWarehouseId}: StockAccess,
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
export function listVisibleVans({user, warehouses}: StockAccess): Warehouse[] {
  const ownVans = warehouses.filter(({id}) => id === user.vanWarehouseId);
  const otherVans = warehouses
    .filter(({id, kind}) => kind === 'van' && id !== user.vanWarehouseId)
    .sort((left, right) => left.name.localeCompare(right.name, 'es'));
  return user.role === 'admin' ? [...ownVans, ...otherVans] : ownVans;
}

/** The visible vans, then the central warehouse. */
export function listVisibleWarehouses(access: StockAccess): Warehouse[] {
  const {centralWarehouseId} = getStockScope(access);
  return [...listVisibleVans(access), ...access.warehouses.filter(({id}) => id === centralWarehouseId)];
}

const WAREHOUSE_KINDS = {load: ['van'], unload: ['van'], receive: ['central'], adjust: ['van', 'central']};

/** The visible warehouses on which the user can run an operation of `kind`. */
export function listOperableWarehouses(access: StockAccess, kind: StockEntry['kind'] | 'adjust'): Warehouse[] {
  return listVisibleWarehouses(access).filter(
    warehouse => WAREHOUSE_KINDS[kind].includes(warehouse.kind) && canRunStockOperation(access, kind, warehouse),
  );
}
