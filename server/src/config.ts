// Environment variables. server/.env.example describes each one.
import * as v from 'valibot';

type Variables = Record<string, string | undefined>;

function createUrlSchema(...protocols: string[]): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      text => protocols.some(protocol => URL.parse(text)?.protocol === `${protocol}:`),
      `must be a URL with the scheme ${protocols.join(' or ')}`,
    ),
  );
}

const integerSchema = v.pipe(v.string(), v.digits('must be a non-negative integer'), v.transform(Number));

const serverConfigSchema = v.object({
  TRAJIN_ENVIRONMENT: v.picklist(['test', 'production'], 'must be test or production'),
  DATABASE_URL: createUrlSchema('postgres', 'postgresql'),
  PUBLIC_URL: v.pipe(
    createUrlSchema('https', 'http'),
    v.check(text => new URL(text).pathname === '/', 'must have no path'),
  ),
  SECRET_KEY: v.pipe(
    v.string(),
    v.regex(/^[\da-f]{64}$/i, 'must be 64 hexadecimal digits (openssl rand -hex 32)'),
    v.transform(text => Buffer.from(text, 'hex')),
  ),
  HOST: v.optional(v.string()),
  PORT: v.optional(v.pipe(integerSchema, v.maxValue(65_535, 'must be at most 65535')), '3000'),
  TRUSTED_PROXY_COUNT: v.optional(integerSchema, '0'),
  ERP_ALLOWED_HOSTS: v.optional(
    v.pipe(
      v.string(),
      v.transform(text => text.toLowerCase().match(/[^\s,]+/g) ?? []),
    ),
    '',
  ),
  LOG_LEVEL: v.optional(
    v.picklist(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent'),
    'info',
  ),
});
export type ServerConfig = v.InferOutput<typeof serverConfigSchema>;

/** Adds the addresses from which main.ts creates the outside services. */
const deploymentConfigSchema = v.object({
  ...serverConfigSchema.entries,
  SMTP_URL: createUrlSchema('smtp', 'smtps'),
  MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an email address')),
  GEOCODER_URL: v.optional(createUrlSchema('https', 'http')),
});
type DeploymentConfig = v.InferOutput<typeof deploymentConfigSchema>;

export class ConfigError extends Error {
  constructor(problems: string[]) {
    super(['Invalid configuration (see server/.env.example):', ...problems].join('\n  '));
  }
}

/** Throws ConfigError, which names every invalid variable and never quotes a value. An empty variable is unset. */
export function parseVariables<Schema extends v.GenericSchema>(
  schema: Schema,
  variables: Variables,
): v.InferOutput<Schema> {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = v.safeParse(schema, setVariables, {abortPipeEarly: true, message: 'is invalid'});
  if (!result.success) {
    throw new ConfigError(
      result.issues.map(issue => `${v.getDotPath(issue)} ${issue.input === undefined ? 'is required' : issue.message}`),
    );
  }
  return result.output;
}

export function parseDatabaseConfig(variables: Variables): Pick<ServerConfig, 'DATABASE_URL'> {
  return parseVariables(v.pick(serverConfigSchema, ['DATABASE_URL']), variables);
}

export function parseServerConfig(variables: Variables): ServerConfig {
  return parseVariables(serverConfigSchema, variables);
}

export function parseDeploymentConfig(variables: Variables): DeploymentConfig {
  const config = parseVariables(deploymentConfigSchema, variables);
  const usesTls = new URL(config.PUBLIC_URL).protocol === 'https:';
  if (config.TRAJIN_ENVIRONMENT === 'production' && !usesTls) {
    throw new ConfigError(['PUBLIC_URL must use https when TRAJIN_ENVIRONMENT is production']);
  }
  if (usesTls && config.TRUSTED_PROXY_COUNT === 0) {
    throw new ConfigError([
      'TRUSTED_PROXY_COUNT must be at least 1 when PUBLIC_URL uses https: a proxy terminates TLS',
    ]);
  }
  return config;
}
