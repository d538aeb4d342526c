import '@core/i18n';

import { getServices, stopServices } from '@core/services';
import { createFakePlatform } from '@dev/fakes';
import type { Services } from '@shared/services';

import { FakeChatServer } from './FakeChatServer';
import { FakeTransport } from './FakeTransport';

export const TEST_CONFIG = { defaultServerUrl: 'https://porch.test', allowsInsecureServer: false };

/** Advances Jest's fake clock by `durationMs`, and runs every promise that can complete. */
export async function advanceClock(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** The real services on a fake phone, against a fake server with the group "family". */
export class ServicesHarness {
  readonly platform = createFakePlatform();
  readonly server = new FakeChatServer();
  readonly transport = new FakeTransport(this.server);

  constructor() {
    this.server.joinGroup('family');
  }

  /** Starts the services on first use, and again after `kill`. */
  get services(): Services {
    return getServices(this.platform, TEST_CONFIG, this.transport);
  }

  async signIn(): Promise<void> {
    await this.services.session.startSession(this.server.createSession());
    await this.services.session.setLocationConsent(false);
    await advanceClock();
  }

  kill(): void {
    stopServices(this.platform);
  }

  async launch(): Promise<Services> {
    const { services } = this;
    await advanceClock();
    return services;
  }

  async relaunch(): Promise<void> {
    this.kill();
    await this.launch();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.transport.isReachable = isOnline;
    this.platform.network.setOnline(isOnline);
    await advanceClock();
  }

  async openConversation(groupId = 'family') {
    const conversation = this.services.sync.getConversation(groupId);
    conversation.open();
    await advanceClock();
    return conversation;
  }

  getDisplayedTexts(groupId = 'family'): (string | null)[] {
    const { messages } = this.services.sync.getConversation(groupId).store.getState();
    return messages.map(({ text }) => text);
  }

  getGroup(groupId = 'family') {
    return this.services.sync.store.getState().groups.find(({ id }) => id === groupId);
  }

  getOutboxEntries() {
    return this.services.outbox.store.getState().entries;
  }

  /** Returns every value in the encrypted cache as one string. */
  getCacheContents(): string {
    return [...this.platform.cache.entries.values()].join('\n');
  }
}

/** Gives each test of a file a fake clock and a new harness, through `assign`. */
export function setUpHarness(assign: (harness: ServicesHarness) => void): void {
  let harness: ServicesHarness;
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-03-09T12:00:00Z') });
    harness = new ServicesHarness();
    assign(harness);
  });
  afterEach(() => {
    harness.kill();
    jest.useRealTimers();
  });
}
