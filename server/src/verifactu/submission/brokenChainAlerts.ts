import {createAlert, isLinkedTo, listDistinct, type InvoiceRecord} from '@trajin/domain';
import type {WriteScope} from '../../database/companyScope.ts';
import {findRows, saveRows} from '../../database/syncedRows.ts';

/** Alerts the admin of each record that does not link to its predecessor. AEAT does not check, and still gets the record. */
export async function raiseBrokenChainAlerts(scope: WriteScope, newRecords: readonly InvoiceRecord[]): Promise<void> {
  // Most records of a batch link to another of its records, which need not be read back.
  const linkedRecords = newRecords.filter(record => record.chainIndex > 1 && !linksToOneOf(record, newRecords));
  const candidates = await findRows(scope, 'invoiceRecords', {
    installationId: listDistinct(linkedRecords.map(record => record.installationId)),
    chainIndex: linkedRecords.map(record => record.chainIndex - 1),
  });
  const alerts = linkedRecords
    .filter(record => !linksToOneOf(record, candidates))
    .map(record =>
      createAlert('brokenChain', record.id, {invoiceId: record.invoiceId, number: record.invoiceNumber}, scope.now),
    );
  await saveRows(scope, 'alerts', alerts);
}

function linksToOneOf(record: InvoiceRecord, candidates: readonly InvoiceRecord[]): boolean {
  return candidates.some(candidate => isPredecessor(candidate, record) && isLinkedTo(record, candidate));
}

function isPredecessor(candidate: InvoiceRecord, record: InvoiceRecord): boolean {
  return (
    candidate.chainIndex === record.chainIndex - 1 &&
    candidate.installationId === record.installationId &&
    candidate.issuerTaxId === record.issuerTaxId
  );
}
