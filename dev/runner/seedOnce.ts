import { escapeIdentifier, escapeLiteral } from 'pg';

import { seedFamily } from '../seed';
import { pendingInvitee } from '../testLogins';
import { createDatabaseIfMissing, dropDatabase, getDatabaseName, queryRows } from './database';
import type { DevServerOptions } from './DevServer';

/** The comment of a database whose seed has started and not finished. */
const incompleteSeedComment = 'Incomplete Porchlight seed';

async function setDatabaseComment(databaseUrl: string, comment: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryRows(databaseUrl, `COMMENT ON DATABASE ${name} IS ${escapeLiteral(comment)}`);
}

/** Seeds a database that has no schema yet, or whose seed was interrupted. */
export async function seedOnce(options: DevServerOptions): Promise<void> {
  const { databaseUrl } = options;
  const [state] = await queryRows<{ comment: string | null; isMigrated: boolean }>(
    databaseUrl,
    `SELECT shobj_description(oid, 'pg_database') AS comment,
            to_regclass('users') IS NOT NULL AS "isMigrated"
     FROM pg_database WHERE datname = current_database()`,
  );
  if (state?.comment === incompleteSeedComment) {
    await dropDatabase(databaseUrl);
    await createDatabaseIfMissing(databaseUrl);
  } else if (state?.isMigrated) {
    return;
  }
  console.log('Seeding the database…');
  await setDatabaseComment(databaseUrl, incompleteSeedComment);
  await seedFamily(options);
  await setDatabaseComment(databaseUrl, '');
}

/** Returns the code of the seeded invitation while it can be redeemed. */
export async function findInvitationCode(databaseUrl: string): Promise<string | null> {
  const [invitation] = await queryRows<{ code: string }>(
    databaseUrl,
    `SELECT code FROM invitations JOIN users ON users.id = user_id
     WHERE contact = $1 AND invitations.status = 'pending' AND expires_at > now()`,
    [pendingInvitee.contact],
  );
  return invitation?.code ?? null;
}
