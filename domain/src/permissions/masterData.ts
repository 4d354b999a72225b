import {DomainError} from '../errors.ts';
import type {Company, User} from '../schemas/company.ts';
import type {Config} from '../schemas/config.ts';
import type {MasterTable, SyncedRows} from '../sync/tables.ts';

/** Who acts, and under which settings. The app and the server evaluate the same rules with it. */
export interface AccessContext {
  user: User;
  company: Company;
  config: Config;
}

const SELLER_TABLES: MasterTable[] = ['customers', 'drafts'];
const ERP_TABLES: MasterTable[] = ['customers', 'products', 'priceLists', 'priceListItems'];

function isErpTable({company}: AccessContext, table: MasterTable): boolean {
  return company.mode === 'erp' && ERP_TABLES.includes(table);
}

function canWriteTable({user}: AccessContext, table: MasterTable): boolean {
  return user.role === 'admin' || SELLER_TABLES.includes(table);
}

export function canCreateRow(access: AccessContext, table: MasterTable): boolean {
  if (!canWriteTable(access, table) || table === 'companies' || table === 'alerts') {
    return false;
  }
  return !isErpTable(access, table) || (table === 'customers' && access.config.erpAllowNewCustomers);
}

/** Tells whether the user can change `field` of a stored row. Deleting a row changes the field `deleted`. */
export function canEditField(access: AccessContext, table: MasterTable, field: string): boolean {
  if (!canWriteTable(access, table) || (table === 'customers' && isAdminOnlyCustomerField(access, field))) {
    return false;
  }
  const configName = field === 'lat' || field === 'lng' ? 'location' : field;
  return !isErpTable(access, table) || listErpEditableFields(access.config, table).includes(configName);
}

/** A seller cannot lift a restriction by editing the customer that it applies to. */
function isAdminOnlyCustomerField({user, config}: AccessContext, field: string): boolean {
  const isRestricted =
    field === 'deleted' ||
    (field === 'creditLimit' && config.blockOverCreditLimit) ||
    (field === 'priceListId' && !config.sellersCanChangePrices);
  return user.role !== 'admin' && isRestricted;
}

function listErpEditableFields(config: Config, table: MasterTable): string[] {
  if (table === 'customers') {
    return config.erpEditableCustomerFields;
  }
  return table === 'products' ? config.erpEditableProductFields : [];
}

/** Throws DomainError `forbidden` unless the user can replace `storedRow` (null if new) with `row`. */
export function assertCanWriteRow<Table extends MasterTable>(
  access: AccessContext,
  table: Table,
  row: SyncedRows[Table],
  storedRow: SyncedRows[Table] | null,
): void {
  const {role, id: userId} = access.user;
  const isAllowed = storedRow ? canWriteTable(access, table) : canCreateRow(access, table);
  if (!isAllowed) {
    throw new DomainError('forbidden', `role ${role} cannot write ${table} in mode ${access.company.mode}`);
  }
  if (table === 'drafts' && [row, storedRow].some(draft => draft && 'userId' in draft && draft.userId !== userId)) {
    throw new DomainError('forbidden', `userId of draft ${row.id} must be ${userId}`);
  }
}

/** Throws DomainError `readOnlyField` if `row` differs from `storedRow` in a field that the user cannot edit. */
export function assertCanChangeFields<Table extends MasterTable>(
  access: AccessContext,
  table: Table,
  row: SyncedRows[Table],
  storedRow: SyncedRows[Table],
): void {
  const field = listChangedFields(row, storedRow).find(name => !canEditField(access, table, name));
  if (field) {
    throw new DomainError(
      'readOnlyField',
      `role ${access.user.role} cannot change ${table}.${field} in mode ${access.company.mode}`,
      {field},
    );
  }
}

const BOOKKEEPING_FIELDS = ['updatedAt', 'version', 'externalId'];

export function listChangedFields<Row extends object>(row: Row, storedRow: Row): string[] {
  return (Object.keys(row) as (keyof Row & string)[]).filter(
    field => !BOOKKEEPING_FIELDS.includes(field) && JSON.stringify(row[field]) !== JSON.stringify(storedRow[field]),
  );
}
