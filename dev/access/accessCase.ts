import type {Access} from '../../server/src/http/route.ts';
import type {TestMember, TestServer} from '../testing/testServer.ts';

export interface RouteRequest {
  /** Includes the query. Defaults to the route's path. */
  path?: string;
  body?: unknown;
  /** Text from the company's data that its admin gets in the response, and another company must not. */
  privateText?: string;
}

/** One row of the access test, server/src/access.test.ts. */
export interface AccessCase {
  /** The method and the declared path, such as `PATCH /team/users/:userId`. */
  route: string;
  /** Repeated here, so that weakening a route's access fails the test. */
  access: Access;
  /**
   * Creates data in the company of `admin` and returns a request for it that succeeds when `admin` sends it.
   * Omit it if the bare route succeeds.
   */
  prepareRequest?(admin: TestMember, server: TestServer): Promise<RouteRequest> | RouteRequest;
  /** The status when the admin of another company sends that request. It is 2xx if it names no company's data. */
  otherCompanyStatus: number;
}
