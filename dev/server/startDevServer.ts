import type {Environment} from '@trajin/domain';
import {parseServerConfig} from '../../server/src/config.ts';
import {createLogger} from '../../server/src/logger.ts';
import type {MailMessage} from '../../server/src/mail/mailer.ts';
import {
  startServer,
  type OutsideServices,
  type RunningServer,
  type StartOptions,
} from '../../server/src/startServer.ts';
import {startFakeAeat, type FakeAeat} from '../aeat/fakeAeat.ts';
import {createFakeGeocoder, type FakeGeocoder} from '../fakes/geocoder.ts';
import {createFakeMailer, type FakeMailer} from '../fakes/mail.ts';

const DEV_SECRET_KEY = 'de'.repeat(32);

export interface DevServerOptions extends StartOptions {
  databaseUrl: string;
  /** Defaults to a free port. */
  port?: number;
  /** The address at which a device reaches the server. Without it, only this machine can connect. */
  publicUrl?: string;
  environment?: Environment;
  printsMail?: boolean;
  /** Further environment variables. */
  variables?: Record<string, string>;
  /** Replaces the default fakes, the system clock or the logger. */
  services?: Partial<OutsideServices>;
}

export interface DevServer extends RunningServer {
  aeat: FakeAeat;
  mailer: FakeMailer;
  geocoder: FakeGeocoder;
}

function printMail({to, subject, text}: MailMessage): void {
  console.log(`\nEmail to ${to}: ${subject}\n${text}\n`);
}

/** Starts the real server with fake outside services. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const {databaseUrl, port = 0, publicUrl, environment = 'test'} = options;
  const config = parseServerConfig({
    TRAJIN_ENVIRONMENT: environment,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: publicUrl ?? `http://localhost:${port}`,
    HOST: publicUrl ? undefined : '127.0.0.1',
    PORT: String(port),
    SECRET_KEY: DEV_SECRET_KEY,
    ERP_ALLOWED_HOSTS: '127.0.0.1',
    ...options.variables,
  });
  const clock = options.services?.clock ?? {getCurrentTime: () => new Date()};
  const mailer = createFakeMailer(options.printsMail ? printMail : undefined);
  const geocoder = createFakeGeocoder();
  const aeat = await startFakeAeat({clock});
  const server = await startServer(
    config,
    {clock, logger: createLogger('warn'), aeat: aeat.settings, mailer, geocoder, ...options.services},
    options,
  ).catch(async error => {
    await aeat.close();
    throw error;
  });
  return {...server, aeat, mailer, geocoder, stop: () => server.stop().finally(aeat.close)};
}
