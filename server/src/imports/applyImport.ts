import {DomainError, isImportRunning, type ImportOptions} from '@trajin/domain';
import {Op, type Transaction} from 'sequelize';
import {runCompanyTransaction} from '../database/companyScope.ts';
import type {ServerContext} from '../dependencies.ts';
import type {ImportRow} from '../database/models/importModels.ts';
import {parseFileInSubprocess} from './parsing/parseFileInSubprocess.ts';
import {isPlanStale, planImport} from './planning/planImport.ts';
import {savePlan} from './savePlan.ts';

export type ImportKey = Pick<ImportRow, 'companyId' | 'id'>;

export interface ApplyJob extends ImportKey {
  options: ImportOptions;
}

/** Applies a queued import and records the outcome on its row. */
export async function runApplyJob(context: ServerContext, {companyId, id, options}: ApplyJob): Promise<void> {
  const importRow = await context.database.imports.findOne({where: {companyId, id}, raw: true});
  if (!importRow?.content || !isImportRunning(importRow)) {
    return;
  }
  try {
    await applyImport(context, importRow, importRow.content, options);
  } catch (error) {
    const isExpected = error instanceof DomainError;
    if (!isExpected) {
      context.logger.error({err: error, companyId, importId: id}, 'Import failed');
    }
    await updateImport(context, importRow, {
      status: 'failed',
      errorCode: isExpected ? error.code : 'serverError',
      content: null,
    });
  }
}

async function applyImport(
  context: ServerContext,
  importRow: ImportRow,
  content: Buffer,
  options: ImportOptions,
): Promise<void> {
  const {database, clock} = context;
  const {companyId, kind} = importRow;
  const file = await parseFileInSubprocess({kind, content, options});
  await updateImport(context, importRow, {status: 'checking', rowCount: file.rows.length, checkedRowCount: 0});

  const {version: plannedVersion} = await database.companyVersions.findByPk(companyId, {rejectOnEmpty: true});
  const stagedPlan = await planImport({database, companyId, now: clock.getCurrentTime()}, kind, file, checkedRowCount =>
    updateImport(context, importRow, {checkedRowCount}),
  );
  await updateImport(context, importRow, {status: 'saving'});

  // No progress is written under the lock: pushes that wait for it can hold every other pooled connection.
  await runCompanyTransaction(context, companyId, async scope => {
    const plan = (await isPlanStale(scope, kind, plannedVersion)) ? await planImport(scope, kind, file) : stagedPlan;
    if (!plan.isApplicable()) {
      const problemCount = plan.errors.length + plan.missingFields.size;
      throw new DomainError('importHasErrors', `import ${importRow.id} must have no errors, got ${problemCount}`);
    }
    await savePlan(scope, plan, importRow);
    await updateImport(context, importRow, {status: 'applied', counts: plan.counts, content: null}, scope.transaction);
  });
}

/** Leaves an applied import as it is, in case pg-boss has handed the job to a second process. */
async function updateImport(
  {database}: ServerContext,
  {companyId, id}: ImportKey,
  changes: Partial<ImportRow>,
  transaction?: Transaction,
): Promise<void> {
  await database.imports.update(changes, {where: {companyId, id, status: {[Op.ne]: 'applied'}}, transaction});
}

/** Ends an import whose process stopped on every attempt. */
export function failInterruptedImport(context: ServerContext, key: ImportKey): Promise<void> {
  return updateImport(context, key, {status: 'failed', errorCode: 'serverError', content: null});
}
