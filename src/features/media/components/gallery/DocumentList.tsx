import type { ReactElement } from 'react';

import { CardList, IconTile, ListRow, loadNextPage, PageFooter } from '@shared/components';
import { useDateFormats } from '@shared/hooks';
import { useAppNavigation } from '@shared/navigation';
import { groupItems } from '@shared/utils/groupItems';

import type { Gallery } from '../../hooks/useGallery';
import { formatDocumentDetails, formatMonth } from '../../services/formatMedia';
import type { MediaMessage } from '../../services/mediaMessage';

function DocumentRow({ message }: { message: MediaMessage }): ReactElement {
  const navigation = useAppNavigation();
  const time = useDateFormats().formatTimestamp(message.createdAt);
  return (
    <ListRow
      title={message.media.fileName}
      subtitle={`${formatDocumentDetails(message.media)}\n${message.senderName} · ${time}`}
      leading={<IconTile icon="document-text" tone="danger" />}
      onPress={() => navigation.navigate('MediaViewer', { message })}
    />
  );
}

export function DocumentList({ gallery: { items, query } }: { gallery: Gallery }): ReactElement {
  const sections = [...groupItems(items, formatMonth)].map(([month, messages]) => ({
    key: month,
    title: month,
    rows: messages.map(message => ({
      key: message.id,
      content: <DocumentRow message={message} />,
    })),
  }));
  return (
    <CardList
      sections={sections}
      footer={<PageFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
    />
  );
}
