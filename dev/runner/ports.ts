import { once } from 'node:events';
import { createServer } from 'node:net';

import { SetupError } from './SetupError';

async function probePort(port: number): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  await once(server.close(), 'close');
}

/** `variableName` is the setting that chooses `port`. */
export async function requireFreePort(port: number, variableName: string): Promise<void> {
  await probePort(port).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set ${variableName} in .env.`
        : `Cannot listen on ${variableName} (${error.message}). Set another port in .env.`,
    );
  });
}
