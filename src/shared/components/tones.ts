import type { ColorToken } from '@shared/theme';

export type Tone = 'primary' | 'neutral' | 'warning' | 'danger';

/** Pairs a tinted background class with the foreground that is readable on it. */
export const tones: Record<Tone, { backgroundClass: string; foreground: ColorToken }> = {
  primary: { backgroundClass: 'bg-primary-tint', foreground: 'primary' },
  neutral: { backgroundClass: 'bg-fill', foreground: 'textSecondary' },
  warning: { backgroundClass: 'bg-warning-tint', foreground: 'warning' },
  danger: { backgroundClass: 'bg-danger-tint', foreground: 'danger' },
};
