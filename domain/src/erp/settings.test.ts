import * as v from 'valibot';
import {DEFAULT_REST_MAPPING} from './restMapping.ts';
import {canKeepApiKey, erpConnectionInputSchema, erpSettingsSchema, isSameErpAddress} from './settings.ts';

const SETTINGS = {type: 'rest', url: 'https://erp.example.com/api', mapping: DEFAULT_REST_MAPPING};

function isValidMapping(changes) {
  return v.is(erpSettingsSchema, {...SETTINGS, mapping: {...DEFAULT_REST_MAPPING, ...changes}});
}

test.each([
  'erp.example.com',
  'ftp://erp.example.com',
  'https://user:password@erp.example.com',
  'https://erp.example.com/?key=1',
])('refuses the URL %s', url => {
  expect(v.is(erpSettingsSchema, {...SETTINGS, url})).toBe(false);
});

test.each(['/v2/items.json', '/companies(1)/items?active=true', '/items/'])('accepts the path %s', products => {
  expect(isValidMapping({paths: {...DEFAULT_REST_MAPPING.paths, products}})).toBe(true);
});

test.each(['items', '//example.com/items', '/../items', '/%2e%2e/items', '/a\\..\\items'])(
  'refuses the path %s, which could leave the URL',
  products => {
    expect(isValidMapping({paths: {...DEFAULT_REST_MAPPING.paths, products}})).toBe(false);
  },
);

test('refuses Host as the header of the key', () => {
  expect(isValidMapping({authHeader: 'Host'})).toBe(false);
});

test('requires the field that holds the reference of a document', () => {
  const {fields} = DEFAULT_REST_MAPPING;

  expect(isValidMapping({fields: {...fields, document: {...fields.document, reference: null}}})).toBe(false);
});

test('refuses a key with a line break', () => {
  expect(v.is(erpConnectionInputSchema, {settings: SETTINGS, apiKey: 'key\nX-Other: 1', isSameErp: false})).toBe(false);
});

test('another database at the same URL keeps the key but is another ERP', () => {
  const stored = {type: 'odoo', url: 'https://erp.example.com', database: 'pruebas'};
  const edited = {...stored, database: 'produccion'};

  expect([canKeepApiKey(stored, edited), isSameErpAddress(stored, edited)]).toEqual([true, false]);
});
