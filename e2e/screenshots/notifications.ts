import type { Page } from '@playwright/test';

import { expect, scene } from '../support';

/** The app reads the notification status when it returns to the foreground. */
async function setSystemStatus(page: Page, permission: 'granted' | 'denied'): Promise<void> {
  await page.evaluate(newPermission => {
    const { backgroundDelivery, lifecycle, notifications } = window.platform;
    lifecycle.setForeground(false);
    notifications.permission = newPermission;
    if (backgroundDelivery) backgroundDelivery.hasBatteryRestriction = true;
    lifecycle.setForeground(true);
  }, permission);
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page.getByText(text).evaluate(element => element.scrollIntoView({ block: 'center' }));
}

scene('notification settings', async ({ admin, openApp, capture }) => {
  const page = await openApp(admin);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await setSystemStatus(page, 'granted');
  await scrollToText(page, 'Battery saving may delay them');
  await capture(page, 'battery-restricted');

  await setSystemStatus(page, 'denied');
  await scrollToText(page, 'Notifications are off');
  await capture(page, 'denied');

  const iosPage = await openApp(admin, { os: 'ios' });
  await iosPage.getByRole('tab', { name: 'Settings' }).click();
  await scrollToText(iosPage, 'Limited on iPhone');
  await capture(iosPage, 'ios');
});

scene('server unreachable', async ({ admin, server, openApp, capture }) => {
  await admin.sendText(await admin.createGroup('Sunday Family'), 'Lunch is at one');
  const page = await openApp(admin);
  await expect(page.getByRole('button', { name: 'Sunday Family' })).toBeVisible();

  await server.stop();

  await expect(page.getByText('Server unreachable – retrying')).toBeVisible();
  await capture(page, 'server-unreachable');
});
