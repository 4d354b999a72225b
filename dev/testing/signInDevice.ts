import {TestDevice} from './testDevice.ts';
import type {TestServer} from './testServer.ts';

/** Returns a new device on which `accountId` is signed in to `server`. */
export async function signInDevice(server: TestServer, accountId: string): Promise<TestDevice> {
  return new TestDevice({serverUrl: server.url}).signIn(await server.issueTokens(accountId));
}
