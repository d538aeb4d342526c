import '@core/i18n';

import type { AuditEntry } from '@shared/api';

import { formatAuditEntry } from './auditText';

function formatEntry(fields: Partial<AuditEntry>) {
  const names = { actorName: 'Elena', subjectName: 'Theo', groupName: 'Cousins' };
  return formatAuditEntry({ ...names, detail: null, ...fields } as AuditEntry);
}

test.each([
  ['invitation_created', 'member', 'Elena invited Theo'],
  ['invitation_created', 'admin', 'Elena invited Theo as an administrator'],
  ['device_revoked', 'Pixel 9', 'Elena revoked Theo’s Pixel 9'],
  ['group_renamed', 'Kids', 'Elena renamed Kids to Cousins'],
  ['posting_policy_changed', 'all', 'Elena let everyone post in Cousins'],
  ['posting_policy_changed', 'admins', 'Elena let only administrators post in Cousins'],
  ['posting_policy_changed', 'selected', 'Elena let only selected members post in Cousins'],
  ['allowed_media_changed', 'pdf,photo,video', 'Elena allowed photos, videos and PDFs in Cousins'],
  ['allowed_media_changed', 'photo', 'Elena allowed photos in Cousins'],
  ['allowed_media_changed', '', 'Elena allowed only text in Cousins'],
  ['retention_changed', '1', 'Elena set Cousins to keep media for 1 day'],
  ['retention_changed', 'off', 'Elena set Cousins to keep media forever'],
  ['member_posting_changed', 'true', 'Elena let Theo post in Cousins'],
  ['member_download_changed', 'false', 'Elena stopped Theo from downloading in Cousins'],
] as const)('describes %s with detail %j', (action, detail, expected) => {
  expect(formatEntry({ action, detail })).toBe(expected);
});

test('attributes an entry without an actor to the operator', () => {
  expect(formatEntry({ action: 'backup_created', actorName: null })).toBe(
    'The server operator made a backup',
  );
});

test('shows a name that looks like a template as typed', () => {
  expect(formatEntry({ action: 'group_created', groupName: '$t(appName) {{actor}} $&' })).toBe(
    'Elena created $t(appName) {{actor}} $&',
  );
});
