import {sql} from 'kysely';
import {Repository} from './repository.ts';

export class RouteRepository extends Repository {
  /** Returns the number of stops by route ID, without deleted customers. A route with none has no entry. */
  async countStops(): Promise<Map<string, number>> {
    const {rows} = await sql<{id: string; stopCount: number}>`
      SELECT routes.id, count(*) AS stopCount FROM routes, json_each(customerIds) AS stop
      WHERE routes.deleted = 0 AND stop.value NOT IN (SELECT id FROM customers WHERE deleted = 1)
      GROUP BY routes.id`.execute(this.executor);
    return new Map(rows.map(route => [route.id, route.stopCount]));
  }
}
