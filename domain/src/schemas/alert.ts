import * as v from 'valibot';
import {deriveId} from '../ids.ts';
import {codeSchema, descriptionSchema, instantSchema, masterRowEntries, noteSchema} from './fields.ts';

/** For each kind of alert, the values that its message shows. The comment names its `subjectId`. */
export interface AlertDetails {
  /** The stock level. */
  negativeStock: {productId: string; productName: string; warehouseName: string; qty: string};
  /** The customer. Two tablets spent or refunded the same credit. */
  negativeCredit: {customerName: string; amount: string};
  /** The source document. Later documents consumed more of it than it holds. */
  duplicateConversion: {number: string};
  /** The document. A cloned tablet repeated a number. */
  duplicateNumber: {number: string};
  /** The settlement. Another settlement of the same user names one of its payments. */
  duplicateSettlement: {userName: string; date: string};
  /** The customer. */
  duplicateCustomerCode: {code: string; customerName: string};
  /** The product. `sku` is the repeated SKU or barcode: a device on 1.0.0 could not resolve an alert of a new kind. */
  duplicateSku: {sku: string; productName: string};
  /** The installation. */
  clonedInstallation: {subSeries: string};
  /** The installation. After a restore, it supplied rows that the server had lost. */
  recoveredData: {subSeries: string};
  /** The sync item, which the server keeps for review. `label` is its document number, amount or date. */
  quarantinedItem: {entity: string; label: string; errorCode: string};
  /** The record. Its link does not match the preceding record. */
  brokenChain: {invoiceId: string; number: string};
  /** The company. AEAT refused a whole request. */
  aeatSubmissionBlocked: {reason: string; message: string};
  /** The document. */
  erpTotalMismatch: {number: string; grossTotal: string; erpGrossTotal: string};
}
export type AlertKind = keyof AlertDetails;

const ALERT_KINDS: AlertKind[] = [
  'negativeStock',
  'negativeCredit',
  'duplicateConversion',
  'duplicateNumber',
  'duplicateSettlement',
  'duplicateCustomerCode',
  'duplicateSku',
  'clonedInstallation',
  'recoveredData',
  'quarantinedItem',
  'brokenChain',
  'aeatSubmissionBlocked',
  'erpTotalMismatch',
];

/** The server raises alerts; an admin resolves one by editing `resolvedAt`. */
export const alertSchema = v.object({
  ...masterRowEntries,
  kind: v.picklist(ALERT_KINDS),
  subjectId: descriptionSchema,
  details: v.record(codeSchema, noteSchema),
  resolvedAt: v.nullable(instantSchema),
});
export type Alert = v.InferOutput<typeof alertSchema>;

/** One subject has one alert of a kind, so raising it again reopens the same row. */
export function getAlertId(kind: AlertKind, subjectId: string): string {
  return deriveId('alert', kind, subjectId);
}

export function createAlert<Kind extends AlertKind>(
  kind: Kind,
  subjectId: string,
  details: AlertDetails[Kind],
  now: Date,
): Alert {
  return {
    id: getAlertId(kind, subjectId),
    kind,
    subjectId,
    details,
    resolvedAt: null,
    updatedAt: now.toISOString(),
    deleted: false,
  };
}
