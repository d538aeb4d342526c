import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  IconHalo,
  IconTile,
  ListRow,
  Screen,
  ScrollContent,
  Text,
} from '@shared/components';
import { useIsTallWindow } from '@shared/hooks';

import { useLocationConsent } from '../hooks/useLocationConsent';

const facts = [
  { name: 'precision', icon: 'radio-outline' },
  { name: 'frequency', icon: 'time-outline' },
  { name: 'audience', icon: 'eye-outline' },
] as const;

export function LocationConsentScreen(): ReactElement {
  const { t } = useTranslation('location');
  const { setConsent, isRequestingPermission } = useLocationConsent();
  const isTall = useIsTallWindow();
  return (
    <Screen>
      <ScrollContent>
        <View className="grow justify-center gap-5 pt-3">
          <View className="items-center gap-2">
            <IconHalo icon="location" size={isTall ? 144 : 88} />
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={1.4}
              className="max-w-[280px] pt-1 text-center"
            >
              {t('consent.title')}
            </Text>
            <Text color="textSecondary" className="text-center">
              {t('consent.message')}
            </Text>
          </View>
          <Card>
            {facts.map(({ name, icon }) => (
              <ListRow
                key={name}
                title={t(`consent.${name}.title`)}
                subtitle={t(`consent.${name}.detail`)}
                leading={<IconTile icon={icon} />}
              />
            ))}
          </Card>
        </View>
        <View className="gap-1">
          <Button
            label={t('consent.allow')}
            isLoading={isRequestingPermission}
            onPress={() => setConsent(true)}
          />
          <Button
            variant="plain"
            isCompact
            label={t('consent.skip')}
            onPress={() => setConsent(false)}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
