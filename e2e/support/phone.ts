import type { Page } from '@playwright/test';

import type { ActivityNotification, CacheEntry } from '../../src/platform';

export async function setForeground(page: Page, isForeground: boolean): Promise<void> {
  await page.evaluate(value => window.platform.lifecycle.setForeground(value), isForeground);
}

export function listNotifications(page: Page): Promise<ActivityNotification[]> {
  return page.evaluate(() => window.platform.notifications.displayed);
}

export function listCacheEntries(page: Page): Promise<CacheEntry[]> {
  return page.evaluate(() => window.platform.cache.readRange({ prefix: '' }));
}
