import { t } from 'i18next';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import { normalizeInput } from './normalizeInput';

const EMAIL_PATTERN = /^[^\s@,;:<>"]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;
const NAMED_ADDRESS = /^[^<>@]*<([^<>]+)>$/;

/** Removes what comes with a copied contact: a name, a URL scheme or a sentence's punctuation. */
function unwrapContact(text: string): string {
  const contact = normalizeInput(text).replace(/[.,;]$/, '');
  return (NAMED_ADDRESS.exec(contact)?.[1] ?? contact).replace(/^(mailto|tel):/i, '').trim();
}

export function isEmailContact(contact: string): boolean {
  return contact.includes('@');
}

/**
 * Returns a lower-case e-mail address or an E.164 number, or null when `text` is neither.
 * A national number is read in `regionCode`.
 */
export function parseContact(text: string, regionCode: string): string | null {
  const contact = unwrapContact(text);
  if (isEmailContact(contact)) {
    return EMAIL_PATTERN.test(contact) ? contact.toLowerCase() : null;
  }
  const phoneNumber = parsePhoneNumberFromString(contact, {
    defaultCountry: isSupportedCountry(regionCode) ? regionCode : undefined,
    extract: false,
  });
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Groups the digits of an E.164 number for display. An e-mail address is returned unchanged. */
export function formatContact(contact: string): string {
  if (isEmailContact(contact)) return contact;
  return parsePhoneNumberFromString(contact)?.formatInternational() ?? contact;
}

/** The schema's output is the result of `parseContact`. */
export function createContactSchema(regionCode: string): z.ZodType<string, string> {
  return z
    .string()
    .transform(text => parseContact(text, regionCode))
    .pipe(z.string({ error: t('errors.contact_invalid') }));
}
