import type {Readable} from 'node:stream';
import * as v from 'valibot';
import type {AccountActor, Actor} from './actor.ts';

export interface ActorByAccess {
  public: null;
  account: AccountActor;
  member: Actor;
  admin: Actor;
}
export type Access = keyof ActorByAccess;

/** As a route's `body`, makes it the request's bytes. As its `response`, documents a file. */
export const binarySchema = v.custom<Buffer>(Buffer.isBuffer, 'required');

/** A handler's result that is sent as an attachment. The extension of `fileName` selects the content type. */
export class FileDownload {
  readonly fileName: string;
  readonly content: Uint8Array | string;

  constructor(fileName: string, content: Uint8Array | string) {
    this.fileName = fileName;
    this.content = content;
  }
}

/** A handler's result that is JSON text already. */
export class SerializedJson {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

export interface SizedStream {
  body: Readable;
  byteCount: number;
}

/** A handler's result that is too large to hold in memory. `byteCount` lets the client detect a truncated response. */
export class StreamedResponse {
  readonly contentType: string;
  readonly body: Readable;
  readonly byteCount: number;

  constructor(contentType: string, {body, byteCount}: SizedStream) {
    this.contentType = contentType;
    this.body = body;
    this.byteCount = byteCount;
  }
}

type Schema<Output> = v.GenericSchema<unknown, Output>;

export interface Route<Context, Level extends Access = Access, Params = unknown, Query = unknown, Body = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path, such as `/team/users/:userId`. */
  path: string;
  access: Level;
  summary: string;
  params?: Schema<Params>;
  query?: Schema<Query>;
  body?: Schema<Body>;
  /** Describes the result in OpenAPI. Results are not validated. */
  response?: v.GenericSchema;
  /** Defaults to 64 KiB. */
  bodyLimitBytes?: number;
  /** Returns a value to send as JSON, a FileDownload, a SerializedJson, a StreamedResponse, or undefined for 204. */
  handle: (
    context: Context,
    request: {actor: ActorByAccess[Level]; params: Params; query: Query; body: Body},
  ) => unknown;
}

/** Infers the handler's request type from `access` and the schemas. List the result in ROUTES to serve it. */
export function defineRoute<Context, Level extends Access, Params = undefined, Query = undefined, Body = undefined>(
  route: Route<Context, Level, Params, Query, Body>,
): Route<Context> {
  return route as unknown as Route<Context>;
}
