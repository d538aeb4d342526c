import { expect, type Locator, type Page, test } from '@playwright/test';
import { readFile, writeFile } from 'node:fs/promises';

import { getSeedAssetPath } from '../../dev/seed';
import { getButton } from './controls';

interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const PHOTO_PATH = getSeedAssetPath('lake.jpg');
export const VIDEO_PATH = getSeedAssetPath('balloons-rising.mp4');
export const VIDEO_FRAME = { thumbnailPath: getSeedAssetPath('balloons-rising.jpg') };
export const PDF_PATH = getSeedAssetPath('Reunion plan.pdf');

/** Writes the seed's PDF as `name`, padded with spaces to `megabyteCount`, and returns its path. */
export async function createPdf(name: string, megabyteCount = 0): Promise<string> {
  const pdf = await readFile(PDF_PATH);
  const padding = Buffer.alloc(Math.max(0, megabyteCount * 1024 * 1024 - pdf.length), ' ');
  const path = test.info().outputPath(name);
  await writeFile(path, Buffer.concat([pdf, padding]));
  return path;
}

/** Writes a PDF whose encryption dictionary rejects the empty password, and returns its path. */
export async function createEncryptedPdf(name: string): Promise<string> {
  const hash = `<${'ab'.repeat(32)}>`;
  const lines = [
    '%PDF-1.4',
    '1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj',
    '2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj',
    '3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] >> endobj',
    `4 0 obj << /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >> endobj`,
    `trailer << /Size 5 /Root 1 0 R /Encrypt 4 0 R /ID [${hash} ${hash}] >>`,
    '%%EOF',
  ];
  const path = test.info().outputPath(name);
  await writeFile(path, lines.join('\n'));
  return path;
}

export async function openAttachSheet(page: Page): Promise<Locator> {
  await getButton(page, 'Attach').click();
  return page.getByRole('dialog', { name: 'Share with the group' });
}

/** Chooses `files` through the attach sheet's row that starts with `option`. */
export async function pickFiles(
  page: Page,
  option: 'Photos' | 'Video' | 'PDF',
  files: string | string[] | FilePayload,
): Promise<void> {
  const sheet = await openAttachSheet(page);
  const chooser = page.waitForEvent('filechooser');
  await sheet.getByRole('button', { name: new RegExp(`^${option}`) }).click();
  await (await chooser).setFiles(files);
  await expect(sheet).toBeHidden();
}

export async function sendPreview(page: Page): Promise<void> {
  await expect(page.getByRole('textbox', { name: 'Caption' })).toBeVisible();
  await getButton(page, 'Send').click();
}

export async function openGallery(page: Page): Promise<void> {
  await page.getByRole('button', { name: ', group info' }).click();
  await page.getByRole('button', { name: 'Gallery' }).click();
}

/** Lists the phone's stored and temporary files. */
export function listPhoneFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const { files } = window.platform;
    return [...(await files.listAllPaths()), ...files.temporaryUris];
  });
}

/** Drags from the centre of the window by `offset`. */
export async function swipeViewer(page: Page, offset: { x: number; y: number }): Promise<void> {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.down();
  await page.mouse.move(width / 2 + offset.x, height / 2 + offset.y, { steps: 8 });
  await page.mouse.up();
}

export async function expectVideoToPlay(page: Page): Promise<void> {
  const video = page.locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0);
}
