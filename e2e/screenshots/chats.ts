import type { Route } from '@playwright/test';

import { expect, scene, seededScene } from '../support';
import { openChat } from '../support/chat';

seededScene('chats', async ({ family, openApp, capture }) => {
  const page = await openApp(family.elena);
  await expect(page.getByRole('button', { name: /^Sunday Family/ })).toBeVisible();
  await capture(page, 'chats');
});

scene('row states', async ({ admin, createPerson, openApp, capture }) => {
  const displayName = 'Maximiliana-Wilhelmina de los Santos Rey';
  const cousin = await createPerson('Max', { displayName });
  const longName = 'The very long group for planning Grandpa’s ninetieth party';
  await admin.createGroup('Book Club');
  await admin.createGroup('Groceries');
  await admin.createGroup('Lake Trip');
  const mutedGroup = await admin.createGroup(longName, [cousin]);
  await cousin.sendText(mutedGroup, 'Has anyone booked the hall for the Saturday evening yet?');
  await admin.updateMembership(mutedGroup, { mute: 'always' });
  const page = await openApp(admin);

  await page.getByRole('button', { name: /^Lake Trip/ }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Shall we leave at nine?');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Groceries/ }).click();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill('Flour and eggs');
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('status')).toBeVisible();
  await capture(page, 'chats-offline');
});

scene('no groups', async ({ admin, createPerson, openApp, capture }) => {
  for (const person of [await createPerson('Rosa'), admin]) {
    const page = await openApp(person);
    await expect(page.getByText('No groups yet')).toBeVisible();
    await capture(page, `chats-empty-${person.session.user.role}`);
  }
});

scene('removed from a group', async ({ admin, createPerson, openApp, capture }) => {
  const rosa = await createPerson('Rosa');
  const group = await admin.createGroup('Cousins', [rosa]);
  const page = await openApp(rosa);
  await openChat(page, group.name);
  await admin.http.delete(`/admin/groups/${group.id}/members/${rosa.id}`);
  await expect(page.getByRole('alert')).toBeInViewport();
  await capture(page, 'chats-removed');
});

scene('first load', async ({ admin, openApp, capture }) => {
  const heldRoutes: Route[] = [];
  const page = await openApp(admin, {
    prepare: newPage => newPage.route('**/groups', route => heldRoutes.push(route)),
  });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'chats-loading');

  await page.route('**/groups', route => route.abort());
  await Promise.all(heldRoutes.map(route => route.abort()));
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'chats-error');
});
