// An ERP can round a rectification differently, and then credits its invoice a cent more or less than Trajín does.
// The rectification's link holds that excess credit, so that it is not imported as a payment.
import {isRectifyingInvoice, subtractAmounts, type SalesDocument} from '@trajin/domain';
import {selectRows} from '../database/companyScope.ts';
import type {ErpLink} from '../database/models/erpModels.ts';
import type {LinkScope} from './context.ts';

const EXCESS_CREDITS_SQL = `
  SELECT imported_values ->> 'rectifiedInvoiceId' AS "invoiceId",
    sum((imported_values ->> 'excessCredit')::numeric) AS amount
  FROM erp_links link JOIN document_states state ON (state.company_id, state.id) = (link.company_id, link.record_id)
  WHERE link.company_id = $companyId AND link.erp_id = $erpId AND link.entity = 'invoices'
    AND imported_values ->> 'excessCredit' IS NOT NULL AND state.status <> 'cancelled'
  GROUP BY 1`;

/** Returns the `importedValues` for the link of an exported document. */
export function createExcessCreditValues(
  document: SalesDocument,
  erpGrossTotal: string | null,
): ErpLink['importedValues'] {
  if (!isRectifyingInvoice(document) || erpGrossTotal === null || erpGrossTotal === document.grossTotal) {
    return {};
  }
  return {
    rectifiedInvoiceId: document.sources[0].id,
    excessCredit: subtractAmounts(document.grossTotal, erpGrossTotal),
  };
}

/** Returns the excess credit by ID of the rectified invoice. It is negative where the ERP credits less. */
export async function findExcessCredits(scope: LinkScope): Promise<Map<string, string>> {
  const rows = await selectRows<{invoiceId: string; amount: string}>(scope, EXCESS_CREDITS_SQL, {erpId: scope.erpId});
  return new Map(rows.map(({invoiceId, amount}) => [invoiceId, amount]));
}
