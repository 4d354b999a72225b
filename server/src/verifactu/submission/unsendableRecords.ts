import {RESPONSE_CODES} from '@trajin/domain';
import {runCompanyTransaction, selectRows} from '../../database/companyScope.ts';
import {findRows, saveRows} from '../../database/syncedRows.ts';
import type {VerifactuContext} from '../context.ts';

// AEAT holds a repeated number for another invoice, which an amendment would overwrite and a cancellation would cancel.
const UNSENDABLE_RECORDS_SQL = `
  SELECT record.id, installation.environment <> $environment AS "isTestInvoice"
  FROM invoice_records record
  JOIN installations installation ON (installation.company_id, installation.id) = (record.company_id, record.installation_id)
  WHERE record.company_id = $companyId AND record.submit_status = 'pending'
    AND installation.environment = 'test' AND $environment = 'production'
  UNION ALL
  SELECT record.id, invoice.environment <> $environment
  FROM invoice_records record
  JOIN documents invoice ON (invoice.company_id, invoice.id) = (record.company_id, record.invoice_id)
  JOIN invoice_records registration ON (registration.company_id, registration.invoice_id, registration.kind)
    = (record.company_id, record.invoice_id, 'registration')
  WHERE record.company_id = $companyId AND record.submit_status = 'pending' AND record.kind <> 'registration'
    AND (invoice.environment = 'test' AND $environment = 'production'
      OR invoice.environment = $environment AND registration.response_code = $duplicateCode)`;

/** Rejects, without sending them, records of test invoices on a production server and corrections of a repeated number. */
export async function rejectUnsendableRecords(context: VerifactuContext, companyId: string): Promise<void> {
  const {database, environment} = context;
  const rows = await selectRows<{id: string; isTestInvoice: boolean}>({database, companyId}, UNSENDABLE_RECORDS_SQL, {
    environment,
    duplicateCode: RESPONSE_CODES.duplicate,
  });
  if (rows.length === 0) {
    return;
  }
  const codesById = new Map(
    rows.map(row => [row.id, row.isTestInvoice ? RESPONSE_CODES.testInvoice : RESPONSE_CODES.duplicate]),
  );
  await runCompanyTransaction(context, companyId, async scope => {
    const records = await findRows(scope, 'invoiceRecords', {id: [...codesById.keys()], submitStatus: 'pending'});
    await saveRows(
      scope,
      'invoiceRecords',
      records.map(record => ({...record, submitStatus: 'rejected', responseCode: codesById.get(record.id)!})),
    );
  });
}
