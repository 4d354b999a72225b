import {indexById, type Environment, type StoredInvoiceRecord} from '@trajin/domain';
import {selectRows, type CompanyScope} from '../../database/companyScope.ts';
import {findRows} from '../../database/syncedRows.ts';
import type {InvoiceSummary, OutgoingRecord} from '../aeat/submissionRequest.ts';
import type {IssuerState} from '../../database/models/verifactuModels.ts';
import {getDueTime, getIssuerState} from './issuerState.ts';

// A record is sent only to the AEAT service of the environment in which its installation was registered.
const SENDABLE_RECORDS_SQL = `
  SELECT record.id, record.invoice_id, record.kind, record.installation_id, record.chain_index, record.issuer_tax_id,
    refusal.retry_at, refusal.message
  FROM invoice_records record
  JOIN installations installation ON (installation.company_id, installation.id) = (record.company_id, record.installation_id)
  LEFT JOIN aeat_refused_records refusal ON (refusal.company_id, refusal.id) = (record.company_id, record.id)
  WHERE record.company_id = $companyId AND record.submit_status = 'pending' AND installation.environment = $environment`;

// A correction waits for the result of its invoice's registration, and the rest of its chain waits behind it.
const BATCH_SQL = `
  WITH candidates AS (
    SELECT * FROM (${SENDABLE_RECORDS_SQL}) sendable WHERE issuer_tax_id = $taxId AND retry_at IS NULL
  ), marked AS (
    SELECT *, kind <> 'registration' AND bool_or(kind = 'registration') OVER (PARTITION BY invoice_id) AS must_wait
    FROM candidates
  ), ordered AS (
    SELECT *, bool_or(must_wait) OVER (PARTITION BY installation_id ORDER BY chain_index, id) AS is_blocked FROM marked
  )
  SELECT id FROM ordered WHERE NOT is_blocked ORDER BY installation_id, chain_index, id LIMIT $batchSize`;

export interface BatchPlan {
  state: IssuerState;
  recordIds: string[];
  dueAt: Date;
}

export interface PendingEntry extends OutgoingRecord {
  record: StoredInvoiceRecord;
}

interface RefusedRecord {
  id: string;
  message: string;
  retryAt: Date;
}

export async function listPendingIssuers(scope: CompanyScope, environment: Environment): Promise<string[]> {
  const sql = `SELECT DISTINCT issuer_tax_id AS "taxId" FROM (${SENDABLE_RECORDS_SQL}) sendable`;
  return (await selectRows<{taxId: string}>(scope, sql, {environment})).map(row => row.taxId);
}

/** Returns the issuer's next batch, in chain order, or null if it has no pending record. */
export async function planBatch(
  scope: CompanyScope,
  environment: Environment,
  taxId: string,
): Promise<BatchPlan | null> {
  const state = await getIssuerState(scope, taxId);
  const rows = await selectRows<{id: string}>(scope, BATCH_SQL, {environment, taxId, batchSize: state.batchSize});
  const dueAt = getDueTime(state, rows.length);
  if (rows.length > 0) {
    return {state, recordIds: rows.map(row => row.id), dueAt};
  }
  const refusedRecord = await findRefusedRecord(scope, environment, taxId);
  return (
    refusedRecord && {
      state,
      recordIds: [refusedRecord.id],
      dueAt: refusedRecord.retryAt > dueAt ? refusedRecord.retryAt : dueAt,
    }
  );
}

export async function findRefusedRecord(
  scope: CompanyScope,
  environment: Environment,
  taxId: string,
): Promise<RefusedRecord | null> {
  const [refusedRecord] = await selectRows<RefusedRecord>(
    scope,
    `SELECT id, message, retry_at AS "retryAt" FROM (${SENDABLE_RECORDS_SQL}) sendable
     WHERE issuer_tax_id = $taxId AND retry_at IS NOT NULL ORDER BY retry_at LIMIT 1`,
    {environment, taxId},
  );
  return refusedRecord ?? null;
}

/** Returns the records with `recordIds`, in that order, each with what it takes from its invoice. */
export async function loadEntries(scope: CompanyScope, recordIds: string[]): Promise<PendingEntry[]> {
  const records = indexById(await findRows(scope, 'invoiceRecords', {id: recordIds}));
  const rows = await selectRows<InvoiceSummary & {id: string; installationNumber: number}>(
    scope,
    `SELECT record.id, installation.number AS "installationNumber", invoice.issuer, invoice.sources,
       invoice.operation_date AS "operationDate", invoice.tax_groups AS "taxGroups",
       invoice.lines -> 0 ->> 'description' AS "firstLineDescription", json_array_length(invoice.lines) AS "lineCount"
     FROM unnest($recordIds::uuid[]) WITH ORDINALITY AS batch (id, position)
     JOIN invoice_records record ON (record.company_id, record.id) = ($companyId, batch.id)
     JOIN documents invoice ON (invoice.company_id, invoice.id) = ($companyId, record.invoice_id)
     JOIN installations installation ON (installation.company_id, installation.id) = ($companyId, record.installation_id)
     ORDER BY batch.position`,
    {recordIds},
  );
  return rows.map(({id, installationNumber, ...invoice}) => ({record: records.get(id)!, installationNumber, invoice}));
}
