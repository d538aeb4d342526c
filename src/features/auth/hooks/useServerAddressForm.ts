import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '@shared/api';
import { useAppNavigation } from '@shared/navigation';
import { useServices } from '@shared/services';

import { checkServer } from '../services/authService';
import { parseServerAddress } from '../services/serverAddress';
import { useOpenInvitationLink } from './useOpenInvitationLink';

interface ServerAddressForm {
  form: UseFormReturn<{ address: string }>;
  submitForm: () => void;
}

/** Stores the address once a server has answered at it. A pasted invitation link is opened. */
export function useServerAddressForm(serverUrl: string): ServerAddressForm {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const { api, config, session } = useServices();
  const openInvitationLink = useOpenInvitationLink();
  const form = useForm({ defaultValues: { address: serverUrl.replace(/^https:\/\//, '') } });
  const showError = (message: string): void => form.setError('address', { message });

  const submitForm = form.handleSubmit(async ({ address }) => {
    if (openInvitationLink(address)) return;
    const result = parseServerAddress(address, config.allowsInsecureServer);
    if ('problem' in result) return showError(t(`server.${result.problem}`));
    try {
      if (!(await checkServer(api, result.serverUrl))) return showError(t('server.notFound'));
    } catch (error) {
      return showError(getErrorText(error));
    }
    if (!navigation.isFocused()) return;
    session.setServerUrl(result.serverUrl);
    navigation.popTo('Welcome', { link: undefined });
  });

  return { form, submitForm: () => void submitForm() };
}
