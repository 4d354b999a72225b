import {getLanguage, restoreLanguage} from './language.ts';

function buildPlatform(storedLanguage, deviceLanguages) {
  return {keyValueStore: {getItem: async () => storedLanguage}, deviceInfo: {getLanguageCodes: () => deviceLanguages}};
}

test('uses the first supported language of the device', async () => {
  await restoreLanguage(buildPlatform(null, ['ca', 'en', 'es']));

  expect(getLanguage()).toBe('en');
});

test('uses Spanish if the device has no supported language', async () => {
  await restoreLanguage(buildPlatform(null, ['gl']));

  expect(getLanguage()).toBe('es');
});

test('prefers the stored language to the language of the device', async () => {
  await restoreLanguage(buildPlatform('en', ['es']));

  expect(getLanguage()).toBe('en');
});
