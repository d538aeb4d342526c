import { t } from 'i18next';
import { z } from 'zod';

export const MAX_DISPLAY_NAME_LENGTH = 40;

/** Trims a name and limits it to `maxLength` Unicode code points, as the server counts them. */
export function createNameSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, t('validation.nameRequired'))
    .refine(name => [...name].length <= maxLength, t('validation.nameTooLong', { maxLength }));
}
