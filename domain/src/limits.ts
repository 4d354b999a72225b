/** Limits that the app enforces before it confirms anything and the server enforces on arrival. */
export const LIMITS = {
  requestBodyBytes: 4 * 1024 * 1024,
  /** Characters of JSON. At three bytes each, the largest item still fits `requestBodyBytes`. */
  syncItemLength: 1_300_000,
  itemsPerBatch: 250,
  editsPerItem: 250,
  recordsPerSubmission: 100,
  linesPerDocument: 1000,
  linesPerStockOperation: 5000,
  allocationsPerPayment: 500,
  paymentsPerSettlement: 20_000,
  stopsPerRoute: 500,
  /** AEAT accepts 12 `DetalleDesglose` groups in a record. */
  taxGroupsPerInvoice: 12,
  /** AEAT's limit for `NombreRazon`. */
  nameLength: 120,
  codeLength: 64,
  descriptionLength: 250,
  addressLength: 250,
  noteLength: 1000,
  signatureLength: 20_000,
  logoLength: 200_000,
  maxAmount: '99999999.99',
  maxSimplifiedInvoiceTotal: '400.00',
  /** Ley 7/2012 art. 7: an operation of this amount or more cannot be paid in cash, even in part. */
  cashOperationThreshold: '1000.00',
} as const;

/** Days of closed documents that a first pull sends, and days that a device keeps its sent items. */
export const HISTORY_DAYS = 90;
