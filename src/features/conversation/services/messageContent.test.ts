import type { Group, Message, User } from '@shared/api';

import { getMessagePermissions } from './messageContent';

const message = { senderId: 'ana', kind: 'text', createdAt: '2027-03-09T12:00:00Z' } as Message;

function getPermissions({
  id = 'ana',
  role = 'member',
  postingAllowed = true,
  now = '2027-03-09T12:00:00Z',
}) {
  const group = { postingAllowed } as Group;
  return getMessagePermissions(message, group, { id, role } as User, Date.parse(now));
}

test('the sender can edit until 24 hours have passed', () => {
  expect(getPermissions({ now: '2027-03-10T11:59:59Z' }).canEdit).toBe(true);
  expect(getPermissions({ now: '2027-03-10T12:00:00Z' }).canEdit).toBe(false);
});

test('a sender who may no longer post can only delete', () => {
  expect(getPermissions({ postingAllowed: false })).toEqual({
    canReply: false,
    canEdit: false,
    canDelete: true,
  });
});

test('another member can only reply', () => {
  expect(getPermissions({ id: 'omar' })).toEqual({
    canReply: true,
    canEdit: false,
    canDelete: false,
  });
});

test("an administrator can delete another's message but not edit it", () => {
  expect(getPermissions({ id: 'omar', role: 'admin' })).toEqual({
    canReply: true,
    canEdit: false,
    canDelete: true,
  });
});
