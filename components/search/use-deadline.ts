import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/lib/services/context';

/** Gives the server's job, which is due at the same time, time to finish. */
const SERVER_JOB_DELAY_MS = 3_000;

/** Calls `callback` shortly after `deadline`, an ISO 8601 timestamp, while the screen is open. */
export function useDeadline(deadline: string | null | undefined, callback: () => void): void {
  const { clock, timers } = useServices();
  const handleDeadline = useEffectEvent(callback);

  useEffect(() => {
    if (!deadline) return;
    const remainingMs = Math.max(0, Date.parse(deadline) - clock.getNow().getTime());
    return timers.schedule(() => handleDeadline(), remainingMs + SERVER_JOB_DELAY_MS);
  }, [clock, timers, deadline]);
}
