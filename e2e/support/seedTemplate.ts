import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { Client } from 'pg';

import { createDatabaseIfMissing, replaceDatabaseName } from '../../dev/runner/database';
import { seedFamily, type FamilySessions } from '../../dev/seed';
import {
  createServerOptions,
  deleteStorage,
  locateStorage,
  type ServerStorage,
} from './serverStorage';

export interface SeedTemplate extends ServerStorage {
  sessions: FamilySessions;
}

/** The file exists once the template is complete. */
function getSessionsPath(name: string): string {
  return `${locateStorage(name).mediaDirectory}.sessions.json`;
}

/** Returns the seeded data that tests copy. The first worker to need it seeds while others wait. */
export async function loadSeedTemplate(name: string): Promise<SeedTemplate> {
  const storage = locateStorage(name);
  const sessionsPath = getSessionsPath(name);
  const lockHolder = new Client(replaceDatabaseName(storage.databaseUrl, 'postgres'));
  await lockHolder.connect();
  try {
    await lockHolder.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    if (!existsSync(sessionsPath)) {
      await deleteStorage(storage);
      await createDatabaseIfMissing(storage.databaseUrl);
      const sessions = await seedFamily(createServerOptions(storage));
      await writeFile(sessionsPath, JSON.stringify(sessions));
    }
  } finally {
    await lockHolder.end();
  }
  return { ...storage, sessions: JSON.parse(await readFile(sessionsPath, 'utf8')) };
}

export async function deleteSeedTemplate(name: string): Promise<void> {
  await rm(getSessionsPath(name), { force: true });
  await deleteStorage(locateStorage(name));
}
