import { expect, test } from './support';
import {
  enterReceivedCode,
  enterWrongCodes,
  getCodeField,
  requestSignInCode,
  submitInvitation,
} from './support/account';
import { getButton } from './support/controls';

const invalidInvitationText = 'Invitation not valid. Contact your administrator.';

test('acceptance check 1: an invitation with another contact is refused and sends no code', async ({
  admin,
  server,
  openApp,
}) => {
  const { code } = await admin.createInvitation('Rosa', 'rosa@example.com');
  const page = await openApp();

  await submitInvitation(page, code, 'theo@example.com');

  await expect(page.getByText(invalidInvitationText)).toBeVisible();
  expect(await server.readInbox('theo@example.com')).toEqual([]);
  expect(await server.readInbox('rosa@example.com')).toEqual([]);
});

test('acceptance check 2: a redeemed invitation leads to Location Consent, then empty Chats', async ({
  admin,
  server,
  openApp,
}) => {
  const { code } = await admin.createInvitation('Rosa', 'rosa@example.com');
  const page = await openApp();

  await submitInvitation(page, code, 'rosa@example.com');
  await enterReceivedCode(page, server, 'rosa@example.com');
  await getButton(page, 'Skip').click();

  await expect(
    page.getByText('No groups yet. Your administrator will add you.', { exact: true }),
  ).toBeVisible();
});

test('acceptance check 3: five wrong codes lock sign-in for 15 minutes', async ({
  admin,
  server,
  openApp,
}) => {
  const page = await openApp();
  await requestSignInCode(page, admin.contact);

  await enterWrongCodes(page, await server.readSignInCode(admin.contact), 5);

  await expect(page.getByText('Sign-in is locked for 15 minutes.')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/Try again in (15:00|14:\d\d)/);
  await server.advanceClock(14 * 60);
  await getButton(page, 'Back').click();
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Too many wrong codes. Try again in 1 minute.')).toBeVisible();
  await server.advanceClock(60);
  await getButton(page, 'Send code').click();
  await enterReceivedCode(page, server, admin.contact);
});

test('an expired invitation is refused', async ({ admin, server, openApp }) => {
  const { code } = await admin.createInvitation('Rosa', 'rosa@example.com', { expiresInDays: 1 });
  await server.advanceClock(24 * 60 * 60);
  const page = await openApp();

  await submitInvitation(page, code, 'rosa@example.com');

  await expect(page.getByText(invalidInvitationText)).toBeVisible();
});

for (const [invitedContact, typedContact, expectedContact] of [
  ['Ines.Prado@Example.org', ' ines.prado@example.org ', 'ines.prado@example.org'],
  ['+39 06 5550 0123', '+39 06 5550 0123', '+390655500123'],
  ['+442079460123', '+44 (0)20 7946 0123', '+442079460123'],
]) {
  test(`"${typedContact}" redeems the invitation for ${invitedContact} as one account`, async ({
    admin,
    server,
    openApp,
  }) => {
    const { code } = await admin.createInvitation('Ines', invitedContact);
    const page = await openApp();

    await submitInvitation(page, code.toLowerCase(), typedContact);
    await enterReceivedCode(page, server, expectedContact);

    const { users } = (await admin.http.get('/admin/users')).data;
    expect(users.filter(user => user.id !== admin.id)).toMatchObject([
      { contact: expectedContact, status: 'active' },
    ]);
  });
}

test('pasting "042 917" submits 042917 once', async ({ admin, openApp }) => {
  const page = await openApp();
  const submittedCodes: string[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/auth/verify')) submittedCodes.push(request.postDataJSON().code);
  });
  await requestSignInCode(page, admin.contact);

  await getCodeField(page).focus();
  await page.keyboard.insertText('042 917');

  await expect(page.getByText('That code wasn’t right. 4 tries left.')).toBeVisible();
  expect(submittedCodes).toEqual(['042917']);
});

test('the code field stays visible at 200% text on a small phone with its keyboard open', async ({
  admin,
  openApp,
}) => {
  const page = await openApp();
  await requestSignInCode(page, admin.contact);

  // 360 x 640 less a 280 dp keyboard. The browser has no font scale, so each text is doubled.
  await page.setViewportSize({ width: 360, height: 360 });
  await page.addStyleTag({ content: '[dir="auto"] { zoom: 2 }' });
  await getCodeField(page).press('4');

  await expect(getCodeField(page)).toBeInViewport({ ratio: 0.9 });
});

test('an invitation link needs only the contact and the code', async ({
  admin,
  server,
  previewUrl,
  openApp,
}) => {
  const { code } = await admin.createInvitation('Rosa', 'rosa@example.com');
  const link = `porchlight://join?server=${encodeURIComponent(previewUrl)}&code=${code}`;
  const page = await openApp(undefined, { link });

  await expect(page.getByText(`You’re invited to ${new URL(previewUrl).host}`)).toBeVisible();
  await page.getByLabel('Phone number or e-mail').fill('rosa@example.com');
  await getButton(page, 'Continue').click();
  await enterReceivedCode(page, server, 'rosa@example.com');
});

test('the address of a running server is accepted', async ({ previewUrl, openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: /^Server .* Change$/ }).click();

  await page.getByLabel('Address', { exact: true }).fill(` ${previewUrl}/ `);
  await getButton(page, 'Save').click();

  await expect(getButton(page, `Server ${new URL(previewUrl).host}. Change`)).toBeVisible();
});
