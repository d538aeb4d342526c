import { readdir } from 'node:fs/promises';

import { expect, getSeedAssetPath } from './support';
import { getBubble, openChat } from './support/chat';
import { chatTest as test } from './support/chatFixtures';
import { getButton } from './support/controls';
import {
  expectVideoToPlay,
  listPhoneFiles,
  openGallery,
  PDF_PATH,
  PHOTO_PATH,
  pickFiles,
  sendPreview,
  swipeViewer,
  VIDEO_FRAME,
  VIDEO_PATH,
} from './support/media';

const HOUR_SEC = 60 * 60;
const PHOTO_LABEL = 'Photo from Elena Moreno';

test('acceptance check 6: a view-once photo opens once', async ({ admin, theo, openGroupChat }) => {
  const sender = await openGroupChat(admin);
  const page = await openGroupChat(theo);
  await pickFiles(sender, 'Photos', PHOTO_PATH);
  await sender.getByRole('switch', { name: 'View once' }).click();
  await sendPreview(sender);

  await page.getByRole('button', { name: 'Tap to open' }).click();
  await expect(page.getByRole('img', { name: PHOTO_LABEL })).toBeAttached();
  expect(await listPhoneFiles(page)).toEqual([]);
  await getButton(page, 'Close').click();
  await page.getByText('Opened', { exact: true }).click();

  await expect(getButton(page, 'Close')).toBeHidden();
  await expect(sender.getByText('Opened by 1')).toBeVisible();
});

test('a view-once photo whose response is lost can still be opened, once', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  await admin.sendFile(group, PHOTO_PATH, { viewOnce: true });
  const page = await openGroupChat(theo);
  await page.route('**/stream?*', route => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('button', { name: 'Tap to open' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await getButton(page, 'Close').click();

  await page.getByRole('button', { name: 'Tap to open' }).click();

  await expect(page.getByRole('img', { name: PHOTO_LABEL })).toBeAttached();
  await getButton(page, 'Close').click();
  await expect(page.getByText('Opened', { exact: true })).toBeVisible();
});

test('a view-once photo that an app kill interrupts can still be opened', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  await admin.sendFile(group, PHOTO_PATH, { viewOnce: true });
  const page = await openGroupChat(theo);
  await page.route('**/stream?*', route => route.fetch(), { times: 1 });
  await page.getByRole('button', { name: 'Tap to open' }).click();
  await expect.poll(() => theo.listMessages(group)).toMatchObject([{ viewOnceState: 'opened' }]);

  await page.reload();
  await openChat(page, group.name);
  await page.getByRole('button', { name: 'Tap to open' }).click();

  await expect(page.getByRole('img', { name: PHOTO_LABEL })).toBeAttached();
});

test('a view-once photo that was shown before an app kill stays opened', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  await admin.sendFile(group, PHOTO_PATH, { viewOnce: true });
  const page = await openGroupChat(theo);
  await page.getByRole('button', { name: 'Tap to open' }).click();
  await expect(page.getByRole('img', { name: PHOTO_LABEL })).toBeAttached();

  await page.reload();
  await openChat(page, group.name);

  await expect(page.getByText('Opened', { exact: true })).toBeVisible();
});

test('acceptance check 7: without download access a video plays, with no Download button', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  await admin.sendFile(group, VIDEO_PATH, VIDEO_FRAME);
  const page = await openGroupChat(theo);

  await page.getByRole('button', { name: 'Video from' }).click();

  await expectVideoToPlay(page);
  await expect(getButton(page, 'Download')).toBeHidden();
});

test('acceptance check 8: after the retention period a photo shows "Media expired"', async ({
  admin,
  theo,
  group,
  server,
  openGroupChat,
}) => {
  const listServerFiles = async () => {
    const entries = await readdir(server.options.mediaDirectory, {
      recursive: true,
      withFileTypes: true,
    });
    return entries.filter(entry => entry.isFile());
  };
  await admin.updateGroup(group, { retentionDays: 1 });
  await admin.sendFile(group, PHOTO_PATH, { text: 'The lake' });
  const page = await openGroupChat(theo);
  await expect.poll(() => listPhoneFiles(page)).toHaveLength(1);
  expect(await listServerFiles()).toHaveLength(2);

  await server.advanceClock(25 * HOUR_SEC);

  await expect(page.getByText('Media expired')).toBeVisible();
  await expect(getBubble(page, 'The lake')).toBeVisible();
  await expect.poll(() => listPhoneFiles(page)).toEqual([]);
  await expect.poll(listServerFiles).toEqual([]);
});

test('a reply to an unopened view-once photo shows no thumbnail', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  const photo = await admin.sendFile(group, PHOTO_PATH, { viewOnce: true });
  await theo.sendText(group, 'Later!', { replyToId: photo.id });

  const page = await openGroupChat(theo);

  await expect(page.getByRole('article').getByText('View-once photo')).toBeVisible();
  await expect(page.getByRole('article').locator('img')).toHaveCount(0);
  expect(await listPhoneFiles(page)).toEqual([]);
});

test('a view-once video plays, and its lease is refused after closing', async ({
  admin,
  theo,
  group,
  createPerson,
  openGroupChat,
}) => {
  // A second recipient keeps the file on the server.
  await admin.putMember(group, await createPerson('Maya'));
  await admin.sendFile(group, VIDEO_PATH, { viewOnce: true });
  const page = await openGroupChat(theo);
  const stream = page.waitForRequest(/leaseId=/);
  await page.getByRole('button', { name: 'Tap to open' }).click();
  await expectVideoToPlay(page);
  const { pathname, search } = new URL((await stream).url());

  await getButton(page, 'Close').click();

  const getStatus = async () =>
    (await theo.http.get(pathname + search, { validateStatus: null })).status;
  await expect.poll(getStatus).toBe(410);
});

test('a view-once PDF renders from memory, and has no Download button for an administrator', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  await theo.sendFile(group, PDF_PATH, { viewOnce: true });
  const page = await openGroupChat(admin);

  await page.getByRole('button', { name: 'Tap to open' }).click();

  await expect(page.getByText('Page 1 of 4')).toBeVisible();
  await expect(getButton(page, 'Download')).toBeHidden();
  expect(await listPhoneFiles(page)).toEqual([]);
});

test('no copy of a PDF remains after it is closed', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  await admin.sendFile(group, PDF_PATH);
  const page = await openGroupChat(theo);
  await page.getByRole('button', { name: 'Reunion plan.pdf, 4 pages' }).click();
  await expect(page.getByText('Page 1 of 4')).toBeVisible();

  await getButton(page, 'Close').click();

  await expect.poll(() => listPhoneFiles(page)).toEqual([]);
});

test('without download access only the thumbnail of a viewed photo is stored', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  await admin.sendFile(group, PHOTO_PATH);
  const page = await openGroupChat(theo);

  await getButton(page, PHOTO_LABEL).click();

  await expect(page.getByRole('img', { name: PHOTO_LABEL })).toBeAttached();
  await expect.poll(() => listPhoneFiles(page)).toEqual([expect.stringContaining('thumbnail')]);
});

test('a double tap zooms a photo', async ({ admin, theo, group, openGroupChat }) => {
  await admin.sendFile(group, PHOTO_PATH);
  const page = await openGroupChat(theo);
  await getButton(page, PHOTO_LABEL).click();
  const photo = page.getByRole('img', { name: PHOTO_LABEL });
  await expect(photo).toBeAttached();

  await page.mouse.dblclick(195, 400, { delay: 20 });

  await expect.poll(async () => (await photo.boundingBox())?.width).toBe(975);
});

test('a downward swipe closes a photo', async ({ admin, theo, group, openGroupChat }) => {
  await admin.sendFile(group, PHOTO_PATH);
  const page = await openGroupChat(theo);
  await getButton(page, PHOTO_LABEL).click();
  await expect(page.getByRole('img', { name: PHOTO_LABEL })).toBeAttached();

  await swipeViewer(page, { x: 0, y: 250 });

  await expect(getButton(page, 'Close')).toBeHidden();
});

test('the gallery lists photos, videos and documents, and no view-once media', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  await admin.sendFile(group, PHOTO_PATH);
  await admin.sendFile(group, VIDEO_PATH, VIDEO_FRAME);
  await admin.sendFile(group, PHOTO_PATH, { viewOnce: true });
  await admin.sendFile(group, PDF_PATH);
  const page = await openGroupChat(theo);

  await openGallery(page);

  await expect(page.getByRole('button', { name: 'from Elena' })).toHaveCount(2);
  await page.getByRole('radio', { name: 'Documents' }).click();
  await expect(page.getByRole('button', { name: 'Reunion plan.pdf' })).toBeVisible();
});

test('the viewer swipes between gallery items', async ({ admin, theo, group, openGroupChat }) => {
  await theo.sendFile(group, getSeedAssetPath('cat.jpg'));
  await admin.sendFile(group, PHOTO_PATH);
  const page = await openGroupChat(theo);
  await openGallery(page);
  await getButton(page, PHOTO_LABEL).click();
  await expect(page.getByRole('img', { name: PHOTO_LABEL })).toBeAttached();

  await swipeViewer(page, { x: -160, y: 0 });

  await expect(page.getByRole('heading', { name: 'Theo' })).toBeVisible();
});
