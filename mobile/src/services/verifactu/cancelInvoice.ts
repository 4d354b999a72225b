import {
  canCancelDocument,
  createCancellationRecord,
  DomainError,
  getCancellationId,
  isInvoiceCancellable,
} from '@trajin/domain';
import {syncBeforeUse} from '../documents/syncBeforeUse.ts';
import {reopenReplacedInvoice, settleReplacedInvoice} from '../payments/settleReplacedInvoice.ts';
import {recordTransaction} from '../recordTransaction.ts';
import {runWrite} from '../runWrite.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {getChainContext} from './chainContext.ts';
import {getInvoiceWithHistory} from './recordHistory.ts';

interface InvoiceCancellationInput {
  invoiceId: string;
  note: string | null;
}

/** Cancels an invoice that should never have existed. The invoice is kept; under VERI*FACTU a record tells AEAT. */
export async function cancelInvoice(
  context: ServiceContext,
  {invoiceId, note}: InvoiceCancellationInput,
): Promise<void> {
  const {rows} = context.database.repositories;
  const user = await rows.getById('users', context.userId);
  const invoice = await rows.getById('documents', invoiceId);
  if (!canCancelDocument(user, invoice)) {
    throw new DomainError('forbidden', `user ${user.id} with role ${user.role} cannot cancel ${invoice.number}`);
  }
  await syncBeforeUse(context, invoiceId);

  await runWrite(context, async write => {
    const {state, history} = await getInvoiceWithHistory(write.repositories, invoiceId);
    if (!isInvoiceCancellable({document: invoice, state})) {
      throw new DomainError('invoiceNotCancellable', `${invoice.number} is cancelled, rectified or replaced`, {
        number: invoice.number,
      });
    }
    const cancellation = {
      id: getCancellationId(invoiceId),
      documentId: invoiceId,
      userId: user.id,
      at: write.now.toISOString(),
      date: write.today,
      note,
    };
    const record = invoice.issuer.verifactu
      ? createCancellationRecord(invoice, history, await getChainContext(write, invoice.issuer.taxId))
      : null;
    // The credit of a replacement's rectification may have settled the simplified invoice, so it is applied anew.
    const source = await write.repositories.rows.findById('documents', invoice.sourceDocId);
    const replacedInvoiceId = source?.invoiceType === 'F3' ? source.sourceDocId : null;
    if (replacedInvoiceId !== null) {
      await reopenReplacedInvoice(write, replacedInvoiceId);
    }
    await recordTransaction(write, 'cancellations', {cancellation, record});
    if (replacedInvoiceId !== null) {
      await settleReplacedInvoice(write, replacedInvoiceId, cancellation.id);
    }
  });
}
