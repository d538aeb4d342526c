import { useMutation } from '@tanstack/react-query';
import { isToday } from 'date-fns/isToday';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText, type Membership, type MuteDuration } from '@shared/api';
import {
  type IconName,
  IconTile,
  ListRow,
  Sheet,
  SheetAction,
  showErrorToast,
  Spinner,
  Text,
} from '@shared/components';
import { useDateFormats } from '@shared/hooks';
import { useServices } from '@shared/services';
import { isMuted } from '@shared/sync';

const MUTE_OPTIONS: readonly { duration: MuteDuration; icon: IconName }[] = [
  { duration: 'off', icon: 'notifications-outline' },
  { duration: 'eight_hours', icon: 'time-outline' },
  { duration: 'one_week', icon: 'calendar-outline' },
  { duration: 'always', icon: 'notifications-off-outline' },
];

export function MuteDurationRow({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation('groupInfo');
  const { sync } = useServices();
  const { formatDayAndTime, formatTime } = useDateFormats();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const update = useMutation({
    mutationFn: (mute: MuteDuration) => sync.updateMembership(membership.groupId, { mute }),
    onError: error => showErrorToast(getErrorText(error)),
  });
  const isGroupMuted = isMuted(membership, Date.now());

  function formatStatus(): string {
    if (!isGroupMuted) return t('mute.notMuted');
    if (membership.mutedAlways || membership.mutedUntil === null) return t('mute.mutedAlways');
    const formatEnd = isToday(membership.mutedUntil) ? formatTime : formatDayAndTime;
    return t('mute.mutedUntil', { time: formatEnd(membership.mutedUntil) });
  }

  return (
    <>
      <ListRow
        title={t('mute.title')}
        subtitle={formatStatus()}
        leading={
          <IconTile icon={isGroupMuted ? 'notifications-off-outline' : 'notifications-outline'} />
        }
        trailing={update.isPending ? <Spinner /> : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('mute.title')}>
        <Text color="textSecondary" className="px-5 pb-3">
          {t('mute.explanation')}
        </Text>
        {MUTE_OPTIONS.filter(({ duration }) => isGroupMuted || duration !== 'off').map(
          ({ duration, icon }) => (
            <SheetAction
              key={duration}
              icon={icon}
              label={t(`mute.durations.${duration}`)}
              onPress={() => {
                setIsSheetOpen(false);
                update.mutate(duration);
              }}
            />
          ),
        )}
      </Sheet>
    </>
  );
}
