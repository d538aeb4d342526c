import { devNull } from 'node:os';

import { replaceDatabaseName, resolveDatabaseUrl } from './database';
import { runGo } from './go';
import { exitWithError } from './processes';

/** Runs the Go tests, which create databases of their own on the dev database's server. */
async function runServerTests(): Promise<void> {
  const DATABASE_URL = replaceDatabaseName(await resolveDatabaseUrl(), 'postgres');
  // The system tests build the static binary, which shares no compiled package with a race build.
  // Compiling it first keeps that time out of their timeout.
  await runGo(['build', '-buildvcs=false', '-o', devNull, './cmd/porchlight'], {
    CGO_ENABLED: '0',
  });
  await runGo(['test', '-race', './...'], { DATABASE_URL });
}

runServerTests().catch(exitWithError);
