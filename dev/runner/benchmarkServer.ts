import { replaceDatabaseName, resolveDatabaseUrl } from './database';
import { runGo } from './go';
import { exitWithError } from './processes';

/** Runs the Go benchmarks whose names match the first argument, one package at a time. */
async function runServerBenchmarks(): Promise<void> {
  const DATABASE_URL = replaceDatabaseName(await resolveDatabaseUrl(), 'postgres');
  const flags = [
    '-run=^$',
    `-bench=${process.argv[2] ?? '.'}`,
    '-benchtime=1x',
    '-timeout=30m',
    '-p=1',
  ];
  const packages = ['./internal/benchmarks', './internal/media', './internal/systemtest'];
  await runGo(['test', ...flags, ...packages], { DATABASE_URL });
}

runServerBenchmarks().catch(exitWithError);
