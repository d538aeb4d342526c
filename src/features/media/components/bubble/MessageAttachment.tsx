import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import type { Message } from '@shared/api';
import { IconTile } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';
import type { OutboxEntry } from '@shared/outbox';

import { useIsExpired } from '../../hooks/useIsExpired';
import { useHasPendingLease } from '../../hooks/useMediaStream';
import { describeViewOnce, type ViewOnceAppearance } from '../../services/describeViewOnce';
import { formatDocumentDetails, formatPictureLabel } from '../../services/formatMedia';
import { hasMedia } from '../../services/mediaMessage';
import { ViewOnceMark } from '../ViewOnceMark';
import { FileRow, PlaceholderRow } from './AttachmentRows';
import { PictureAttachment } from './PictureAttachment';
import { UploadControl } from './UploadControl';

interface MessageAttachmentProps {
  content: Message | OutboxEntry;
  isOwn: boolean;
  /** True when a sender's name or a quote is above the attachment. */
  hasHeader: boolean;
  longPressDelayMs: number;
  onLongPress: () => void;
  /** Draws the caption and the time. `isOverPicture` asks for a badge in the picture's corner. */
  renderBody: (isOverPicture: boolean) => ReactElement;
}

interface AttachmentView {
  element: ReactElement;
  /** The accessible name of the button that opens the viewer; undefined when nothing opens. */
  openLabel?: string;
  isPicture?: boolean;
}

function useAttachmentView(content: Message | OutboxEntry, isOwn: boolean): AttachmentView {
  const { t } = useTranslation(['media', 'common']);
  const entry = 'attachment' in content ? content : undefined;
  const message = 'media' in content && hasMedia(content) ? content : undefined;
  const hasExpired = useIsExpired(message?.media);
  const hasPendingLease = useHasPendingLease(message?.media.id);
  const file = entry?.attachment ?? message?.media;
  const uploadControl = entry?.state === 'pending' && entry.mediaId === null && (
    <UploadControl clientId={entry.clientId} />
  );

  let viewOnce: ViewOnceAppearance | undefined;
  if (content.viewOnce) {
    viewOnce = message
      ? describeViewOnce(message, hasExpired, hasPendingLease)
      : { type: 'unopened', subtitle: t('bubble.viewOnce'), canOpen: false };
  }
  if (viewOnce?.type === 'placeholder') {
    return { element: <PlaceholderRow icon={viewOnce.icon} text={viewOnce.text} isOwn={isOwn} /> };
  }
  if (!file || hasExpired) {
    const text = t('common:errors.media_expired');
    return { element: <PlaceholderRow icon="hourglass-outline" text={text} isOwn={isOwn} /> };
  }
  if (viewOnce?.type === 'unopened') {
    const row = { title: t(`common:preview.${file.kind}`), subtitle: viewOnce.subtitle, isOwn };
    const mark = <ViewOnceMark size={36} color={isOwn ? 'onBubbleOwn' : 'primary'} />;
    return {
      element: <FileRow {...row} leading={uploadControl || mark} />,
      openLabel: viewOnce.canOpen ? `${row.title}, ${row.subtitle}` : undefined,
    };
  }
  if (file.kind === 'pdf') {
    const row = { title: file.fileName, subtitle: formatDocumentDetails(file), isOwn };
    const tile = <IconTile icon="document-text" tone="danger" />;
    return {
      element: <FileRow {...row} leading={uploadControl || tile} />,
      openLabel: message && `${row.title}, ${row.subtitle}`,
    };
  }
  const picture = { clientId: content.clientId, file, message, uploadControl };
  return {
    element: <PictureAttachment {...picture} />,
    openLabel: message && formatPictureLabel(message),
    isPicture: true,
  };
}

/** The inside of a bubble whose `content` has a photo, a video or a PDF. */
export function MessageAttachment(props: MessageAttachmentProps): ReactElement {
  const { content, isOwn, hasHeader, longPressDelayMs, onLongPress, renderBody } = props;
  const navigation = useAppNavigation();
  const { element, openLabel, isPicture = false } = useAttachmentView(content, isOwn);
  const isTimeInline = !isPicture && !content.text;

  function openViewer(): void {
    if (!('media' in content && hasMedia(content))) return;
    Keyboard.dismiss();
    navigation.navigate('MediaViewer', { message: content });
  }

  return (
    <View
      className={clsx(
        isTimeInline && 'flex-row flex-wrap items-end justify-end',
        isPicture && hasHeader && 'pt-1.5',
      )}
    >
      <View className={clsx(isTimeInline && 'max-w-full shrink grow')}>
        <View aria-hidden={openLabel !== undefined}>{element}</View>
        {/* A sibling, so that `element` stays mounted when an outbox entry becomes a message. */}
        {openLabel !== undefined && (
          <Pressable
            role="button"
            aria-label={openLabel}
            delayLongPress={longPressDelayMs}
            onPress={openViewer}
            onLongPress={onLongPress}
            className="absolute inset-0 rounded-input active:bg-glow"
          />
        )}
      </View>
      {renderBody(isPicture && !content.text)}
    </View>
  );
}
