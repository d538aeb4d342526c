import { expect, scene } from '../support';
import {
  enterReceivedCode,
  enterWrongCodes,
  getCodeField,
  requestSignInCode,
  submitInvitation,
} from '../support/account';
import { getButton } from '../support/controls';

scene('welcome', async ({ openApp, capture }) => {
  const page = await openApp();
  await expect(page.getByLabel('Invite code')).toBeVisible();
  await capture(page, 'welcome');

  await getButton(page, 'Continue').click();
  await expect(page.getByText('An invite code has 8')).toBeVisible();
  await capture(page, 'welcome-incomplete');

  await submitInvitation(page, 'k7qm4xpd', 'rosa@example.com');
  await expect(page.getByText('Invitation not valid')).toBeVisible();
  await capture(page, 'welcome-invalid-invitation');

  await page.getByRole('button', { name: /^Server / }).click();
  await page.getByLabel('Address', { exact: true }).fill('our family server');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter an address such as')).toBeVisible();
  await capture(page, 'server-address');
});

scene('invitation link', async ({ openApp, capture }) => {
  const link = 'porchlight://join?server=https%3A%2F%2Ffamily.example.com&code=K7QM4XPD';
  const page = await openApp(undefined, { link });
  await expect(page.getByText('You’re invited to')).toBeVisible();
  await capture(page, 'welcome-link');
});

scene('ended session', async ({ admin, openApp, capture }) => {
  const page = await openApp(admin);
  await expect(page.getByText('No groups yet')).toBeVisible();
  await admin.http.delete(`/admin/devices/${admin.session.device.id}`);
  await expect(page.getByText('This phone was signed out')).toBeVisible();
  await capture(page, 'welcome-signed-out');
});

scene('code entry', async ({ admin, server, openApp, capture }) => {
  const page = await openApp();
  await requestSignInCode(page, admin.contact);
  const code = await server.readSignInCode(admin.contact);
  await enterWrongCodes(page, code, 1);
  await getCodeField(page).fill('482');
  await capture(page, 'code-entry');

  await page.context().setOffline(true);
  await getCodeField(page).fill('482917');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'code-entry-offline');

  await page.context().setOffline(false);
  await enterWrongCodes(page, code, 4);
  await expect(page.getByRole('timer')).toBeVisible();
  await capture(page, 'code-entry-locked');

  await getButton(page, 'Back').click();
  await capture(page, 'welcome-sign-in');
});

scene('location consent', async ({ admin, server, openApp, capture }) => {
  const page = await openApp();
  await requestSignInCode(page, admin.contact);
  await enterReceivedCode(page, server, admin.contact);
  await capture(page, 'location-consent');
});
