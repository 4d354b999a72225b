import type {Environment} from '@trajin/domain';
import type {PgBoss} from 'pg-boss';
import type {Logger} from 'pino';
import type {Database} from './database/database.ts';

export interface Clock {
  getCurrentTime(): Date;
}

/** What every feature needs. A feature extends it with its own settings and outside services. */
export interface ServerContext {
  database: Database;
  jobs: PgBoss;
  clock: Clock;
  logger: Logger;
  environment: Environment;
  /** The key for `encryptSecret`, `decryptSecret` and `deriveKey`. */
  secretKey: Buffer;
}
