import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { enterReceivedCode, submitInvitation } from './support/account';
import { openAdminPanel, readInvitationCode, submitNewInvitation } from './support/admin';
import { getBubble, openChat, sendText } from './support/chat';
import { getButton } from './support/controls';

test('a family starts from an empty database and `porchlight invite`, using only the screens', async ({
  server,
  openApp,
}) => {
  async function joinWithInvitation(code: string, contact: string): Promise<Page> {
    const page = await openApp();
    await submitInvitation(page, code, contact);
    await enterReceivedCode(page, server, contact);
    await getButton(page, 'Skip').click();
    return page;
  }

  const operatorCode = await server.inviteAsOperator('Elena', 'elena@example.com', 'admin');
  const elena = await joinWithInvitation(operatorCode, 'elena@example.com');

  await openAdminPanel(elena, 'Members');
  await getButton(elena, 'Invite').click();
  await submitNewInvitation(elena, 'Rosa', 'rosa@example.com');
  const rosa = await joinWithInvitation(await readInvitationCode(elena), 'rosa@example.com');
  await getButton(elena, 'Back').click();

  await openAdminPanel(elena, 'Groups');
  await getButton(elena, 'New group').click();
  await elena.getByRole('textbox', { name: 'Group name' }).fill('Sunday Family');
  await elena.getByRole('checkbox', { name: 'Rosa' }).click();
  await getButton(elena, 'Create').click();
  await expect(elena.getByRole('heading', { name: 'Group settings' })).toBeVisible();
  await getButton(elena, 'Back').click();

  await elena.getByRole('tab', { name: 'Chats' }).click();
  await openChat(elena, 'Sunday Family');
  await sendText(elena, 'Welcome home');
  await openChat(rosa, 'Sunday Family');
  await expect(getBubble(rosa, 'Welcome home')).toBeVisible();
  await sendText(rosa, 'Glad to be here');
  await expect(getBubble(elena, 'Glad to be here')).toBeVisible();
});
