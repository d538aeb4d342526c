import { chromium, type Page } from '@playwright/test';
import { mkdir, readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { launchOptions } from './chromium';
import { colorSchemes, screenshotDirectory } from './scenes';

const columnCount = 4;
const lightSuffix = '.light.png';

/** Returns the names of the screenshots written since `startMs`, by directory, in capture order. */
async function listNewScreenshots(startMs: number): Promise<Map<string, string[]>> {
  const paths = await readdir(screenshotDirectory, { recursive: true });
  const files = await Promise.all(
    paths
      .filter(filePath => filePath.endsWith(lightSuffix))
      .map(async filePath => ({
        filePath,
        modifiedAtMs: (await stat(path.join(screenshotDirectory, filePath))).mtimeMs,
      })),
  );
  const namesByDirectory = new Map<string, string[]>();
  for (const { filePath, modifiedAtMs } of files.sort((a, b) => a.modifiedAtMs - b.modifiedAtMs)) {
    if (modifiedAtMs < startMs) continue;
    const directory = path.dirname(filePath);
    const names = namesByDirectory.get(directory) ?? [];
    namesByDirectory.set(directory, [...names, path.basename(filePath, lightSuffix)]);
  }
  return namesByDirectory;
}

async function renderColumn(directory: string, name: string): Promise<string> {
  const images = colorSchemes.map(async colorScheme => {
    const filePath = path.join(screenshotDirectory, directory, `${name}.${colorScheme}.png`);
    const source = `data:image/png;base64,${await readFile(filePath, 'base64')}`;
    return `<img src="${source}" style="zoom: 0.5; border-radius: 32px">`;
  });
  return `<div style="display: grid; gap: 12px">${name}${(await Promise.all(images)).join('')}</div>`;
}

async function writeSheet(page: Page, columns: string[], sheetPath: string): Promise<void> {
  const style = 'display: inline-flex; gap: 16px; padding: 16px; background: #585f79; color: white';
  await page.setContent(`<main style="${style}; font: 18px sans-serif">${columns.join('')}</main>`);
  await page.locator('main').screenshot({ path: sheetPath });
  console.log(path.relative(process.cwd(), sheetPath));
}

/** After the run, lays its screenshots side by side: light above dark, four screens per sheet. */
export default async function setUpContactSheets(): Promise<() => Promise<void>> {
  const startMs = Date.now();
  await mkdir(screenshotDirectory, { recursive: true });
  return async () => {
    const browser = await chromium.launch(launchOptions);
    const page = await browser.newPage({ viewport: { width: 1700, height: 1800 } });
    for (const [directory, names] of await listNewScreenshots(startMs)) {
      const columns = await Promise.all(names.map(name => renderColumn(directory, name)));
      for (let sheetNumber = 1; columns.length > 0; sheetNumber++) {
        const fileName = `${directory.replace(path.sep, '-')}-${sheetNumber}.png`;
        await writeSheet(
          page,
          columns.splice(0, columnCount),
          path.join(screenshotDirectory, fileName),
        );
      }
    }
    await browser.close();
  };
}
