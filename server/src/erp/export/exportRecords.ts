import {DomainError} from '@trajin/domain';
import {Op} from 'sequelize';
import type {ErpExportRow} from '../../database/models/erpModels.ts';
import {addSeconds, MINUTE_SECONDS} from '../../time.ts';
import {getRecordFailure, isResponseLost} from '../connectors/errors.ts';
import type {RunScope} from '../context.ts';
import {saveRecordErrors} from '../recordErrors.ts';
import {prepareExport} from './exporters.ts';

const BATCH_SIZE = 100;

/** Lets the ERP finish an unanswered request. A search before it commits would miss the record and create it twice. */
const LOST_RESPONSE_DELAY_SECONDS = 5 * MINUTE_SECONDS;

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

async function exportRecord(run: RunScope, {entity, recordId, retryAt}: ErpExportRow): Promise<void> {
  const {database, clock, companyId} = run;
  const where = {companyId, entity, recordId};
  const {label, sendRecord} = await prepareExport(run, entity, recordId);
  if (retryAt !== null && retryAt > clock.getCurrentTime()) {
    throw new DomainError('erpExportUnconfirmed', `Record ${recordId} must wait until ${retryAt.toISOString()}`, {
      label,
    });
  }
  const getRetryTime = (): Date => addSeconds(clock.getCurrentTime(), LOST_RESPONSE_DELAY_SECONDS);
  // Stored first, so that the delay also applies if this process crashes during the request.
  await database.erpExports.update({retryAt: getRetryTime()}, {where});
  const failure = await sendRecord().then(
    () => null,
    async error => {
      await database.erpExports.update({retryAt: isResponseLost(error) ? getRetryTime() : null}, {where});
      return getRecordFailure(error);
    },
  );
  const errorKey = {direction: 'export', entity, recordKey: recordId} as const;

  await database.sequelize.transaction(async transaction => {
    if (failure) {
      const status = failure.code === 'erpDependencyMissing' ? 'blocked' : 'failed';
      await database.erpExports.update({status}, {where, transaction});
      await saveRecordErrors({...run, transaction}, [{...errorKey, ...failure, label}]);
    } else {
      await database.erpExports.update({status: 'exported', retryAt: null}, {where, transaction});
      await database.erpErrors.destroy({where: {companyId, ...errorKey}, transaction});
      run.counts.exportedCount++;
    }
  });
}
