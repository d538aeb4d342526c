import '@core/i18n';

import { parseInvitationLink } from './invitationLink';
import { parseServerAddress } from './serverAddress';
import { extractCodeDigits } from './signInCode';

describe('parseServerAddress', () => {
  test.each([
    [' Family.Example.com ', 'https://family.example.com'],
    ['HTTPS://family.example.com:8443/', 'https://family.example.com:8443'],
    ['family.example.com/Chat/', 'https://family.example.com/Chat'],
    ['[fd00::1]:8443', 'https://[fd00::1]:8443'],
  ])('reads %j as %s', (text, serverUrl) => {
    expect(parseServerAddress(text, false)).toEqual({ serverUrl });
  });

  test.each(['', 'my server', 'ftp://example.com', 'https://family.example.com@other.example'])(
    'refuses %j',
    text => {
      expect(parseServerAddress(text, true)).toEqual({ problem: 'invalid' });
    },
  );

  test('refuses HTTP in a release build', () => {
    expect(parseServerAddress('http://porch.test', false)).toEqual({ problem: 'insecure' });
  });

  test('accepts HTTP in a debug build', () => {
    expect(parseServerAddress('http://porch.test', true)).toEqual({
      serverUrl: 'http://porch.test',
    });
  });
});

describe('parseInvitationLink', () => {
  test('finds the link in a whole invitation message', () => {
    const text = 'Join us: porchlight://join?server=https%3A%2F%2Fporch.test&code=k7qm4xpd\nBye';
    expect(parseInvitationLink(text, false)).toEqual({
      link: { code: 'K7QM4XPD', serverUrl: 'https://porch.test' },
    });
  });

  test.each([
    ['server=https%3A%2F%2Fporch.test&code=K7Q', 'invalid'],
    ['server=https%3A%2', 'invalid'],
    ['server=http%3A%2F%2Fporch.test&code=K7QM4XPD', 'insecure'],
  ])('reports the query %s as %s', (query, problem) => {
    expect(parseInvitationLink(`porchlight://join?${query}`, false)).toEqual({ problem });
  });

  test('ignores other URLs', () => {
    expect(parseInvitationLink('porchlight://other?code=K7QM4XPD', false)).toBeNull();
  });
});

test.each([
  ['042', '042'],
  ['042 917', '042917'],
  ['０４２９１７', '042917'],
  ['13042 917', '042917'],
  ['Your code is 042917. It works for 10 minutes.', '042917'],
])('extractCodeDigits reads %j as %s', (text, expected) => {
  expect(extractCodeDigits(text)).toBe(expected);
});
