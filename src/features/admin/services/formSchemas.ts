import { t } from 'i18next';
import { z } from 'zod';

import type { NewInvitation } from '@shared/api';
import {
  createContactSchema,
  createNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
  normalizeNumericInput,
} from '@shared/forms';

const MAX_GROUP_NAME_LENGTH = 60;
const MAX_RETENTION_DAYS = 365;

export type InvitationValues = Required<NewInvitation>;

export function createInvitationSchema(
  regionCode: string,
): z.ZodType<InvitationValues, InvitationValues> {
  return z.object({
    displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH),
    contact: createContactSchema(regionCode),
    role: z.enum(['member', 'admin']),
    expiresInDays: z.number(),
    groupIds: z.array(z.string()),
  });
}

export function createGroupNameSchema(): z.ZodType<{ name: string }, { name: string }> {
  return z.object({ name: createNameSchema(MAX_GROUP_NAME_LENGTH) });
}

export function createRetentionSchema(): z.ZodType<{ days: number }, { days: string }> {
  const rangeError = t('admin:retention.rangeError');
  return z.object({
    days: z
      .string()
      .overwrite(normalizeNumericInput)
      .regex(/^\d+$/, rangeError)
      .transform(Number)
      .refine(days => days >= 1 && days <= MAX_RETENTION_DAYS, rangeError),
  });
}
