import type { ReactElement, ReactNode } from 'react';

import { type ApiClient, getErrorText } from '@shared/api';
import { ConfirmSheet, showSuccessToast } from '@shared/components';

import { useAdminMutation } from '../hooks/useAdminMutation';

export interface ConfirmableRequest {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  variant?: 'danger' | 'primary';
  send: (api: ApiClient) => Promise<void>;
}

interface ConfirmRequestSheetProps {
  /** Null closes the sheet. */
  request: ConfirmableRequest | null;
  onClose: () => void;
  children?: ReactNode;
}

/** Sends a request after confirmation, and stays open with the cause when it fails. */
export function ConfirmRequestSheet({
  request,
  onClose,
  children,
}: ConfirmRequestSheetProps): ReactElement {
  const mutation = useAdminMutation(async (api, confirmed: ConfirmableRequest) => {
    await confirmed.send(api);
    showSuccessToast(confirmed.successMessage);
  });

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={request !== null}
      onClose={closeSheet}
      title={request?.title ?? ''}
      message={request?.message ?? ''}
      confirmLabel={request?.confirmLabel ?? ''}
      variant={request?.variant}
      isLoading={mutation.isPending}
      errorMessage={mutation.error ? getErrorText(mutation.error) : undefined}
      onConfirm={() => request && mutation.mutate(request, { onSuccess: closeSheet })}
    >
      {children}
    </ConfirmSheet>
  );
}
