import type {Route} from '@trajin/domain';
import {runWrite} from '../runWrite.ts';
import {saveMasterRows, type EditedRow} from '../saveMasterRows.ts';
import type {ServiceContext} from '../serviceContext.ts';

export type EditedRoute = EditedRow<'routes'>;

/** Throws DomainError `forbidden` unless the user is an admin. */
export function saveRoute(context: ServiceContext, route: EditedRoute): Promise<Route> {
  return runWrite(context, async write => {
    const [savedRoute] = await saveMasterRows(write, 'routes', [route]);
    return savedRoute;
  });
}

export async function deleteRoute(context: ServiceContext, routeId: string): Promise<void> {
  await runWrite(context, async write => {
    const route = await write.repositories.rows.getById('routes', routeId);
    await saveMasterRows(write, 'routes', [{...route, deleted: true}]);
  });
}
