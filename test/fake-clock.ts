import type { Clock, Timers } from '@/lib/services/types';

/** A Monday, 10:00 local time. */
export const TEST_NOW = new Date(2027, 0, 11, 10, 0);

type ScheduledTimer = { dueAt: number; callback: () => void };

export type FakeClock = Clock &
  Timers & {
    /** Moves the time forward, runs the timers that come due in order, and notifies subscribers. */
    advance(durationMs: number): void;
  };

export function createFakeClock(start = TEST_NOW): FakeClock {
  let now = start.getTime();
  const timers = new Set<ScheduledTimer>();
  const listeners = new Set<() => void>();

  function findNextTimer(deadline: number) {
    return [...timers]
      .filter(({ dueAt }) => dueAt <= deadline)
      .sort((a, b) => a.dueAt - b.dueAt)[0];
  }

  return {
    getNow: () => new Date(now),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    schedule(callback, delayMs) {
      const timer = { dueAt: now + Math.max(0, delayMs), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(durationMs) {
      const deadline = now + durationMs;
      for (let timer = findNextTimer(deadline); timer; timer = findNextTimer(deadline)) {
        timers.delete(timer);
        now = timer.dueAt;
        timer.callback();
      }
      now = deadline;
      listeners.forEach((listener) => listener());
    },
  };
}
