/** A meeting is shown in the phone's zone; a booking in the zone of its place, which is named. */
import type { Plan, PlanTime } from '@/lib/api/plans';
import { formatDate, formatTime, isSupportedTimeZone } from '@/lib/format/dates';
import { i18n } from '@/lib/i18n';

const t = i18n.getFixedT(null, 'plans');

const DAY_MS = 24 * 60 * 60 * 1000;
const WEEKDAY = { weekday: 'short' } as const;
const WEEKDAY_AND_DATE = { weekday: 'short', day: 'numeric', month: 'short' } as const;

export function getPlanTitle(plan: Plan): string {
  return plan.title || t('untitled');
}

/** "Boston → Lisbon" for a flight, which fits a card's row. */
export function getShortPlanTitle(plan: Plan): string {
  const hasRoute = plan.kind === 'flight' && plan.start.city && plan.end?.city;
  return hasRoute ? `${plan.start.city} → ${plan.end?.city}` : getPlanTitle(plan);
}

/** Returns undefined for the phone's zone. */
function getDisplayZone(plan: Plan, time: PlanTime): string | undefined {
  const isBooking = plan.kind === 'flight' || plan.kind === 'reservation';
  const isLocal = isBooking && !plan.invite && time.time_zone !== 'UTC';
  const usesOwnZone = (plan.is_all_day || isLocal) && isSupportedTimeZone(time.time_zone);
  return usesOwnZone ? time.time_zone : undefined;
}

export function formatPlanDate(
  plan: Plan,
  time: PlanTime,
  options: Intl.DateTimeFormatOptions,
): string {
  return formatDate(time.at, { ...options, timeZone: getDisplayZone(plan, time) });
}

function formatClock(plan: Plan, time: PlanTime): string {
  return formatTime(time.at, getDisplayZone(plan, time));
}

function isInOtherZone(plan: Plan, time: PlanTime): boolean {
  return formatClock(plan, time) !== formatTime(time.at);
}

function appendZoneName(text: string, time: PlanTime): string {
  return time.city ? t('time.inCity', { text, city: time.city }) : t('time.local', { text });
}

/** "Fri 22 Jan, 18:05". */
export function describeStart(plan: Plan, at = plan.start.at): string {
  const start = { ...plan.start, at };
  const day = formatPlanDate(plan, start, WEEKDAY_AND_DATE);
  if (plan.is_all_day) return day;
  const text = i18n.t('dates.dayAndTime', { day, time: formatClock(plan, start) });
  return isInOtherZone(plan, start) ? appendZoneName(text, start) : text;
}

function describeAllDay(plan: Plan): string {
  const start = formatPlanDate(plan, plan.start, WEEKDAY);
  // The end is exclusive. Half a day before it is the last day, even after a clock change.
  const lastDayMs = Date.parse((plan.end ?? plan.start).at) - DAY_MS / 2;
  if (lastDayMs - Date.parse(plan.start.at) < DAY_MS) return t('time.allDay', { day: start });
  const lastDay = { ...plan.start, at: new Date(lastDayMs).toISOString() };
  return t('time.range', { start, end: formatPlanDate(plan, lastDay, WEEKDAY_AND_DATE) });
}

function describeEnd(plan: Plan, end: PlanTime): string {
  const time = formatClock(plan, end);
  const day = formatPlanDate(plan, end, WEEKDAY_AND_DATE);
  const isSameDay = day === formatPlanDate(plan, plan.start, WEEKDAY_AND_DATE);
  // Across zones, the repeated day keeps the end's zone name from reading as that of both times.
  if (isSameDay && getDisplayZone(plan, end) === getDisplayZone(plan, plan.start)) return time;
  return Date.parse(end.at) - Date.parse(plan.start.at) < DAY_MS
    ? t('time.weekday', { day: formatPlanDate(plan, end, WEEKDAY), time })
    : i18n.t('dates.dayAndTime', { day, time });
}

/** "Fri 18:05 – Sat 05:40 Lisbon time", to go beside the date of the start. */
export function describeTimes(plan: Plan): string {
  if (plan.is_all_day) return describeAllDay(plan);
  const day = formatPlanDate(plan, plan.start, WEEKDAY);
  const start = t('time.weekday', { day, time: formatClock(plan, plan.start) });
  const isStartAway = isInOtherZone(plan, plan.start);
  if (!plan.end) return isStartAway ? appendZoneName(start, plan.start) : start;

  const end = describeEnd(plan, plan.end);
  const changesZone = plan.start.time_zone !== plan.end.time_zone;
  const namesBothZones = isStartAway && changesZone;
  return t(namesBothZones ? 'time.rangeAcrossZones' : 'time.range', {
    start: namesBothZones ? appendZoneName(start, plan.start) : start,
    end: isStartAway || isInOtherZone(plan, plan.end) ? appendZoneName(end, plan.end) : end,
  });
}

/** The times, followed by the party size and the repeat rule. */
export function describeSchedule(plan: Plan): string {
  const { party_size: partySize, recurrence } = plan;
  return [
    describeTimes(plan),
    partySize && t('partySize', { count: partySize }),
    recurrence && t(`repeats.${recurrence.frequency}`, { count: recurrence.interval }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** What the newest version changed; null for a first version or a cancellation. */
export function describeChange(plan: Plan): string | null {
  if (plan.is_cancelled) return null;
  if (plan.previous_start_at) {
    return t('change.time', { when: describeStart(plan, plan.previous_start_at) });
  }
  if (plan.previous_location) return t('change.location', { location: plan.previous_location });
  return plan.is_calendar_outdated ? t('change.details') : null;
}
