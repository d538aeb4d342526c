import type { Message } from '@shared/api';
import type { OutboxEntry } from '@shared/outbox';

import { type Row, RowBuilder, type RowInput } from './RowBuilder';

/** `localTime` has no offset, so it is in the time zone of the test run. */
function createMessage(sequence: number, senderId: string, localTime = '2027-03-09T12:00') {
  const createdAt = new Date(localTime).toISOString();
  return {
    sequence,
    senderId,
    createdAt,
    clientId: `c${sequence}`,
    text: `${sequence}`,
  } as Message;
}

function createEntry(clientId: string, localTime = '2027-03-09T12:00') {
  const createdAt = new Date(localTime).toISOString();
  return { clientId, createdAt, state: 'pending', text: 'unsent' } as OutboxEntry;
}

function buildRows(input: Partial<RowInput>, builder = new RowBuilder('ana')) {
  return builder.buildRows({ messages: [], entries: [], hasOlder: false, unread: null, ...input });
}

function describeRows(rows: Row[]) {
  return rows.map(row => (row.type === 'message' ? row.content.text : row.type));
}

function listRunStarts(rows: Row[]) {
  return describeRows(rows.filter(row => row.type === 'message' && row.isRunStart));
}

describe('date separators', () => {
  test('one precedes the first message of each local day', () => {
    const messages = [
      createMessage(1, 'omar', '2027-03-09T09:00'),
      createMessage(2, 'omar', '2027-03-09T23:59'),
      createMessage(3, 'omar', '2027-03-10T00:00'),
    ];

    expect(describeRows(buildRows({ messages }))).toEqual(['day', '1', '2', 'day', '3']);
  });

  test('none precedes the first loaded message while older ones exist', () => {
    const rows = buildRows({ messages: [createMessage(9, 'omar')], hasOlder: true });

    expect(describeRows(rows)).toEqual(['9']);
  });

  test('an unsent message from a slow clock is last and adds no earlier day', () => {
    const entries = [createEntry('c2', '2027-03-07T12:00')];

    const rows = buildRows({ messages: [createMessage(1, 'omar')], entries });

    expect(describeRows(rows)).toEqual(['day', '1', 'unsent']);
  });
});

describe('sender runs', () => {
  test('another sender starts a run', () => {
    const messages = [createMessage(1, 'omar'), createMessage(2, 'omar'), createMessage(3, 'rosa')];

    expect(listRunStarts(buildRows({ messages }))).toEqual(['1', '3']);
  });

  test('a pause of more than five minutes starts a run', () => {
    const messages = [
      createMessage(1, 'omar', '2027-03-09T12:00:00'),
      createMessage(2, 'omar', '2027-03-09T12:05:00'),
      createMessage(3, 'omar', '2027-03-09T12:10:01'),
    ];

    expect(listRunStarts(buildRows({ messages }))).toEqual(['1', '3']);
  });

  test('the unread divider starts a run', () => {
    const messages = [createMessage(1, 'omar'), createMessage(2, 'omar')];

    const rows = buildRows({ messages, unread: { lastReadSequence: 1, count: 1 } });

    expect(listRunStarts(rows)).toEqual(['1', '2']);
  });
});

describe('the unread divider', () => {
  const unread = { lastReadSequence: 1, count: 1 };

  test("precedes the first unread message that is not the user's own", () => {
    const messages = [createMessage(1, 'omar'), createMessage(2, 'ana'), createMessage(3, 'omar')];

    expect(describeRows(buildRows({ messages, unread }))).toEqual(['day', '1', '2', 'unread', '3']);
  });

  test('is absent while the first unread message may be in an older page', () => {
    const rows = buildRows({ messages: [createMessage(60, 'omar')], hasOlder: true, unread });

    expect(describeRows(rows)).toEqual(['60']);
  });
});

describe('row identity', () => {
  test('prepending a page keeps the row of the previously first message', () => {
    const builder = new RowBuilder('ana');
    const message = createMessage(2, 'omar');
    const [firstRow] = buildRows({ messages: [message], hasOlder: true }, builder);

    const rows = buildRows({ messages: [createMessage(1, 'omar'), message] }, builder);

    expect(rows.at(-1)).toBe(firstRow);
  });

  test('an outbox entry and its stored message have the same key', () => {
    const entryRows = buildRows({ entries: [createEntry('c1')] });
    const messageRows = buildRows({ messages: [createMessage(1, 'ana')] });

    expect([entryRows.at(-1)?.key, messageRows.at(-1)?.key]).toEqual(['ana/c1', 'ana/c1']);
  });

  test('two senders that use one clientId have different keys', () => {
    const messages = [createMessage(1, 'omar'), { ...createMessage(2, 'rosa'), clientId: 'c1' }];

    const rows = buildRows({ messages, hasOlder: true });

    expect(rows.map(row => row.key)).toEqual(['omar/c1', 'rosa/c1']);
  });
});
