import {DomainError, InvalidInputError} from '@trajin/domain';
import {i18n} from './i18n.ts';
import {translateError, translateFieldError} from './translateError.ts';

beforeAll(() => i18n.changeLanguage('en'));

test('formats the details of a DomainError into its message', () => {
  const error = new DomainError('totalTooLarge', 'technical text', {limit: '99999999.99'});

  expect(translateError(error)).toBe('The total cannot exceed €99,999,999.99.');
});

test('leaves translation syntax in a detail as text', () => {
  const error = new DomainError('invalidQuantity', 'technical text', {description: '$t(appName) {{x}} <b>'});

  expect(translateError(error)).toBe('Enter a quantity greater than 0 for $t(appName) {{x}} <b>.');
});

test('gives the reason of invalid input', () => {
  expect(translateError(new InvalidInputError('qty', 'negative', '-1'))).toBe(
    'Some of the data is not valid. This cannot be negative.',
  );
});

test.each([new DomainError('unheardOf', 'technical text'), new TypeError('technical text')])(
  'hides the technical text of %s',
  error => {
    expect(translateError(error)).toBe('Something went wrong. Try again.');
  },
);

test('names the limit that a field exceeds', () => {
  expect(translateFieldError('tooLong', 120)).toBe('Use at most 120 characters.');
});
