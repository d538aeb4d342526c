import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DefaultWallpaperPicker } from '@features/wallpaper';
import { Card, Section, SegmentedControl } from '@shared/components';
import { type ThemePreference, usePreference } from '@shared/preferences';

const themes: ThemePreference[] = ['system', 'light', 'dark'];

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation('settings');
  const [theme, setTheme] = usePreference('theme');
  return (
    <Section title={t('appearance.title')}>
      <Card>
        <View className="px-4 pt-4">
          <SegmentedControl
            label={t('appearance.theme')}
            segments={themes.map(value => ({ value, label: t(`appearance.${value}`) }))}
            value={theme}
            onChange={setTheme}
          />
        </View>
        <DefaultWallpaperPicker />
      </Card>
    </Section>
  );
}
