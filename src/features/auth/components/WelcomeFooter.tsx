import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';
import { getServerHost } from '@shared/utils/getServerHost';

import type { WelcomeForm } from '../hooks/useWelcomeForm';

const LINK_CLASSES =
  'min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 active:opacity-60';

export function WelcomeFooter({
  usesInvitation,
  toggleMode,
  serverUrl,
}: Pick<WelcomeForm, 'usesInvitation' | 'toggleMode' | 'serverUrl'>): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const modeLabel = t(usesInvitation ? 'welcome.signIn' : 'welcome.useInvitation');
  const host = getServerHost(serverUrl);

  return (
    <View>
      <Pressable role="button" aria-label={modeLabel} onPress={toggleMode} className={LINK_CLASSES}>
        <Text color="textSecondary">
          {t(usesInvitation ? 'welcome.memberQuestion' : 'welcome.newcomerQuestion')}
        </Text>
        <Text variant="bodyStrong" color="primary">
          {modeLabel}
        </Text>
      </Pressable>
      <Pressable
        role="button"
        aria-label={host ? t('server.changeLabel', { host }) : t('server.set')}
        onPress={() => navigation.navigate('ServerAddress', { serverUrl })}
        className={LINK_CLASSES}
      >
        {host !== '' && (
          <>
            <Icon
              name={serverUrl.startsWith('https:') ? 'lock-closed' : 'warning-outline'}
              size={13}
              color="textSecondary"
            />
            <Text variant="secondary" color="textSecondary" className="shrink">
              {host}
            </Text>
          </>
        )}
        <Text variant="secondaryMedium" color="primary">
          {t(host ? 'server.change' : 'server.set')}
        </Text>
      </Pressable>
    </View>
  );
}
