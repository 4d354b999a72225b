import {DomainError, type ErrorDetails} from '@trajin/domain';
import * as en from './en/index.ts';
import {i18n} from './i18n.ts';

const NAMESPACES = [...new Set(['common', ...Object.keys(en)])];

/** The key is built from a code that arrives at run time, so it cannot be type-checked. */
function translateKey(key: string, details: ErrorDetails, fallbackText: string): string {
  const translate = i18n.t as (key: string, options: object) => string;
  return translate(key, {ns: NAMESPACES, replace: details, defaultValue: fallbackText});
}

/** Translates a schema's error code from `fieldErrors.<code>` of any namespace. `limit` is the schema's requirement. */
export function translateFieldError(code: string, limit?: unknown): string {
  const genericText = translateKey(`fieldErrors.${code}`, {}, i18n.t('fieldErrors.invalidValue'));
  return typeof limit === 'number' ? translateKey(`fieldLimits.${code}`, {limit}, genericText) : genericText;
}

/** Translates `errors.<code>` of any namespace, with `details` in its placeholders. */
export function translateErrorCode(code: string, details: ErrorDetails = {}): string {
  const problem = code === 'invalidInput' ? {problem: translateFieldError(String(details.reason))} : {};
  return translateKey(`errors.${code}`, {...details, ...problem}, i18n.t('errors.unknown'));
}

export function translateError(error: unknown): string {
  return error instanceof DomainError ? translateErrorCode(error.code, error.details) : i18n.t('errors.unknown');
}
