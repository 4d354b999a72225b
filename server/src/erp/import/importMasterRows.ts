import {deriveId, indexById, MASTER_ROW_SCHEMAS, splitIntoChunks, type SyncedRows} from '@trajin/domain';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {isDeepStrictEqual} from 'node:util';
import type {ErpLink} from '../../database/models/erpModels.ts';
import {findRows, saveRows} from '../../database/syncedRows.ts';
import type {ErpRead} from '../connectors/connector.ts';
import type {RunScope} from '../context.ts';
import {findLinks, saveLinks} from '../links.ts';
import {writeInChunks, type ImportResult} from './importStep.ts';
import {validateValues, type Values} from './validateValues.ts';

const ROWS_PER_TICK = 2000;

type ImportedTable = 'priceLists' | 'customers' | 'products';
type ImportedRow = SyncedRows[ImportedTable] & Values;
type ErpValues = Values & {externalId: string; name: string};

interface MasterImport {
  table: ImportedTable;
  read: ErpRead<ErpValues>;
  /** For the fields of a new row that the ERP does not have. */
  defaults: Values;
  /** Devices may edit these, so they follow the ERP only when its value changes. */
  editableFields: string[];
  /** Each is a set of fields that identifies a row which Trajín had before the link. They are tried in order. */
  naturalKeys: string[][];
  /** Rows that stay visible even if the ERP no longer lists them. */
  protectedIds?: Set<string>;
}

interface StagedRow {
  id: string;
  values: Values;
  previousValues: Values;
}

/** Compares without a lock first, so that an unchanged catalogue takes no lock and gives devices nothing to pull. */
export async function importMasterRows(run: RunScope, masterImport: MasterImport): Promise<ImportResult> {
  const {table, read} = masterImport;
  const problems = [...read.problems];
  const valuesByExternalId = new Map<string, Values>();
  await visitRows(read.rows, row => {
    const {values, failure} = validateValues(MASTER_ROW_SCHEMAS[table].entries, {deleted: false, ...row});
    if (values) {
      valuesByExternalId.set(row.externalId, values);
    }
    if (failure) {
      problems.push({...failure, externalId: row.externalId, label: row.name || row.externalId});
    }
  });

  const storedRows = indexById<ImportedRow>(await findRows(run, table));
  const stagedRows = stageRows(
    run,
    masterImport,
    valuesByExternalId,
    storedRows,
    await findLinks(run, {entity: table}),
  );
  const readExternalIds = [...read.rows, ...read.problems].map(row => row.externalId);
  // A read without one valid row more likely means a wrong mapping or missing rights than an emptied ERP.
  const deletions = read.isComplete && stagedRows.length > 0 ? stageDeletions(storedRows, stagedRows, problems) : [];

  const changesRow = (row: StagedRow): boolean => mergeRow(masterImport, row, storedRows.get(row.id)) !== null;
  const changedRows: StagedRow[] = [];
  await visitRows(stagedRows, row => {
    if (changesRow(row) || !isDeepStrictEqual(row.values, row.previousValues)) {
      changedRows.push(row);
    }
  });
  await saveStagedRows(run, masterImport, [...changedRows, ...deletions.filter(changesRow)]);
  return read.isComplete ? {problems} : {problems, readExternalIds};
}

/** Yields between chunks, so that a large catalogue does not delay the requests of other companies. */
async function visitRows<Row>(rows: readonly Row[], visitRow: (row: Row) => void): Promise<void> {
  for (const chunk of splitIntoChunks(rows, ROWS_PER_TICK)) {
    chunk.forEach(visitRow);
    await yieldToEventLoop();
  }
}

function stageRows(
  {erpId}: RunScope,
  {table, naturalKeys}: MasterImport,
  valuesByExternalId: Map<string, Values>,
  storedRows: Map<string, ImportedRow>,
  links: ErpLink[],
): StagedRow[] {
  const idsByExternalId = new Map(links.map(link => [link.externalId, link.recordId]));
  for (const fields of naturalKeys) {
    matchUnlinkedRows(fields, valuesByExternalId, storedRows, idsByExternalId);
  }
  const previousValuesById = new Map(links.map(link => [link.recordId, link.importedValues]));
  return [...valuesByExternalId].map(([externalId, values]) => {
    // A derived ID comes out the same if a server restored from a backup imports the row again.
    const id = idsByExternalId.get(externalId) ?? deriveId(erpId, table, externalId);
    return {id, values, previousValues: previousValuesById.get(id) ?? {}};
  });
}

/** Adds to `idsByExternalId` the unlinked rows of both sides that agree in `fields`. */
function matchUnlinkedRows(
  fields: string[],
  valuesByExternalId: Map<string, Values>,
  storedRows: Map<string, ImportedRow>,
  idsByExternalId: Map<string, string>,
): void {
  const getKey = (row: Values): string =>
    fields
      .map(field => row[field])
      .join('\n')
      .toLowerCase();
  const linkedIds = new Set(idsByExternalId.values());
  const candidates = [...storedRows.values()].filter(
    row => !linkedIds.has(row.id) && !row.deleted && fields.every(field => row[field] !== null),
  );
  const candidatesByKey = Map.groupBy(candidates, getKey);
  for (const [externalId, values] of valuesByExternalId) {
    const match = idsByExternalId.has(externalId) ? undefined : candidatesByKey.get(getKey(values))?.shift();
    if (match) {
      idsByExternalId.set(externalId, match.id);
    }
  }
}

/** A row with a problem still exists in the ERP, and a row without `externalId` never came from it. */
function stageDeletions(
  storedRows: Map<string, ImportedRow>,
  stagedRows: StagedRow[],
  problems: {externalId: string}[],
): StagedRow[] {
  const stagedIds = new Set(stagedRows.map(row => row.id));
  const problemExternalIds = new Set(problems.map(problem => problem.externalId));
  return [...storedRows.values()]
    .filter(({id, externalId}) => externalId !== null && !stagedIds.has(id) && !problemExternalIds.has(externalId))
    .map(({id}) => ({id, values: {deleted: true}, previousValues: {}}));
}

/** Returns null if `storedRow` stays as it is. */
function mergeRow(
  {defaults, editableFields, protectedIds}: MasterImport,
  {id, values, previousValues}: StagedRow,
  storedRow: ImportedRow | undefined,
): Values | null {
  if (!storedRow) {
    return {...defaults, ...values, id};
  }
  const keepsStoredValue = (field: string, value: unknown): boolean =>
    value === storedRow[field] ||
    (editableFields.includes(field) && value === (previousValues[field] ?? null)) ||
    (field === 'deleted' && value === true && protectedIds?.has(id) === true);
  const changes = Object.entries(values).filter(([field, value]) => !keepsStoredValue(field, value));
  return changes.length > 0 ? {...storedRow, ...Object.fromEntries(changes)} : null;
}

/** Merges again under the lock, because a device may have edited a row since it was compared. */
function saveStagedRows(run: RunScope, masterImport: MasterImport, stagedRows: StagedRow[]): Promise<void> {
  const {table} = masterImport;
  return writeInChunks(run, stagedRows, async (scope, chunk) => {
    const storedRows = indexById<ImportedRow>(await findRows(scope, table, {id: chunk.map(row => row.id)}));
    const rows = chunk.map(row => mergeRow(masterImport, row, storedRows.get(row.id))).filter(row => row !== null);
    const links = chunk
      .filter(({values}) => values.externalId)
      .map(({id, values}) => ({
        entity: table,
        recordId: id,
        externalId: String(values.externalId),
        importedValues: values,
      }));
    await saveRows(
      scope,
      table,
      rows.map(row => ({...row, updatedAt: scope.now.toISOString()}) as ImportedRow),
    );
    await saveLinks(scope, links);
    return rows.length;
  });
}
