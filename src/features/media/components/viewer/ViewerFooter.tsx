import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text } from '@shared/components';
import { useDateFormats } from '@shared/hooks';

import type { MediaMessage } from '../../services/mediaMessage';
import { ViewOnceMark } from '../ViewOnceMark';

function useExpiryText(expiresAt: string | null): string | null {
  const { t } = useTranslation('media');
  const { formatDay, formatTime } = useDateFormats();
  if (expiresAt === null) return null;
  const count = differenceInCalendarDays(expiresAt, Date.now());
  if (count > 1) return t('viewer.expiresLater', { count, day: formatDay(expiresAt) });
  const time = formatTime(expiresAt);
  return t(count === 1 ? 'viewer.expiresTomorrow' : 'viewer.expiresToday', { time });
}

interface ViewerFooterProps {
  message: MediaMessage;
  index: number;
  itemCount: number;
  onIndexChange: (index: number) => void;
}

/** The caption and the expiry date, with buttons for those who cannot swipe. */
export function ViewerFooter(props: ViewerFooterProps): ReactElement {
  const { message, index, itemCount, onIndexChange } = props;
  const { t } = useTranslation('media');
  const expiryText = useExpiryText(message.media.expiresAt);
  const note = message.viewOnce ? t('viewer.viewOnce') : expiryText;
  return (
    <View className="min-h-[60px] flex-row items-end gap-2 px-5 py-3">
      <View className="flex-1 gap-1 self-center">
        {message.text ? <Text numberOfLines={3}>{message.text}</Text> : null}
        {note !== null && (
          <View className="flex-row items-center gap-1.5">
            {message.viewOnce ? (
              <ViewOnceMark size={18} color="textSecondary" />
            ) : (
              <Icon name="hourglass-outline" size={14} color="textSecondary" />
            )}
            <Text variant="caption" color="textSecondary" className="shrink">
              {note}
            </Text>
          </View>
        )}
      </View>
      {itemCount > 1 && (
        <>
          <IconButton
            variant="filled"
            icon="chevron-back"
            label={t('viewer.previous')}
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <IconButton
            variant="filled"
            icon="chevron-forward"
            label={t('viewer.next')}
            isDisabled={index === itemCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </>
      )}
    </View>
  );
}
