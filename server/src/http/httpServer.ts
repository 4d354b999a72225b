import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {ServerConfig} from '../config.ts';

const DRAIN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Returns the public origin. Port 0 in PUBLIC_URL stands for the port that the system chose for PORT 0. */
export async function startListening(server: Server, config: ServerConfig): Promise<string> {
  await once(server.listen(config.PORT, config.HOST), 'listening');
  const publicUrl = new URL(config.PUBLIC_URL);
  if (publicUrl.port === '0') {
    publicUrl.port = String((server.address() as AddressInfo).port);
  }
  return publicUrl.origin;
}

/** Refuses new connections and gives running requests DRAIN_TIMEOUT_MS to finish. */
export async function stopListening(server: Server): Promise<void> {
  // A keep-alive connection becomes idle only after its running request is answered.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}
