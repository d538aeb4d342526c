import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GallerySection } from '@shared/api';
import {
  EmptyState,
  ErrorState,
  ListSkeleton,
  Notice,
  Screen,
  ScreenHeader,
  ScrollContent,
  SegmentedControl,
} from '@shared/components';
import { type ScreenProps, useCloseScreen } from '@shared/navigation';
import { useGroup } from '@shared/sync';

import { DocumentList } from '../components/gallery/DocumentList';
import { GalleryGrid, GridSkeleton } from '../components/gallery/GalleryGrid';
import { useGallery } from '../hooks/useGallery';

const SECTIONS: GallerySection[] = ['visual', 'documents'];

export function GalleryScreen({ route }: ScreenProps<'Gallery'>): ReactElement {
  const { t } = useTranslation('media');
  const { groupId } = route.params;
  const [section, setSection] = useState<GallerySection>('visual');
  const gallery = useGallery(groupId, section);
  const { items, isPartial, query } = gallery;
  const isVisual = section === 'visual';
  useCloseScreen(useGroup(groupId) === undefined);

  function renderContent(): ReactElement {
    if (items.length > 0) {
      return isVisual ? <GalleryGrid gallery={gallery} /> : <DocumentList gallery={gallery} />;
    }
    if (query.isPending) {
      return (
        <View className="px-5">{isVisual ? <GridSkeleton /> : <ListSkeleton hasLabel />}</View>
      );
    }
    return (
      <ScrollContent>
        {isPartial ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <EmptyState
            icon={isVisual ? 'images-outline' : 'document-text-outline'}
            title={t(`gallery.empty.${section}.title`)}
            message={t(`gallery.empty.${section}.message`)}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('gallery.title')} />
      <View className="gap-3 px-5 pb-4">
        <SegmentedControl
          label={t('gallery.title')}
          segments={SECTIONS.map(value => ({ value, label: t(`gallery.${value}`) }))}
          value={section}
          onChange={setSection}
        />
        {isPartial && items.length > 0 && (
          <Notice tone="warning" icon="cloud-offline-outline" message={t('gallery.partial')} />
        )}
      </View>
      {renderContent()}
    </Screen>
  );
}
