import { mkdirSync, rmSync } from 'node:fs';

import { checkBundle } from './bundles';
import { checkAutolinking, checkCodegen } from './linking';
import { checkAndroidProject, checkIosProject } from './projects';
import { outputDirectory } from './tools';

/** Everything about the phone builds that can be checked without a platform SDK. */
const checks: Record<string, () => string> = {
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  Autolinking: checkAutolinking,
  'Android codegen': () => checkCodegen('android'),
  'iOS codegen': () => checkCodegen('ios'),
  'Android bundle': () => checkBundle('android'),
  'iOS bundle': () => checkBundle('ios'),
};

rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(outputDirectory, { recursive: true });

for (const [name, runCheck] of Object.entries(checks)) {
  try {
    console.log(`ok    ${name}: ${runCheck()}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
