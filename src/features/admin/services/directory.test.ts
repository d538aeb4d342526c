import type { Invitation, User } from '@shared/api';

import { filterByText, joinInvitations, partitionDirectory } from './directory';
import { getUserActions } from './userActions';

function createUser(id: string, fields: Partial<User> = {}) {
  return { id, role: 'member', status: 'active', ...fields } as User;
}

function getSectionName(status: User['status'], invitationStatuses: Invitation['status'][]) {
  const invitations = invitationStatuses.map(status => ({ userId: 'jonas', status }) as Invitation);
  const sections = partitionDirectory(
    joinInvitations([createUser('jonas', { status })], invitations),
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

describe('getUserActions', () => {
  const elena = createUser('elena', { role: 'admin' });

  test.each([
    [{ role: 'member' }, ['promote', 'deactivate']],
    [{ role: 'admin' }, ['demote', 'deactivate']],
    [{ status: 'deactivated' }, ['reactivate']],
  ] as const)('offers for another user with %j the actions %j', (fields, expected) => {
    const theo = createUser('theo', fields);
    expect(getUserActions(theo, [elena, theo], 'elena')).toEqual(expected);
  });

  test('lets an administrator step down while another one is active', () => {
    const users = [elena, createUser('theo', { role: 'admin' })];
    expect(getUserActions(elena, users, 'elena')).toEqual(['stepDown', 'deactivateSelf']);
  });

  test.each(['invited', 'deactivated'] as const)('does not count an %s administrator', status => {
    const users = [elena, createUser('theo', { role: 'admin', status })];
    expect(getUserActions(elena, users, 'elena')).toEqual([]);
  });
});
