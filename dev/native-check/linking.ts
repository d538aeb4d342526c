import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { projectRoot, resolveProjectPath } from '../paths';
import { outputDirectory, type PhonePlatform, PLATFORMS, runReactNativeScript } from './tools';

interface LinkingConfig {
  project: { android: { packageName: string } };
  dependencies: Record<string, { platforms: Record<PhonePlatform, object | null> }>;
}

const SPEC_FILES = { android: 'NativeVideoFramesSpec.java', ios: 'PorchlightSpecs.h' };

export function checkAutolinking(): string {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config'])) as LinkingConfig;
  assert.equal(config.project.android.packageName, 'app.porchlight');
  const nativePackages = Object.keys(dependencies).filter(name =>
    existsSync(resolveProjectPath('node_modules', name, 'android/build.gradle')),
  );
  for (const name of nativePackages) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not linked on ${platform}`,
      );
    }
  }
  return `${nativePackages.length} libraries`;
}

export function checkCodegen(platform: PhonePlatform): string {
  const directory = path.join(outputDirectory, `codegen-${platform}`);
  const flags = ['--path', projectRoot, '--targetPlatform', platform, '--outputPath', directory];
  runReactNativeScript('scripts/generate-codegen-artifacts.js', flags);
  const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  assert(
    filePaths.some(filePath => filePath.endsWith(SPEC_FILES[platform])),
    `Codegen did not write ${SPEC_FILES[platform]}`,
  );
  return `${filePaths.length} paths`;
}
