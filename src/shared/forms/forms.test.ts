import '@core/i18n';

import { formatContact, parseContact } from './contact';
import { createInvitationCodeSchema, formatInvitationCode } from './invitationCode';
import { createNameSchema } from './name';

describe('parseContact', () => {
  test.each([
    [' Ines.Prado@Example.org ', 'US', 'ines.prado@example.org'],
    ['+39 06 5550 0123', 'US', '+390655500123'],
    ['+44 (0)20 7946 0123', 'US', '+442079460123'],
    ['020 7946 0123', 'GB', '+442079460123'],
    ['0044 20 7946 0123', 'DE', '+442079460123'],
    ['(202) 555-0143', 'US', '+12025550143'],
    ['\u202a+1 (202) 555\u20110143\u202c', 'FR', '+12025550143'],
    ['Inês Prado <ines@example.org>', 'US', 'ines@example.org'],
    ['mailto:ines@example.org', 'US', 'ines@example.org'],
    ['ines@example.org. ', 'US', 'ines@example.org'],
    ['tel:+1-202-555-0143', 'FR', '+12025550143'],
    ['ｒｏｓａ＠example.com', 'JP', 'rosa@example.com'],
  ])('reads %j in region %s as %s', (text, regionCode, expected) => {
    expect(parseContact(text, regionCode)).toBe(expected);
  });

  test.each([
    '',
    'rosa',
    'rosa@example',
    'rosa@example,com',
    'a@b.org, c@d.org',
    'A <a@b.org>, C <c@d.org>',
    '555 01',
  ])('refuses %j', text => {
    expect(parseContact(text, 'US')).toBeNull();
  });

  test('refuses a national number when the device has no known region', () => {
    expect(parseContact('020 7946 0123', '')).toBeNull();
  });
});

test('formatContact groups the digits of a phone number', () => {
  expect(formatContact('+442079460123')).toBe('+44 20 7946 0123');
});

describe('invitation codes', () => {
  test.each([
    ['k7qm 4xpd', 'K7QM4XPD'],
    [' K7QM–4XPD\n', 'K7QM4XPD'],
    ['A0B1-C2D3', 'AOBIC2D3'],
  ])('%j is read as %s', (text, expected) => {
    expect(createInvitationCodeSchema().parse(text)).toBe(expected);
  });

  test.each(['K7QM4XP', 'K7QM4XPDA', 'K7QM4XP!'])('%j is refused', text => {
    expect(createInvitationCodeSchema().safeParse(text).success).toBe(false);
  });

  test('a four-character code has no trailing space, so that backspace works', () => {
    expect(formatInvitationCode('k7qm ')).toBe('K7QM');
  });
});

describe('createNameSchema', () => {
  test('counts an emoji as one character', () => {
    expect(createNameSchema(2).parse(' 😂😂 ')).toBe('😂😂');
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['\u200b', 'Enter a name.'],
    ['abc', 'Use at most 2 characters.'],
  ])('refuses %j', (name, expected) => {
    expect(createNameSchema(2).safeParse(name).error?.issues[0].message).toBe(expected);
  });
});
