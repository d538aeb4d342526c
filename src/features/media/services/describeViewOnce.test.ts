import '@core/i18n';

import { describeViewOnce } from './describeViewOnce';

test.each([
  ['a recipient may open it', 'unopened', null, false, { canOpen: true }],
  ['the sender may not open it', 'sent', 0, false, { canOpen: false }],
  [
    'a later member may not open it',
    'unavailable',
    null,
    false,
    { text: 'Sent before you joined' },
  ],
  ['"Opened" outlasts the file', 'opened', null, true, { text: 'Opened' }],
  ['the sender’s count outlasts the file', 'sent', 2, true, { text: 'Opened by 2' }],
  ['unopened media expires', 'unopened', null, true, { type: 'expired' }],
] as const)('%s', (_name, viewOnceState, openedCount, hasExpired, expected) => {
  expect(describeViewOnce({ viewOnceState, openedCount }, hasExpired)).toMatchObject(expected);
});
