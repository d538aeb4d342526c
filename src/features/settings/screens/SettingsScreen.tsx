import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotificationSettings } from '@features/notifications';
import { Card, Screen, ScrollContent, Section, TabHeader, Text } from '@shared/components';
import { usePlatform } from '@shared/hooks';
import { useSession } from '@shared/session';
import { getServerHost } from '@shared/utils/getServerHost';

import { AppearanceSection } from '../components/AppearanceSection';
import { EmailReminderRow } from '../components/EmailReminderRow';
import { PrivacySection } from '../components/PrivacySection';
import { ProfileCard } from '../components/ProfileCard';
import { SignOutCard } from '../components/SignOutCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { appVersion } = usePlatform().device;
  const serverUrl = useSession(state => state.serverUrl);
  return (
    <Screen>
      <TabHeader title={t('common:tabs.Settings')} />
      <ScrollContent>
        <ProfileCard />
        <AppearanceSection />
        <PrivacySection />
        <Section title={t('notifications')}>
          <Card>
            <NotificationSettings />
            <EmailReminderRow />
          </Card>
        </Section>
        <SignOutCard />
        <View className="gap-0.5">
          <Text variant="caption" color="textSecondary" className="text-center">
            {t('about.server', { host: getServerHost(serverUrl) })}
          </Text>
          <Text variant="caption" color="textSecondary" className="text-center">
            {t('about.version', { version: appVersion })}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}
