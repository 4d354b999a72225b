import * as v from 'valibot';
import {LIMITS} from '../limits.ts';
import {installationSchema} from '../schemas/account.ts';
import {cancellationSchema} from '../schemas/cancellation.ts';
import {userSchema} from '../schemas/company.ts';
import {customerSchema} from '../schemas/customer.ts';
import {salesDocumentSchema} from '../schemas/document.ts';
import {counterSchema, idSchema} from '../schemas/fields.ts';
import {invoiceRecordSchema} from '../schemas/invoiceRecord.ts';
import {paymentSchema} from '../schemas/payment.ts';
import {priceListSchema} from '../schemas/priceList.ts';
import {productSchema} from '../schemas/product.ts';
import {warehouseSchema} from '../schemas/stock.ts';

const transactionSchema = v.union([
  v.object({document: salesDocumentSchema, record: v.nullable(invoiceRecordSchema)}),
  v.object({cancellation: cancellationSchema, record: v.nullable(invoiceRecordSchema)}),
  v.object({payment: paymentSchema}),
]);

/** A device's copy of something that a restored server has lost and that no item of this device creates. */
const recoveryCopySchema = v.variant('table', [
  v.object({table: v.literal('installations'), row: installationSchema}),
  v.object({table: v.literal('users'), row: userSchema}),
  v.object({table: v.literal('warehouses'), row: warehouseSchema}),
  v.object({table: v.literal('priceLists'), row: priceListSchema}),
  v.object({table: v.literal('customers'), row: customerSchema}),
  v.object({table: v.literal('products'), row: productSchema}),
  v.object({table: v.literal('transactions'), row: transactionSchema}),
]);
export type RecoveryCopy = v.InferOutput<typeof recoveryCopySchema>;
export type RecoveredTransaction = v.InferOutput<typeof transactionSchema>;

export const recoveryRequestSchema = v.object({
  epoch: idSchema,
  copies: v.pipe(v.array(recoveryCopySchema), v.maxLength(LIMITS.itemsPerBatch, 'tooManyItems')),
});
export type RecoveryRequest = v.InferOutput<typeof recoveryRequestSchema>;

export const recoveryResponseSchema = v.object({storedCount: counterSchema});
export type RecoveryResponse = v.InferOutput<typeof recoveryResponseSchema>;
