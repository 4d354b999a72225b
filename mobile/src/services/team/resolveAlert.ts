import {runWrite} from '../runWrite.ts';
import {saveMasterRows} from '../saveMasterRows.ts';
import type {ServiceContext} from '../serviceContext.ts';

export function resolveAlert(context: ServiceContext, alertId: string): Promise<void> {
  return runWrite(context, async write => {
    const alert = await write.repositories.rows.getById('alerts', alertId);
    await saveMasterRows(write, 'alerts', [{...alert, resolvedAt: write.now.toISOString()}]);
  });
}
