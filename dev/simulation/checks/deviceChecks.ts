import type {SyncedTable} from '@trajin/domain';
import {decodeRows} from '../../../mobile/src/database/columnCodec.ts';
import type {SimulatedDevice} from '../simulatedDevice.ts';
import {assertEqual} from './assertEqual.ts';
import type {ServerRows} from './serverRows.ts';

type Row = Record<string, unknown>;

/** Columns that only one side has. A device's own documents keep version 0. */
const LOCAL_COLUMNS = ['version', 'writerInstallationId', 'sortKey', 'serverState'];

/** A conflict is a definite result, which waits only for the user to read it. */
export async function checkQueueIsDrained({storage, settings}: SimulatedDevice): Promise<void> {
  const items = await storage.selectRows(
    "SELECT entity, status, error FROM syncItems WHERE status IN ('pending', 'failed')",
  );
  assertEqual(`Drained queue (${settings.name})`, items, []);
  assertEqual(`No pending effect (${settings.name})`, await storage.selectRows('SELECT * FROM pendingEffects'), []);
}

export function checkRepeatedResults({settings}: SimulatedDevice): void {
  for (const results of Map.groupBy(settings.network.sentResults, ({epoch, id}) => `${epoch}/${id}`).values()) {
    assertEqual(`A repeated item gets its first result (${settings.name})`, results.at(-1), results[0]);
  }
}

/** The device holds exactly the server's rows that its user may see. */
export async function checkConvergence(device: SimulatedDevice, stored: ServerRows): Promise<void> {
  for (const table of Object.keys(stored) as SyncedTable[]) {
    const deviceRows = decodeRows(await device.storage.selectRows(`SELECT * FROM ${table}`));
    const serverRows = (stored[table] as unknown as Row[]).filter(row => isVisible(device, table, row));
    assertEqual(
      `Convergence (${device.settings.name}, ${table})`,
      indexComparableRows(table, deviceRows),
      indexComparableRows(table, serverRows),
    );
  }
}

function isVisible({settings: {role, userId}}: SimulatedDevice, table: SyncedTable, row: Row): boolean {
  switch (table) {
    case 'alerts':
      return role === 'admin';
    case 'drafts':
      return row.userId === userId;
    case 'settlements':
      return role === 'admin' || row.userId === userId;
    default:
      return true;
  }
}

/** A tombstone, a level of zero and a credit of zero are the same as no row. */
function indexComparableRows(table: SyncedTable, rows: Row[]): Map<unknown, Row> {
  const isTotal = table === 'stockLevels' || table === 'customerCredits';
  return new Map(
    rows
      .filter(row => !row.deleted && !(isTotal && Number(row.qty ?? row.amount) === 0))
      .map(row => [
        row.id,
        Object.fromEntries(Object.entries(row).filter(([column]) => !LOCAL_COLUMNS.includes(column))),
      ]),
  );
}
