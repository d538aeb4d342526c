import { expect, type Locator, type Page } from '@playwright/test';

import type { DevApi } from '../../dev/api/DevApi';
import { getButton } from './controls';

export function getCodeField(page: Page): Locator {
  return page.getByLabel('6-digit code');
}

export async function submitInvitation(page: Page, code: string, contact: string): Promise<void> {
  await page.getByLabel('Invite code').fill(code);
  await page.getByLabel('Phone number or e-mail').fill(contact);
  await getButton(page, 'Continue').click();
}

/** Asks for a code as a returning member, and waits for Code Entry. */
export async function requestSignInCode(page: Page, contact: string): Promise<void> {
  await getButton(page, 'Sign in').click();
  await page.getByLabel('Phone number or e-mail').fill(contact);
  await getButton(page, 'Send code').click();
  await expect(getCodeField(page)).toBeAttached();
}

/** Enters the last code that `contact` received, and waits for Location Consent. */
export async function enterReceivedCode(page: Page, api: DevApi, contact: string): Promise<void> {
  await expect(getCodeField(page)).toBeAttached();
  await getCodeField(page).fill(await api.readSignInCode(contact));
  await expect(page.getByRole('heading', { name: 'Help keep your account safe' })).toBeVisible();
}

/** Enters a code other than `correctCode` `count` times, waiting for each answer. */
export async function enterWrongCodes(
  page: Page,
  correctCode: string,
  count: number,
): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < count; attemptIndex++) {
    await getCodeField(page).fill(correctCode === '111111' ? '222222' : '111111');
    await expect(page.getByText('Checking…')).toBeHidden();
  }
}

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Appearance' })).toBeVisible();
}

/** Chooses the file at `photoPath` in the wallpaper picker that is on screen. */
export async function chooseWallpaperPhoto(page: Page, photoPath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('radio', { name: 'Your photo' }).click();
  await (await fileChooser).setFiles(photoPath);
  await expect(page.getByRole('radio', { name: 'Your photo' })).toBeChecked();
}
