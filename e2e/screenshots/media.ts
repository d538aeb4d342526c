import { expect, getSeedAssetPath, scene, seededScene } from '../support';
import { openChat } from '../support/chat';
import { getButton, scrollUntilVisible } from '../support/controls';
import {
  createEncryptedPdf,
  createPdf,
  openAttachSheet,
  openGallery,
  PDF_PATH,
  PHOTO_PATH,
  pickFiles,
  sendPreview,
  VIDEO_FRAME,
  VIDEO_PATH,
} from '../support/media';

seededScene('viewing', async ({ admin, openApp, capture }) => {
  const page = await openApp(admin);
  await openChat(page, 'Sunday Family');
  await expect(page.getByRole('button', { name: 'Tap to open' })).toBeVisible();
  await capture(page, 'chat');

  await page.getByRole('button', { name: 'Tap to open' }).click();
  await expect(page.getByRole('img', { name: 'Photo from Maya' })).toBeAttached();
  await capture(page, 'viewer-view-once');
  await getButton(page, 'Close').click();

  await openGallery(page);
  await expect(page.getByRole('button', { name: 'Video from' })).toBeVisible();
  await capture(page, 'gallery');
  await getButton(page, 'Photo from Rosa').first().click();
  await expect(page.getByRole('img', { name: 'Photo from Rosa' })).toBeAttached();
  await capture(page, 'viewer-photo');

  await getButton(page, 'Next').click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await getButton(page, 'Pause').click();
  await capture(page, 'viewer-video');

  await page.context().setOffline(true);
  await getButton(page, 'Next').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'viewer-offline');
  await getButton(page, 'Close').click();

  await page.getByRole('radio', { name: 'Documents' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'gallery-error');
});

scene('bubbles and documents', async ({ admin, createPerson, server, openApp, capture }) => {
  const theo = await createPerson('Theo');
  const group = await admin.createGroup('Cousins', [theo], { retentionDays: 1 });
  await theo.sendFile(group, PHOTO_PATH, { text: 'View from the top' });
  await admin.http.patch(`/admin/groups/${group.id}`, { retentionDays: null });
  await server.advanceClock(25 * 60 * 60);
  await theo.openViewOnce(await admin.sendFile(group, PHOTO_PATH, { viewOnce: true }));
  await admin.openViewOnce(await theo.sendFile(group, PHOTO_PATH, { viewOnce: true }));
  await admin.sendFile(group, VIDEO_PATH, { viewOnce: true });
  await theo.sendFile(group, PDF_PATH);
  await admin.sendFile(group, PDF_PATH, { text: 'The same plan, for those who missed it' });
  const page = await openApp(admin);
  await openChat(page, 'Cousins');
  await expect(page.getByText('Opened by 1')).toBeVisible();
  await capture(page, 'placeholders');

  await page.getByRole('button', { name: 'Reunion plan.pdf' }).last().click();
  await expect(page.getByText('Page 1 of 4')).toBeVisible();
  await capture(page, 'viewer-pdf');
  await getButton(page, 'Close').click();

  await theo.sendFile(group, VIDEO_PATH, VIDEO_FRAME);
  await admin.sendFile(group, getSeedAssetPath('cat.jpg'));
  await scrollUntilVisible(page, page.getByRole('button', { name: 'Photo from Elena' }));
  await capture(page, 'pictures');

  await page.route('**/gallery?section=visual*', route => route.abort());
  await openGallery(page);
  await expect(page.getByText('No connection.')).toBeVisible();
  await capture(page, 'gallery-offline');
  await page.getByRole('radio', { name: 'Documents' }).click();
  await expect(page.getByRole('button', { name: 'Reunion plan.pdf' })).toHaveCount(2);
  await capture(page, 'gallery-documents');
});

scene('sending', async ({ admin, openApp, capture }) => {
  await admin.createGroup('Sunday Family', [], { retentionDays: 30 });
  const page = await openApp(admin);
  await page.route('**/media', () => undefined);
  await openChat(page, 'Sunday Family');

  await page.evaluate(() => (window.platform.mediaPicker.refusal = 'denied'));
  const sheet = await openAttachSheet(page);
  await expect(sheet).toBeVisible();
  await capture(page, 'attach-sheet');
  await sheet.getByRole('button', { name: 'Take a photo' }).click();
  await expect(sheet).toBeHidden();
  await capture(page, 'permission-denied');
  await getButton(page, 'Cancel').click();
  await page.evaluate(() => (window.platform.mediaPicker.refusal = null));

  await pickFiles(page, 'PDF', await createPdf('Wedding album.pdf', 30));
  await capture(page, 'too-large');
  await getButton(page, 'OK').click();

  await pickFiles(page, 'Photos', ['lemons.jpg', 'cat.jpg', 'cake.jpg'].map(getSeedAssetPath));
  await page.getByRole('switch', { name: 'View once' }).click();
  await capture(page, 'preview-photos');
  await getButton(page, 'Remove this photo').click();
  await getButton(page, 'Remove this photo').click();
  await sendPreview(page);

  await pickFiles(page, 'Video', VIDEO_PATH);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Worth the 5 am alarm');
  await capture(page, 'preview-video');
  await sendPreview(page);

  await pickFiles(
    page,
    'PDF',
    await createPdf('Who sleeps where at the lake house, final version.pdf'),
  );
  await expect(page.getByText('Page 1 of 4')).toBeVisible();
  await capture(page, 'preview-pdf');
  await sendPreview(page);
  await expect(getButton(page, 'Cancel upload')).toHaveCount(3);
  await capture(page, 'uploading');

  await page.route('**/gallery?section=documents*', () => undefined);
  await openGallery(page);
  await expect(page.getByText('No photos or videos yet')).toBeVisible();
  await capture(page, 'gallery-empty');
  await page.getByRole('radio', { name: 'Documents' }).click();
  await capture(page, 'gallery-loading');
});

scene('pending and failed loads', async ({ admin, createPerson, openApp, capture }) => {
  const theo = await createPerson('Theo');
  const group = await admin.createGroup('Cousins', [theo]);
  await theo.sendFile(group, VIDEO_PATH, VIDEO_FRAME);
  await theo.sendFile(group, await createEncryptedPdf('Bank statement.pdf'));
  await theo.sendFile(
    group,
    await createPdf('Who sleeps where at the lake house, final version.pdf'),
  );
  await theo.sendFile(group, PHOTO_PATH, { viewOnce: true });
  const page = await openApp(admin);
  await openChat(page, 'Cousins');
  await expect(page.getByRole('button', { name: 'Tap to open' })).toBeVisible();
  await capture(page, 'long-file-name');

  await page.getByRole('button', { name: 'Bank statement.pdf' }).click();
  await expect(page.getByText('locked with a password')).toBeVisible();
  await capture(page, 'viewer-pdf-locked');
  await getButton(page, 'Close').click();

  await page.context().route('**/stream*', route => route.abort());
  await page.getByRole('button', { name: 'Video from' }).click();
  await expect(page.getByText('This video couldn’t be played.')).toBeVisible();
  await capture(page, 'viewer-video-failed');
  await getButton(page, 'Close').click();

  await page.route(/\/(stream|gallery)\?/, () => undefined);
  await page.getByRole('button', { name: 'Tap to open' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'viewer-loading');
  await getButton(page, 'Close').click();

  await openGallery(page);
  await expect(page.getByRole('radio', { name: 'Documents' })).toBeVisible();
  await capture(page, 'gallery-grid-loading');
});
