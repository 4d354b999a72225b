import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import {getDisplayName, type SalesDocument} from '@trajin/domain';
import {cancelOrder} from '../../services/documents/cancelOrder.ts';
import {confirmReturn, type ReturnRequest} from '../../services/documents/confirmReturn.ts';
import {getDocumentDetail, type DocumentDetail} from '../../services/documents/getDocumentDetail.ts';
import {cancelInvoice} from '../../services/verifactu/cancelInvoice.ts';
import {useLocalQuery, useServiceMutation} from '../core/index.ts';

/** Downloads the document first if the device does not hold it. */
export function useDocumentDetail(documentId: string): UseQueryResult<DocumentDetail> {
  return useLocalQuery(['documentDetail', documentId], (_repositories, context) =>
    getDocumentDetail(context, documentId),
  );
}

export function useCustomerName(customerId: string | null): string | null {
  const query = useLocalQuery(['customerDisplayName', customerId], async ({rows}) => {
    const customer = await rows.findById('customers', customerId);
    return customer && getDisplayName(customer);
  });
  return query.data ?? null;
}

export function useCancelDocument({id, type}: SalesDocument): UseMutationResult<void, Error, {note: string | null}> {
  return useServiceMutation((context, {note}: {note: string | null}) =>
    type === 'order' ? cancelOrder(context, {orderId: id, note}) : cancelInvoice(context, {invoiceId: id, note}),
  );
}

export function useConfirmReturn(): UseMutationResult<SalesDocument, Error, ReturnRequest> {
  return useServiceMutation(confirmReturn);
}
