import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

// The fakes handle whatever JSON a connector sends, as the real servers do.
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type Json = Record<string, any>;

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: Json;
}

export interface FakeResponse {
  status: number;
  headers?: Record<string, string>;
  /** A string is sent as it is, anything else as JSON. */
  body?: unknown;
}

/** `disconnect` closes the socket without a response. */
type RequestHandler = (request: FakeRequest) => FakeResponse | 'disconnect' | Promise<FakeResponse | 'disconnect'>;

export interface FakeServer {
  url: string;
  requests: FakeRequest[];
  /** Replaces the handling of every request while it is set. `processRequest` runs the normal handler. */
  interceptRequest:
    ((request: FakeRequest, processRequest: () => ReturnType<RequestHandler>) => ReturnType<RequestHandler>) | null;
  close(): Promise<void>;
}

/** Ends the handling of a request with `response`. */
export class ResponseError extends Error {
  readonly response: FakeResponse;

  constructor(status: number, body: unknown) {
    super(`HTTP ${status}`);
    this.response = {status, body};
  }
}

/** Listens on a free loopback port. */
export async function startFakeServer(handleRequest: RequestHandler): Promise<FakeServer> {
  function processRequest(request: FakeRequest): ReturnType<RequestHandler> {
    try {
      return handleRequest(request);
    } catch (error) {
      return error instanceof ResponseError ? error.response : {status: 500, body: {message: String(error)}};
    }
  }

  const server = createServer(async (incoming, outgoing) => {
    const {pathname, searchParams} = new URL(incoming.url!, fakeServer.url);
    const body = JSON.parse((await text(incoming)) || '{}');
    const request = {
      method: incoming.method!,
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: incoming.headers,
      body,
    };
    fakeServer.requests.push(request);
    const response = await (fakeServer.interceptRequest?.(request, () => processRequest(request)) ??
      processRequest(request));
    if (response === 'disconnect') {
      outgoing.destroy();
    } else {
      outgoing
        .writeHead(response.status, response.headers)
        .end(typeof response.body === 'string' ? response.body : JSON.stringify(response.body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const fakeServer: FakeServer = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [],
    interceptRequest: null,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return fakeServer;
}
