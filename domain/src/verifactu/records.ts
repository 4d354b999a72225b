import {formatRecordTimestamp} from '../dates.ts';
import {sumAmounts} from '../decimal.ts';
import {isSimplifiedInvoice} from '../documents/kinds.ts';
import {assertFieldsMatch} from '../documents/verifyDocument.ts';
import {DomainError} from '../errors.ts';
import {createId} from '../ids.ts';
import type {SalesDocument} from '../schemas/document.ts';
import type {InvoiceRecord} from '../schemas/invoiceRecord.ts';
import {computeCancellationHash, computeRegistrationHash, type RegistrationHashInput} from './hash.ts';
import {buildQrPayload} from './qrPayload.ts';

export interface ChainContext {
  installationId: string;
  /** The installation's latest record for the invoice's issuer; null only if it has none. */
  previousRecord: InvoiceRecord | null;
  now: Date;
  timeZone: string;
  appVersion: string;
}

export type RecordOptions = Partial<Pick<InvoiceRecord, 'kind' | 'recipient' | 'isUnknownToAeat' | 'followsRejection'>>;

type InvoiceFields = Pick<
  InvoiceRecord,
  'invoiceId' | 'issuerTaxId' | 'invoiceNumber' | 'issueDate' | 'invoiceType' | 'taxTotal' | 'grossTotal' | 'qrPayload'
>;

/** Returns the next record of the chain for `invoice`: its registration, unless `options.kind` says otherwise. */
export function createInvoiceRecord(
  invoice: SalesDocument,
  chain: ChainContext,
  options: RecordOptions = {},
): InvoiceRecord {
  const {previousRecord} = chain;
  const record: Omit<InvoiceRecord, 'hash'> = {
    id: createId(),
    kind: 'registration',
    ...getInvoiceFields(invoice),
    recipient: getRecordRecipient(invoice),
    isUnknownToAeat: false,
    followsRejection: false,
    installationId: chain.installationId,
    chainIndex: (previousRecord?.chainIndex ?? 0) + 1,
    previousInvoice: previousRecord && {
      invoiceNumber: previousRecord.invoiceNumber,
      issueDate: previousRecord.issueDate,
    },
    prevHash: previousRecord?.hash ?? null,
    generatedAt: formatRecordTimestamp(chain.now, chain.timeZone),
    appVersion: chain.appVersion,
    ...options,
  };
  return {...record, hash: computeRecordHash(record)};
}

export function computeRecordHash(
  record: Omit<RegistrationHashInput, 'previousHash'> & Pick<InvoiceRecord, 'kind' | 'prevHash'>,
): string {
  const computeHash = record.kind === 'cancellation' ? computeCancellationHash : computeRegistrationHash;
  return computeHash({...record, previousHash: record.prevHash});
}

/** Checks that a received record describes `invoice` and that its hash covers its fields. */
export function verifyRecord(record: InvoiceRecord, invoice: SalesDocument): void {
  assertFieldsMatch('hashMismatch', record, {...getInvoiceFields(invoice), hash: computeRecordHash(record)});
  const isLinked = record.chainIndex > 1;
  assertFieldsMatch(
    'hashMismatch',
    {hasPrevHash: record.prevHash !== null, hasPreviousInvoice: record.previousInvoice !== null},
    {hasPrevHash: isLinked, hasPreviousInvoice: isLinked},
  );
}

function getInvoiceFields(invoice: SalesDocument): InvoiceFields {
  if (invoice.invoiceType === null) {
    throw new DomainError('invalidDocument', `type of ${invoice.number} must be invoice, got ${invoice.type}`);
  }
  const qrFields = {
    issuerTaxId: invoice.issuer.taxId,
    invoiceNumber: invoice.number,
    issueDate: invoice.date,
    grossTotal: invoice.grossTotal,
  };
  return {
    ...qrFields,
    invoiceId: invoice.id,
    invoiceType: invoice.invoiceType,
    taxTotal: sumAmounts([invoice.vatTotal, invoice.surchargeTotal]),
    qrPayload: buildQrPayload({...qrFields, environment: invoice.environment}),
  };
}

function getRecordRecipient(invoice: SalesDocument): InvoiceRecord['recipient'] {
  if (isSimplifiedInvoice(invoice) || !invoice.recipient?.taxId) {
    return null;
  }
  return {name: invoice.recipient.name, taxId: invoice.recipient.taxId, isInCensus: true};
}
