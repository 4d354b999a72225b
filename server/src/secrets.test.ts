import {decryptSecret, encryptSecret} from './secrets.ts';

const secretKey = Buffer.alloc(32, 1);

test('decrypts what it encrypted', () => {
  expect(decryptSecret(secretKey, encryptSecret(secretKey, 'contraseña'))).toBe('contraseña');
});

test('encrypts the same text differently each time', () => {
  expect(encryptSecret(secretKey, 'secret')).not.toBe(encryptSecret(secretKey, 'secret'));
});

test('refuses another key', () => {
  expect(() => decryptSecret(Buffer.alloc(32, 2), encryptSecret(secretKey, 'secret'))).toThrow(
    'unable to authenticate',
  );
});
