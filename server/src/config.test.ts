import {parseDeploymentConfig} from './config.ts';

const VARIABLES = {
  TRAJIN_ENVIRONMENT: 'production',
  DATABASE_URL: 'postgres://localhost/trajin',
  PUBLIC_URL: 'https://trajin.test',
  SECRET_KEY: 'ab'.repeat(32),
  TRUSTED_PROXY_COUNT: '1',
  SMTP_URL: 'smtps://mail.trajin.test',
  MAIL_FROM: 'Trajín <no-reply@trajin.test>',
};

test('has no default geocoder', () => {
  expect(parseDeploymentConfig(VARIABLES).GEOCODER_URL).toBeUndefined();
});

test.each(['TRAJIN_ENVIRONMENT', 'DATABASE_URL', 'PUBLIC_URL', 'SECRET_KEY', 'SMTP_URL', 'MAIL_FROM'])(
  'has no default for %s',
  name => {
    expect(() => parseDeploymentConfig({...VARIABLES, [name]: ''})).toThrow(`${name} is required`);
  },
);

test.each([
  [{PUBLIC_URL: 'http://trajin.test'}, 'PUBLIC_URL must use https'],
  [{PUBLIC_URL: 'https://trajin.test/api'}, 'PUBLIC_URL must have no path'],
  [{PUBLIC_URL: 'trajin.test'}, 'PUBLIC_URL must be a URL'],
  [{TRUSTED_PROXY_COUNT: '0'}, 'TRUSTED_PROXY_COUNT must be at least 1'],
  [{PORT: 'eighty'}, 'PORT must be a non-negative integer'],
])('refuses %j', (variables, message) => {
  expect(() => parseDeploymentConfig({...VARIABLES, ...variables})).toThrow(message);
});

test('does not quote an invalid secret', () => {
  expect(() => parseDeploymentConfig({...VARIABLES, SECRET_KEY: 'short'})).toThrow(
    /SECRET_KEY must be 64 hexadecimal digits \(openssl rand -hex 32\)$/,
  );
});
