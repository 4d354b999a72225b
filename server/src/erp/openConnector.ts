import {getLocalDate, type Company, type ErpSettings} from '@trajin/domain';
import type {ErpConnector} from './connectors/connector.ts';
import {createConnector} from './connectors/createConnector.ts';
import {createHttpClient} from './connectors/httpClient.ts';
import type {ErpContext} from './context.ts';

interface ConnectorOptions {
  settings: ErpSettings;
  apiKey: string;
  timeoutMs?: number;
}

export function openConnector(
  {erpAllowedHosts, clock}: ErpContext,
  {timeZone}: Company,
  {settings, apiKey, timeoutMs}: ConnectorOptions,
): ErpConnector {
  const httpClient = createHttpClient({baseUrl: settings.url, apiKey, allowedHosts: erpAllowedHosts, timeoutMs});
  return createConnector(httpClient, settings, apiKey, {
    timeZone,
    today: getLocalDate(clock.getCurrentTime(), timeZone),
  });
}
