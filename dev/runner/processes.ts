import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { SetupError } from './SetupError';

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  child.kill('SIGTERM');
  await once(child, 'exit');
}

export function stopWithThisProcess(child: ChildProcess): void {
  const stopChild = (): boolean => child.kill('SIGTERM');
  process.once('exit', stopChild);
  child.once('exit', () => process.off('exit', stopChild));
}

/** Prints `error` and ends this process with a failure status. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
  process.exit(1);
}
