import {Op} from 'sequelize';
import type {ErpExportRow} from '../../database/models/erpModels.ts';
import {getRecordFailure} from '../connectors/errors.ts';
import type {RunScope} from '../context.ts';
import {saveRecordErrors} from '../recordErrors.ts';
import {prepareExport} from './exporters.ts';

const BATCH_SIZE = 100;

/** Exports the queue in order. A refused record is reported and skipped; a connection error stops the run. */
export async function exportRecords(run: RunScope): Promise<void> {
  let batch = await findNextBatch(run, '0');
  while (batch.length > 0) {
    for (const row of batch) {
      await exportRecord(run, row);
    }
    batch = await findNextBatch(run, batch.at(-1)!.position);
  }
}

function findNextBatch({database, companyId}: RunScope, lastPosition: string): Promise<ErpExportRow[]> {
  return database.erpExports.findAll({
    where: {companyId, status: ['pending', 'blocked'], position: {[Op.gt]: lastPosition}},
    order: ['position'],
    limit: BATCH_SIZE,
    raw: true,
  });
}

async function exportRecord(run: RunScope, {entity, recordId}: ErpExportRow): Promise<void> {
  const {database, companyId} = run;
  const {label, sendRecord} = await prepareExport(run, entity, recordId);
  const failure = await sendRecord().then(() => null, getRecordFailure);
  const errorKey = {direction: 'export', entity, recordKey: recordId} as const;

  await database.sequelize.transaction(async transaction => {
    const where = {companyId, entity, recordId};
    if (failure) {
      const status = failure.code === 'erpDependencyMissing' ? 'blocked' : 'failed';
      await database.erpExports.update({status}, {where, transaction});
      await saveRecordErrors({...run, transaction}, [{...errorKey, ...failure, label}]);
    } else {
      await database.erpExports.update({status: 'exported'}, {where, transaction});
      await database.erpErrors.destroy({where: {companyId, ...errorKey}, transaction});
      run.counts.exportedCount++;
    }
  });
}
