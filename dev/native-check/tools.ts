import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { projectRoot, resolveProjectPath } from '../paths';

export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

export const outputDirectory = resolveProjectPath('dist/native');

export function readProjectFile(...segments: string[]): string {
  return readFileSync(resolveProjectPath(...segments), 'utf8');
}

/** Returns the stdout of a script of the react-native package. Throws on a failure status. */
export function runReactNativeScript(script: string, scriptArguments: string[]): string {
  const scriptPath = resolveProjectPath('node_modules/react-native', script);
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
