import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorText, type Media } from '@shared/api';
import { IconButton, showErrorToast, showSuccessToast, Spinner } from '@shared/components';
import { useServices } from '@shared/services';

import { exportMedia } from '../../services/mediaRequests';

/** Unmounting cancels the download, since the viewer closes when access to `media` ends. */
export function DownloadButton({ media }: { media: Media }): ReactElement {
  const { t } = useTranslation('media');
  const services = useServices();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { isPending, mutate } = useMutation({
    gcTime: 0,
    mutationFn: (signal: AbortSignal) => exportMedia(services, media, signal),
    onSuccess: result => result === 'saved' && showSuccessToast(t('viewer.saved')),
    onError: (error, signal) => signal.aborted || showErrorToast(getErrorText(error)),
  });

  function startDownload(): void {
    controllerRef.current = new AbortController();
    mutate(controllerRef.current.signal);
  }

  return isPending ? (
    <View className="size-11 items-center justify-center rounded-full bg-fill">
      <Spinner />
    </View>
  ) : (
    <IconButton
      variant="filled"
      icon="download-outline"
      label={t('viewer.download')}
      onPress={startDownload}
    />
  );
}
