import {canCancelDocument, createUnavailableSourceError, DomainError, getCancellationId} from '@trajin/domain';
import {recordTransaction} from '../recordTransaction.ts';
import {runWrite} from '../runWrite.ts';
import type {ServiceContext} from '../serviceContext.ts';

/** Cancels what is left to deliver of an order, which frees its reservation. */
export function cancelOrder(
  context: ServiceContext,
  {orderId, note}: {orderId: string; note: string | null},
): Promise<void> {
  return runWrite(context, async write => {
    const {repositories, user, now, today} = write;
    const order = await repositories.documents.getById(orderId);
    if (!canCancelDocument(user, order.document)) {
      throw new DomainError('forbidden', `user ${user.id} is neither an admin nor the author of order ${orderId}`);
    }
    if (order.document.type !== 'order' || !order.state.isOpen) {
      throw createUnavailableSourceError(order, 'an order cancellation');
    }
    await recordTransaction(write, 'cancellations', {
      cancellation: {
        id: getCancellationId(orderId),
        documentId: orderId,
        userId: user.id,
        at: now.toISOString(),
        date: today,
        note,
      },
      record: null,
    });
  });
}
