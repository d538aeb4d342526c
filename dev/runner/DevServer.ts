import { execFile, spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { DevApi, type Schemas } from '../api/DevApi';
import { waitUntil } from '../api/waitUntil';
import { isRunning, stopProcess, stopWithThisProcess } from './processes';
import { SetupError } from './SetupError';

export interface DevServerOptions {
  binaryDirectory: string;
  databaseUrl: string;
  mediaDirectory: string;
  port: number;
  environment?: Record<string, string>;
  /** Receives the server's stdout and stderr. */
  onOutput?: (text: string) => void;
}

/** Environment for a script that acts faster than people do. */
export const unlimitedRates = { AUTH_REQUESTS_PER_MINUTE: '100000', MESSAGES_PER_MINUTE: '100000' };

/** One process of server/dev, and a client for it. */
export class DevServer extends DevApi {
  /** Everything that the process has printed. */
  output = '';
  private child: ChildProcess | null = null;

  constructor(readonly options: DevServerOptions) {
    super(`http://127.0.0.1:${options.port}`);
  }

  /** Resolves when the database is migrated and this process, not another, has the port. */
  async start(startDaysAgo = 0): Promise<void> {
    const binaryPath = path.join(this.options.binaryDirectory, 'dev');
    const flags = [`-start-days-ago=${startDaysAgo}`];
    const outputOffset = this.output.length;
    const child = spawn(binaryPath, flags, { env: this.getEnvironment() });
    this.child = child;
    stopWithThisProcess(child);
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        this.output += text;
        this.options.onOutput?.(text);
      });
    }
    await waitUntil(async () => {
      if (!isRunning(child)) throw new SetupError(`The dev server exited:\n${this.output}`);
      return this.output.includes('Dev server listening', outputOffset);
    }, `the dev server at ${this.url}`);
  }

  async stop(): Promise<void> {
    if (this.child) await stopProcess(this.child);
  }

  /** Runs an operator command of the production binary, and returns its output. */
  async runCommand(commandArguments: string[]): Promise<string> {
    const binaryPath = path.join(this.options.binaryDirectory, 'porchlight');
    const env = this.getEnvironment();
    return (await promisify(execFile)(binaryPath, commandArguments, { env })).stdout;
  }

  /** Invites a user as the operator does, and returns the invitation code. */
  async inviteAsOperator(name: string, contact: string, role: Schemas['Role']): Promise<string> {
    const flags = ['--role', role, '--name', name, '--contact', contact];
    const output = await this.runCommand(['invite', ...flags]);
    const code = /^Code: (\w+)$/m.exec(output)?.[1];
    if (!code) throw new Error(`No "Code:" line in the output of porchlight invite:\n${output}`);
    return code;
  }

  private getEnvironment(): NodeJS.ProcessEnv {
    return {
      ...process.env,
      ...this.options.environment,
      DATABASE_URL: this.options.databaseUrl,
      LISTEN_ADDRESS: `127.0.0.1:${this.options.port}`,
      MEDIA_DIRECTORY: this.options.mediaDirectory,
      PUBLIC_URL: this.url,
    };
  }
}
