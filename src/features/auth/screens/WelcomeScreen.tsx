import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorText, FormContent, FormTextField, Notice, Screen } from '@shared/components';
import { formatInvitationCode } from '@shared/forms';
import type { ScreenProps } from '@shared/navigation';
import { useSession } from '@shared/session';
import { fontFamilies } from '@shared/theme';
import { getServerHost } from '@shared/utils/getServerHost';

import { WelcomeFooter } from '../components/WelcomeFooter';
import { WelcomeGlow, WelcomeHero } from '../components/WelcomeHero';
import { useOpenInvitationLink } from '../hooks/useOpenInvitationLink';
import { useWelcomeForm } from '../hooks/useWelcomeForm';

export function WelcomeScreen({ route }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('auth');
  const link = route.params?.link;
  const welcome = useWelcomeForm(link);
  const { form, usesInvitation, errorMessage } = welcome;
  const wasRevoked = useSession(state => state.endReason === 'revoked');
  const openInvitationLink = useOpenInvitationLink();

  return (
    <Screen>
      <WelcomeGlow />
      <FormContent>
        <WelcomeHero
          isCompact={Boolean(link)}
          tagline={t(usesInvitation ? 'welcome.tagline' : 'welcome.signInTagline')}
        />
        <View className="gap-3">
          {wasRevoked && (
            <Notice tone="warning" icon="log-out-outline" message={t('welcome.sessionEnded')} />
          )}
          {link && (
            <Notice
              icon="mail-open-outline"
              message={t('welcome.invitedTo', { host: getServerHost(link.serverUrl) })}
            />
          )}
          {usesInvitation && (
            <FormTextField
              control={form.control}
              name="invitationCode"
              label={t('welcome.codeLabel')}
              formatText={text => (openInvitationLink(text) ? '' : formatInvitationCode(text))}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('contact')}
              style={{ fontFamily: fontFamilies.semibold, fontSize: 20, letterSpacing: 3 }}
            />
          )}
          <FormTextField
            control={form.control}
            name="contact"
            label={t('welcome.contactLabel')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={welcome.submitForm}
          />
          {errorMessage !== null && <ErrorText message={errorMessage} />}
          <Button
            label={t(usesInvitation ? 'welcome.continue' : 'welcome.sendCode')}
            isLoading={welcome.isSubmitting}
            onPress={welcome.submitForm}
            className="pt-2"
          />
          <WelcomeFooter {...welcome} />
        </View>
      </FormContent>
    </Screen>
  );
}
