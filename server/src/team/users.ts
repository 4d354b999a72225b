import {assertAdminRemains, DomainError, userSchema, type User, type UserChange} from '@trajin/domain';
import * as v from 'valibot';
import {runCompanyTransaction, type CompanyScope} from '../database/companyScope.ts';
import {findRow, findRows, saveRows} from '../database/syncedRows.ts';
import type {ServerContext} from '../dependencies.ts';

/** Deactivating also ends the user's sign-ins. The company lock keeps two admins from removing each other. */
export function changeUser(
  context: ServerContext,
  companyId: string,
  userId: string,
  change: UserChange,
): Promise<User> {
  return runCompanyTransaction(context, companyId, async scope => {
    const users = await findRows(scope, 'users');
    const storedUser = users.find(({id, email}) => id === userId && email !== null);
    if (!storedUser) {
      throw new DomainError('notFound', `user ${userId} does not exist`);
    }
    const user = v.parse(userSchema, {...storedUser, ...change});
    assertAdminRemains(users, user);
    await assertVanExists(scope, change.vanWarehouseId ?? null);

    await saveRows(scope, 'users', [user]);
    if (!user.active) {
      await scope.database.grants.destroy({where: {accountId: userId}, transaction: scope.transaction});
    }
    return user;
  });
}

/** Throws DomainError `notFound` unless `vanWarehouseId` is null or one of the company's vans. */
export async function assertVanExists(scope: CompanyScope, vanWarehouseId: string | null): Promise<void> {
  if (vanWarehouseId === null) {
    return;
  }
  const warehouse = await findRow(scope, 'warehouses', vanWarehouseId);
  if (warehouse?.kind !== 'van' || warehouse.deleted) {
    throw new DomainError('notFound', `van ${vanWarehouseId} does not exist`, {field: 'vanWarehouseId'});
  }
}
