import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {OAUTH_CLIENT} from '@trajin/domain';

export type NativePlatform = 'android' | 'ios';

export const OAUTH_REDIRECT_SCHEME = OAUTH_CLIENT.redirectUri.split(':')[0];

/** Resolves `segments` against mobile/. */
export function resolvePath(...segments: string[]): string {
  return path.resolve(import.meta.dirname, '../..', ...segments);
}

export function resolvePackagePath(...segments: string[]): string {
  return resolvePath('../node_modules', ...segments);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

/** Runs `command` in mobile/ and returns its standard output. Throws with all its output if it fails. */
export function runCommand(command: string, args: string[]): string {
  const {status, error, stdout, stderr} = spawnSync(command, args, {
    cwd: resolvePath(),
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  assert.ok(status === 0, `${command} ${args.join(' ')} failed\n${error?.message ?? stdout + stderr}`);
  return stdout;
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, [resolvePackagePath('react-native/cli.js'), ...args]);
}

export function assertEmpty(values: string[], description: string): void {
  assert.ok(values.length === 0, `${description}: ${values.join(', ')}`);
}

export function assertContainsAll(
  actualValues: string[] | undefined,
  expectedValues: string[],
  sourceName: string,
): void {
  const missingValues = expectedValues.filter(value => !actualValues?.includes(value));
  assertEmpty(missingValues, `missing from ${sourceName}`);
}

export function assertPathsExist(filePaths: string[]): void {
  assert.ok(filePaths.length > 0, 'found no paths to check');
  const missingPaths = filePaths.filter(filePath => !existsSync(filePath));
  assertEmpty(missingPaths, 'paths that do not exist');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
