import { expect } from './support';
import { chatTest as test } from './support/chatFixtures';

test('Chats moves the group with the newest message to the top', async ({
  admin,
  theo,
  group,
  openApp,
}) => {
  await admin.sendText(await admin.createGroup('Cousins', [theo]), 'Earlier');
  const page = await openApp(theo);
  const cousinsRow = page.getByRole('button', { name: /^Cousins/ });
  await expect(cousinsRow).toBeVisible();
  const topOffset = (await cousinsRow.boundingBox())?.y;

  await admin.sendText(group, 'Later');

  const familyRow = page.getByRole('button', { name: /^Sunday Family, 1 unread, Elena: Later/ });
  await expect.poll(async () => (await familyRow.boundingBox())?.y).toBe(topOffset);
});
