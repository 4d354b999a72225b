import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import {isAuthorOrAdmin, type DayClosingInput, type Settlement} from '@trajin/domain';
import type {SettlementFilter, SettlementSummary} from '../../database/repositories/settlements.ts';
import {closeDay, getDaySummary, type DaySummary} from '../../services/settlement/closeDay.ts';
import {useLocalQuery, usePagedQuery, useServiceMutation, useWorkspace, type PagedQuery} from '../core/index.ts';
import {getWorkspace} from '../../services/workspace.ts';

export type SettlementWithUser = Settlement & {userName: string};

export function useDaySummary(): UseQueryResult<DaySummary> {
  return useLocalQuery(['daySummary'], async (repositories, {userId}) =>
    getDaySummary(repositories, await getWorkspace(repositories, userId)),
  );
}

export function useCloseDay(): UseMutationResult<Settlement, Error, DayClosingInput> {
  return useServiceMutation(closeDay);
}

/** A seller gets only their own, although a shared tablet can hold another user's unsynced settlement. */
export function useSettlementList({userId, period}: SettlementFilter): PagedQuery<SettlementSummary> {
  const {user} = useWorkspace();
  const filter = {userId: user.role === 'admin' ? userId : user.id, period};
  return usePagedQuery(['settlementList', filter], ({settlements}, page) => settlements.listSummaries(filter, page));
}

export function useSettlement(settlementId: string): UseQueryResult<SettlementWithUser | null> {
  const {user} = useWorkspace();
  return useLocalQuery(['settlement', settlementId, user.role], async ({rows}) => {
    const settlement = await rows.findById('settlements', settlementId);
    if (!settlement || !isAuthorOrAdmin(user, settlement)) {
      return null;
    }
    return {...settlement, userName: (await rows.getById('users', settlement.userId)).name};
  });
}
