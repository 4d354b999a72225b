import {accountEmailSchema} from '@trajin/domain';
import * as v from 'valibot';
import {consumeRateLimit, refundRateLimit, type RateLimit} from '../../http/rateLimit.ts';
import {deleteAccount} from '../../team/deleteAccount.ts';
import {acceptInvitation, listReceivedInvitations} from '../../team/receivedInvitations.ts';
import {MINUTE_SECONDS} from '../../time.ts';
import {isAccountDeactivated, verifyCredentials} from '../accounts.ts';
import {createGrant} from '../oidcProvider.ts';
import type {Page, PageRequest, Transition} from './page.ts';

const WRONG_PASSWORDS_PER_CLIENT: RateLimit = {
  name: 'wrongPasswordsPerClient',
  limit: 100,
  windowSeconds: 15 * MINUTE_SECONDS,
};

const signInFormSchema = v.object({
  email: accountEmailSchema,
  password: v.pipe(v.string('required'), v.nonEmpty('required')),
});

/** Continues after the user has proved, by password or emailed code, that `accountId` is theirs. */
export async function completeSignIn({context, provider}: PageRequest, accountId: string): Promise<Transition> {
  if (await isAccountDeactivated(context, accountId)) {
    return {next: 'deactivated', state: {deactivatedAccountId: accountId}};
  }
  const grantId = await createGrant(provider, accountId);
  const invitations = await listReceivedInvitations(context, accountId);
  return {next: invitations.length > 0 ? 'invitations' : 'app', state: {login: {accountId}, consent: {grantId}}};
}

export const signInPage: Page = {
  async submitForm(request) {
    const {context, clientAddress, form} = request;
    const {email, password} = v.parse(signInFormSchema, form);
    await consumeRateLimit(context, WRONG_PASSWORDS_PER_CLIENT, clientAddress);
    const account = await verifyCredentials(context, email, password);
    await refundRateLimit(context, WRONG_PASSWORDS_PER_CLIENT, clientAddress);
    return completeSignIn(request, account.id);
  },
};

export const invitationsPage: Page = {
  requiredState: 'login',
  async loadTemplateData({context, state}) {
    return {invitations: await listReceivedInvitations(context, state.login!.accountId)};
  },
  async submitForm({context, state, form}) {
    if (typeof form.invitationId === 'string') {
      await acceptInvitation(context, state.login!.accountId, form.invitationId);
    }
    return {next: 'app'};
  },
};

/** A deactivated user cannot open the app, so this page is where they can delete their account. */
export const deactivatedPage: Page = {
  requiredState: 'deactivatedAccountId',
  async submitForm({context, state}) {
    await deleteAccount(context, state.deactivatedAccountId!);
    return {next: 'sign-in', state: {}, notice: 'accountDeleted'};
  },
};
