import {RESPONSE_CODES, type Environment} from '@trajin/domain';
import {selectRows, type CompanyScope, type WriteScope} from '../../database/companyScope.ts';
import {findRows, saveRows} from '../../database/syncedRows.ts';

const UNSENDABLE_RECORDS_SQL = `
  SELECT * FROM (
    SELECT id, CASE
      WHEN $environment = 'production' AND 'test' = (
        SELECT environment FROM documents WHERE company_id = $companyId AND id = record.invoice_id
      ) THEN '${RESPONSE_CODES.testInvoice}'
      WHEN kind <> 'registration' AND '${RESPONSE_CODES.duplicate}' IN (
        SELECT response_code FROM invoice_records
        WHERE company_id = $companyId AND invoice_id = record.invoice_id AND kind = 'registration'
      ) THEN '${RESPONSE_CODES.duplicate}'
      WHEN kind = 'amendment' AND EXISTS (
        SELECT FROM invoice_records WHERE company_id = $companyId AND invoice_id = record.invoice_id
          AND kind = 'cancellation' AND installation_id <> record.installation_id
      ) THEN '${RESPONSE_CODES.alreadyCancelled}'
    END AS code
    FROM invoice_records record WHERE company_id = $companyId AND submit_status = 'pending'
  ) pending WHERE code IS NOT NULL`;

/**
 * Returns a response code for the ID of each pending record that must never be sent:
 * - on a production server, any record of a test invoice;
 * - a correction of a repeated number, which would overwrite or cancel the other invoice that AEAT holds;
 * - an amendment that crossed with another device's cancellation, which would reactivate the invoice.
 */
export async function findUnsendableRecords(
  scope: CompanyScope,
  environment: Environment,
): Promise<Map<string, string>> {
  const rows = await selectRows<{id: string; code: string}>(scope, UNSENDABLE_RECORDS_SQL, {environment});
  return new Map(rows.map(row => [row.id, row.code]));
}

export async function rejectUnsendableRecords(scope: WriteScope, environment: Environment): Promise<void> {
  const codesById = await findUnsendableRecords(scope, environment);
  const records = await findRows(scope, 'invoiceRecords', {id: [...codesById.keys()]});
  await saveRows(
    scope,
    'invoiceRecords',
    records.map(record => ({...record, submitStatus: 'rejected', responseCode: codesById.get(record.id)!})),
  );
}
