import type {UseQueryResult} from '@tanstack/react-query';
import {getLocalDate} from '@trajin/domain';
import {createContext, useContext} from 'react';
import {getWorkspace, type Workspace} from '../../services/workspace.ts';
import {useLocalQuery} from './useQueries.ts';

const DATE_CHECK_INTERVAL_MS = 60_000;

export interface CurrentWorkspace extends Workspace {
  /** The current date in the company's time zone. */
  today: string;
}

/** The signed-in part of the app provides the data of useWorkspaceQuery through it. */
export const WorkspaceContext = createContext<CurrentWorkspace | null>(null);

export function useWorkspaceQuery(): UseQueryResult<CurrentWorkspace> {
  return useLocalQuery(
    ['workspace'],
    async (repositories, {userId, clock}) => {
      const workspace = await getWorkspace(repositories, userId);
      return {...workspace, today: getLocalDate(clock.getCurrentTime(), workspace.company.timeZone)};
    },
    {refetchInterval: DATE_CHECK_INTERVAL_MS},
  );
}

export function useWorkspace(): CurrentWorkspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) {
    throw new Error('WorkspaceContext is null: the component is outside the signed-in part of the app');
  }
  return workspace;
}
