import { expect, getSeedAssetPath } from './support';
import { getBubble, getComposer, openChat } from './support/chat';
import { chatTest as test } from './support/chatFixtures';
import { getButton } from './support/controls';
import {
  createPdf,
  listPhoneFiles,
  openAttachSheet,
  PHOTO_PATH,
  pickFiles,
  sendPreview,
  VIDEO_PATH,
} from './support/media';

test('acceptance check 5: a photo-only group offers only photos', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  await admin.updateGroup(group, { allowedMedia: ['photo'] });
  const page = await openGroupChat(theo);

  const sheet = await openAttachSheet(page);

  await expect(sheet.getByRole('button')).toHaveText([/Photos/, /Take a photo/]);
});

test('acceptance check 5: a 30 MB PDF is refused before upload', async ({
  theo,
  openGroupChat,
}) => {
  const page = await openGroupChat(theo);
  const uploadUrls: string[] = [];
  page.on('request', request => request.url().endsWith('/media') && uploadUrls.push(request.url()));

  await pickFiles(page, 'PDF', await createPdf('Album.pdf', 30));

  await expect(page.getByText('“Album.pdf” is 30 MB. The limit is 25 MB.')).toBeVisible();
  expect(uploadUrls).toEqual([]);
  expect(await listPhoneFiles(page)).toEqual([]);
});

test('several photos arrive as separate messages, with one caption', async ({
  admin,
  theo,
  openGroupChat,
}) => {
  const sender = await openGroupChat(theo);
  const recipient = await openGroupChat(admin);
  await getComposer(sender).fill('From the weekend');

  await pickFiles(sender, 'Photos', [PHOTO_PATH, getSeedAssetPath('cat.jpg')]);
  await sendPreview(sender);

  await expect(getButton(recipient, 'Photo from Theo')).toHaveCount(2);
  await expect(getBubble(recipient, 'From the weekend')).toHaveCount(1);
  await expect(getComposer(sender)).toHaveValue('');
});

test('a 4000 × 3000 photo with EXIF orientation 6 is stored as 1536 × 2048', async ({
  theo,
  group,
  openGroupChat,
}) => {
  const page = await openGroupChat(theo);
  const dataUri = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 }).toDataURL(
      'image/jpeg',
    ),
  );
  const jpeg = Buffer.from(dataUri.split(',')[1], 'base64');
  // An APP1 segment whose only tag is Orientation (0x0112) with the value 6.
  const exif = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);

  await pickFiles(page, 'Photos', { name: 'IMG_1.jpeg', mimeType: 'image/jpeg', buffer });
  await sendPreview(page);

  await expect(getButton(page, 'Photo from Theo')).toBeVisible();
  const messages = await theo.listMessages(group);
  expect(messages[0].media).toMatchObject({ width: 1536, height: 2048 });
});

test('a video is sent with its duration and a thumbnail', async ({
  theo,
  group,
  openGroupChat,
}) => {
  const page = await openGroupChat(theo);

  await pickFiles(page, 'Video', VIDEO_PATH);
  await sendPreview(page);

  await expect(page.getByRole('button', { name: /^Video from Theo, 0:0[1-9]$/ })).toBeVisible();
  const messages = await theo.listMessages(group);
  expect(messages[0].media.hasThumbnail).toBe(true);
});

test('closing the preview leaves no file on the phone', async ({ theo, openGroupChat }) => {
  const page = await openGroupChat(theo);
  await pickFiles(page, 'Video', VIDEO_PATH);

  await getButton(page, 'Close').click();

  await expect.poll(() => listPhoneFiles(page)).toEqual([]);
});

test('the sender keeps no file of a view-once video', async ({ theo, openGroupChat }) => {
  const page = await openGroupChat(theo);
  await pickFiles(page, 'Video', VIDEO_PATH);
  await page.getByRole('switch', { name: 'View once' }).click();

  await sendPreview(page);

  await expect(page.getByText('View once · Unopened')).toBeVisible();
  await expect.poll(() => listPhoneFiles(page)).toEqual([]);
});

test('cancelling an upload removes its bubble and its file', async ({ theo, openGroupChat }) => {
  const page = await openGroupChat(theo);
  await page.route('**/media', () => undefined);
  await pickFiles(page, 'Photos', PHOTO_PATH);
  await sendPreview(page);

  await getButton(page, 'Cancel upload').click();

  await expect(page.getByRole('article')).toHaveCount(0);
  await expect.poll(() => listPhoneFiles(page)).toEqual([]);
});

test('an upload that an app kill interrupts becomes one message', async ({
  theo,
  group,
  openGroupChat,
}) => {
  const page = await openGroupChat(theo);
  await page.route('**/media', () => undefined, { times: 1 });
  await pickFiles(page, 'PDF', await createPdf('Album.pdf', 20));
  const upload = page.waitForRequest('**/media');
  await sendPreview(page);
  await upload;

  await page.reload();
  await openChat(page, group.name);

  await expect(page.getByRole('button', { name: /^Album\.pdf, .* 20 MB$/ })).toBeVisible();
  expect(await theo.listMessages(group)).toHaveLength(1);
});

test('a PDF with a Cyrillic name opens, and downloads under that name', async ({
  admin,
  openGroupChat,
}) => {
  const page = await openGroupChat(admin);
  await pickFiles(page, 'PDF', await createPdf('Рецепт 100% #2.pdf'));
  await sendPreview(page);
  await page.getByRole('button', { name: /^Рецепт 100% #2\.pdf, 4 pages/ }).click();
  await expect(page.getByText('Page 1 of 4')).toBeVisible();
  const download = page.waitForEvent('download');

  await getButton(page, 'Download').click();

  expect((await download).suggestedFilename()).toBe('Рецепт 100% #2.pdf');
});

test('a denied camera links to the system settings', async ({ theo, openGroupChat }) => {
  const page = await openGroupChat(theo);
  await page.evaluate(() => (window.platform.mediaPicker.refusal = 'denied'));
  const sheet = await openAttachSheet(page);

  await sheet.getByRole('button', { name: 'Take a photo' }).click();

  await expect(page.getByRole('dialog', { name: 'Allow the camera' })).toContainText(
    'Open system settings',
  );
});
