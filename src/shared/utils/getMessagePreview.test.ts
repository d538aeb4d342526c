import '@core/i18n';

import { getMessagePreview } from './getMessagePreview';

const deletedAt = '2027-03-09T12:00:00Z';
const purged = { fileName: 'Plan.pdf', purged: true };

test.each([
  ['several lines', { kind: 'text', text: 'flour\n\neggs' }, 'flour eggs'],
  ['a photo', { kind: 'photo' }, 'Photo'],
  ['a captioned video', { kind: 'video', text: 'First steps' }, 'First steps'],
  ['a PDF', { kind: 'pdf', media: { fileName: 'Plan.pdf' } }, 'Plan.pdf'],
  ['view-once media', { kind: 'photo', text: 'Secret', viewOnce: true }, 'View-once photo'],
  ['expired media', { kind: 'pdf', media: purged }, 'Media expired'],
  ['expired media with a caption', { kind: 'pdf', text: 'Plan', media: purged }, 'Plan'],
  ['a deleted message', { kind: 'photo', deletedAt }, 'Message deleted'],
  [
    'a moderated message',
    { kind: 'text', deletedAt, removedByAdmin: true },
    'Removed by an administrator',
  ],
] as const)('describes %s', (_name, fields, expected) => {
  expect(getMessagePreview({ text: null, viewOnce: false, ...fields }).text).toBe(expected);
});
