import {
  canRunStockOperation,
  createSettlement,
  dayClosingInputSchema,
  parseInput,
  type DayClosingInput,
  type Settlement,
  type UnsettledDay,
  type VanInventory,
} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import {recordTransaction} from '../recordTransaction.ts';
import {runWrite} from '../runWrite.ts';
import type {ServiceContext} from '../serviceContext.ts';
import type {Workspace} from '../workspace.ts';

export interface DaySummary extends UnsettledDay {
  previousSettlementAt: string | null;
  /** False while the first pull may still bring payments that the user recorded on another device. */
  isHistoryComplete: boolean;
}

export async function getDaySummary(repositories: Repositories, workspace: Workspace): Promise<DaySummary> {
  const {payments, settlements, localState} = repositories;
  const userId = workspace.user.id;
  const [previousSettlement = null] = await settlements.listSummaries({userId, period: null}, {offset: 0, limit: 1});
  return {
    payments: await payments.listUnsettled(userId),
    salesTotal: await settlements.sumSalesSince(userId, previousSettlement),
    van: await findVanInventory(repositories, workspace),
    previousSettlementAt: previousSettlement?.at ?? null,
    isHistoryComplete: (await localState.getValue('firstPullProgress')) === null,
  };
}

async function findVanInventory({settlements}: Repositories, workspace: Workspace): Promise<VanInventory | null> {
  const {user, config, centralWarehouseId} = workspace;
  if (user.vanWarehouseId === null || !canRunStockOperation(workspace, 'count', {kind: 'van'})) {
    return null;
  }
  return {
    warehouseId: user.vanWarehouseId,
    unloadWarehouseId: config.trackWarehouseStock ? centralWarehouseId : null,
    expectedStock: await settlements.listExpectedStock(user.vanWarehouseId),
  };
}

/** Records the settlement, the van count and the unload as one SyncItem. */
export function closeDay(context: ServiceContext, input: DayClosingInput): Promise<Settlement> {
  return runWrite(context, async write => {
    const day = await getDaySummary(write.repositories, write);
    const eventFields = {userId: write.user.id, at: write.now.toISOString(), date: write.today};
    const transaction = createSettlement(parseInput(dayClosingInputSchema, input), day, eventFields);
    await recordTransaction(write, 'settlements', transaction);
    return transaction.settlement;
  });
}
