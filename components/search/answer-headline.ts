import { isSameYear } from 'date-fns/isSameYear';

import type { SearchAnswer } from '@/lib/api/search';
import { formatDate, formatTime } from '@/lib/format/dates';
import { i18n } from '@/lib/i18n';

/** Returns the value that was asked for, with a date in the phone's locale. */
export function formatHeadline({ headline, time }: SearchAnswer, now: Date): string | null {
  if (!time) return headline;
  const day = formatDate(time.at, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: isSameYear(time.at, now) ? undefined : 'numeric',
    timeZone: time.time_zone,
  });
  if (!time.has_clock_time) return day;
  return i18n.t('dates.dayAndTime', { day, time: formatTime(time.at, time.time_zone) });
}

/** Returns true when the headline's clock time is that of a place in another zone. */
export function isInOtherZone({ time }: SearchAnswer): boolean {
  return !!time?.has_clock_time && formatTime(time.at, time.time_zone) !== formatTime(time.at);
}
