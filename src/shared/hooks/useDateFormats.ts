import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from 'i18next';
import { useMemo } from 'react';

import { usePlatform } from './usePlatform';

type Instant = string | number;

/** Each function takes an ISO string or epoch milliseconds and uses the device's time zone. */
export interface DateFormats {
  /** "9:40" or "9:40 AM". */
  formatTime(instant: Instant): string;
  /** "Today", "Yesterday", "Tuesday", "10 March" or "10 March 2025". */
  formatDay(instant: Instant): string;
  /** "Today, 9:40". */
  formatDayAndTime(instant: Instant): string;
  /** For list rows: "9:40", "Yesterday", "Tuesday", "28 Dec" or "28 Dec 2025". */
  formatTimestamp(instant: Instant): string;
  /** "Just now", "12 min ago", "2 h ago", then as `formatTimestamp`. */
  formatElapsed(instant: Instant): string;
}

export function useDateFormats(): DateFormats {
  const { uses24HourClock } = usePlatform().device;

  return useMemo(() => {
    function formatCalendarDay(instant: Instant, datePattern: string): string {
      const now = Date.now();
      const dayCount = differenceInCalendarDays(now, instant);
      if (dayCount === 0) return t('dates.today');
      if (dayCount === 1) return t('dates.yesterday');
      if (dayCount > 1 && dayCount < 7) return format(instant, 'EEEE');
      return format(instant, isSameYear(now, instant) ? datePattern : `${datePattern} yyyy`);
    }
    const formatTime = (instant: Instant): string =>
      format(instant, uses24HourClock ? 'H:mm' : 'h:mm a');
    const formatDay = (instant: Instant): string => formatCalendarDay(instant, 'd MMMM');
    const formatTimestamp = (instant: Instant): string =>
      differenceInCalendarDays(Date.now(), instant) === 0
        ? formatTime(instant)
        : formatCalendarDay(instant, 'd MMM');

    return {
      formatTime,
      formatDay,
      formatTimestamp,
      formatDayAndTime: instant =>
        t('dates.dayAndTime', { day: formatDay(instant), time: formatTime(instant) }),
      formatElapsed: instant => {
        const minuteCount = differenceInMinutes(Date.now(), instant);
        if (minuteCount < 1) return t('dates.justNow');
        if (minuteCount < 60) return t('dates.minutesAgo', { count: minuteCount });
        if (minuteCount < 24 * 60)
          return t('dates.hoursAgo', { count: Math.floor(minuteCount / 60) });
        return formatTimestamp(instant);
      },
    };
  }, [uses24HourClock]);
}
