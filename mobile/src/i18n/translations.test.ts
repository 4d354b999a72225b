import * as en from './en/index.ts';
import * as es from './es/index.ts';

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listKeys(namespace) {
  return flattenTexts(namespace)
    .map(([key]) => key)
    .sort();
}

function getPlaceholders(namespace) {
  return Object.fromEntries(flattenTexts(namespace).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]));
}

describe.each(Object.keys(en))('the %s namespace', name => {
  test('has the same keys in Spanish and English', () => {
    expect(listKeys(es[name])).toEqual(listKeys(en[name]));
  });

  test('has the same placeholders in Spanish and English', () => {
    expect(getPlaceholders(es[name])).toEqual(getPlaceholders(en[name]));
  });
});

test('no two namespaces translate the same error code', () => {
  const codes = Object.values(en).flatMap(namespace => Object.keys(namespace.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
