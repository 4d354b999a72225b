import {selectRows, type CompanyScope} from '../../database/companyScope.ts';
import type {Actor} from '../../http/actor.ts';
import type {Cursor, Pass} from './cursor.ts';
import {FIRST_PULL_STEPS, type PullStep} from './steps.ts';
import {selectWireRows, type Selection, type WireRow} from './wireRows.ts';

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
  const selections = steps.flatMap(step => listSelections(context.cursor, pass, step));
  const rows = steps.length > 0 ? await selectWireRows(context.scope, selections, getParameters(context, pass)) : [];
  const rowsByParentId = Map.groupBy(rows, row => row.parentId);
  const listGroups = ({table}: PullStep): RowGroup[] =>
    (rowsByParentId.get(null) ?? [])
      .filter(row => row.table === table)
      .map(row => (table === 'documentStates' ? [row, ...(rowsByParentId.get(row.id) ?? [])] : [row]));
  return new Map(steps.map(step => [step, listGroups(step)]));
}

/** A state travels with its document and records if the device may lack them: they are new, or older than its history. */
function listSelections(cursor: Cursor, pass: Pass, step: PullStep): Selection[] {
  const {table, chunkSize} = step;
  const clauses = `${buildClauses(cursor, pass, step)} LIMIT ${chunkSize}`;
  if (table !== 'documentStates') {
    return [{table, clauses}];
  }
  const isAttached = `id = ${matchAnyId('document_states', clauses)} AND (version > $sinceVersion OR date < $historyStartDate)`;
  return [
    {table, clauses},
    {table: 'documents', clauses: isAttached, parentIdColumn: 'id'},
    {
      table: 'invoiceRecords',
      clauses: `invoice_id = ${matchAnyId('documents', isAttached)}`,
      parentIdColumn: 'invoice_id',
    },
  ];
}

/** With an array in place of a join, PostgreSQL looks each ID up in an index. */
function matchAnyId(tableName: string, clauses: string): string {
  return `ANY(ARRAY(SELECT id FROM ${tableName} AS source WHERE company_id = $companyId AND ${clauses}))`;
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
