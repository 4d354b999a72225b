import {DomainError} from '@trajin/domain';
import {QueryTypes, type Transaction} from 'sequelize';
import type {ServerContext} from '../dependencies.ts';
import type {Database} from './database.ts';

/** Limits queries to one company. */
export interface CompanyScope {
  database: Database;
  companyId: string;
  transaction?: Transaction;
}

export interface WriteScope extends CompanyScope {
  transaction: Transaction;
  epoch: string;
  /** The version that the rows written in this transaction carry. */
  version: number;
  now: Date;
}

/**
 * Runs `write` in a transaction that locks and increments the company's version. Versions therefore commit in order,
 * and a pull cannot miss a late commit. The lock blocks the company's pushes, so do slow work before calling this.
 */
export function runCompanyTransaction<Result>(
  {database, clock}: Pick<ServerContext, 'database' | 'clock'>,
  companyId: string,
  write: (scope: WriteScope) => Promise<Result>,
): Promise<Result> {
  async function lockAndWrite(transaction: Transaction): Promise<Result> {
    const [lockedRow] = await database.sequelize.query<{epoch: string; version: number}>(
      'UPDATE company_versions SET version = version + 1 WHERE company_id = $1 RETURNING epoch, version',
      {transaction, bind: [companyId], type: QueryTypes.SELECT},
    );
    if (!lockedRow) {
      throw new DomainError('notFound', `companyId ${companyId} does not exist`);
    }
    return write({database, companyId, transaction, ...lockedRow, now: clock.getCurrentTime()});
  }
  return database.limitCompanyWriters(companyId, () => database.sequelize.transaction(lockAndWrite));
}

/** Runs a SELECT with named bind parameters. `$companyId` is always bound. */
export function selectRows<Row extends object>(
  {database, companyId, transaction}: CompanyScope,
  sql: string,
  parameters: Record<string, unknown> = {},
): Promise<Row[]> {
  return database.sequelize.query<Row>(sql, {transaction, bind: {...parameters, companyId}, type: QueryTypes.SELECT});
}
