import {
  accountDeletionSchema,
  companySetupSchema,
  installationRequestSchema,
  installationResponseSchema,
  profileSchema,
} from '@trajin/domain';
import {verifyCredentials} from '../auth/accounts.ts';
import type {ServerContext} from '../dependencies.ts';
import {defineRoute} from '../http/route.ts';
import {deleteAccount} from '../team/deleteAccount.ts';
import {createCompany} from './createCompany.ts';
import {getProfile} from './getProfile.ts';
import {registerInstallation} from './registerInstallation.ts';

export const COMPANY_ROUTES = [
  defineRoute({
    method: 'get',
    path: '/me',
    access: 'account',
    summary: 'Get the signed-in account and its company',
    response: profileSchema,
    handle: (context: ServerContext, {actor}) => getProfile(context, actor.accountId),
  }),
  defineRoute({
    method: 'post',
    path: '/me/deletion',
    access: 'account',
    summary: 'Delete the signed-in account; its company keeps its documents',
    body: accountDeletionSchema,
    async handle(context: ServerContext, {actor, body}) {
      const {account} = await getProfile(context, actor.accountId);
      await verifyCredentials(context, account.email, body.password);
      await deleteAccount(context, account.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/companies',
    access: 'account',
    summary: 'Create a company, unless the account has one',
    body: companySetupSchema,
    response: profileSchema,
    async handle(context: ServerContext, {actor, body}) {
      await createCompany(context, actor.accountId, body);
      return getProfile(context, actor.accountId);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/installations',
    access: 'account',
    summary: 'Register a device for this sign-in and reserve its invoice sub-series',
    body: installationRequestSchema,
    response: installationResponseSchema,
    handle: (context: ServerContext, {actor, body}) => registerInstallation(context, actor, body),
  }),
];
