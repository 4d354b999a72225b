import type {ErpStatus} from '@trajin/domain';
import type {ErpContext} from './context.ts';

const MAX_LISTED_ERRORS = 100;

export async function getErpStatus({database}: ErpContext, companyId: string): Promise<ErpStatus> {
  const connection = await database.erpConnections.findByPk(companyId, {raw: true});
  const pendingExportCount = await database.erpExports.count({where: {companyId, status: 'pending'}});
  const {count: errorCount, rows: errors} = await database.erpErrors.findAndCountAll({
    where: {companyId},
    attributes: {exclude: ['companyId', 'recordKey']},
    order: ['direction', 'entity', 'label', 'id'],
    limit: MAX_LISTED_ERRORS,
    raw: true,
  });
  const isExporting = pendingExportCount > 0 && !connection?.lastRun?.failure;
  return {
    settings: connection?.settings ?? null,
    isRunning: connection !== null && (connection.requestId !== null || isExporting),
    lastRun: connection?.lastRun ?? null,
    pendingExportCount,
    errorCount,
    errors,
  };
}
