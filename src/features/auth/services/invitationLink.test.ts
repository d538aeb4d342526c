import '@core/i18n';

import { parseInvitationLink } from './invitationLink';

test('finds the link in a whole invitation message', () => {
  const text = 'Join us: porchlight://join?server=https%3A%2F%2Fporch.test&code=k7qm4xpd\nBye';
  expect(parseInvitationLink(text, false)).toEqual({
    link: { code: 'K7QM4XPD', serverUrl: 'https://porch.test' },
  });
});

test.each(['Tap LINK.', '<LINK>', '(LINK), thanks', '“LINK”'])('finds the link in %j', template => {
  const text = template.replace('LINK', 'porchlight://join?server=porch.test&code=K7QM4XPD');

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
