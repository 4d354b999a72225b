import type {Route} from '@trajin/domain';
import {sql} from 'kysely';
import {Repository} from './repository.ts';

/** A route without its stops, which are most of its size. */
export type RouteSummary = Pick<Route, 'id' | 'name' | 'userId' | 'weekdays' | 'deleted'>;

export class RouteRepository extends Repository {
  /** Unsorted, without the deleted routes. */
  listSummaries(): Promise<RouteSummary[]> {
    return this.executor
      .selectFrom('routes')
      .select(['id', 'name', 'userId', 'weekdays', 'deleted'])
      .where('deleted', '=', false)
      .execute();
  }

  /** Returns the number of stops by route ID, without deleted customers. A route with none has no entry. */
  async countStops(): Promise<Map<string, number>> {
    const {rows} = await sql<{id: string; stopCount: number}>`
      SELECT routes.id, count(*) AS stopCount FROM routes, json_each(customerIds) AS stop
      WHERE routes.deleted = 0 AND stop.value NOT IN (SELECT id FROM customers WHERE deleted = 1)
      GROUP BY routes.id`.execute(this.executor);
    return new Map(rows.map(route => [route.id, route.stopCount]));
  }
}
