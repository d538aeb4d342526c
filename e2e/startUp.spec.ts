import { expect, test } from './support';

// Metro's inlined requires defer these modules. Jest does not inline, so this needs the bundle.
const DEFERRED_FUNCTIONS = [
  'AdminScreen',
  'UserDetailScreen',
  'GroupSettingsScreen',
  'NewInvitationScreen',
  'AuditLogScreen',
  'MediaViewerScreen',
  'VideoPlayer',
  'PdfReader',
  'parsePhoneNumber',
  '_string',
];

test('a launch into Chats evaluates no admin screen, media viewer or form library', async ({
  admin,
  openApp,
}) => {
  await admin.createGroup('Cousins', []);
  const page = await openApp(admin);
  await expect(page.getByRole('button', { name: /^Cousins/ })).toBeVisible();

  await page.coverage.startJSCoverage();
  await page.reload();
  await expect(page.getByRole('button', { name: /^Cousins/ })).toBeVisible();
  const scripts = await page.coverage.stopJSCoverage();

  // V8 reports a function, called or not, once the module that declares it has been evaluated.
  const declared = scripts.flatMap(({ functions }) => functions.map(entry => entry.functionName));
  const source = scripts.map(script => script.source).join();
  expect(DEFERRED_FUNCTIONS.filter(name => !source.includes(`function ${name}(`))).toEqual([]);
  expect(declared).toContain('ChatsScreen');
  expect(DEFERRED_FUNCTIONS.filter(name => declared.includes(name))).toEqual([]);
});
