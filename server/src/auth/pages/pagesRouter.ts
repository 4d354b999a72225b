import {fileURLToPath} from 'node:url';
import {DomainError, getIssueReason} from '@trajin/domain';
import express, {Router, type NextFunction, type Request, type Response} from 'express';
import {errors, type Provider} from 'oidc-provider';
import * as v from 'valibot';
import {convertToDomainError, getErrorStatus} from '../../http/errors.ts';
import {getClientAddress} from '../../http/rateLimit.ts';
import type {AuthContext} from '../context.ts';
import {forgotPage, resetPage, signUpPage, verifyPage} from './emailCodePages.ts';
import type {Page, PageRequest, SignInState, Transition} from './page.ts';
import {ASSETS_PATH, getPagePath, renderErrorPage, renderPage, selectLanguage, type PageName} from './renderPage.ts';
import {deactivatedPage, invitationsPage, signInPage} from './signInPages.ts';

const PAGES: Record<PageName, Page> = {
  'sign-in': signInPage,
  'sign-up': signUpPage,
  verify: verifyPage,
  forgot: forgotPage,
  reset: resetPage,
  invitations: invitationsPage,
  deactivated: deactivatedPage,
};

/** Error codes by field name. The key `form` holds an error that belongs to no field. */
type FormErrors = Record<string, string>;

export function createPagesRouter(context: AuthContext, provider: Provider): Router {
  const router = Router();
  router.use(ASSETS_PATH, express.static(fileURLToPath(new URL('assets', import.meta.url)), {maxAge: '1h'}));
  router.get(getPagePath(':uid'), (request, response) => servePage(context, provider, 'sign-in', request, response));
  for (const name of Object.keys(PAGES) as PageName[]) {
    router.all(getPagePath(':uid', name), express.urlencoded({limit: '8kb'}), (request, response) =>
      servePage(context, provider, name, request, response),
    );
  }
  router.use(sendErrorPage);
  return router;
}

async function servePage(
  context: AuthContext,
  provider: Provider,
  name: PageName,
  request: Request,
  response: Response,
): Promise<void> {
  const page = PAGES[name];
  // This needs the interaction's SameSite cookie, so a form on another site cannot post here.
  const {uid, params, result, returnTo} = await provider.interactionDetails(request, response);
  const state = (result ?? {}) as SignInState;
  const language = selectLanguage([...String(params.ui_locales).split(' '), ...request.acceptsLanguages()]);
  const form = request.body ?? {};
  const pageRequest: PageRequest = {context, provider, state, language, form, clientAddress: getClientAddress(request)};

  async function showForm(formErrors: FormErrors): Promise<void> {
    const data = await page.loadTemplateData?.(pageRequest);
    const {notice} = request.query;
    response.set('Cache-Control', 'no-store');
    response.send(
      renderPage(name, language, {...data, state, form, notice, errors: formErrors, basePath: getPagePath(uid)}),
    );
  }

  async function applyTransition(transition: Transition): Promise<void> {
    if (transition.state) {
      await provider.interactionResult(request, response, transition.state, {mergeWithLastSubmission: false});
    }
    const query = transition.notice ? `?notice=${transition.notice}` : '';
    response.redirect(303, transition.next === 'app' ? returnTo : getPagePath(uid, transition.next) + query);
  }

  if (page.requiredState && !state[page.requiredState]) {
    // A second tap on a submit button arrives after the first one has signed the user in.
    return applyTransition({next: state.login ? 'app' : 'sign-in'});
  }
  if (request.method !== 'POST') {
    return showForm({});
  }
  try {
    await applyTransition(await page.submitForm(pageRequest));
  } catch (error) {
    if (error instanceof DomainError) {
      response.status(getErrorStatus(error));
      await showForm({[error.details.field ?? 'form']: error.code});
    } else if (v.isValiError(error)) {
      response.status(400);
      await showForm(getFieldErrors(error.issues));
    } else {
      throw error;
    }
  }
}

function getFieldErrors(issues: v.BaseIssue<unknown>[]): FormErrors {
  const fieldErrors: FormErrors = {};
  for (const issue of issues) {
    fieldErrors[v.getDotPath(issue) ?? 'form'] ??= getIssueReason(issue);
  }
  return fieldErrors;
}

function sendErrorPage(error: Error, request: Request, response: Response, _next: NextFunction): void {
  const status = error instanceof errors.SessionNotFound ? 400 : getErrorStatus(convertToDomainError(error));
  if (status === 500) {
    response.err = error;
  }
  const language = selectLanguage(request.acceptsLanguages());
  response.status(status).send(renderErrorPage(language, status === 500 ? 'serverError' : 'expired'));
}
