import { expect, type Page } from '@playwright/test';

import type { Person } from '../../dev/api/Person';
import { getButton, getVisibleText } from './controls';

export type AdminPanel = 'Members' | 'Groups' | 'Devices';

export async function openAdminPanel(page: Page, name: AdminPanel): Promise<void> {
  await page.getByRole('tab', { name: 'Admin' }).click();
  await page.getByRole('radio', { name }).click();
}

export async function openGroupSettings(page: Page, groupName: string): Promise<void> {
  await openAdminPanel(page, 'Groups');
  await page.getByRole('button', { name: groupName }).click();
  await expect(page.getByRole('radiogroup', { name: 'Who can post' })).toBeVisible();
}

export async function openGroupInfo(page: Page, groupName: string): Promise<void> {
  await page.getByRole('button', { name: groupName }).click();
  await getButton(page, `${groupName}, group info`).click();
  await expect(page.getByRole('heading', { name: 'How this group works' })).toBeVisible();
}

export async function submitNewInvitation(
  page: Page,
  name: string,
  contact: string,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Phone number or e-mail' }).fill(contact);
  await getButton(page, 'Create invitation').click();
}

/** Returns the code as the Invitation screen shows it, with a space in the middle. */
export function readInvitationCode(page: Page): Promise<string> {
  return getVisibleText(page, /^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
}

/** Invites "Cousin 1" … "Cousin `count`". */
export async function inviteCousins(admin: Person, count: number): Promise<{ id: string }[]> {
  const cousins = [];
  for (let number = 1; number <= count; number++) {
    const { userId } = await admin.createInvitation(`Cousin ${number}`, `c${number}@example.com`);
    cousins.push({ id: userId });
  }
  return cousins;
}
