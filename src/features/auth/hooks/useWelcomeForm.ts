import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getErrorText } from '@shared/api';
import {
  createContactSchema,
  createInvitationCodeSchema,
  formatInvitationCode,
} from '@shared/forms';
import { useAppNavigation } from '@shared/navigation';
import { useServices } from '@shared/services';
import { useSession } from '@shared/session';

import {
  checkInvitation,
  getLockSeconds,
  requestCode,
  type SignInIdentity,
} from '../services/authService';
import type { InvitationLink } from '../services/invitationLink';

interface WelcomeValues {
  invitationCode: string;
  contact: string;
}

export interface WelcomeForm {
  form: UseFormReturn<WelcomeValues>;
  /** False while a returning member signs in without an invite code. */
  usesInvitation: boolean;
  toggleMode: () => void;
  /** The server that `submitForm` will contact. Empty when none is set. */
  serverUrl: string;
  submitForm: () => void;
  isSubmitting: boolean;
  errorMessage: string | null;
}

function getSubmitErrorText(error: unknown): string {
  const lockSeconds = getLockSeconds(error);
  if (lockSeconds === null) return getErrorText(error);
  return t('welcome.locked', { ns: 'auth', count: Math.ceil(lockSeconds / 60) });
}

/** The server of `link` replaces the stored one only when the user submits the form. */
export function useWelcomeForm(link: InvitationLink | undefined): WelcomeForm {
  const navigation = useAppNavigation();
  const { api, platform, session } = useServices();
  const storedServerUrl = useSession(state => state.serverUrl);
  const serverUrl = link?.serverUrl ?? storedServerUrl;
  const [usesInvitation, setUsesInvitation] = useState(
    () => session.store.getState().endReason === null,
  );

  const form = useForm<WelcomeValues>({
    defaultValues: { invitationCode: '', contact: '' },
    resolver: zodResolver(
      z.object({
        invitationCode: usesInvitation ? createInvitationCodeSchema() : z.string(),
        contact: createContactSchema(platform.device.regionCode),
      }),
    ),
  });

  const codeRequest = useMutation({
    mutationFn: async (identity: SignInIdentity) => {
      session.setServerUrl(serverUrl);
      if (identity.invitationCode) {
        await checkInvitation(api, identity.invitationCode, identity.contact);
      }
      return requestCode(api, identity);
    },
    onSuccess: ({ resendAtMs }, identity) => {
      session.clearEndReason();
      navigation.navigate('CodeEntry', { ...identity, resendAtMs });
    },
  });
  const { reset: resetCodeRequest } = codeRequest;

  useEffect(() => {
    if (!link) return;
    setUsesInvitation(true);
    form.setValue('invitationCode', formatInvitationCode(link.code), { shouldValidate: true });
  }, [form, link]);

  // A server's refusal describes the values that were submitted to that server.
  useEffect(resetCodeRequest, [resetCodeRequest, serverUrl, usesInvitation]);

  const submitForm = form.handleSubmit(({ contact, invitationCode }) => {
    if (serverUrl === '') navigation.navigate('ServerAddress', { serverUrl });
    else if (!codeRequest.isPending) {
      codeRequest.mutate(usesInvitation ? { contact, invitationCode } : { contact });
    }
  });

  return {
    form,
    usesInvitation,
    toggleMode: () => {
      form.clearErrors();
      setUsesInvitation(!usesInvitation);
    },
    serverUrl,
    submitForm: () => void submitForm(),
    isSubmitting: codeRequest.isPending,
    errorMessage: codeRequest.error && getSubmitErrorText(codeRequest.error),
  };
}
