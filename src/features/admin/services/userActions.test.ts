import type { User } from '@shared/api';

import { getUserActions } from './userActions';

function createUser(id: string, fields: Partial<User> = {}) {
  return { id, role: 'member', status: 'active', ...fields } as User;
}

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
