import {pino, type DestinationStream, type Logger} from 'pino';

/** Errors of Sequelize and axios carry bind parameters and request headers, so only these fields are logged. */
export function serializeError(error: NodeJS.ErrnoException): object {
  return {type: error.name, message: error.message, code: error.code, stack: error.stack};
}

/** Writes JSON lines to `destination`, which defaults to standard output. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
