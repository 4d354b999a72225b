import type {StoredInvoiceRecord} from '@trajin/domain';
import type {WriteScope} from '../../database/companyScope.ts';
import type {RecordOutcome} from '../aeat/submissionResponse.ts';

export type RecordResult = RecordOutcome & Pick<StoredInvoiceRecord, 'id' | 'receiptCode'>;

const SAVE_RESULTS_SQL = `
  UPDATE invoice_records SET version = $version, submit_status = "submitStatus", response_code = "responseCode",
    response_message = "responseMessage", receipt_code = "receiptCode"
  FROM json_to_recordset($results)
    AS result (id uuid, "submitStatus" text, "responseCode" text, "responseMessage" text, "receiptCode" text)
  WHERE company_id = $companyId AND invoice_records.id = result.id`;

/** Sends only the columns that change, because the company's pushes wait meanwhile. */
export async function saveRecordResults(
  {database, companyId, transaction, version}: WriteScope,
  results: RecordResult[],
): Promise<void> {
  await database.sequelize.query(SAVE_RESULTS_SQL, {
    transaction,
    bind: {companyId, version, results: JSON.stringify(results)},
  });
}
