import {LIMITS, type StoredInvoiceRecord, type SubmitResponse} from '@trajin/domain';
import {sql} from 'kysely';
import {Repository} from './repository.ts';

export class RecordRepository extends Repository {
  /** Returns null only if the chain is empty. A failed query throws, so no second first record is ever written. */
  async findChainHead(installationId: string, issuerTaxId: string): Promise<StoredInvoiceRecord | null> {
    const [record] = await this.listLatestRecords(installationId, issuerTaxId, 1);
    return record ?? null;
  }

  /** Returns the end of one chain, newest record first. */
  listLatestRecords(installationId: string, issuerTaxId: string, limit: number): Promise<StoredInvoiceRecord[]> {
    return this.executor
      .selectFrom('invoiceRecords')
      .selectAll()
      .where('installationId', '=', installationId)
      .where('issuerTaxId', '=', issuerTaxId)
      .orderBy('chainIndex', 'desc')
      .limit(limit)
      .execute();
  }

  /** Returns the registration first, then amendments and cancellations in order of generation. */
  listByInvoice(invoiceId: string): Promise<StoredInvoiceRecord[]> {
    return this.executor
      .selectFrom('invoiceRecords')
      .selectAll()
      .where('invoiceId', '=', invoiceId)
      .orderBy(sql`kind != 'registration'`)
      .orderBy(sql`unixepoch(generatedAt)`)
      .orderBy('chainIndex')
      .execute();
  }

  listPendingRecords(installationId: string): Promise<StoredInvoiceRecord[]> {
    return this.executor
      .selectFrom('invoiceRecords')
      .selectAll()
      .where('submitStatus', '=', 'pending')
      .where('installationId', '=', installationId)
      .limit(LIMITS.recordsPerSubmission)
      .execute();
  }

  /** Counts the company's records that AEAT has not received. */
  async countPendingRecords(): Promise<number> {
    const {recordCount} = await this.executor
      .selectFrom('invoiceRecords')
      .select(({fn}) => fn.countAll<number>().as('recordCount'))
      .where('submitStatus', '=', 'pending')
      .executeTakeFirstOrThrow();
    return recordCount;
  }

  async saveStatuses(statuses: SubmitResponse['statuses']): Promise<void> {
    await sql`
      UPDATE invoiceRecords
      SET submitStatus = value ->> 'submitStatus', responseCode = value ->> 'responseCode',
        responseMessage = value ->> 'responseMessage', receiptCode = value ->> 'receiptCode',
        attempts = value ->> 'attempts'
      FROM json_each(${JSON.stringify(statuses)}) WHERE invoiceRecords.id = value ->> 'id'`.execute(this.executor);
  }
}
