import {LANGUAGES, type Language} from '@trajin/domain';
import type {CorePlatformServices, KeyValueStore} from '../platform/types.ts';
import {i18n} from './i18n.ts';

const STORAGE_KEY = 'language';

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some(language => language === code);
}

export function getLanguage(): Language {
  return i18n.language as Language;
}

/** Applies the stored language, or else the first supported language of the device, or else Spanish. */
export async function restoreLanguage(
  platform: Pick<CorePlatformServices, 'keyValueStore' | 'deviceInfo'>,
): Promise<void> {
  const languageCodes = [await platform.keyValueStore.getItem(STORAGE_KEY), ...platform.deviceInfo.getLanguageCodes()];
  await i18n.changeLanguage(languageCodes.find(isLanguage) ?? 'es');
}

export async function saveLanguage(keyValueStore: KeyValueStore, language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await keyValueStore.setItem(STORAGE_KEY, language);
}
