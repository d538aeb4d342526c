import { replaceDatabaseName, resolveDatabaseUrl } from './database';
import { runGo } from './go';
import { exitWithError } from './processes';

/** Runs the Go tests, which create databases of their own on the dev database's server. */
async function runServerTests(): Promise<void> {
  const DATABASE_URL = replaceDatabaseName(await resolveDatabaseUrl(), 'postgres');
  await runGo(['test', '-race', './...'], { DATABASE_URL });
}

runServerTests().catch(exitWithError);
