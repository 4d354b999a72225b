import {fileURLToPath} from 'node:url';
import {LANGUAGES, type Language} from '@trajin/domain';
import {Eta} from 'eta';
import {PAGE_TEXTS} from './texts.ts';

export const ASSETS_PATH = '/auth/assets';

/** The name of a template in views/, and the last segment of its path. */
export type PageName = 'sign-in' | 'sign-up' | 'verify' | 'forgot' | 'reset' | 'invitations' | 'deactivated';

const templates = new Eta({views: fileURLToPath(new URL('views', import.meta.url)), cache: true});

/** The pages of an interaction share a prefix, because oidc-provider limits its cookie to that path. */
export function getPagePath(interactionId: string, page?: PageName): string {
  return `/auth/pages/${interactionId}${page ? `/${page}` : ''}`;
}

/** Returns the first supported language among `languageTags`, or Spanish. */
export function selectLanguage(languageTags: string[]): Language {
  const supportedLanguages = languageTags.flatMap(tag => LANGUAGES.filter(language => language === tag.split('-')[0]));
  return supportedLanguages[0] ?? 'es';
}

export function renderPage(page: PageName | 'error', language: Language, data: object): string {
  return templates.render(page, {...data, language, texts: PAGE_TEXTS[language], assetsPath: ASSETS_PATH});
}

export function renderErrorPage(language: Language, errorCode: 'expired' | 'serverError'): string {
  return renderPage('error', language, {errorCode, errors: {}});
}
