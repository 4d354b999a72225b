import type {Alert} from '@trajin/domain';
import type {PageRequest} from '../tables.ts';
import {Repository} from './repository.ts';

export type AlertStatus = 'open' | 'resolved';

export class AdministrationRepository extends Repository {
  /** The latest change comes first. */
  listAlerts(status: AlertStatus, {offset, limit}: PageRequest): Promise<Alert[]> {
    return this.executor
      .selectFrom('alerts')
      .selectAll()
      .where('resolvedAt', status === 'open' ? 'is' : 'is not', null)
      .orderBy('updatedAt', 'desc')
      .orderBy('id')
      .limit(limit)
      .offset(offset)
      .execute();
  }

  async hasInvoiceRecords(): Promise<boolean> {
    return (await this.executor.selectFrom('invoiceRecords').select('id').limit(1).executeTakeFirst()) !== undefined;
  }
}
