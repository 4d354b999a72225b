import {splitIntoChunks, type ErpImportedEntity} from '@trajin/domain';
import {runCompanyTransaction, type WriteScope} from '../../database/companyScope.ts';
import type {RecordProblem} from '../connectors/connector.ts';
import {getRecordFailure} from '../connectors/errors.ts';
import type {RunScope} from '../context.ts';
import {saveRecordErrors} from '../recordErrors.ts';

const ROWS_PER_TRANSACTION = 1000;

/** The key of an error that concerns a whole read instead of one record. */
const WHOLE_READ_KEY = '*';

export interface ImportResult {
  problems: RecordProblem[];
  /** After an incremental read, the records whose earlier errors no longer hold. Omitted, none holds. */
  readExternalIds?: string[];
}

/** Runs one import and replaces the errors of `entity` with its problems. Returns false if the read failed. */
export async function runImportStep(
  run: RunScope,
  entity: ErpImportedEntity,
  importRows: () => Promise<ImportResult>,
): Promise<boolean> {
  try {
    await saveProblems(run, entity, await importRows());
    return true;
  } catch (error) {
    await saveProblems(run, entity, {
      problems: [{...getRecordFailure(error), externalId: WHOLE_READ_KEY, label: ''}],
      readExternalIds: [],
    });
    return false;
  }
}

function saveProblems(
  run: RunScope,
  entity: ErpImportedEntity,
  {problems, readExternalIds}: ImportResult,
): Promise<void> {
  const {database, companyId} = run;
  const keyCondition = readExternalIds ? {recordKey: [WHOLE_READ_KEY, ...readExternalIds]} : {};
  return database.sequelize.transaction(async transaction => {
    await database.erpErrors.destroy({where: {companyId, direction: 'import', entity, ...keyCondition}, transaction});
    await saveRecordErrors(
      {...run, transaction},
      problems.map(({externalId, ...problem}) => ({...problem, direction: 'import', entity, recordKey: externalId})),
    );
  });
}

/** Holds the company's version lock for one chunk of `items` at a time, so that sellers' pushes run in between. */
export async function writeInChunks<Item>(
  run: RunScope,
  items: readonly Item[],
  writeChunk: (scope: WriteScope & RunScope, chunk: Item[]) => Promise<number>,
): Promise<void> {
  for (const chunk of splitIntoChunks(items, ROWS_PER_TRANSACTION)) {
    const changedRowCount = await runCompanyTransaction(run, run.companyId, scope =>
      writeChunk({...run, ...scope}, chunk),
    );
    run.counts.importedCount += changedRowCount;
  }
}
