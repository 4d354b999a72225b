import assert from 'node:assert/strict';
import {statSync} from 'node:fs';
import path from 'node:path';

import {
  assertContainsAll,
  assertEmpty,
  type NativePlatform,
  readText,
  resolvePackagePath,
  resolvePath,
  runCommand,
  runReactNativeCli,
} from './workspace.ts';

interface IndexSourceMap {
  sections: {map: {sources: string[]}}[];
}

const HERMESC_DIRECTORIES: Record<string, string> = {linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin'};

/** Writes the bundle to `bundlePath` and returns the absolute paths of its modules. */
function buildBundle(platform: NativePlatform, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode do not minify a bundle that hermesc compiles.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sourceMap: IndexSourceMap = JSON.parse(readText(sourceMapPath));
  return sourceMap.sections.flatMap(section => section.map.sources);
}

function assertProductionModules(modulePaths: string[]): void {
  assertContainsAll(modulePaths, [resolvePath('App.tsx')], 'the source map');

  const devModulePaths = modulePaths.filter(modulePath => modulePath.startsWith(resolvePath('../dev') + path.sep));
  assertEmpty(devModulePaths, 'the bundle holds modules from dev/');

  // Hooks throw if the app and the renderer resolve different copies.
  const reactPaths = modulePaths.filter(modulePath => modulePath.endsWith(path.join('node_modules/react/index.js')));
  assert.equal(reactPaths.length, 1, `expected one copy of React, got ${reactPaths.join(', ')}`);
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = resolvePackagePath('hermes-compiler/hermesc', HERMESC_DIRECTORIES[process.platform], 'hermesc');
  runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

export function checkReleaseBundle(platform: NativePlatform, outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const modulePaths = buildBundle(platform, bundlePath);
  assertProductionModules(modulePaths);
  const bytecodeBytes = compileBytecode(bundlePath);
  return `${modulePaths.length} modules, none from dev/, ${(bytecodeBytes / 1e6).toFixed(1)} MB of Hermes bytecode`;
}
