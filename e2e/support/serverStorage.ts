import { randomBytes } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/runner/database';
import type { DevServerOptions } from '../../dev/runner/DevServer';
import { findFreePort } from '../../dev/runner/ports';

/** Allocates a database, a media directory and a port: empty, or with the data of `template`. */
export async function createServerStorage(template?: DevServerOptions): Promise<DevServerOptions> {
  const { E2E_DIRECTORY = '', E2E_DATABASE_URL = '' } = process.env;
  const name = `porchlight_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(E2E_DATABASE_URL, name);
  const mediaDirectory = path.join(E2E_DIRECTORY, name);
  await createDatabaseIfMissing(databaseUrl, template && getDatabaseName(template.databaseUrl));
  if (template) await cp(template.mediaDirectory, mediaDirectory, { recursive: true });
  return {
    binaryDirectory: E2E_DIRECTORY,
    databaseUrl,
    mediaDirectory,
    port: await findFreePort(),
  };
}

export async function deleteServerStorage(options: DevServerOptions): Promise<void> {
  await dropDatabase(options.databaseUrl);
  await rm(options.mediaDirectory, { recursive: true, force: true });
}
