import fc from 'fast-check';

import type { Message } from '@shared/api';
import { OWN_USER_ID } from '@test-utils/FakeChatServer';
import type { Packet } from '@test-utils/FakeTransport';
import { advanceClock, ServicesHarness } from '@test-utils/ServicesHarness';

const GROUP_ID = 'family';

/** The app on a network where every packet waits until a step delivers, repeats or drops it. */
class Simulation {
  readonly app = new ServicesHarness();
  readonly packets: Packet[] = [];
  readonly enqueuedTexts: string[] = [];
  private textCount = 0;

  get conversation() {
    return this.app.services.sync.getConversation(GROUP_ID);
  }

  createText(): string {
    return `text ${++this.textCount}`;
  }

  /** Even indexes count from the oldest undeleted message, and odd ones from the newest. */
  withMessage(index: number, change: (message: Message) => unknown): void {
    const messages = this.app.server.listMessages(GROUP_ID).filter(({ deletedAt }) => !deletedAt);
    const offset = Math.floor(index / 2) % messages.length;
    const message = messages.at(index % 2 === 0 ? offset : -1 - offset);
    if (message) change(message);
  }

  takePacket(index: number): Packet | undefined {
    return this.packets.splice(index % this.packets.length, 1)[0];
  }
}

type Step = (simulation: Simulation, index: number) => unknown;

const STEPS: Record<string, Step> = {
  post: run => run.app.server.postMessage(GROUP_ID, run.createText()),
  reply: (run, index) =>
    run.withMessage(index, ({ id }) =>
      run.app.server.postMessage(GROUP_ID, run.createText(), { replyToId: id }),
    ),
  edit: (run, index) =>
    run.withMessage(index, ({ id }) => run.app.server.editMessage(id, run.createText())),
  delete: (run, index) => run.withMessage(index, ({ id }) => run.app.server.deleteMessage(id)),
  react: (run, index) => run.withMessage(index, ({ id }) => run.app.server.setReaction(id, '👍')),
  readElsewhere: (run, index) =>
    run.withMessage(index, ({ id }) => run.app.server.setReadMarker(id)),
  read: (run, index) =>
    run.withMessage(index, message => run.app.services.sync.markRead(GROUP_ID, message)),
  send: run => {
    const text = run.createText();
    run.enqueuedTexts.push(text);
    run.app.services.outbox.enqueueMessage({ groupId: GROUP_ID, text });
  },
  loadOlder: run => void run.conversation.loadOlder(),
  loadNewer: run => void run.conversation.loadNewer(),
  loadLatest: run => void run.conversation.loadLatest(),
  loadAround: (run, index) =>
    run.withMessage(index, ({ sequence }) => run.conversation.loadAround(sequence)),
  deliverAny: (run, index) => run.takePacket(index)?.deliver(),
  deliverNewest: run => run.packets.pop()?.deliver(),
  deliverFrames: run => {
    const packets = run.packets.splice(0);
    run.packets.push(...packets.filter(({ isResponse }) => isResponse));
    packets.filter(({ isResponse }) => !isResponse).forEach(packet => packet.deliver());
  },
  deliverAll: run => run.packets.splice(0).forEach(packet => packet.deliver()),
  duplicate: (run, index) => run.packets[index % run.packets.length]?.deliver(),
  drop: (run, index) => run.takePacket(index)?.fail(),
  wait: () => advanceClock(2000),
  restartServer: run => run.app.transport.closeSocket(1001),
  restartApp: async run => {
    await run.app.relaunch();
    await run.app.openConversation();
  },
};

const scenarios = fc.record({
  historyLength: fc.constantFrom(0, 3, 70, 320),
  steps: fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat({ max: 11 })), {
    maxLength: 60,
    size: 'max',
  }),
});

/** A reaction raises the revision in a quote without changing anything that the quote shows. */
function omitQuoteRevisions(messages: Message[]) {
  return messages.map(({ replyTo, ...message }) => ({
    ...message,
    replyTo: replyTo && { ...replyTo, revision: 0 },
  }));
}

/** Delivers what is in transit, then reconnects, since only a lost socket hides a last frame. */
async function restoreNetwork({ app, packets }: Simulation) {
  app.transport.stopHoldingPackets();
  packets.splice(0).forEach(packet => packet.deliver());
  await advanceClock();
  app.transport.closeSocket();
  await advanceClock(120_000);
}

function expectWindowToMatchServer({ app, conversation }: Simulation) {
  const { messages, hasOlder, hasNewer } = conversation.store.getState();
  const expected = app.server
    .listMessages(GROUP_ID)
    .filter(({ sequence }) => !hasOlder || sequence >= messages[0]?.sequence)
    .filter(({ sequence }) => !hasNewer || sequence <= messages.at(-1)?.sequence);
  expect(omitQuoteRevisions(messages)).toEqual(omitQuoteRevisions(expected));
}

async function expectCacheToMatchServer(run: Simulation) {
  const { app } = run;
  await app.setOnline(false);
  await app.relaunch();
  const conversation = await app.openConversation();
  while (conversation.store.getState().hasOlder && !conversation.store.getState().hasPageError) {
    await conversation.loadOlder();
  }

  const { unreadCount, lastMessage } = app.server.getGroup(GROUP_ID);
  const minimumCount = Math.min(50, app.server.listMessages(GROUP_ID).length);
  expect(app.getDisplayedTexts().length).toBeGreaterThanOrEqual(minimumCount);
  expectWindowToMatchServer(run);
  expect(app.getGroup()).toMatchObject({ unreadCount, lastMessage });
  expect(app.getOutboxEntries()).toEqual([]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('converges on the server state and sends each message once, in order', async () => {
  const property = fc.asyncProperty(scenarios, async ({ historyLength, steps }) => {
    const run = new Simulation();
    const { app } = run;
    const storedTexts: (string | null)[] = [];
    const { publishFrame } = app.server;
    app.server.publishFrame = frame => {
      if (frame.type === 'message.new' && frame.data.message.senderId === OWN_USER_ID) {
        storedTexts.push(frame.data.message.text);
      }
      publishFrame(frame);
    };
    try {
      app.server.postNumberedMessages(GROUP_ID, historyLength);
      await app.signIn();
      await app.openConversation();
      app.transport.interceptPacket = packet => run.packets.push(packet) > 0;
      for (const [name, index] of steps) {
        await STEPS[name](run, index);
        await advanceClock();
      }

      await restoreNetwork(run);

      expect(storedTexts).toEqual(run.enqueuedTexts);
      expectWindowToMatchServer(run);
      await expectCacheToMatchServer(run);
    } finally {
      app.kill();
    }
  });

  await fc.assert(property, { seed: 20270309, numRuns: 150 });
});
