import type { Schemas } from '../api/DevApi';
import { testLogins } from '../testLogins';

interface SeedPerson {
  displayName: string;
  contact: string;
  device: Schemas['NewDevice'];
  /** Omitted for a person who skipped Location Consent. */
  city?: keyof typeof cities;
}

export const cities = {
  paris: { latitude: 48.9, longitude: 2.4 },
  lyon: { latitude: 45.8, longitude: 4.8 },
  nantes: { latitude: 47.2, longitude: -1.6 },
  lisbon: { latitude: 38.7, longitude: -9.1 },
};

/** Elena, Rosa and Theo are siblings. Maya and Daniel are the children of their aunt Sofia. */
export const people = {
  elena: { ...testLogins.admin, device: { platform: 'ios', label: 'iPhone 16' }, city: 'paris' },
  rosa: { ...testLogins.member, device: { platform: 'android', label: 'Galaxy A55' } },
  theo: {
    displayName: 'Theo',
    contact: 'theo@example.com',
    device: { platform: 'android', label: 'Pixel 7' },
    city: 'paris',
  },
  maya: {
    displayName: 'Maya',
    contact: '+12025550143',
    device: { platform: 'ios', label: 'iPhone 15' },
    city: 'lyon',
  },
  daniel: {
    displayName: 'Daniel',
    contact: 'daniel@example.com',
    device: { platform: 'android', label: 'Fairphone 5' },
    city: 'nantes',
  },
  sofia: {
    displayName: 'Aunt Sofia',
    contact: 'sofia@example.com',
    device: { platform: 'ios', label: 'iPhone 13' },
    city: 'lyon',
  },
  carmen: {
    displayName: 'Grandma Carmen',
    contact: 'carmen@example.com',
    device: { platform: 'ios', label: 'iPad' },
    city: 'paris',
  },
  luis: {
    displayName: 'Grandpa Luis',
    contact: '+12025550178',
    device: { platform: 'android', label: 'Moto G54' },
  },
  victor: {
    displayName: 'Victor',
    contact: 'victor@example.com',
    device: { platform: 'android', label: 'Galaxy S23' },
  },
} satisfies Record<string, SeedPerson>;

export type PersonKey = keyof typeof people;

export function getSeedPerson(key: PersonKey): SeedPerson {
  return people[key];
}
