/** Seeded people that `?login=<key>` signs in. */
export const testLogins = {
  admin: { displayName: 'Elena Moreno', contact: 'elena@example.com', role: 'admin' },
  member: { displayName: 'Rosa', contact: 'rosa@example.com', role: 'member' },
} as const;

export type TestLoginKey = keyof typeof testLogins;

/** The seeded person who has not joined yet. */
export const pendingInvitee = { displayName: 'Jonas', contact: 'jonas@example.com' };
