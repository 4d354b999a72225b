import type {Customer, Payment, PaymentInput, SalesDocument} from '@trajin/domain';
import {confirmDocument} from '../../mobile/src/services/documents/confirmDocument.ts';
import {recordPayment} from '../../mobile/src/services/payments/recordPayment.ts';
import {buildContent, buildLine} from './builders.ts';
import {buildPaymentInput} from './paymentBuilders.ts';
import type {TestDevice} from './testDevice.ts';

/** Issues an invoice with one free-text line at 0% VAT. A null `customer` makes it a walk-in sale. */
export function issueInvoice(
  device: TestDevice,
  customer: Customer | null,
  grossTotal: string,
): Promise<SalesDocument> {
  const line = buildLine({
    productId: null,
    sku: null,
    tracksStock: false,
    priceSource: 'manual',
    unitPrice: grossTotal,
    vatRate: '0',
  });
  return confirmDocument(device.context, buildContent('invoice', {customerId: customer?.id ?? null, lines: [line]}));
}

/** Records a payment with `invoice` selected: its total in cash, unless `input` says otherwise. */
export function collectInvoice(
  device: TestDevice,
  invoice: SalesDocument,
  input: Partial<PaymentInput> = {},
): Promise<Payment> {
  const {id, customerId, grossTotal} = invoice;
  return recordPayment(device.context, buildPaymentInput({customerId, invoiceIds: [id], amount: grossTotal, ...input}));
}

/** Records a cash payment with no invoice selected. */
export function addCashCredit(device: TestDevice, customer: Customer, amount: string): Promise<Payment> {
  return recordPayment(device.context, buildPaymentInput({customerId: customer.id, amount}));
}
