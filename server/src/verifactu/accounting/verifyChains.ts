import {
  computeRecordHash,
  isLinkedTo,
  type IntegrityBreak,
  type IntegrityReport,
  type InvoiceRecord,
} from '@trajin/domain';
import {selectRows, type CompanyScope} from '../../database/companyScope.ts';

const INDEXES_PER_PAGE = 1000;

interface Chain {
  installationId: string;
  issuerTaxId: string;
  subSeries: string;
  deviceName: string;
  recordCount: number;
}

type ChainRecord = Pick<
  InvoiceRecord,
  | 'invoiceId'
  | 'kind'
  | 'chainIndex'
  | 'issuerTaxId'
  | 'invoiceNumber'
  | 'issueDate'
  | 'invoiceType'
  | 'taxTotal'
  | 'grossTotal'
  | 'previousInvoice'
  | 'prevHash'
  | 'hash'
  | 'generatedAt'
> & {matchesInvoice: boolean | null};

const CHAINS_SQL = `
  SELECT installation.id AS "installationId", chain.issuer_tax_id AS "issuerTaxId", installation.sub_series AS "subSeries",
    installation.device_name AS "deviceName", chain.record_count AS "recordCount"
  FROM (
    SELECT installation_id, issuer_tax_id, count(*)::integer AS record_count
    FROM invoice_records WHERE company_id = $companyId GROUP BY installation_id, issuer_tax_id
  ) chain
  JOIN installations installation ON (installation.company_id, installation.id) = ($companyId, chain.installation_id)
  ORDER BY installation.number, chain.issuer_tax_id`;

// A page is a range of indexes, so that it never splits the records of a fork.
const PAGE_SQL = `
  SELECT invoice_id AS "invoiceId", kind, chain_index AS "chainIndex", issuer_tax_id AS "issuerTaxId",
    invoice_number AS "invoiceNumber", issue_date AS "issueDate", invoice_type AS "invoiceType", tax_total AS "taxTotal",
    gross_total AS "grossTotal", previous_invoice AS "previousInvoice", prev_hash AS "prevHash", hash,
    generated_at AS "generatedAt",
    (SELECT (invoice.number, invoice.date, invoice.vat_total + invoice.surcharge_total, invoice.gross_total)
       = (record.invoice_number, record.issue_date, record.tax_total, record.gross_total)
     FROM documents invoice WHERE (invoice.company_id, invoice.id) = ($companyId, record.invoice_id)) AS "matchesInvoice"
  FROM invoice_records record
  WHERE company_id = $companyId AND installation_id = $installationId AND issuer_tax_id = $issuerTaxId
    AND chain_index > $afterIndex AND chain_index < ${INDEXES_PER_PAGE} + (
      SELECT min(chain_index)::bigint FROM invoice_records
      WHERE company_id = $companyId AND installation_id = $installationId AND issuer_tax_id = $issuerTaxId
        AND chain_index > $afterIndex
    )
  ORDER BY chain_index, id`;

/** Recomputes every hash and follows every link, one page in memory at a time. */
export async function verifyChains(
  scope: CompanyScope,
  maxBreakCount: number,
): Promise<Pick<IntegrityReport, 'chains' | 'breaks'>> {
  const chains: IntegrityReport['chains'] = [];
  const breaks: IntegrityBreak[] = [];
  for (const {installationId, ...chain} of await selectRows<Chain>(scope, CHAINS_SQL)) {
    let breakCount = 0;
    for await (const chainBreak of findChainBreaks(scope, installationId, chain.issuerTaxId)) {
      breakCount += 1;
      if (breaks.length < maxBreakCount) {
        breaks.push(chainBreak);
      }
    }
    chains.push({...chain, breakCount});
  }
  return {chains, breaks};
}

async function* findChainBreaks(
  scope: CompanyScope,
  installationId: string,
  issuerTaxId: string,
): AsyncGenerator<IntegrityBreak> {
  let previousRecords: ChainRecord[] = [];
  let page: ChainRecord[];
  do {
    const afterIndex = previousRecords[0]?.chainIndex ?? -1;
    page = await selectRows<ChainRecord>(scope, PAGE_SQL, {installationId, issuerTaxId, afterIndex});
    for (const records of Map.groupBy(page, record => record.chainIndex).values()) {
      for (const record of records) {
        const kind = record === records[0] ? findBreakKind(record, previousRecords) : 'forkedChain';
        if (kind) {
          yield {kind, documentId: record.invoiceId, number: record.invoiceNumber};
        }
      }
      previousRecords = records;
    }
  } while (page.length > 0);
}

/** `previousRecords` have the nearest lower index. There are several only after a fork. */
function findBreakKind(record: ChainRecord, previousRecords: ChainRecord[]): IntegrityBreak['kind'] | null {
  if (!record.matchesInvoice || computeRecordHash(record) !== record.hash) {
    return 'alteredRecord';
  }
  if (record.chainIndex !== (previousRecords[0]?.chainIndex ?? 0) + 1) {
    return 'missingRecord';
  }
  const isLinked =
    record.chainIndex === 1 ? record.prevHash === null : previousRecords.some(previous => isLinkedTo(record, previous));
  return isLinked ? null : 'brokenLink';
}
