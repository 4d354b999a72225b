import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import type {InstallationStatus, Invitation, InvitationRequest, User, UserChange} from '@trajin/domain';
import {
  deleteInvitation,
  fetchInstallations,
  fetchInvitations,
  patchUser,
  postInstallationRevocation,
  postInvitation,
} from '../../api/teamApi.ts';
import {sortByName} from '../../database/sortByName.ts';
import {saveVan, type VanEdit} from '../../services/team/saveVan.ts';
import {useLocalQuery, useServerMutation, useServerQuery, useServiceMutation} from '../core/index.ts';

/** The users who still have an account: active ones first, then by name. */
export function useTeamUsers(): UseQueryResult<User[]> {
  return useLocalQuery(['teamUsers'], async ({rows}) =>
    sortByName(await rows.listAll('users'))
      .filter(user => user.email !== null)
      .sort((left, right) => Number(right.active) - Number(left.active)),
  );
}

export function useChangeUser(userId: string): UseMutationResult<User, Error, UserChange> {
  return useServerMutation(({api}, change: UserChange) => patchUser(api, userId, change));
}

export function useInvitations(): UseQueryResult<Invitation[]> {
  return useServerQuery(['invitations'], ({api}) => fetchInvitations(api));
}

export function useInviteUser(): UseMutationResult<Invitation, Error, InvitationRequest> {
  return useServerMutation(({api}, request: InvitationRequest) => postInvitation(api, request));
}

export function useWithdrawInvitation(): UseMutationResult<void, Error, string> {
  return useServerMutation(({api}, invitationId: string) => deleteInvitation(api, invitationId));
}

export function useSaveVan(): UseMutationResult<void, Error, VanEdit> {
  return useServiceMutation(saveVan);
}

export function useInstallations(): UseQueryResult<InstallationStatus[]> {
  return useServerQuery(['installations'], ({api}) => fetchInstallations(api));
}

export function useRevokeInstallation(): UseMutationResult<void, Error, string> {
  return useServerMutation(({api}, installationId: string) => postInstallationRevocation(api, installationId));
}
