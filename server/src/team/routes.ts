import {
  idSchema,
  installationStatusSchema,
  invitationRequestSchema,
  invitationSchema,
  quarantinedItemSchema,
  userChangeSchema,
  userSchema,
} from '@trajin/domain';
import * as v from 'valibot';
import type {AuthContext} from '../auth/context.ts';
import type {ServerContext} from '../dependencies.ts';
import {defineRoute} from '../http/route.ts';
import {getQuarantinedItem} from './getQuarantinedItem.ts';
import {listInstallations, revokeInstallation} from './installations.ts';
import {inviteUser, listInvitations, withdrawInvitation} from './invitations.ts';
import {changeUser} from './users.ts';

export const TEAM_ROUTES = [
  defineRoute({
    method: 'get',
    path: '/team/invitations',
    access: 'admin',
    summary: 'List pending invitations',
    response: v.array(invitationSchema),
    handle: (context: ServerContext, {actor}) => listInvitations(context, actor.companyId),
  }),
  defineRoute({
    method: 'post',
    path: '/team/invitations',
    access: 'admin',
    summary: 'Invite a person by email',
    body: invitationRequestSchema,
    response: invitationSchema,
    handle: (context: AuthContext, {actor, body}) => inviteUser(context, actor, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/team/invitations/:invitationId',
    access: 'admin',
    summary: 'Withdraw an invitation',
    params: v.object({invitationId: idSchema}),
    handle: (context: ServerContext, {actor, params}) =>
      withdrawInvitation(context, actor.companyId, params.invitationId),
  }),
  defineRoute({
    method: 'patch',
    path: '/team/users/:userId',
    access: 'admin',
    summary: "Set a user's role or van, or deactivate or reactivate the user",
    params: v.object({userId: idSchema}),
    body: userChangeSchema,
    response: userSchema,
    handle: (context: ServerContext, {actor, params, body}) =>
      changeUser(context, actor.companyId, params.userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/installations',
    access: 'admin',
    summary: 'List installations with their last sync',
    response: v.array(installationStatusSchema),
    handle: (context: ServerContext, {actor}) => listInstallations(context, actor.companyId),
  }),
  defineRoute({
    method: 'post',
    path: '/installations/:installationId/revocation',
    access: 'admin',
    summary: 'Revoke an installation and end its sign-ins',
    params: v.object({installationId: idSchema}),
    handle: (context: ServerContext, {actor, params}) =>
      revokeInstallation(context, actor.companyId, params.installationId),
  }),
  defineRoute({
    method: 'get',
    path: '/sync/quarantine/:itemId',
    access: 'admin',
    summary: 'Read a sync item that failed a check',
    params: v.object({itemId: idSchema}),
    response: quarantinedItemSchema,
    handle: (context: ServerContext, {actor, params}) => getQuarantinedItem(context, actor.companyId, params.itemId),
  }),
];
