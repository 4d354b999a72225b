import assert from 'node:assert/strict';
import {inspect} from 'node:util';

const INSPECT_OPTIONS = {depth: null, sorted: true, compact: false, maxArrayLength: null, maxStringLength: null};

/** Compares by content, ignoring prototypes and key order. The error names `invariant` and shows the difference. */
export function assertEqual(invariant: string, actual: unknown, expected: unknown): void {
  try {
    assert.equal(inspect(actual, INSPECT_OPTIONS), inspect(expected, INSPECT_OPTIONS));
  } catch (error) {
    throw new Error(`Broken invariant: ${invariant}\n${(error as Error).message}`);
  }
}
