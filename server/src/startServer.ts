import {createServer} from 'node:http';
import {OAUTH_CLIENT} from '@trajin/domain';
import {PgBoss} from 'pg-boss';
import type {Logger} from 'pino';
import {createApp} from './app.ts';
import type {ServerConfig} from './config.ts';
import {createDatabase} from './database/database.ts';
import {migrateDatabase} from './database/migrate.ts';
import type {Clock} from './dependencies.ts';
import {createErpListener, createErpQueues, startErpWorkers} from './erp/jobs.ts';
import type {Geocoder} from './geocoding/geocoder.ts';
import {startListening, stopListening} from './http/httpServer.ts';
import {createImportQueues, startImportWorkers} from './imports/jobs.ts';
import type {Mailer} from './mail/mailer.ts';
import {startCleanupWorker} from './maintenance/deleteExpiredRows.ts';
import type {AppDependencies} from './routes.ts';
import type {AeatSettings} from './verifactu/context.ts';
import {createRecordListener, createSubmissionQueues, startSubmissionWorkers} from './verifactu/submission/jobs.ts';

const JOB_POOL_SIZE = 4;

export interface OutsideServices {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  aeat: AeatSettings;
  geocoder: Geocoder | null;
}

export interface StartOptions {
  runsWorkers?: boolean;
  /** Where a sign-in may return, besides the app's own redirect URI. */
  extraRedirectUris?: string[];
}

export interface RunningServer {
  url: string;
  context: AppDependencies;
  /** Lets running requests and jobs finish, then closes the database connections. */
  stop(): Promise<void>;
}

/** Runs in every process, because a process without workers still sends jobs. */
async function createQueues(jobs: PgBoss): Promise<void> {
  await createErpQueues(jobs);
  await createImportQueues(jobs);
  await createSubmissionQueues(jobs);
}

async function startWorkers(context: AppDependencies): Promise<void> {
  await startCleanupWorker(context);
  await startErpWorkers(context);
  await startImportWorkers(context);
  await startSubmissionWorkers(context);
}

export async function startServer(
  config: ServerConfig,
  services: OutsideServices,
  {runsWorkers = true, extraRedirectUris = []}: StartOptions = {},
): Promise<RunningServer> {
  const database = createDatabase(config.DATABASE_URL);
  const jobs = new PgBoss({connectionString: config.DATABASE_URL, max: JOB_POOL_SIZE});
  jobs.on('error', error => services.logger.error({err: error}, 'Job queue error'));
  const httpServer = createServer();

  async function stop(): Promise<void> {
    await stopListening(httpServer);
    await jobs.stop();
    await database.sequelize.close();
  }

  try {
    await migrateDatabase(database.sequelize);
    await jobs.start();
    await createQueues(jobs);
    const publicUrl = await startListening(httpServer, config);
    const context: AppDependencies = {
      ...services,
      database,
      jobs,
      publicUrl,
      redirectUris: [OAUTH_CLIENT.redirectUri, ...extraRedirectUris],
      trustedProxyCount: config.TRUSTED_PROXY_COUNT,
      environment: config.TRAJIN_ENVIRONMENT,
      secretKey: config.SECRET_KEY,
      erpAllowedHosts: config.ERP_ALLOWED_HOSTS,
      pushListeners: [createRecordListener(jobs), createErpListener(jobs)],
    };
    httpServer.on('request', createApp(context));
    if (runsWorkers) {
      await startWorkers(context);
    }
    return {url: publicUrl, context, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
