import type {User} from '../schemas/company.ts';
import type {SalesDocument} from '../schemas/document.ts';
import type {StockOperation, Warehouse} from '../schemas/stock.ts';
import type {AccessContext} from './masterData.ts';

export function isAuthorOrAdmin(user: User, row: {userId: string | null}): boolean {
  return user.role === 'admin' || row.userId === user.id;
}

/** Any seller can deliver an order. Other documents are invoiced, returned or rectified by their author or an admin. */
export function canUseAsSource(user: User, source: SalesDocument): boolean {
  return source.type === 'order' || isAuthorOrAdmin(user, source);
}

/** An admin who acts on another user's document syncs first, so that the two do not both convert it. */
export function requiresSyncBeforeUse(user: User, source: SalesDocument): boolean {
  return source.type !== 'order' && source.userId !== user.id;
}

export function canCancelDocument(user: User, document: SalesDocument): boolean {
  if (document.type === 'invoice') {
    return user.role === 'admin' && document.installationId !== null;
  }
  return document.type === 'order' && isAuthorOrAdmin(user, document);
}

/** Sellers operate vans only. In ERP mode the ERP owns the stock of the central warehouse. */
export function canRunStockOperation(
  {user, company, config}: AccessContext,
  kind: StockOperation['kind'],
  warehouse: Pick<Warehouse, 'kind'>,
): boolean {
  if (warehouse.kind === 'van' && kind !== 'receive') {
    return company.mode === 'standalone' || config.erpAllowVanStockOperations;
  }
  return company.mode === 'standalone' && user.role === 'admin';
}
