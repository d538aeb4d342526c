import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { type ErrorCode, getErrorText, type Role, toApiError } from '@shared/api';
import { usePlatform } from '@shared/hooks';
import { useAppNavigation } from '@shared/navigation';

import { createInvitation } from '../services/adminService';
import { createInvitationSchema, type InvitationValues } from '../services/formSchemas';
import { DEFAULT_VALIDITY_DAYS } from '../services/invitationText';
import { useAdminMutation } from './useAdminMutation';

const CONTACT_ERROR_CODES: readonly (ErrorCode | undefined)[] = [
  'contact_invalid',
  'contact_in_use',
  'sms_unavailable',
];

interface InvitationForm {
  control: Control<InvitationValues, unknown, InvitationValues>;
  focusContact: () => void;
  submitForm: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** A failure that concerns no single field. */
  errorMessage: string | undefined;
}

/** Replaces the calling screen with the created invitation. */
export function useInvitationForm(initialGroupId?: string): InvitationForm {
  const navigation = useAppNavigation();
  const { regionCode } = usePlatform().device;
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(createInvitationSchema(regionCode)),
    defaultValues: {
      displayName: '',
      contact: '',
      role: 'member' as Role,
      expiresInDays: DEFAULT_VALIDITY_DAYS,
      groupIds: initialGroupId ? [initialGroupId] : [],
    },
  });
  const creation = useAdminMutation(createInvitation);

  // Navigating after the render lets the discard guard see that the form is saved.
  const invitedUserId = creation.data?.userId;
  useEffect(() => {
    if (invitedUserId) navigation.replace('Invitation', { userId: invitedUserId });
  }, [invitedUserId, navigation]);

  function showError(error: Error): void {
    const isContactError = CONTACT_ERROR_CODES.includes(toApiError(error).code);
    const message = getErrorText(error);
    setError(isContactError ? 'contact' : 'root', { message }, { shouldFocus: isContactError });
  }

  return {
    control,
    focusContact: () => setFocus('contact'),
    submitForm: handleSubmit(values => creation.mutate(values, { onError: showError })),
    isSubmitting: creation.isPending,
    hasUnsavedChanges: formState.isDirty && !creation.isSuccess,
    errorMessage: formState.errors.root?.message,
  };
}
