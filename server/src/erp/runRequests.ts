import {createId, DomainError} from '@trajin/domain';
import {Op} from 'sequelize';
import type {ErpErrorRow, ErpExportRow} from '../database/models/erpModels.ts';
import type {ErpContext} from './context.ts';
import {queueErpSync} from './jobs.ts';

/** Requests a run that retries every failed export and reads everything. */
export async function requestRun({database, jobs}: ErpContext, companyId: string): Promise<void> {
  // The ERP may hold such a record without its reference, so only that record's own Retry sends it again.
  const lostRecords = await database.erpErrors.findAll({where: {companyId, code: 'erpReferenceLost'}, raw: true});
  const recordId = {[Op.notIn]: lostRecords.map(error => error.recordKey)};
  await database.erpExports.update({status: 'pending'}, {where: {companyId, status: 'failed', recordId}});
  const [connectionCount] = await database.erpConnections.update({requestId: createId()}, {where: {companyId}});
  if (connectionCount === 0) {
    throw new DomainError('notFound', `companyId ${companyId} has no ERP connection`);
  }
  await queueErpSync(jobs, companyId);
}

export async function retryRecord(context: ErpContext, companyId: string, errorId: string): Promise<void> {
  const error = await getRecordError(context, companyId, errorId);
  if (error.direction === 'import') {
    return requestRun(context, companyId);
  }
  await resolveExportError(context, companyId, error, 'pending');
}

/** Stops exporting a record that the admin has entered in the ERP by hand, and starts the import that links it. */
export async function dismissRecord(context: ErpContext, companyId: string, errorId: string): Promise<void> {
  const error = await getRecordError(context, companyId, errorId);
  if (error.direction === 'import') {
    throw new DomainError('notFound', `errorId ${errorId} is not the error of an export`);
  }
  await context.database.erpConnections.update({nextImportAt: context.clock.getCurrentTime()}, {where: {companyId}});
  await resolveExportError(context, companyId, error, 'dismissed');
}

async function getRecordError({database}: ErpContext, companyId: string, errorId: string): Promise<ErpErrorRow> {
  const error = await database.erpErrors.findOne({where: {companyId, id: errorId}, raw: true});
  if (!error) {
    throw new DomainError('notFound', `errorId ${errorId} does not exist`);
  }
  return error;
}

async function resolveExportError(
  {database, jobs}: ErpContext,
  companyId: string,
  {id, entity, recordKey}: ErpErrorRow,
  status: ErpExportRow['status'],
): Promise<void> {
  await database.sequelize.transaction(async transaction => {
    await database.erpExports.update({status}, {where: {companyId, entity, recordId: recordKey}, transaction});
    await database.erpErrors.destroy({where: {companyId, id}, transaction});
  });
  await queueErpSync(jobs, companyId);
}
