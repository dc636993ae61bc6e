import { startOfDay } from 'date-fns/startOfDay';

import { formatRelativeDay } from '@/lib/format/dates';

import type { Section } from './sectioned-list';

/** Groups `items`, which are sorted by time in either direction, under their local day. */
export function groupByDay<Item>(
  items: readonly Item[],
  getTime: (item: Item) => number,
  now: Date,
): Section<Item>[] {
  const itemsByDay = new Map<number, Item[]>();
  for (const item of items) {
    const day = startOfDay(getTime(item)).getTime();
    const dayItems = itemsByDay.get(day) ?? [];
    dayItems.push(item);
    itemsByDay.set(day, dayItems);
  }
  return [...itemsByDay].map(([day, dayItems]) => ({
    title: formatRelativeDay(new Date(day), now),
    items: dayItems,
  }));
}
