import { useEffect, useState } from 'react';

import { useServices } from '@/lib/services/context';

const DEFAULT_REFRESH_INTERVAL_MS = 30_000;

/** The clock service's time, refreshed periodically and whenever the clock jumps. */
export function useNow(refreshIntervalMs = DEFAULT_REFRESH_INTERVAL_MS): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const refreshNow = () => setNow(clock.getNow());
    const interval = setInterval(refreshNow, refreshIntervalMs);
    const unsubscribe = clock.subscribe(refreshNow);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, refreshIntervalMs]);

  return now;
}
