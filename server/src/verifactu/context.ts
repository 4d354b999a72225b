import type {Producer} from '@trajin/domain';
import type {ServerContext} from '../dependencies.ts';
import type {AeatClient} from './aeat/client.ts';
import type {ClientCertificate} from './certificates/clientCertificate.ts';

export interface AeatSettings {
  client: AeatClient;
  /** Without a producer, no record is sent. */
  producer: Producer | null;
  /** Supplies the certificate of a company that has uploaded none. */
  findDefaultCertificate?(companyId: string, issuerTaxId: string): ClientCertificate | null;
}

export interface VerifactuContext extends ServerContext {
  aeat: AeatSettings;
}
