import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PdfViewProps } from '@platform';
import { EmptyState, Text } from '@shared/components';
import { usePlatform } from '@shared/hooks';

import { LoadingOverlay } from './LoadState';

/** The pages of a PDF under a page counter. */
export function PdfReader({ source }: Pick<PdfViewProps, 'source'>): ReactElement {
  const { t } = useTranslation('media');
  const { PdfView } = usePlatform().mediaViews;
  const [page, setPage] = useState<{ number: number; total: number }>();
  const [failure, setFailure] = useState<'password' | 'unreadable'>();

  if (failure) {
    return (
      <EmptyState
        icon={failure === 'password' ? 'lock-closed-outline' : 'document-text-outline'}
        tone="warning"
        title={t('viewer.failed')}
        message={t(`viewer.pdf.${failure}`)}
      />
    );
  }
  return (
    <View className="flex-1">
      <PdfView
        source={source}
        onPageChange={(number, total) => setPage({ number, total })}
        onError={setFailure}
      />
      {page ? (
        <View className="pointer-events-none absolute bottom-3 self-center rounded-full bg-fill px-3.5 py-1.5">
          <Text variant="secondaryStrong" aria-live="polite">
            {t('viewer.page', page)}
          </Text>
        </View>
      ) : (
        <LoadingOverlay />
      )}
    </View>
  );
}
