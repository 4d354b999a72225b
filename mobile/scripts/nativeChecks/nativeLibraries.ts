import assert from 'node:assert/strict';
import {globSync} from 'node:fs';
import path from 'node:path';

import {assertEmpty, type NativePlatform, readText, resolvePackagePath, runReactNativeCli} from './workspace.ts';

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<NativePlatform, object | null>} | undefined>;
}

export function checkSqliteOptions(): string {
  // op-sqlite's podspec and Gradle script both read this file, not the repository's package.json.
  const sqliteOptions = JSON.parse(readText('package.json'))['op-sqlite'];
  assert.equal(sqliteOptions?.fts5, true, 'op-sqlite.fts5 must be true in mobile/package.json');
  return 'FTS5 is enabled';
}

export function checkAutolinking(): string {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  const dependencyNames = Object.keys(JSON.parse(readText('package.json')).dependencies);
  const libraryNames = dependencyNames
    .filter(name => name !== 'react-native')
    .filter(name => globSync('*.podspec', {cwd: resolvePackagePath(name)}).length > 0);
  assert.ok(libraryNames.length > 0, 'found no native libraries');

  for (const platform of ['android', 'ios'] as const) {
    const unlinkedNames = libraryNames.filter(name => !config.dependencies[name]?.platforms[platform]);
    assertEmpty(unlinkedNames, `not linked on ${platform}`);
  }
  return `${libraryNames.length} native libraries on both platforms`;
}

export function checkCodegen(platform: NativePlatform, outputDirectory: string): string {
  const codegenDirectory = path.join(outputDirectory, `${platform}-codegen`);
  runReactNativeCli(['codegen', '--platform', platform, '--outputPath', codegenDirectory]);

  const headerCount = globSync('**/*.h', {cwd: codegenDirectory}).length;
  assert.ok(headerCount > 0, `codegen wrote no headers to ${codegenDirectory}`);
  return `${headerCount} headers`;
}
