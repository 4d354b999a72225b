import {isValidIban, normalizeIban} from './iban.ts';

test('normalizes case, spaces and hyphens', () => {
  expect(normalizeIban('es91 2100-0418 4502 0005 1332')).toBe('ES9121000418450200051332');
});

test.each(['ES9121000418450200051332', 'GB82WEST12345698765432'])('accepts %s', iban => {
  expect(isValidIban(iban)).toBe(true);
});

test.each([
  ['a changed digit', 'ES9121000418450200051333'],
  ['transposed digits', 'ES9112000418450200051332'],
  ['no country code', '21000418450200051332'],
])('rejects an IBAN with %s', (_description, iban) => {
  expect(isValidIban(iban)).toBe(false);
});
