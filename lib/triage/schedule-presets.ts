import { addDays } from 'date-fns/addDays';
import { isFriday } from 'date-fns/isFriday';
import { isSunday } from 'date-fns/isSunday';
import { isWeekend } from 'date-fns/isWeekend';
import { nextMonday } from 'date-fns/nextMonday';
import { nextSaturday } from 'date-fns/nextSaturday';
import { set } from 'date-fns/set';

import type { Card } from '@/lib/api/types';

const MORNING_HOUR = 8;
const EVENING_HOUR = 18;
const TODO_HOUR = 9;
/** "This evening" is not offered when it is closer than this. */
const MIN_LEAD_TIME_MS = 60 * 60_000;

export type PresetName = 'thisMorning' | 'thisEvening' | 'tomorrow' | 'weekend' | 'nextWeek';

export interface SchedulePreset {
  name: PresetName;
  time: Date;
}

/** Sets the wall-clock time in the phone's zone, so a daylight-saving change cannot shift it. */
function setLocalHour(day: Date, hours: number): Date {
  return set(day, { hours, minutes: 0, seconds: 0, milliseconds: 0 });
}

/** Returns the next 8:00 local time, which is when a left swipe brings a card back. */
export function getNextMorning(now: Date): Date {
  const today = setLocalHour(now, MORNING_HOUR);
  return today > now ? today : setLocalHour(addDays(now, 1), MORNING_HOUR);
}

function buildPresets(now: Date, hour: number): SchedulePreset[] {
  const presets: SchedulePreset[] = [];
  const morning = setLocalHour(now, hour);
  const evening = setLocalHour(now, EVENING_HOUR);
  if (morning > now) presets.push({ name: 'thisMorning', time: morning });
  if (evening.getTime() - now.getTime() >= MIN_LEAD_TIME_MS) {
    presets.push({ name: 'thisEvening', time: evening });
  }
  presets.push({ name: 'tomorrow', time: setLocalHour(addDays(now, 1), hour) });
  // On Friday the weekend is "tomorrow", and so is next week on Sunday.
  if (!isFriday(now) && !isWeekend(now)) {
    presets.push({ name: 'weekend', time: setLocalHour(nextSaturday(now), hour) });
  }
  if (!isSunday(now)) presets.push({ name: 'nextWeek', time: setLocalHour(nextMonday(now), hour) });
  return presets;
}

/** Returns distinct future times for the Later sheet, soonest first. */
export function getLaterPresets(now: Date): SchedulePreset[] {
  return buildPresets(now, MORNING_HOUR);
}

/** Returns distinct future times for the Todo sheet, soonest first. */
export function getTodoPresets(now: Date): SchedulePreset[] {
  return buildPresets(now, TODO_HOUR);
}

/** Returns tomorrow at 9:00 local time. */
export function getDefaultDueTime(now: Date): Date {
  return setLocalHour(addDays(now, 1), TODO_HOUR);
}

export interface TodoProposal {
  dueAt: Date;
  /** The words of the email that gave `dueAt`; null for the default or the user's own choice. */
  phrase: string | null;
}

/** Returns the Todo's current date, else the email's, else tomorrow 9:00. It may be in the past. */
export function proposeTodo(card: Card, now: Date): TodoProposal {
  if (card.todo) return { dueAt: new Date(card.todo.due_at), phrase: card.todo.source_text };
  if (card.proposed_due) {
    return { dueAt: new Date(card.proposed_due.due_at), phrase: card.proposed_due.phrase };
  }
  return { dueAt: getDefaultDueTime(now), phrase: null };
}
