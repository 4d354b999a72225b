import {canKeepApiKey, createId, InvalidInputError, isSameErpAddress, type ErpConnectionInput} from '@trajin/domain';
import type {ErpConnectionRow} from '../database/models/erpModels.ts';
import {decryptSecret, encryptSecret} from '../secrets.ts';
import type {ErpContext} from './context.ts';
import {requestRun} from './runRequests.ts';

/** Throws InvalidInputError unless `input` has a key or may reuse the stored one. */
export function getApiKey(
  {secretKey}: ErpContext,
  stored: ErpConnectionRow | null,
  {settings, apiKey}: ErpConnectionInput,
): string {
  if (apiKey !== null) {
    return apiKey;
  }
  if (!stored || !canKeepApiKey(stored.settings, settings)) {
    throw new InvalidInputError('apiKey', 'required', null);
  }
  return decryptSecret(secretKey, stored.encryptedApiKey);
}

/** The connection runs only while the company's mode is `erp`. */
export async function saveConnection(context: ErpContext, companyId: string, input: ErpConnectionInput): Promise<void> {
  const {database, clock, secretKey} = context;
  const {settings, isSameErp} = input;
  const stored = await database.erpConnections.findByPk(companyId, {raw: true});
  const fields = {settings, encryptedApiKey: encryptSecret(secretKey, getApiKey(context, stored, input))};

  if (stored?.settings.type === settings.type && (isSameErp || isSameErpAddress(stored.settings, settings))) {
    await database.erpConnections.update(fields, {where: {companyId}});
  } else {
    await deleteConnection(context, companyId);
    await database.erpConnections.upsert({
      ...fields,
      companyId,
      erpId: createId(),
      requestId: null,
      nextImportAt: clock.getCurrentTime(),
      importedAt: null,
      fullyImportedAt: null,
      lastRun: null,
    });
  }
  await requestRun(context, companyId);
}

/** Deletes the key and the links. Imported data stays, and so does the export queue, for the next ERP. */
export function deleteConnection({database}: ErpContext, companyId: string): Promise<void> {
  return database.sequelize.transaction(async transaction => {
    const options = {where: {companyId}, transaction};
    await database.erpConnections.destroy(options);
    await database.erpLinks.destroy(options);
    await database.erpErrors.destroy(options);
  });
}
