import type { Media, Message } from '@shared/api';

import { advanceClock, type ServicesHarness } from './ServicesHarness';

export const HOUR_MS = 60 * 60 * 1000;

/** Posts a photo to "family" as the other member, unless `mediaFields` names another kind. */
export function postMedia(
  harness: ServicesHarness,
  mediaFields: Partial<Media> = {},
  fields: Partial<Message> = {},
) {
  const media: Media = {
    id: `media-${harness.server.listMessages('family').length + 1}`,
    groupId: 'family',
    kind: 'photo',
    fileName: 'lake.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 1000,
    width: 2048,
    height: 1536,
    durationSec: null,
    pageCount: null,
    hasThumbnail: !fields.viewOnce,
    expiresAt: null,
    purged: false,
    ...mediaFields,
  };
  const attachment = { kind: media.kind, mediaId: media.id, media };
  return { ...harness.server.postMessage('family', null, { ...attachment, ...fields }), media };
}

export async function setDownloadAccess(
  harness: ServicesHarness,
  canDownload: boolean,
): Promise<void> {
  const { membership } = harness.server.getGroup('family');
  harness.server.joinGroup('family', { membership: { ...membership, canDownload } });
  await advanceClock();
}

export function getIsoTimeAfter(durationMs: number): string {
  return new Date(Date.now() + durationMs).toISOString();
}

export function listStoredPaths(harness: ServicesHarness): string[] {
  return [...harness.platform.files.files.keys()];
}
