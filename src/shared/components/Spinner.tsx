import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type ColorToken, useTheme } from '@shared/theme';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'primary', size = 'small' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} size={size} />;
}
