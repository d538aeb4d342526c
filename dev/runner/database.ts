import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

import { settings } from './settings';
import { SetupError } from './SetupError';

const socketDirectories = ['/var/run/postgresql', '/tmp'];

export async function queryRows<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function queryServer(databaseUrl: string, sql: string, values?: unknown[]): Promise<unknown[]> {
  return queryRows(replaceDatabaseName(databaseUrl, 'postgres'), sql, values);
}

/** The two usual local set-ups: the `postgres` password, then the OS user's role on the socket. */
function listDefaultUrls(): string[] {
  const user = encodeURIComponent(userInfo().username);
  return [
    'postgres://postgres:postgres@127.0.0.1:5432/porchlight_dev',
    ...socketDirectories
      .filter(directory => existsSync(`${directory}/.s.PGSQL.5432`))
      .map(directory => `postgres://${user}@localhost/porchlight_dev?host=${directory}`),
  ];
}

/** Returns the URL of the dev database, after a successful connection to its server. */
export async function resolveDatabaseUrl(): Promise<string> {
  const reasons = [];
  for (const url of settings.databaseUrl ? [settings.databaseUrl] : listDefaultUrls()) {
    try {
      await queryServer(url, 'SELECT 1');
      return getDatabaseName(url) ? url : replaceDatabaseName(url, 'porchlight_dev');
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      reasons.push(message || code);
    }
  }
  throw new SetupError(
    `Cannot connect to PostgreSQL (${reasons.join('; ')}).\n` +
      'Start PostgreSQL, and set DATABASE_URL in .env to a role that may create databases:\n' +
      '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/porchlight_dev',
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryServer(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rows.length > 0) return;
  const sql = `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`;
  await queryServer(databaseUrl, sql).catch(error => {
    throw new SetupError(
      `Cannot create the database ${name} (${error.message}).\n` +
        'Allow it with `ALTER ROLE <role> CREATEDB`, or set DATABASE_URL in .env to another role.',
    );
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryServer(databaseUrl, `DROP DATABASE IF EXISTS ${name}`);
}
