import {
  canApplyRemedy,
  createAmendmentRecord,
  createCancellationRecord,
  DomainError,
  type RecipientAmendment,
} from '@trajin/domain';
import {recordTransaction} from '../recordTransaction.ts';
import {runWrite} from '../runWrite.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {getChainContext} from './chainContext.ts';
import {getInvoiceWithHistory} from './recordHistory.ts';

export interface RecordCorrectionInput {
  invoiceId: string;
  remedy: 'amend' | 'repeatCancellation';
  recipient?: RecipientAmendment;
}

/** Appends the record that corrects the invoice's latest one. The invoice and its earlier records do not change. */
export function correctRecord(
  context: ServiceContext,
  {invoiceId, remedy, recipient}: RecordCorrectionInput,
): Promise<void> {
  return runWrite(context, async write => {
    const {document: invoice, history, problem} = await getInvoiceWithHistory(write.repositories, invoiceId);
    if (!canApplyRemedy(write.user, remedy, invoice)) {
      throw new DomainError('forbidden', `user ${write.user.id} cannot apply remedy ${remedy} to ${invoice.number}`);
    }
    if (!problem?.remedies.includes(remedy)) {
      throw new DomainError(
        'remedyUnavailable',
        `remedy ${remedy} does not fit the latest record of ${invoice.number}`,
      );
    }
    const chain = await getChainContext(write, invoice.issuer.taxId);
    const record =
      remedy === 'amend'
        ? createAmendmentRecord(invoice, history, chain, recipient)
        : createCancellationRecord(invoice, history, chain);
    await recordTransaction(write, 'invoiceRecords', {record});
  });
}
