import type { EncryptedCache } from '@platform';
import { type ApiClient, formatAuthorization, isRetryable, toApiError } from '@shared/api';
import { RetryingTask } from '@shared/async';
import { readRecords, writeRecord } from '@shared/cache';

const KEY_PREFIX = 'signOut/';

export interface PendingSignOut {
  deviceId: string;
  serverUrl: string;
  token: string;
}

/** Ends sessions on their server. A token is kept only until that server has answered. */
export class SignOutQueue {
  private readonly task = new RetryingTask(() => this.sendAll());

  constructor(
    private readonly cache: EncryptedCache,
    private readonly api: ApiClient,
  ) {}

  readPending(): Promise<PendingSignOut[]> {
    return readRecords(this.cache, { prefix: KEY_PREFIX });
  }

  async enqueueAll(signOuts: PendingSignOut[]): Promise<void> {
    for (const signOut of signOuts) {
      await writeRecord(this.cache, KEY_PREFIX + signOut.deviceId, signOut);
    }
    this.flush();
  }

  flush(): void {
    void this.task.requestRun();
  }

  stop(): void {
    this.task.stop();
  }

  private async sendAll(): Promise<void> {
    const signOuts = await this.readPending();
    await Promise.all(signOuts.map(signOut => this.sendSignOut(signOut)));
  }

  private async sendSignOut({ deviceId, serverUrl, token }: PendingSignOut): Promise<void> {
    try {
      await this.api.post('/auth/sign-out', undefined, {
        baseURL: serverUrl,
        headers: { Authorization: formatAuthorization(token) },
      });
    } catch (error) {
      const apiError = toApiError(error);
      if (isRetryable(apiError) || apiError.kind === 'cancelled') throw apiError;
    }
    await writeRecord(this.cache, KEY_PREFIX + deviceId, null);
  }
}
