import { randomBytes } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { resolveProjectPath } from '../../dev/paths';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/runner/database';
import { unlimitedRates, type DevServerOptions } from '../../dev/runner/DevServer';

export type ServerStorage = Pick<DevServerOptions, 'databaseUrl' | 'mediaDirectory'>;

/** The same for each run, so that Go links the binaries only after a change. */
export const binaryDirectory = resolveProjectPath('node_modules/.cache/e2e');

/**
 * A worker is one process and runs one server at a time. The port is below the ephemeral range, so
 * the OS gives it to no other socket before the server binds it or while the server restarts.
 */
const workerPort = 20_000 + (process.pid % 10_000);

export function createStorageName(): string {
  return randomBytes(6).toString('hex');
}

/** The prefix keeps every `name` apart from the dev database. */
export function locateStorage(name: string): ServerStorage {
  const prefixedName = `porchlight_e2e_${name}`;
  return {
    databaseUrl: replaceDatabaseName(process.env.E2E_DATABASE_URL ?? '', prefixedName),
    mediaDirectory: path.join(tmpdir(), `${prefixedName}_media`),
  };
}

/** Creates a database and a media directory: empty, or with the data of `template`. */
export async function createStorage(template?: ServerStorage): Promise<ServerStorage> {
  const storage = locateStorage(createStorageName());
  const templateName = template && getDatabaseName(template.databaseUrl);
  await createDatabaseIfMissing(storage.databaseUrl, templateName);
  if (template) await cp(template.mediaDirectory, storage.mediaDirectory, { recursive: true });
  return storage;
}

export async function deleteStorage(storage: ServerStorage): Promise<void> {
  await dropDatabase(storage.databaseUrl);
  await rm(storage.mediaDirectory, { recursive: true, force: true });
}

/** Completes `storage` with the run's binaries and this worker's port. */
export function createServerOptions(storage: ServerStorage): DevServerOptions {
  return { ...storage, binaryDirectory, port: workerPort, environment: unlimitedRates };
}
