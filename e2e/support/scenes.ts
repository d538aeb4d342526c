import { expect, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { resolveProjectPath } from '../../dev/paths';
import { listSeriousViolations, listSmallTargets } from './accessibility';
import { test } from './fixtures';
import { applyFontScaleLimits } from './fontScaleLimits';

export const screenshotDirectory = resolveProjectPath('screenshots');
export const colorSchemes = ['light', 'dark'] as const;

const maxFrameCount = 8;

export interface SceneFixtures {
  /** What `capture` does: write screenshots, or assert that axe finds no serious violation. */
  sceneMode: 'screenshot' | 'accessibility';
  /** Records `page` as `name` in each colour scheme, and asserts the size of its touch targets. */
  capture: (page: Page, name: string) => Promise<void>;
}

/** Returns the first frame that equals the one before it, or the last of an endless animation. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previousFrame: Buffer = Buffer.alloc(0);
  for (let frameCount = 0; frameCount < maxFrameCount; frameCount++) {
    const frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

/** A test that brings the app into some states and calls `capture` for each. */
export const scene = test.extend<SceneFixtures>({
  sceneMode: ['accessibility', { option: true }],
  reducedMotion: 'reduce',

  // A phone has its fonts installed, whereas a browser that goes offline could not load one.
  openApp: async ({ openApp }, use) => {
    await use(async (person, options) => {
      const page = await openApp(person, options);
      await page.evaluate(() => Promise.all(Array.from(document.fonts, font => font.load())));
      return page;
    });
  },

  capture: async ({ sceneMode, textSizePercent }, use, testInfo) => {
    const feature = path.parse(testInfo.file).name;
    const directory = path.join(screenshotDirectory, feature, testInfo.project.name);
    await use(async (page, name) => {
      if (textSizePercent > 100) await applyFontScaleLimits(page, textSizePercent);
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        const screenshot = await takeStableScreenshot(page);
        if (sceneMode === 'accessibility') {
          expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
        } else {
          await mkdir(directory, { recursive: true });
          await writeFile(path.join(directory, `${name}.${colorScheme}.png`), screenshot);
        }
      }
      expect.soft(await listSmallTargets(page), `${name}, touch targets`).toEqual([]);
    });
  },
});

/** A scene whose server starts with the seeded family. */
export const seededScene = scene.extend({ isSeeded: true });
