import {addDays, getLocalDate, HISTORY_DAYS, type PullResponse} from '@trajin/domain';
import {selectRows, type CompanyScope} from '../../database/companyScope.ts';
import type {ServerContext} from '../../dependencies.ts';
import type {Actor} from '../../http/actor.ts';
import {assertSameEpoch} from '../epoch.ts';
import {decodeCursor, encodeCursor, type Cursor, type Pass} from './cursor.ts';
import {countFirstPullRows, hasChanges, readChunks, type PassContext, type RowGroup} from './readChunk.ts';
import {CHANGE_STEPS, FIRST_PULL_STEPS, type PullStep} from './steps.ts';
import {serializeRowSets, type WireRow} from './wireRows.ts';

// Even without compression, a 1 Mbit/s link carries this within the device's 15 s timeout.
const MAX_PAGE_CHARACTERS = 1_200_000;
// A page of this size takes no further chunk. A device cannot confirm a sale while it stores a page.
const FULL_PAGE_CHARACTERS = 300_000;
// A new device cannot sell until it holds the master data, and larger pages save it commits.
const FULL_MASTER_PAGE_CHARACTERS = 700_000;

interface SyncPosition extends Pick<PullResponse, 'lastItem'>, Pick<PassContext, 'tableVersions'> {
  epoch: string;
  version: number;
}

interface Page {
  rows: WireRow[];
  /** Where the next page starts; null if the pass has ended. */
  nextPass: Pass | null;
}

type ChunkReader = (pass: Pass, step: PullStep) => Promise<RowGroup[]>;

/** Returns the JSON text of the PullResponse that follows `since`. */
export async function pullChanges(
  {database, clock}: ServerContext,
  actor: Actor,
  since: string | undefined,
): Promise<string> {
  const now = clock.getCurrentTime();
  const scope = {database, companyId: actor.companyId};
  const position = await recordSync(scope, actor, now);
  const cursor = resolveCursor(since, actor, position.epoch);
  const historyStartDate = addDays(getLocalDate(now, 'UTC'), -HISTORY_DAYS);
  const pass = cursor.pass ?? {targetVersion: position.version, historyStartDate, stepIndex: 0, lastRow: null};

  const context = {scope, actor, cursor, tableVersions: position.tableVersions};
  const steps = cursor.version === 0 ? FIRST_PULL_STEPS : CHANGE_STEPS;
  const isUpToDate = cursor.restrictedVersion === position.version;
  const [{rows, nextPass}, totalRowCount] = await Promise.all([
    isUpToDate ? {rows: [], nextPass: null} : readPage(context, pass, steps),
    since === undefined ? countFirstPullRows(context, pass) : null,
  ]);

  const reachedVersions = nextPass ? {} : {version: pass.targetVersion, restrictedVersion: pass.targetVersion};
  // A resumed pass has read some tables before their latest changes, so another pass must follow.
  const isComplete = !nextPass && pass.targetVersion === position.version;
  const envelope: Omit<PullResponse, 'rowSets'> = {
    cursor: encodeCursor({...cursor, ...reachedVersions, pass: nextPass}),
    completeVersion: isComplete ? pass.targetVersion : null,
    phase: nextPass ? steps[nextPass.stepIndex].phase : 'changes',
    totalRowCount,
    serverTime: now.toISOString(),
    lastItem: position.lastItem,
  };
  const envelopeMembers = JSON.stringify(envelope).slice(1, -1);
  return `{${envelopeMembers},"rowSets":${serializeRowSets(rows)}}`;
}

/**
 * Stores the installation's last sync time and returns where the company and the installation stand.
 * That time is only displayed, so this statement's commit does not wait for the disk.
 */
async function recordSync(scope: CompanyScope, {installationId}: Actor, now: Date): Promise<SyncPosition> {
  const sql = `
    WITH updated_installation AS (
      UPDATE installations SET last_sync_at = $now WHERE company_id = $companyId AND id = $installationId
      RETURNING set_config('synchronous_commit', 'off', true)
    ), last_item AS (
      SELECT id, sequence FROM sync_items WHERE company_id = $companyId AND installation_id = $installationId
      ORDER BY sequence DESC LIMIT 1
    )
    SELECT epoch, version, (SELECT to_json(last_item) FROM last_item) AS "lastItem",
      get_table_versions(company_id) AS "tableVersions"
    FROM company_versions WHERE company_id = $companyId`;
  const [position] = await selectRows<SyncPosition>(scope, sql, {installationId, now});
  return position;
}

function resolveCursor(since: string | undefined, actor: Actor, epoch: string): Cursor {
  const audience = `${actor.role}:${actor.userId}`;
  if (since === undefined) {
    return {epoch, version: 0, audience, restrictedVersion: 0, pass: null};
  }
  const cursor = decodeCursor(since);
  assertSameEpoch(cursor.epoch, epoch);
  if (cursor.audience === audience) {
    return cursor;
  }
  // The pass restarts with its original target, so that the next pass updates the rows that it has already sent.
  const pass = cursor.pass && {...cursor.pass, stepIndex: 0, lastRow: null};
  return {...cursor, audience, restrictedVersion: 0, pass};
}

/** Most pulls of changes fit in the first chunk of each table, so a new pass reads those chunks together. */
async function createChunkReader(context: PassContext, startPass: Pass, steps: PullStep[]): Promise<ChunkReader> {
  const isFirstPull = context.cursor.version === 0;
  const changedSteps = steps.filter(step => hasChanges(context, step));
  const firstChunks = await readChunks(context, startPass, isFirstPull || context.cursor.pass ? [] : changedSteps);
  return async (pass, step) => {
    if (!changedSteps.includes(step)) {
      return [];
    }
    const isRead = pass.lastRow === null && firstChunks.has(step);
    return (isRead ? firstChunks : await readChunks(context, pass, [step])).get(step)!;
  };
}

async function readPage(context: PassContext, startPass: Pass, steps: PullStep[]): Promise<Page> {
  const readChunk = await createChunkReader(context, startPass, steps);
  const rows: WireRow[] = [];
  const pass = {...startPass};
  let characterCount = 0;
  while (pass.stepIndex < steps.length) {
    const step = steps[pass.stepIndex];
    if (characterCount >= (step.phase === 'masterData' ? FULL_MASTER_PAGE_CHARACTERS : FULL_PAGE_CHARACTERS)) {
      return {rows, nextPass: pass};
    }
    const groups = await readChunk(pass, step);
    for (const group of groups) {
      if (characterCount >= MAX_PAGE_CHARACTERS) {
        return {rows, nextPass: pass};
      }
      rows.push(...group);
      characterCount += group.reduce((length, row) => length + row.json.length, 0);
      pass.lastRow = {version: group[0].version, id: group[0].id};
    }
    if (groups.length < step.chunkSize) {
      pass.stepIndex += 1;
      pass.lastRow = null;
    }
  }
  return {rows, nextPass: null};
}
