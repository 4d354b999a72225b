import {HARMLESS_RESPONSE_CODES, type StoredInvoiceRecord} from '@trajin/domain';
import {Repository} from './repository.ts';

export class RecordReviewRepository extends Repository {
  /** Returns every record of the latest `invoiceLimit` invoices with an error that no error-free record followed. */
  listRecordsOfFlaggedInvoices(invoiceLimit: number): Promise<StoredInvoiceRecord[]> {
    const flaggedInvoiceIds = this.executor
      .selectFrom('invoiceRecords as flagged')
      .select('flagged.invoiceId')
      .where('flagged.submitStatus', 'in', ['rejected', 'acceptedWithErrors'])
      .where(({eb, or}) =>
        or([eb('flagged.responseCode', 'is', null), eb('flagged.responseCode', 'not in', HARMLESS_RESPONSE_CODES)]),
      )
      .where(({not, exists, selectFrom}) =>
        not(
          exists(
            selectFrom('invoiceRecords as correction')
              .select('correction.id')
              .whereRef('correction.invoiceId', '=', 'flagged.invoiceId')
              .whereRef('correction.id', '>', 'flagged.id')
              .where('correction.responseCode', 'is', null),
          ),
        ),
      )
      .orderBy('flagged.id', 'desc')
      .limit(invoiceLimit);
    return this.executor.selectFrom('invoiceRecords').selectAll().where('invoiceId', 'in', flaggedInvoiceIds).execute();
  }
}
