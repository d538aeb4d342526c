import '@core/i18n';

import type { Group } from '@shared/api';

import { describeRules } from './describeRules';

function getRuleTitles(fields: Partial<Group>) {
  const group = {
    postingPolicy: 'all',
    postingAllowed: true,
    allowedMedia: ['photo', 'video', 'pdf'],
    retentionDays: null,
    membership: { canDownload: false },
    ...fields,
  } as Group;
  return describeRules(group).map(rule => rule.title);
}

test('describes the default rules', () => {
  expect(getRuleTitles({})).toEqual([
    'Everyone can post',
    'Text, photos, videos and PDFs can be sent',
    'Media is kept forever',
    'You can view but not save media',
  ]);
});

test.each<[Partial<Group>, string]>([
  [{ postingPolicy: 'admins' }, 'Only administrators can post'],
  [{ allowedMedia: ['pdf'] }, 'Text and PDFs can be sent'],
  [{ allowedMedia: [] }, 'Only text can be sent'],
  [{ retentionDays: 1 }, 'New media is erased after 1 day'],
])('describes %j as %j', (fields, expected) => {
  expect(getRuleTitles(fields)).toContain(expected);
});
