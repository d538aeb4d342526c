import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { resolveProjectPath } from '../paths';
import { stopWithThisProcess } from './processes';
import { SetupError } from './SetupError';

/** Runs `go` in server/ with the terminal's output. */
export async function runGo(goArguments: string[], environment = {}): Promise<void> {
  const child = spawn('go', goArguments, {
    cwd: resolveProjectPath('server'),
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  stopWithThisProcess(child);
  const [exitCode] = await once(child, 'exit').catch(() => {
    throw new SetupError('Go is not on PATH. Install it from https://go.dev/dl/ and try again.');
  });
  if (exitCode !== 0)
    throw new SetupError(`\`go ${goArguments[0]}\` failed; see its output above.`);
}

/** Writes the executables `dev` and `porchlight` to `binaryDirectory`. */
export function buildServerBinaries(binaryDirectory: string): Promise<void> {
  return runGo([
    'build',
    '-buildvcs=false',
    '-o',
    `${binaryDirectory}/`,
    './dev',
    './cmd/porchlight',
  ]);
}
