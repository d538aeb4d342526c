import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Ignores the screens that the current one covers. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** Presses the button `name` of the open sheet, and waits for the sheet to close. */
export async function confirmSheet(page: Page, name: string): Promise<void> {
  await getButton(page.getByRole('dialog'), name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Scrolls the list in the middle of the screen until `target` is mounted, then to `target`. */
export async function scrollUntilVisible(page: Page, target: Locator): Promise<void> {
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(target).toBeInViewport({ timeout: 500 });
  }).toPass();
}
