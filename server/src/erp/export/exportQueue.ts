import {
  getCancellationEffects,
  getDocumentEffects,
  getPaymentEffects,
  indexById,
  type ErpExportedEntity,
  type StockMove,
} from '@trajin/domain';
import type {CompanyScope} from '../../database/companyScope.ts';
import type {ErpExportRow} from '../../database/models/erpModels.ts';
import {findRows} from '../../database/syncedRows.ts';
import type {ChangedRows} from '../../sync/workingSet.ts';

const UNFINISHED_STATUSES: ErpExportRow['status'][] = ['pending', 'blocked', 'failed'];

// Editing a customer that the ERP refused queues it again.
const ENQUEUE_SQL = `
  INSERT INTO erp_exports AS stored (company_id, entity, record_id, status)
  SELECT $1, entity, record_id, 'pending' FROM unnest($2::text[], $3::uuid[]) AS input (entity, record_id)
  ON CONFLICT (company_id, entity, record_id) DO UPDATE SET status = 'pending' WHERE stored.status = 'failed'`;

type ExportKey = Pick<ErpExportRow, 'entity' | 'recordId'>;

/** Returns what a push has to send to the ERP: new customers, then transactions in the order in which they happened. */
export function listExportKeys({
  customers = [],
  documents = [],
  payments = [],
  cancellations = [],
}: ChangedRows): ExportKey[] {
  const newCustomers = customers.filter(customer => customer.externalId === null && !customer.deleted);
  const keys: (ExportKey & {at: string})[] = [
    ...newCustomers.map(({id}) => ({entity: 'customers' as const, recordId: id, at: ''})),
    ...documents.map(({id, confirmedAt}) => ({entity: 'documents' as const, recordId: id, at: confirmedAt})),
    ...payments.map(({id, at}) => ({entity: 'payments' as const, recordId: id, at})),
    ...cancellations.map(({id, at}) => ({entity: 'cancellations' as const, recordId: id, at})),
  ];
  return keys.sort((left, right) => left.at.localeCompare(right.at));
}

export async function enqueueExports(
  {database, companyId, transaction}: CompanyScope,
  keys: ExportKey[],
): Promise<void> {
  await database.sequelize.query(ENQUEUE_SQL, {
    transaction,
    bind: [companyId, keys.map(key => key.entity), keys.map(key => key.recordId)],
  });
}

export async function hasUnfinishedExport({database, companyId}: CompanyScope, recordIds: string[]): Promise<boolean> {
  return (await database.erpExports.count({where: {companyId, recordId: recordIds, status: UNFINISHED_STATUSES}})) > 0;
}

export async function isExportDismissed({database, companyId}: CompanyScope, key: ExportKey): Promise<boolean> {
  return (await database.erpExports.count({where: {companyId, ...key, status: 'dismissed'}})) > 0;
}

/** Returns what Trajín has posted and the ERP has not: the stock moves, and the documents whose state differs. */
export async function findUnexportedEffects(
  scope: CompanyScope,
): Promise<{stockMoves: StockMove[]; documentIds: Set<string>}> {
  const {database, companyId, transaction} = scope;
  const exports = await database.erpExports.findAll({
    where: {companyId, status: UNFINISHED_STATUSES},
    raw: true,
    transaction,
  });
  const listIds = (entity: ErpExportedEntity): string[] =>
    exports.filter(row => row.entity === entity).map(row => row.recordId);

  const documents = await findRows(scope, 'documents', {id: listIds('documents')});
  const payments = await findRows(scope, 'payments', {id: listIds('payments')});
  const cancellations = await findRows(scope, 'cancellations', {id: listIds('cancellations')});
  const cancelledDocuments = indexById(
    await findRows(scope, 'documents', {id: cancellations.map(({documentId}) => documentId)}),
  );
  const effects = [
    ...documents.map(getDocumentEffects),
    ...payments.map(getPaymentEffects),
    ...cancellations.map(cancellation =>
      getCancellationEffects(cancellation, cancelledDocuments.get(cancellation.documentId)!),
    ),
  ];
  const affectedIds = effects.flatMap(({documentEffects}) => documentEffects.map(effect => effect.documentId));
  return {
    stockMoves: effects.flatMap(({stockMoves}) => stockMoves),
    documentIds: new Set([...listIds('documents'), ...affectedIds]),
  };
}
