import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { getCalendars } from 'expo-localization';

import { i18n } from '@/lib/i18n';

/** A Date, or an ISO 8601 timestamp with an offset as the API returns it. */
export type DateInput = Date | string;

const DAYS_PER_WEEK = 7;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats in the phone's locale and time zone. */
export function formatDate(date: DateInput, options: Intl.DateTimeFormatOptions): string {
  // Creating a formatter is slow on Hermes. The offset in the key expires it after travel.
  const key = JSON.stringify([options, new Date(date).getTimezoneOffset()]);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(undefined, options);
  formatters.set(key, formatter);
  return formatter.format(new Date(date));
}

/** The phone's IANA time zone. */
export function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The phone's time zone database can be older than the server's, and `Intl` then throws. */
export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    formatDate(new Date(0), { timeZone });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/** "9:12" or "9:12 AM", following the phone's 24-hour setting. */
export function formatTime(date: DateInput, timeZone?: string): string {
  const { uses24hourClock } = getCalendars()[0];
  const hourCycle = uses24hourClock === null ? undefined : uses24hourClock ? 'h23' : 'h12';
  return formatDate(date, { hour: 'numeric', minute: '2-digit', hourCycle, timeZone });
}

function getYearFormat(date: DateInput, now: Date): 'numeric' | undefined {
  return isSameYear(date, now) ? undefined : 'numeric';
}

/** "20 Jan", with the year when it is not the current one. */
export function formatShortDate(date: DateInput, now: Date): string {
  return formatDate(date, { day: 'numeric', month: 'short', year: getYearFormat(date, now) });
}

/** "Fri 22 Jan", with the year when it is not the current one. */
export function formatWeekdayDate(date: DateInput, now: Date): string {
  const year = getYearFormat(date, now);
  return formatDate(date, { weekday: 'short', day: 'numeric', month: 'short', year });
}

/** "Today", "Tomorrow", "Yesterday", a weekday for the coming week, otherwise "Fri 22 Jan". */
export function formatRelativeDay(date: DateInput, now: Date): string {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === 0) return i18n.t('dates.today');
  if (dayOffset === 1) return i18n.t('dates.tomorrow');
  if (dayOffset === -1) return i18n.t('dates.yesterday');
  if (dayOffset > 0 && dayOffset < DAYS_PER_WEEK) return formatDate(date, { weekday: 'long' });
  return formatWeekdayDate(date, now);
}

/** "Tomorrow, 8:00": a label on its own. */
export function formatDayAndTime(date: DateInput, now: Date): string {
  return i18n.t('dates.dayAndTime', { day: formatRelativeDay(date, now), time: formatTime(date) });
}

/** "tomorrow at 8:00": part of a sentence. */
export function formatInlineDayAndTime(date: DateInput, now: Date): string {
  const dayOffset = differenceInCalendarDays(date, now);
  const time = formatTime(date);
  if (dayOffset === 0) return i18n.t('dates.inlineToday', { time });
  if (dayOffset === 1) return i18n.t('dates.inlineTomorrow', { time });
  if (dayOffset === -1) return i18n.t('dates.inlineYesterday', { time });
  return i18n.t('dates.inlineOtherDay', { day: formatRelativeDay(date, now), time });
}

/** The timestamp beside an email: "9:12" today, "Sun" within the past week, otherwise "9 Dec". */
export function formatTimestamp(date: DateInput, now: Date): string {
  const ageDays = differenceInCalendarDays(now, date);
  if (ageDays === 0) return formatTime(date);
  if (ageDays > 0 && ageDays < DAYS_PER_WEEK) return formatDate(date, { weekday: 'short' });
  return formatShortDate(date, now);
}
