import {once} from 'node:events';
import {parseDeploymentConfig} from './config.ts';
import {createNominatimGeocoder} from './geocoding/geocoder.ts';
import {createLogger} from './logger.ts';
import {createSmtpMailer} from './mail/mailer.ts';
import {runCommand} from './runCommand.ts';
import {startServer} from './startServer.ts';
import {readAeatSettings} from './verifactu/settings.ts';

async function runServer(): Promise<void> {
  const config = parseDeploymentConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const server = await startServer(config, {
    clock: {getCurrentTime: () => new Date()},
    logger,
    aeat: readAeatSettings(process.env, config.TRAJIN_ENVIRONMENT),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    geocoder: config.GEOCODER_URL ? createNominatimGeocoder(config.GEOCODER_URL, config.PUBLIC_URL) : null,
  });
  logger.info({url: server.url, environment: config.TRAJIN_ENVIRONMENT}, 'Server started');

  await stopSignal;
  await server.stop();
  logger.info('Server stopped');
}

await runCommand(runServer);
