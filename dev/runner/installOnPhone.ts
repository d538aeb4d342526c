import { execFileSync, spawnSync } from 'node:child_process';
import path from 'node:path';

import { projectRoot, resolveProjectPath } from '../paths';
import { settings } from './settings';

/** Lets `localhost` on each Android phone reach the dev server, as React Native does for Metro. */
function reverseApiPort(): void {
  const { ANDROID_HOME } = process.env;
  const adbPath = ANDROID_HOME ? path.join(ANDROID_HOME, 'platform-tools/adb') : 'adb';
  const deviceList = execFileSync(adbPath, ['devices'], { encoding: 'utf8' });
  const port = `tcp:${settings.apiPort}`;
  for (const serial of deviceList.match(/^\S+(?=\tdevice\s*$)/gm) ?? []) {
    execFileSync(adbPath, ['-s', serial, 'reverse', port, port]);
  }
}

// `command` is run-android or run-ios. `npm run dev` has started Metro.
const [command = '', ...flags] = process.argv.slice(2);
const cliPath = resolveProjectPath('node_modules/react-native/cli.js');
const metroFlags = ['--no-packager', '--port', String(settings.metroPort)];
const { status } = spawnSync(process.execPath, [cliPath, command, ...metroFlags, ...flags], {
  cwd: projectRoot,
  stdio: 'inherit',
});
if (status === 0 && command === 'run-android') reverseApiPort();
process.exitCode = status ?? 1;
