import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

import { projectRoot, resolveProjectPath } from '../paths';
import {
  outputDirectory,
  type PhonePlatform,
  readProjectFile,
  runReactNativeScript,
} from './tools';

const MAX_BYTECODE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE = /^(dev|e2e|src\/test-utils)\/|node_modules\/react-(native-web|dom)\//;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Gradle's defaults. Xcode uses the same, because ios/.xcode.env sets SOURCEMAP_FILE. */
const HERMESC_FLAGS = ['-O', '-output-source-map'];

function compileBytecode(platform: PhonePlatform, bundlePath: string): number {
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `hermes-compiler has no binary for platform=${process.platform}`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  execFileSync(
    resolveProjectPath('node_modules/hermes-compiler/hermesc', hermescPath),
    ['-w', '-emit-binary', ...HERMESC_FLAGS, '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size;
}

/** Builds the release bundle as the native build does, and returns a summary. */
export function checkBundle(platform: PhonePlatform): string {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const mapPath = `${bundlePath}.map`;
  runReactNativeScript('cli.js', [
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.ts', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', mapPath],
  ]);

  const { sources } = JSON.parse(readProjectFile(mapPath)) as { sources: string[] };
  const sourcePaths = sources.map(source =>
    path.relative(projectRoot, source).replaceAll(path.sep, '/'),
  );
  assert(sourcePaths.includes('index.ts'), 'The source map does not list index.ts');
  const forbiddenPaths = sourcePaths.filter(source => FORBIDDEN_SOURCE.test(source));
  assert.deepEqual(forbiddenPaths, [], `The release bundle contains ${forbiddenPaths.join(', ')}`);

  const sizeBytes = compileBytecode(platform, bundlePath);
  assert(
    sizeBytes < MAX_BYTECODE_BYTES,
    `Hermes bytecode has sizeBytes=${sizeBytes}, and the limit is ${MAX_BYTECODE_BYTES}`,
  );
  return `${sources.length} modules, ${(sizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`;
}
