import {pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';
import {DomainError, parseInput, PROTOCOL_VERSION_HEADER} from '@trajin/domain';
import express, {Router, type Request, type RequestHandler, type Response} from 'express';
import {authenticateRequest} from '../auth/authenticateRequest.ts';
import type {ServerContext} from '../dependencies.ts';
import {binarySchema, FileDownload, SerializedJson, StreamedResponse, type Route} from './route.ts';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const MIN_PROTOCOL_VERSION = 1;

export function createRouter<Context extends ServerContext>(context: Context, routes: Route<Context>[]): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, createRequestHandler(context, route));
  }
  return router;
}

function createRequestHandler<Context extends ServerContext>(context: Context, route: Route<Context>): RequestHandler {
  const limit = route.bodyLimitBytes ?? DEFAULT_BODY_LIMIT_BYTES;
  const readBody = promisify(
    route.body === binarySchema ? express.raw({limit, type: () => true}) : express.json({limit}),
  );

  return async (request, response) => {
    response.set('Cache-Control', 'no-store');
    assertSupportedProtocol(request);
    // Authentication comes first, so that an anonymous client cannot make the server buffer a large body.
    const actor = await authenticateRequest(context, request, route.access);
    if (route.body) {
      await readBody(request, response);
    }
    const result = await route.handle(context, {
      actor,
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body),
    });
    await sendResult(response, result);
  };
}

function assertSupportedProtocol(request: Request): void {
  const version = request.get(PROTOCOL_VERSION_HEADER);
  if (version !== undefined && Number(version) < MIN_PROTOCOL_VERSION) {
    throw new DomainError(
      'updateRequired',
      `${PROTOCOL_VERSION_HEADER} must be at least ${MIN_PROTOCOL_VERSION}, got ${version}`,
    );
  }
}

async function sendResult(response: Response, result: unknown): Promise<void> {
  if (result === undefined) {
    response.status(204).end();
  } else if (result instanceof FileDownload) {
    response.attachment(result.fileName).send(result.content);
  } else if (result instanceof SerializedJson) {
    response.type('json').send(result.text);
  } else if (result instanceof StreamedResponse) {
    await sendStream(response, result);
  } else {
    response.json(result);
  }
}

async function sendStream(response: Response, {contentType, body, byteCount}: StreamedResponse): Promise<void> {
  try {
    await pipeline(body, response.type(contentType).set('Content-Length', String(byteCount)));
  } catch (error) {
    // No error response can follow. pipeline leaves `body` open if the client disconnected before it started.
    body.destroy();
    response.log.warn({err: error}, 'response stream ended early');
  }
}
