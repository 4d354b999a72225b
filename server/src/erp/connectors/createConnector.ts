import type {ErpSettings} from '@trajin/domain';
import type {ErpConnector} from './connector.ts';
import {createDolibarrConnector} from './dolibarr/dolibarrConnector.ts';
import type {HttpClient} from './httpClient.ts';
import {createOdooConnector} from './odoo/odooConnector.ts';
import type {CompanyCalendar} from './odoo/priceRules.ts';
import {createRestConnector} from './rest/restConnector.ts';

/** A connector caches the ERP's taxes and journals, so each run creates its own. */
export function createConnector(
  httpClient: HttpClient,
  settings: ErpSettings,
  apiKey: string,
  calendar: CompanyCalendar,
): ErpConnector {
  switch (settings.type) {
    case 'rest':
      return createRestConnector(httpClient, settings.mapping, apiKey);
    case 'odoo':
      return createOdooConnector(httpClient, settings, apiKey, calendar);
    case 'dolibarr':
      return createDolibarrConnector(httpClient, settings, apiKey);
  }
}
