import { parseServerAddress } from './serverAddress';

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
