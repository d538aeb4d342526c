import { t } from 'i18next';
import { z } from 'zod';

import { countCodePoints } from '@shared/utils/textLength';

import { normalizeInput } from './normalizeInput';

export const MAX_DISPLAY_NAME_LENGTH = 40;

/** Trims a name and limits it to `maxLength` Unicode code points, as the server counts them. */
export function createNameSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .refine(name => normalizeInput(name) !== '', t('validation.nameRequired'))
    .refine(name => countCodePoints(name) <= maxLength, t('validation.nameTooLong', { maxLength }));
}
