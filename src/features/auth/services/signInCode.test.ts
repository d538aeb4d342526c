import { extractCodeDigits } from './signInCode';

test.each([
  ['042', '042'],
  ['042 917', '042917'],
  ['０４２９１７', '042917'],
  ['٠٤٢٩١٧', '042917'],
  ['042–917 expires in 10 minutes', '042917'],
  ['13042 917', '042917'],
  ['Your code is 042917. It works for 10 minutes.', '042917'],
])('extractCodeDigits reads %j as %s', (text, expected) => {
  expect(extractCodeDigits(text)).toBe(expected);
});
