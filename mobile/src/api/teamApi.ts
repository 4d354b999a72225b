import {
  installationStatusSchema,
  invitationSchema,
  quarantinedItemSchema,
  userSchema,
  type InstallationStatus,
  type Invitation,
  type InvitationRequest,
  type QuarantinedItem,
  type User,
  type UserChange,
} from '@trajin/domain';
import * as v from 'valibot';
import type {ApiClient} from './client.ts';

export function fetchInvitations(api: ApiClient): Promise<Invitation[]> {
  return api.request(v.array(invitationSchema), {method: 'GET', url: '/team/invitations'});
}

export function postInvitation(api: ApiClient, request: InvitationRequest): Promise<Invitation> {
  return api.request(invitationSchema, {method: 'POST', url: '/team/invitations', data: request});
}

export async function deleteInvitation(api: ApiClient, invitationId: string): Promise<void> {
  await api.request(v.literal(''), {method: 'DELETE', url: `/team/invitations/${invitationId}`});
}

export function patchUser(api: ApiClient, userId: string, change: UserChange): Promise<User> {
  return api.request(userSchema, {method: 'PATCH', url: `/team/users/${userId}`, data: change});
}

export function fetchInstallations(api: ApiClient): Promise<InstallationStatus[]> {
  return api.request(v.array(installationStatusSchema), {method: 'GET', url: '/installations'});
}

export async function postInstallationRevocation(api: ApiClient, installationId: string): Promise<void> {
  await api.request(v.literal(''), {method: 'POST', url: `/installations/${installationId}/revocation`});
}

export function fetchQuarantinedItem(api: ApiClient, itemId: string): Promise<QuarantinedItem> {
  return api.request(quarantinedItemSchema, {method: 'GET', url: `/sync/quarantine/${itemId}`});
}

export async function postAccountDeletion(api: ApiClient, password: string): Promise<void> {
  await api.request(v.literal(''), {method: 'POST', url: '/me/deletion', data: {password}});
}
