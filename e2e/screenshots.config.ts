import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import type { Fixtures } from './support/fixtures';
import type { SceneFixtures } from './support/scenes';

export default defineConfig<Fixtures & SceneFixtures>({
  ...baseConfig,
  globalSetup: ['./support/globalSetup', './support/contactSheets'],
  testDir: 'screenshots',
  testMatch: '*.ts',
  use: { ...baseConfig.use, sceneMode: 'screenshot', deviceScaleFactor: 2 },
  projects: [
    {
      name: 'large',
      use: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
    },
    {
      name: 'small',
      use: { viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 0 } },
    },
    { name: 'double-text', use: { isMobile: true, textSizePercent: 200 } },
  ],
});
