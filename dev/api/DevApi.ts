import axios, { type AxiosInstance } from 'axios';

import type { components } from '@shared/api/schema';

export type Schemas = components['schemas'];

export interface InboxMessage {
  contact: string;
  body: string;
}

export interface SignInOptions {
  invitationCode?: string;
  device?: Schemas['NewDevice'];
}

const codePattern = /\b\d{6}\b/;

export function findSignInCode(body: string): string | undefined {
  return codePattern.exec(body)?.[0];
}

/** Returns a client whose errors name the request and quote the response. */
export function createHttpClient(baseURL: string, token?: string): AxiosInstance {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = axios.create({ baseURL, headers, proxy: false });
  client.interceptors.response.use(undefined, error => {
    const { config, response } = error;
    error.message += `: ${config?.method} ${config?.url} ${JSON.stringify(response?.data)}`;
    throw error;
  });
  return client;
}

/** The routes of the dev server that need no session. Runs in Node and in the browser. */
export class DevApi {
  readonly http: AxiosInstance;

  constructor(readonly url: string) {
    this.http = createHttpClient(url);
  }

  /** Returns the messages to `contact`, or to everyone, oldest first. */
  async readInbox(contact?: string): Promise<InboxMessage[]> {
    const { data } = await this.http.get<{ messages: InboxMessage[] }>('/dev/inbox', {
      params: { contact },
    });
    return data.messages;
  }

  /** Returns the newest code of `contact`. The inbox answers after its queued deliveries. */
  async readSignInCode(contact: string): Promise<string> {
    const codes = (await this.readInbox(contact)).flatMap(({ body }) => findSignInCode(body) ?? []);
    const code = codes.at(-1);
    if (!code) throw new Error(`The inbox holds no sign-in code for ${contact}`);
    return code;
  }

  async signIn(contact: string, options: SignInOptions = {}): Promise<Schemas['Session']> {
    const { invitationCode, device = { platform: 'android', label: 'Pixel 9' } } = options;
    await this.http.post('/auth/code', { contact, invitationCode });
    const code = await this.readSignInCode(contact);
    return (await this.http.post('/auth/verify', { contact, code, invitationCode, device })).data;
  }

  /** Advances the server's clock and runs its periodic jobs. */
  async advanceClock(advanceSeconds: number): Promise<void> {
    await this.http.post('/dev/clock', { advanceSeconds });
  }
}
