import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { settings } from '../../dev/runner/settings';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = executableNames
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.');
  }
  return executablePath;
}

export const launchOptions: LaunchOptions = {
  executablePath: settings.chromiumPath ?? findChromium(),
};
