import {DomainError, getAlertId, isMasterChange} from '@trajin/domain';
import type {ItemReceipt} from '../../database/models/syncStateModels.ts';
import type {WorkingSet} from '../workingSet.ts';
import type {ParsedItem} from './parseItem.ts';

/** Alerts the admin when a transaction first fails, and resolves the alert when a retry succeeds. */
export function updateQuarantineAlert(
  workingSet: WorkingSet,
  item: ParsedItem,
  receipt: ItemReceipt,
  isRetry: boolean,
): void {
  if (!isRetry && receipt.quarantinedPayload !== null) {
    workingSet.raiseAlert('quarantinedItem', item.id, {
      entity: item.entity,
      label: getItemLabel(item),
      errorCode: receipt.errorCode!,
    });
  }
  const alert =
    isRetry && receipt.status === 'sent' && workingSet.findRow('alerts', getAlertId('quarantinedItem', item.id));
  if (alert) {
    workingSet.putRow('alerts', {...alert, resolvedAt: workingSet.now.toISOString()});
  }
}

function getItemLabel({change, createdAt}: ParsedItem): string {
  const transaction = change instanceof DomainError || isMasterChange(change) ? {} : change.payload;
  return (
    transaction.document?.number ??
    transaction.record?.invoiceNumber ??
    transaction.payment?.amount ??
    createdAt.slice(0, 10)
  );
}
