import {groupByKey} from '@trajin/domain';
import {selectRows, type CompanyScope} from '../../database/companyScope.ts';
import type {Actor} from '../../http/actor.ts';
import type {Cursor, Pass} from './cursor.ts';
import {FIRST_PULL_STEPS, type PullStep} from './steps.ts';
import {selectWireRows, type WireRow} from './wireRows.ts';

export interface PassContext {
  scope: CompanyScope;
  actor: Actor;
  cursor: Cursor;
  /** The highest version of the company's rows, by SQL table name. */
  tableVersions: Record<string, number>;
}

/** A row of the step's table, followed by the rows that must arrive in the same page. */
export type RowGroup = [WireRow, ...WireRow[]];

function getParameters({actor, cursor}: PassContext, pass: Pass): Record<string, unknown> {
  return {
    userId: actor.userId,
    isAdmin: actor.role === 'admin',
    sinceVersion: cursor.version,
    restrictedVersion: cursor.restrictedVersion,
    targetVersion: pass.targetVersion,
    historyStartDate: pass.historyStartDate,
    lastVersion: pass.lastRow?.version,
    lastId: pass.lastRow?.id,
  };
}

function joinConditions(conditions: (string | null | undefined)[]): string {
  return conditions.map(condition => `(${condition ?? 'true'})`).join(' AND ');
}

/** A first pull reads in key order, in which SQLite inserts fastest. Later pulls read in version order. */
function buildClauses(cursor: Cursor, {lastRow}: Pass, step: PullStep): string {
  if (cursor.version === 0) {
    return `${joinConditions([step.audienceCondition, step.firstPullCondition, lastRow && 'id > $lastId'])} ORDER BY source.id`;
  }
  const sinceParameter = step.audienceCondition ? '$restrictedVersion' : '$sinceVersion';
  const position = lastRow ? '(version, id) > ($lastVersion, $lastId)' : `version > ${sinceParameter}`;
  return `${joinConditions([step.audienceCondition, position])} ORDER BY version, source.id`;
}

/** Reads the chunk that follows `pass.lastRow` for each of `steps`, whose tables must differ, with one query. */
export async function readChunks(
  context: PassContext,
  pass: Pass,
  steps: PullStep[],
): Promise<Map<PullStep, RowGroup[]>> {
  const parameters = getParameters(context, pass);
  const clauses = steps.map(step => [
    step.table,
    `${buildClauses(context.cursor, pass, step)} LIMIT ${step.chunkSize}`,
  ]);
  const rows = steps.length > 0 ? await selectWireRows(context.scope, Object.fromEntries(clauses), parameters) : [];
  const chunks = new Map<PullStep, RowGroup[]>();
  for (const step of steps) {
    const stepRows = rows.filter(row => row.table === step.table);
    const hasAttachments = step.table === 'documentStates' && stepRows.length > 0;
    chunks.set(
      step,
      hasAttachments ? await attachDocuments(context, stepRows, parameters) : stepRows.map(row => [row]),
    );
  }
  return chunks;
}

/** A state travels with its document and records if the device may lack them: they are new, or older than its history. */
async function attachDocuments(
  {scope}: PassContext,
  states: WireRow[],
  parameters: Record<string, unknown>,
): Promise<RowGroup[]> {
  const isAttached = 'id = ANY($ids) AND (version > $sinceVersion OR date < $historyStartDate)';
  const rows = await selectWireRows(
    scope,
    {
      documents: isAttached,
      invoiceRecords: `invoice_id = ANY(ARRAY(SELECT id FROM documents WHERE company_id = $companyId AND ${isAttached}))`,
    },
    {...parameters, ids: states.map(state => state.id)},
  );
  const attachments = groupByKey(rows, row => row.invoiceId ?? row.id);
  return states.map(state => [state, ...(attachments.get(state.id) ?? [])]);
}

/** False if the step's table has no row past the cursor. A table that get_table_versions omits is always read. */
export function hasChanges({scope, cursor, tableVersions}: PassContext, step: PullStep): boolean {
  const tableVersion = tableVersions[scope.database.syncedModels[step.table].tableName] ?? Infinity;
  return tableVersion > (step.audienceCondition ? cursor.restrictedVersion : cursor.version);
}

export async function countFirstPullRows(context: PassContext, pass: Pass): Promise<number> {
  const counts = FIRST_PULL_STEPS.map(step => {
    const {tableName} = context.scope.database.syncedModels[step.table];
    return `(SELECT count(*) FROM ${tableName} WHERE company_id = $companyId AND ${joinConditions([step.audienceCondition, step.firstPullCondition])})`;
  });
  const [{rowCount}] = await selectRows<{rowCount: number}>(
    context.scope,
    `SELECT (${counts.join(' + ')})::integer AS "rowCount"`,
    getParameters(context, pass),
  );
  return rowCount;
}
