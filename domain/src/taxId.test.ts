import {validateTaxId} from './taxId.ts';

test.each([
  '12345678Z',
  '00000000T',
  '89890001K',
  'X1234567L',
  'Y1234567X',
  'Z1234567R',
  'B12345674',
  'A58818501',
  'Q2826000H',
])('accepts %s', taxId => {
  expect(validateTaxId(taxId).status).toBe('valid');
});

test.each(['12345678A', 'X1234567X', 'B12345678', 'Q2826000A'])('reports the wrong check character of %s', taxId => {
  expect(validateTaxId(taxId).status).toBe('invalidChecksum');
});

test.each(['', '1234567Z', '123456789', 'I12345674', 'B123456740', 'FR12345678Z'])(
  'reports the format of %j',
  taxId => {
    expect(validateTaxId(taxId).status).toBe('invalidFormat');
  },
);

test('removes punctuation and the country prefix', () => {
  expect(validateTaxId(' es b-12.345.674 ')).toEqual({normalizedTaxId: 'B12345674', status: 'valid'});
});
