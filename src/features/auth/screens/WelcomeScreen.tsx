import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo, Screen, Text } from '@shared/components';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <View className="grow items-center justify-center">
        <Logo />
        <Text role="heading" variant="display">
          {t('appName')}
        </Text>
      </View>
    </Screen>
  );
}
