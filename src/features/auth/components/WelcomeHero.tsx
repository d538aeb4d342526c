import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RadialGradient, Stop } from 'react-native-svg';

import { GradientFill, Logo, Text } from '@shared/components';
import { useIsTallWindow } from '@shared/hooks';
import { useTheme } from '@shared/theme';

/** Breaks the tagline into two even lines. */
const TAGLINE_WIDTH = 240;

/** A glow from the top edge of its parent. */
export function WelcomeGlow(): ReactElement {
  const { colors } = useTheme();
  return (
    <GradientFill
      className="inset-x-0 top-0 h-3/5"
      renderGradient={gradientId => (
        <RadialGradient id={gradientId} cx="0.5" cy="0" fx="0.5" fy="0" r="1">
          <Stop offset="0" stopColor={colors.primaryTint} />
          <Stop offset="1" stopColor={colors.primaryTint} stopOpacity={0} />
        </RadialGradient>
      )}
    />
  );
}

interface WelcomeHeroProps {
  tagline: string;
  /** Omits the tagline in a short window. */
  isCompact: boolean;
}

export function WelcomeHero({ tagline, isCompact }: WelcomeHeroProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isTall = useIsTallWindow();
  return (
    <View className="grow items-center justify-center pt-2">
      <Logo size={isTall ? 168 : 96} />
      <Text role="heading" variant={isTall ? 'display' : 'title'} maxFontSizeMultiplier={1.4}>
        {t('appName')}
      </Text>
      {(isTall || !isCompact) && (
        <Text
          color="textSecondary"
          className="pt-1 text-center"
          style={{ maxWidth: TAGLINE_WIDTH * fontScale }}
        >
          {tagline}
        </Text>
      )}
    </View>
  );
}
