import type {Language} from '@trajin/domain';
import type Provider from 'oidc-provider';
import type {NewAccount} from '../accounts.ts';
import type {AuthContext} from '../context.ts';
import type {EmailChallenge} from '../emailChallenge.ts';
import type {PageName} from './renderPage.ts';

/** What the user has done so far. It is stored as the interaction's result; oidc-provider reads `login` and `consent`. */
export type SignInState = {
  signUp?: {challenge: EmailChallenge; account: NewAccount};
  reset?: EmailChallenge;
  deactivatedAccountId?: string;
  login?: {accountId: string};
  consent?: {grantId: string};
};

export interface PageRequest {
  context: AuthContext;
  provider: Provider;
  state: SignInState;
  language: Language;
  clientAddress: string;
  form: Record<string, unknown>;
}

export interface Transition {
  /** `app` ends the interaction and returns to the app. */
  next: PageName | 'app';
  /** Replaces the stored state. */
  state?: SignInState;
  notice?: 'resent' | 'accountDeleted';
}

export interface Page {
  /** The part of the state without which the page cannot be used. */
  requiredState?: keyof SignInState;
  loadTemplateData?(request: PageRequest): Promise<object>;
  /** A ValiError or a DomainError shows the form again with its message. */
  submitForm(request: PageRequest): Promise<Transition>;
}
