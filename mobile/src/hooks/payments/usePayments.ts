import {keepPreviousData, type UseMutationResult, type UseQueryResult} from '@tanstack/react-query';
import {
  getDisplayName,
  type PayerAccount,
  type Payment,
  type PaymentInput,
  type RefundInput,
  type SalesDocument,
} from '@trajin/domain';
import type {PaymentFilter, PaymentSummary} from '../../database/repositories/payments.ts';
import {getPayerAccount} from '../../services/payments/getPayerAccount.ts';
import {recordPayment} from '../../services/payments/recordPayment.ts';
import {getRefundSource, refundCredit, type RefundRecipient} from '../../services/payments/refundCredit.ts';
import {reversePayment, type ReversalRequest} from '../../services/payments/reversePayment.ts';
import {useLocalQuery, usePagedQuery, useServiceMutation, type PagedQuery} from '../core/index.ts';

export interface Payer extends PayerAccount {
  /** Both are null for a walk-in sale. */
  customerId: string | null;
  customerName: string | null;
}

interface InvoicePayments {
  payments: PaymentSummary[];
  /** What the buyer of a walk-in sale has overpaid. A customer's overpayment is credit instead. */
  refundableAmount: string;
}

export function usePayer(customerId: string | null, invoiceId: string | undefined): UseQueryResult<Payer> {
  return useLocalQuery(['payer', customerId, invoiceId], async repositories => {
    const customer = await repositories.rows.findById('customers', customerId);
    const account = await getPayerAccount(repositories, customerId, invoiceId ? [invoiceId] : []);
    return {...account, customerId, customerName: customer && getDisplayName(customer)};
  });
}

export function usePaymentList(filter: PaymentFilter): PagedQuery<PaymentSummary> {
  return usePagedQuery(['paymentList', filter], ({payments}, page) => payments.listSummaries(filter, page));
}

export function usePaymentTotal(filter: PaymentFilter): UseQueryResult<string> {
  return useLocalQuery(['paymentTotal', filter], ({payments}) => payments.sumAmounts(filter), {
    placeholderData: keepPreviousData,
  });
}

export function usePayment(paymentId: string): UseQueryResult<PaymentSummary | null> {
  return useLocalQuery(['payment', paymentId], ({payments}) => payments.findSummary(paymentId));
}

export function useInvoicePayments({
  id,
  customerId,
}: Pick<SalesDocument, 'id' | 'customerId'>): UseQueryResult<InvoicePayments> {
  return useLocalQuery(['invoicePayments', id], async repositories => {
    const payments = await repositories.payments.listByInvoice({id, customerId});
    const refundSource = customerId === null ? await getRefundSource(repositories, {customerId, invoiceId: id}) : null;
    return {payments, refundableAmount: refundSource?.refundableAmount ?? '0.00'};
  });
}

export function useRecordPayment(): UseMutationResult<Payment, Error, PaymentInput> {
  return useServiceMutation(recordPayment);
}

export function useReversePayment(): UseMutationResult<Payment, Error, ReversalRequest> {
  return useServiceMutation(reversePayment);
}

export function useRefundCredit(): UseMutationResult<Payment, Error, RefundRecipient & RefundInput> {
  return useServiceMutation(refundCredit);
}
