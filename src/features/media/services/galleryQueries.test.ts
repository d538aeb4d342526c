import type { InfiniteData } from '@tanstack/react-query';

import type { Message } from '@shared/api';
import { postMedia } from '@test-utils/mediaFixtures';
import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

import { galleryKeys, type GalleryPage, selectGalleryItems } from './galleryQueries';

const QUERY_KEY = galleryKeys.section('family', 'visual');

let harness: ServicesHarness;
let photo: Message;
setUpHarness(newHarness => (harness = newHarness));

beforeEach(async () => {
  photo = postMedia(harness, {}, { text: 'The lake' });
  await harness.signIn();
  harness.services.queryClient.setQueryData(QUERY_KEY, { pages: [{ messages: [photo] }] });
});

async function listCaptions() {
  await advanceClock();
  const { pages } = harness.services.queryClient.getQueryData<InfiniteData<GalleryPage>>(QUERY_KEY);
  return selectGalleryItems(pages[0].messages, 'visual', Date.now()).map(({ text }) => text);
}

test('an edited caption replaces the one in a loaded page', async () => {
  harness.server.editMessage(photo.id, 'The lake at dawn');

  expect(await listCaptions()).toEqual(['The lake at dawn']);
});

test('an older revision does not restore the earlier caption', async () => {
  harness.server.editMessage(photo.id, 'The lake at dawn');
  await advanceClock();

  harness.services.sync.applyMessage(photo);

  expect(await listCaptions()).toEqual(['The lake at dawn']);
});

test('a deleted photo leaves a loaded page', async () => {
  harness.server.deleteMessage(photo.id);

  expect(await listCaptions()).toEqual([]);
});
