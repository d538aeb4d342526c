import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorText,
  FormContent,
  Screen,
  ScreenHeader,
  Spinner,
  Text,
} from '@shared/components';
import { formatContact } from '@shared/forms';
import { useIsTallWindow } from '@shared/hooks';
import type { ScreenProps } from '@shared/navigation';
import { formatDuration } from '@shared/utils/formatDuration';

import { CodeCells } from '../components/CodeCells';
import { useCodeEntry } from '../hooks/useCodeEntry';

/** A component, so that `Trans` never parses the user's text as markup. */
function ContactText({ contact }: { contact: string }): ReactElement {
  return <Text variant="bodyStrong">{formatContact(contact)}</Text>;
}

function SignInLock({ lockSeconds }: { lockSeconds: number }): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <EmptyState
      icon="lock-closed"
      tone="warning"
      title={t('code.lockedTitle')}
      message={t('code.lockedMessage')}
      action={
        <View role="timer" className="items-center rounded-full bg-fill px-6 py-3">
          <Text
            variant="bodyStrong"
            color="textSecondary"
            className="text-center"
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {t('code.unlocksIn', { time: formatDuration(lockSeconds) })}
          </Text>
        </View>
      }
    />
  );
}

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { resendAtMs, ...identity } = route.params;
  const entry = useCodeEntry(identity, resendAtMs);
  // In a short window the title moves into the header, to keep the field above the keyboard.
  const isTall = useIsTallWindow();
  const isResendLocked = entry.resendSeconds > 0;

  if (entry.lockSeconds > 0) {
    return (
      <Screen>
        <ScreenHeader />
        <FormContent>
          <SignInLock lockSeconds={entry.lockSeconds} />
        </FormContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={isTall ? undefined : t('code.title')} />
      <FormContent>
        <View className="gap-2">
          {isTall && (
            <Text role="heading" variant="title" className="pt-4">
              {t('code.title')}
            </Text>
          )}
          <Text color="textSecondary">
            <Trans
              t={t}
              i18nKey="code.sentTo"
              components={{ contact: <ContactText contact={identity.contact} /> }}
            />
          </Text>
        </View>
        <View className="gap-3">
          <CodeCells
            code={entry.code}
            onChangeText={entry.changeCode}
            wrongCodeCount={entry.wrongCodeCount}
          />
          <View className="min-h-5">
            {entry.errorMessage !== null && <ErrorText message={entry.errorMessage} />}
            {entry.isVerifying && (
              <View className="flex-row items-center gap-2 px-1">
                <Spinner />
                <Text variant="secondary" color="textSecondary">
                  {t('code.checking')}
                </Text>
              </View>
            )}
          </View>
        </View>
        {entry.retryVerification && (
          <Button label={t('common:actions.retry')} onPress={entry.retryVerification} />
        )}
        <Button
          variant="tinted"
          label={
            isResendLocked
              ? t('code.resendIn', { time: formatDuration(entry.resendSeconds) })
              : t('code.resend')
          }
          isDisabled={isResendLocked}
          isLoading={entry.isResending}
          onPress={entry.resendCode}
        />
        <Text variant="secondary" color="textSecondary" className="px-1 text-center">
          {t(identity.invitationCode === undefined ? 'code.signInHelp' : 'code.help')}
        </Text>
      </FormContent>
    </Screen>
  );
}
