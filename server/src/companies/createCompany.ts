import {createId, TERRITORY_TAXES, type CompanySetup, type Language, type Warehouse} from '@trajin/domain';
import type {WriteScope} from '../database/companyScope.ts';
import type {AccountRow} from '../database/models/accountModels.ts';
import {saveRows} from '../database/syncedRows.ts';
import type {ServerContext} from '../dependencies.ts';
import {findMembership, lockAccount} from './membership.ts';

const WAREHOUSE_NAMES: Record<Language, Record<Warehouse['kind'], string>> = {
  es: {central: 'Almacén central', van: 'Furgoneta 1'},
  en: {central: 'Central warehouse', van: 'Van 1'},
};

/** Makes the account the admin of a new company. Does nothing if it has a company, so a retry is safe. */
export function createCompany({database, clock}: ServerContext, accountId: string, setup: CompanySetup): Promise<void> {
  return database.sequelize.transaction(async transaction => {
    const account = await lockAccount(database, accountId, transaction);
    if (await findMembership(database, accountId, transaction)) {
      return;
    }
    const versionRow = {companyId: createId(), epoch: createId(), version: 1};
    await database.companyVersions.create({...versionRow, lastInstallationNumber: 0}, {transaction});
    await saveInitialRows({...versionRow, database, transaction, now: clock.getCurrentTime()}, account, setup);
  });
}

async function saveInitialRows(scope: WriteScope, creator: AccountRow, setup: CompanySetup): Promise<void> {
  const createdAt = scope.now.toISOString();
  const editColumns = {updatedAt: createdAt, deleted: false} as const;
  const createWarehouse = (kind: Warehouse['kind']): Warehouse => ({
    ...editColumns,
    id: createId(),
    name: WAREHOUSE_NAMES[setup.language][kind],
    kind,
    externalId: null,
  });
  const van = createWarehouse('van');
  const {timeZone} = TERRITORY_TAXES[setup.territory];

  await saveRows(scope, 'companies', [
    {...setup, ...editColumns, id: scope.companyId, phone: null, email: null, iban: null, timeZone, createdAt},
  ]);
  await saveRows(scope, 'warehouses', [createWarehouse('central'), van]);
  await saveRows(scope, 'users', [
    {id: creator.id, email: creator.email, name: creator.name, role: 'admin', vanWarehouseId: van.id, active: true},
  ]);
}
