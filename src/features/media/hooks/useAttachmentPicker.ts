import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { getErrorText, type Group } from '@shared/api';
import { showErrorToast } from '@shared/components';
import { usePlatform } from '@shared/hooks';
import { useAppNavigation } from '@shared/navigation';

import {
  deleteAttachments,
  pickAttachments,
  type PickOutcome,
  type PickRequest,
} from '../services/pickAttachments';

interface AttachmentPicker {
  isBusy: boolean;
  request: PickRequest | undefined;
  outcome: PickOutcome | undefined;
  startPicking(request: PickRequest): void;
  clearOutcome(): void;
}

/** Opens a picker, and then the preview of what the user chose. */
export function useAttachmentPicker(group: Pick<Group, 'id' | 'allowedMedia'>): AttachmentPicker {
  const platform = usePlatform();
  const navigation = useAppNavigation();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const mutation = useMutation({
    gcTime: 0,
    mutationFn: (request: PickRequest) => pickAttachments(platform, request, group.allowedMedia),
    onSuccess: outcome => {
      if (outcome.status !== 'ready') return;
      const { attachments, warning } = outcome;
      if (!isMountedRef.current) return deleteAttachments(platform.files, attachments);
      if (warning) showErrorToast(warning);
      navigation.navigate('AttachmentPreview', { groupId: group.id, attachments });
    },
    onError: error => showErrorToast(getErrorText(error)),
  });

  return {
    isBusy: mutation.isPending,
    request: mutation.variables,
    outcome: mutation.data,
    startPicking: mutation.mutate,
    clearOutcome: mutation.reset,
  };
}
