import '@core/i18n';

import type { Invitation } from '@shared/api';

import { formatInvitationMessage, formatInvitationStatus } from './invitationText';

const invitation = {
  displayName: 'Jonas',
  contact: 'jonas@example.org',
  code: 'K7QM4XPD',
  invitationUrl: 'https://porch.test/join?code=K7QM4XPD&x=1',
  status: 'pending',
  expiresAt: '2027-03-16T12:00:00Z',
} as Invitation;

test.each([
  ['2027-03-09T11:59:58Z', 'Expires in 7 days'],
  ['2027-03-15T12:00:02Z', 'Expires in 1 day'],
  ['2027-03-16T07:00:00Z', 'Expires in 5 hours'],
  ['2027-03-16T11:59:00Z', 'Expires within an hour'],
  ['2027-03-16T12:00:00Z', 'Invitation expired'],
])('describes a pending invitation at %s as %j', (now, expected) => {
  expect(formatInvitationStatus(invitation, Date.parse(now))).toBe(expected);
});

test('writes a message with the link and everything needed without it', () => {
  expect(formatInvitationMessage(invitation, 'https://porch.test').split('\n')).toEqual(
    expect.arrayContaining([
      'https://porch.test/join?code=K7QM4XPD&x=1',
      'Server: https://porch.test',
      'Invite code: K7QM4XPD',
      'Phone number or e-mail: jonas@example.org',
    ]),
  );
});
