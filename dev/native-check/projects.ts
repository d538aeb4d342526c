import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parse as parsePlist } from 'plist';

import { version } from '../../package.json';
import { fontFamilies } from '../../src/shared/theme/tokens';
import { resolveProjectPath } from '../paths';
import { readProjectFile } from './tools';

const fontFileNames = Object.values(fontFamilies).map(family => `${family}.ttf`);

function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(resolveProjectPath(directory), { recursive: true, encoding: 'utf8' })
    .filter(filePath => pattern.test(filePath))
    .map(filePath => path.join(directory, filePath));
}

function requireWellFormedXml(filePath: string): void {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  assert.doesNotThrow(
    () => parser.parseFromString(readProjectFile(filePath), 'text/xml'),
    `${filePath} is not well-formed`,
  );
}

export function checkAndroidProject(): string {
  const xmlPaths = listFiles('android/app/src/main', /\.xml$/);
  xmlPaths.forEach(requireWellFormedXml);

  const definedResources = xmlPaths.flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    if (type !== 'values') return `@${type}/${path.basename(filePath, '.xml')}`;
    const definitions = readProjectFile(filePath).matchAll(/<(color|string|style) name="(\w+)"/g);
    return Array.from(definitions, ([, tagName, name]) => `@${tagName}/${name}`);
  });
  for (const filePath of xmlPaths) {
    for (const reference of readProjectFile(filePath).match(/@\w+\/\w+/g) ?? []) {
      assert(definedResources.includes(reference), `${filePath} uses the undefined ${reference}`);
    }
  }
  return `${xmlPaths.length} XML files`;
}

function checkAssetCatalog(): void {
  for (const filePath of listFiles('ios/Porchlight', /Contents\.json$/)) {
    const { images = [] } = JSON.parse(readProjectFile(filePath)) as {
      images?: { filename: string }[];
    };
    for (const { filename } of images) {
      const imagePath = resolveProjectPath(path.dirname(filePath), filename);
      assert(existsSync(imagePath), `${filePath} lists the missing ${filename}`);
    }
  }
}

export function checkIosProject(): string {
  listFiles('ios/Porchlight', /\.(plist|xcprivacy|storyboard)$/).forEach(requireWellFormedXml);
  checkAssetCatalog();

  const projectPath = resolveProjectPath('ios/Porchlight.xcodeproj/project.pbxproj');
  const target = XcodeProject.open(projectPath).rootObject.getMainAppTarget('ios');
  assert(target, 'The Xcode project has no app target');
  assert.equal(target.getDefaultBuildSetting('MARKETING_VERSION'), version);

  const builtPaths = [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap(phase => phase.props.files.map(file => file.props.fileRef))
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => resolveProjectPath('ios', reference.getRealPath()));
  for (const builtPath of builtPaths) assert(existsSync(builtPath), `${builtPath} is missing`);
  const expectedPaths = [
    ...listFiles('ios/Porchlight', /\.(swift|mm|storyboard|xcprivacy|xcassets)$/),
    ...fontFileNames.map(fileName => `assets/fonts/${fileName}`),
  ];
  for (const filePath of expectedPaths) {
    assert(builtPaths.includes(resolveProjectPath(filePath)), `The target omits ${filePath}`);
  }

  const info = parsePlist(readProjectFile('ios/Porchlight/Info.plist')) as { UIAppFonts: string[] };
  assert.deepEqual([...info.UIAppFonts].sort(), [...fontFileNames, 'Ionicons.ttf'].sort());
  return `${builtPaths.length} sources and resources`;
}
