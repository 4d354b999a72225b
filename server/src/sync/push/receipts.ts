import {groupByKey, listDistinct, type SyncItem} from '@trajin/domain';
import {selectRows, type CompanyScope} from '../../database/companyScope.ts';
import type {ItemReceipt} from '../../database/models/syncStateModels.ts';

export type StoredReceipt = Omit<ItemReceipt, 'userId' | 'entity' | 'quarantinedPayload' | 'receivedAt'>;

const RECEIPTS_SQL = `
  SELECT id, installation_id AS "installationId", sequence, payload_hash AS "payloadHash", status,
    commit_version AS "commitVersion", error_code AS "errorCode", error
  FROM sync_items WHERE company_id = $companyId`;

/** Returns at least the receipts that have the ID or the installation and sequence of one of `items`. */
export function findReceipts(scope: CompanyScope, items: readonly SyncItem[]): Promise<StoredReceipt[]> {
  // With OR in place of UNION, planning takes ten times as long as the lookups.
  return selectRows(
    scope,
    `${RECEIPTS_SQL} AND id = ANY($ids)
     UNION ${RECEIPTS_SQL} AND installation_id = ANY($installationIds) AND sequence = ANY($sequences)`,
    {
      ids: items.map(item => item.id),
      installationIds: listDistinct(items.map(item => item.installationId)),
      sequences: items.map(item => item.sequence),
    },
  );
}

/** An item that shares its sequence with another comes from a copy of the installation. A replay reports it again. */
export function listClonedInstallationIds(items: readonly SyncItem[], receipts: readonly StoredReceipt[]): string[] {
  const receiptsBySequence = groupByKey(receipts, receipt => `${receipt.installationId}/${receipt.sequence}`);
  const collidingItems = items.filter(item =>
    receiptsBySequence.get(`${item.installationId}/${item.sequence}`)?.some(receipt => receipt.id !== item.id),
  );
  return listDistinct(collidingItems.map(item => item.installationId));
}
