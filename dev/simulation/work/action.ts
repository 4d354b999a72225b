import type {SyncedRows, SyncedTable, Versioned} from '@trajin/domain';
import type {Random} from '../random.ts';
import type {SimulatedDevice} from '../simulatedDevice.ts';

/** One operation by the user of `device`, through the app's services. */
export type Action = (device: SimulatedDevice, random: Random) => Promise<unknown>;

export class NoCandidateError extends Error {}

/**
 * Returns the `id` of a random row of `sql`, or throws NoCandidateError.
 * IDs differ between two runs of one seed, so `sql` must order by other columns.
 */
export async function pickId(device: SimulatedDevice, random: Random, sql: string): Promise<string> {
  const rows = await device.storage.selectRows<{id: string}>(sql);
  if (rows.length === 0) {
    throw new NoCandidateError(sql);
  }
  return random.pickItem(rows).id;
}

const SORT_COLUMNS = {customers: 'code', products: 'sku', priceLists: 'name', drafts: 'updatedAt'} satisfies {
  [Table in SyncedTable]?: string;
};

export async function pickRow<Table extends keyof typeof SORT_COLUMNS>(
  device: SimulatedDevice,
  random: Random,
  table: Table,
): Promise<Versioned<SyncedRows[Table]>> {
  const id = await pickId(device, random, `SELECT id FROM ${table} WHERE NOT deleted ORDER BY ${SORT_COLUMNS[table]}`);
  return device.repositories.rows.getById(table, id);
}

/** Picks among the latest matches, so that two devices often act on the same document. */
export function pickDocumentId(device: SimulatedDevice, random: Random, condition: string): Promise<string> {
  return pickId(device, random, `SELECT id FROM documentStates WHERE ${condition} ORDER BY confirmedAt DESC LIMIT 3`);
}

/** SQL that is true for the rows that the device's user may convert, rectify or reverse. */
export function getAuthorCondition({settings}: SimulatedDevice): string {
  return settings.role === 'admin' ? 'true' : `userId = '${settings.userId}'`;
}

export function pickQuantity(random: Random): string {
  return random.pickItem(['1', '2', '3', '7', '0.5', '1.125']);
}

export function pickCode(random: Random): string {
  return `X${random.pickInteger(0, 999_999_999)}`;
}
