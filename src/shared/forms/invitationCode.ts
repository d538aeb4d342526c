import { t } from 'i18next';
import { z } from 'zod';

import { normalizeInput } from './normalizeInput';

const CODE_PATTERN = /^[A-Z2-9]{8}$/;
const SEPARATORS = /[\s\p{Pd}]/gu;

/** Ignores case, spaces and hyphens, and reads 0 as O and 1 as I. */
function normalizeInvitationCode(text: string): string {
  return normalizeInput(text)
    .replace(SEPARATORS, '')
    .toUpperCase()
    .replace(/0/g, 'O')
    .replace(/1/g, 'I');
}

/** Formats a complete or partial code as "K7QM 4XPD". */
export function formatInvitationCode(text: string): string {
  const code = normalizeInvitationCode(text);
  return `${code.slice(0, 4)} ${code.slice(4)}`.trimEnd();
}

export function createInvitationCodeSchema(): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(normalizeInvitationCode)
    .regex(CODE_PATTERN, t('validation.invitationCode'));
}
