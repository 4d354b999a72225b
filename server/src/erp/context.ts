import type {Company, Config} from '@trajin/domain';
import type {CompanyScope} from '../database/companyScope.ts';
import type {ServerContext} from '../dependencies.ts';
import type {ErpConnector} from './connectors/connector.ts';

export interface ErpContext extends ServerContext {
  /** Hosts that may resolve to a private address. */
  erpAllowedHosts: string[];
}

/** Limits queries to one company and to the links with its current ERP. */
export interface LinkScope extends CompanyScope {
  erpId: string;
}

/** One run of one company. It holds the company's ERP lock, so nothing else exports or imports meanwhile. */
export interface RunScope extends LinkScope, Pick<ServerContext, 'clock' | 'environment'> {
  connector: ErpConnector;
  company: Company;
  config: Config;
  counts: {importedCount: number; exportedCount: number};
}
