import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, settleApp } from '@test-utils/renderApp';
import { type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

async function openDefaultWallpaper() {
  await harness.signIn();
  await renderApp(harness);
  await pressControl('Settings', 'tab');
  await pressControl('Chat wallpaper');
}

async function openGroupWallpaper() {
  await openDefaultWallpaper();
  await pressControl(/^family/);
}

async function choosePhoto() {
  const file = { uri: 'file:///picked.jpg', fileName: 'a.jpg', mimeType: 'image/jpeg' };
  harness.platform.mediaPicker.result = {
    status: 'picked',
    files: [{ ...file, kind: 'photo', sizeBytes: 1000 }],
  };
  await pressControl('Your photo', 'radio');
}

function getPreviewLabel() {
  return screen.getByRole('img', { name: /^Preview/ }).props['aria-label'];
}

test('a group without a wallpaper follows the default', async () => {
  await openDefaultWallpaper();
  await pressControl('Plum', 'radio');
  await pressControl(/^family/);

  expect(getPreviewLabel()).toBe('Preview: Plum');
});

test('the preset of a group is stored on the membership', async () => {
  await openGroupWallpaper();
  await pressControl('Forest', 'radio');

  expect(harness.server.getGroup('family').membership.wallpaper).toBe('forest');
});

test('the preset of a group takes priority over a default photo', async () => {
  await openDefaultWallpaper();
  await choosePhoto();
  await pressControl(/^family/);
  await pressControl('Forest', 'radio');

  expect(getPreviewLabel()).toBe('Preview: Forest');
});

test('a group can return to the default', async () => {
  await openGroupWallpaper();
  await pressControl('Forest', 'radio');
  await pressControl('Use my default wallpaper');

  expect(getPreviewLabel()).toBe('Preview: Midnight');
});

test('a preset that cannot be saved is reverted with a message', async () => {
  await openGroupWallpaper();
  await settleApp(() => harness.setOnline(false));
  await pressControl('Forest', 'radio');

  expect(getPreviewLabel()).toBe('Preview: Midnight');
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('choosing a photo sends nothing to the server', async () => {
  await openGroupWallpaper();
  harness.transport.requests.length = 0;
  await choosePhoto();

  expect(getPreviewLabel()).toBe('Preview: Your photo');
  expect([...harness.transport.requests, ...harness.platform.fileTransfer.uploads]).toEqual([]);
});

test('a second photo leaves one file and no temporary copy', async () => {
  await openDefaultWallpaper();
  await choosePhoto();
  await choosePhoto();

  expect(harness.platform.files.files.size).toBe(1);
  expect(harness.platform.files.temporaryFiles.size).toBe(0);
});

test('a photo that cannot be stored leaves the previous one', async () => {
  await openDefaultWallpaper();
  await choosePhoto();
  jest.spyOn(harness.platform.files, 'importFile').mockRejectedValue(new Error('ENOSPC'));
  await choosePhoto();

  expect(getPreviewLabel()).toBe('Preview: Your photo');
});

test('removal from a group deletes its photo', async () => {
  await openGroupWallpaper();
  await choosePhoto();
  await settleApp(() => harness.server.leaveGroup('family'));

  expect(harness.platform.files.files.size).toBe(0);
});

test('denied photo access links to the system settings', async () => {
  await openDefaultWallpaper();
  harness.platform.mediaPicker.result = { status: 'denied' };
  await pressControl('Your photo', 'radio');
  await pressControl('Open system settings');

  expect(harness.platform.links.systemSettingsOpenCount).toBe(1);
});
