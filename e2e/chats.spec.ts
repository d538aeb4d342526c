import { expect, test } from './support';

test('Chats moves the group with the newest message to the top', async ({
  admin,
  createPerson,
  openApp,
}) => {
  const rosa = await createPerson('Rosa');
  const family = await admin.createGroup('Family', [rosa]);
  await admin.sendText(await admin.createGroup('Cousins', [rosa]), 'Earlier');
  const page = await openApp(rosa);
  const cousinsRow = page.getByRole('button', { name: /^Cousins/ });
  await expect(cousinsRow).toBeVisible();
  const topOffset = (await cousinsRow.boundingBox())?.y;

  await admin.sendText(family, 'Later');

  const familyRow = page.getByRole('button', { name: /^Family, 1 unread, Elena: Later/ });
  await expect.poll(async () => (await familyRow.boundingBox())?.y).toBe(topOffset);
});
