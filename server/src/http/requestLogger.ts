import type {RequestHandler} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';
import {serializeError} from '../logger.ts';

/** Logs no headers, query or body, because they hold tokens, passwords and customers' addresses. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: request => ({method: request.method, path: request.originalUrl.split('?')[0], ip: request.ip}),
      res: response => ({statusCode: response.statusCode}),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.err ? 'error' : 'info'),
  });
}
