import {DomainError} from '@trajin/domain';
import {QueryTypes, type Transaction} from 'sequelize';
import type {Database} from '../database/database.ts';
import type {AccountRow} from '../database/models/accountModels.ts';

interface Membership {
  companyId: string;
  active: boolean;
}

/** An account belongs to at most one company. */
export function findMembership(
  {sequelize}: Database,
  accountId: string,
  transaction?: Transaction,
): Promise<Membership | null> {
  return sequelize.query<Membership>('SELECT company_id AS "companyId", active FROM users WHERE id = $1', {
    bind: [accountId],
    type: QueryTypes.SELECT,
    plain: true,
    transaction,
  });
}

/** Serializes the transactions that change which company the account belongs to. */
export function lockAccount(database: Database, accountId: string, transaction: Transaction): Promise<AccountRow> {
  return database.accounts.findByPk(accountId, {
    lock: true,
    transaction,
    rejectOnEmpty: new DomainError('unauthenticated', `account ${accountId} does not exist`),
  });
}
