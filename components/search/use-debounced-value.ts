import { useEffect, useState } from 'react';

import { useServices } from '@/lib/services/context';

/** Returns `value` once it has not changed for `delayMs`, and the previous one until then. */
export function useDebouncedValue<Value>(
  value: Value,
  delayMs: number,
  initialValue = value,
): Value {
  const { timers } = useServices();
  const [settledValue, setSettledValue] = useState(initialValue);
  useEffect(() => timers.schedule(() => setSettledValue(value), delayMs), [timers, value, delayMs]);
  return settledValue;
}
