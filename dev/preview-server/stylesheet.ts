import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import postcss from 'postcss';
import tailwind from 'tailwindcss';

import { resolveProjectPath } from '../paths';

export const fontDirectories = [
  resolveProjectPath('assets/fonts'),
  resolveProjectPath('node_modules/@react-native-vector-icons/ionicons/fonts'),
];

/** As on a phone, the family name of a font is its file name. */
async function createFontFaces(directory: string): Promise<string> {
  return (await readdir(directory))
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(
      fileName =>
        `@font-face { font-family: '${path.parse(fileName).name}'; src: url('fonts/${fileName}'); }`,
    )
    .join('\n');
}

/** Returns the font faces and the Tailwind classes that the sources use now. */
export async function compileStylesheet(): Promise<string> {
  const inputPath = resolveProjectPath('global.css');
  const { css } = await postcss(tailwind(resolveProjectPath('tailwind.config.ts'))).process(
    await readFile(inputPath, 'utf8'),
    { from: inputPath },
  );
  const fontFaces = await Promise.all(fontDirectories.map(createFontFaces));
  return [...fontFaces, css].join('\n');
}
