import type {ChainContext} from '@trajin/domain';
import type {WriteContext} from '../runWrite.ts';

/** Returns what the next record of this installation's chain for `issuerTaxId` is generated from. */
export async function getChainContext(
  {repositories, installation, company, now, appVersion}: WriteContext,
  issuerTaxId: string,
): Promise<ChainContext> {
  const previousRecord = await repositories.records.findChainHead(installation.id, issuerTaxId);
  return {installationId: installation.id, previousRecord, now, timeZone: company.timeZone, appVersion};
}
