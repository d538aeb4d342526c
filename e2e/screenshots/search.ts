import { expect, seededScene } from '../support';
import { getButton, getVisibleText } from '../support/controls';

seededScene('search', async ({ family, openApp, capture }) => {
  const page = await openApp(family.elena);
  await getButton(page, 'Search messages').click();
  const searchField = page.getByRole('searchbox');
  await expect(searchField).toBeFocused();
  await capture(page, 'prompt');

  await searchField.fill('lake');
  await expect(getButton(page, /lake/i).first()).toBeVisible();
  await capture(page, 'results');

  await searchField.fill('xylophone');
  await expect(getVisibleText(page, 'No results')).toBeVisible();
  await capture(page, 'no-results');

  await page.route('**/messages/search?query=failing*', route => route.fulfill({ status: 503 }));
  await searchField.fill('failing');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'error');

  await page.route('**/messages/search?query=slow*', () => undefined);
  await searchField.fill('slow');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'loading');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Search needs a connection')).toBeVisible();
  await capture(page, 'offline');
});
