import type { Invitation, User } from '@shared/api';

import { filterByText, joinInvitations, partitionDirectory } from './directory';

function getSectionName(status: User['status'], invitationStatuses: Invitation['status'][]) {
  const invitations = invitationStatuses.map(status => ({ userId: 'jonas', status }) as Invitation);
  const sections = partitionDirectory(
    joinInvitations([{ id: 'jonas', status } as User], invitations),
  );
  return Object.entries(sections).find(([, entries]) => entries.length > 0)?.[0];
}

describe('partitionDirectory', () => {
  test.each([
    ['active', ['redeemed'], 'active'],
    ['invited', ['pending'], 'waiting'],
    ['invited', ['expired'], 'waiting'],
    ['invited', ['pending', 'revoked'], 'waiting'],
    ['invited', ['revoked', 'expired'], 'withoutAccess'],
    ['deactivated', ['redeemed'], 'withoutAccess'],
  ] as const)(
    'lists a user who is %s with invitations %j under %s',
    (status, history, expected) => {
      expect(getSectionName(status, [...history])).toBe(expected);
    },
  );
});

describe('filterByText', () => {
  const names = ['Inês Prado', 'Łukasz Nowak', 'Omar'];

  test.each([
    ['INES', ['Inês Prado']],
    [' nowak  lukasz ', ['Łukasz Nowak']],
    ['', names],
    ['zoe', []],
  ])('keeps the names that match %j', (query, expected) => {
    expect(filterByText(names, query, name => name)).toEqual(expected);
  });
});
