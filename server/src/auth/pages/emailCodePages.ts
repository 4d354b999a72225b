import {accountEmailSchema, nameSchema} from '@trajin/domain';
import * as v from 'valibot';
import {consumeRateLimit, type RateLimit} from '../../http/rateLimit.ts';
import {HOUR_SECONDS} from '../../time.ts';
import {createAccount, findAccountByEmail, hashPassword, resetPassword} from '../accounts.ts';
import {sendChallenge, verifyChallenge, type EmailChallenge} from '../emailChallenge.ts';
import type {Page, PageRequest} from './page.ts';
import {completeSignIn} from './signInPages.ts';

const CODES_PER_CLIENT: RateLimit = {name: 'codesPerClient', limit: 100, windowSeconds: HOUR_SECONDS};

const passwordSchema = v.pipe(v.string('required'), v.minLength(8, 'passwordTooShort'), v.maxLength(200, 'tooLong'));
const codeSchema = v.pipe(v.string('required'), v.trim(), v.nonEmpty('required'));

const signUpFormSchema = v.object({
  name: v.pipe(nameSchema, v.trim()),
  email: accountEmailSchema,
  password: passwordSchema,
});
const verifyFormSchema = v.object({code: codeSchema});
const forgotFormSchema = v.object({email: accountEmailSchema});
const resetFormSchema = v.object({code: codeSchema, password: passwordSchema});

async function requestCode(
  {context, clientAddress, language}: PageRequest,
  purpose: 'signUp' | 'reset',
  email: string,
): Promise<EmailChallenge> {
  await consumeRateLimit(context, CODES_PER_CLIENT, clientAddress);
  return sendChallenge(context, purpose, email, language);
}

export const signUpPage: Page = {
  async submitForm(request) {
    const {name, email, password} = v.parse(signUpFormSchema, request.form);
    const challenge = await requestCode(request, 'signUp', email);
    const account = {name, email, passwordHash: await hashPassword(password)};
    return {next: 'verify', state: {signUp: {challenge, account}}};
  },
};

export const verifyPage: Page = {
  requiredState: 'signUp',
  async submitForm(request) {
    const {context, state, form} = request;
    const {challenge, account} = state.signUp!;
    if (form.resend) {
      const signUp = {account, challenge: await requestCode(request, 'signUp', account.email)};
      return {next: 'verify', state: {signUp}, notice: 'resent'};
    }
    await verifyChallenge(context, challenge, v.parse(verifyFormSchema, form).code);
    const {id} = await createAccount(context, account);
    return completeSignIn(request, id);
  },
};

export const forgotPage: Page = {
  async submitForm(request) {
    const {email} = v.parse(forgotFormSchema, request.form);
    return {next: 'reset', state: {reset: await requestCode(request, 'reset', email)}};
  },
};

export const resetPage: Page = {
  requiredState: 'reset',
  async submitForm(request) {
    const {context, state, form} = request;
    const challenge = state.reset!;
    if (form.resend) {
      return {next: 'reset', state: {reset: await requestCode(request, 'reset', challenge.email)}, notice: 'resent'};
    }
    const {code, password} = v.parse(resetFormSchema, form);
    await verifyChallenge(context, challenge, code);
    const account = await findAccountByEmail(context, challenge.email);
    if (!account) {
      return {next: 'sign-in', state: {}, notice: 'accountDeleted'};
    }
    await resetPassword(context, account.id, password);
    return completeSignIn(request, account.id);
  },
};
