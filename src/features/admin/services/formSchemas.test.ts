import '@core/i18n';

import { createGroupNameSchema, createRetentionSchema } from './formSchemas';

test.each([
  ['1', 1],
  ['365', 365],
  [' 045 ', 45],
  ['４５', 45],
  ['۴۵', 45],
])('reads the retention %j as %d days', (days, expected) => {
  expect(createRetentionSchema().parse({ days })).toEqual({ days: expected });
});

test.each(['', '0', '366', '-1', '1.5', '1e2', 'ten'])('refuses the retention %j', days => {
  expect(createRetentionSchema().safeParse({ days }).error?.issues).toMatchObject([
    { message: 'Enter a number from 1 to 365.' },
  ]);
});

test.each([
  [60, true],
  [61, false],
])('counts a group name of %d emoji in code points', (length, isValid) => {
  expect(createGroupNameSchema().safeParse({ name: '😂'.repeat(length) }).success).toBe(isValid);
});
