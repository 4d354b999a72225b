import {counterSchema, dateSchema, idSchema, parseInput} from '@trajin/domain';
import * as v from 'valibot';

/** A position inside a pass, which reads each step once. */
const passSchema = v.object({
  /** The company version when the pass started. */
  targetVersion: counterSchema,
  historyStartDate: dateSchema,
  stepIndex: counterSchema,
  lastRow: v.nullable(v.object({version: counterSchema, id: v.pipe(v.string(), v.regex(/^[\w:-]+$/))})),
});
export type Pass = v.InferOutput<typeof passSchema>;

const cursorSchema = v.object({
  epoch: idSchema,
  /** The device holds every change up to this version; 0 until its first pass ends. */
  version: counterSchema,
  /** The user and role for which restricted rows were selected. */
  audience: v.string(),
  /** As `version`, for restricted rows. It returns to 0 when `audience` changes. */
  restrictedVersion: counterSchema,
  pass: v.nullable(passSchema),
});
export type Cursor = v.InferOutput<typeof cursorSchema>;

const sinceSchema = v.object({since: v.pipe(v.string(), v.parseJson(), cursorSchema)});

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(since: string): Cursor {
  return parseInput(sinceSchema, {since: Buffer.from(since, 'base64url').toString()}).since;
}
