import { useMemo } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { buildQueueConditions, computeSyncStates } from '@/lib/triage/queue-rules';
import type { SyncState } from '@/lib/triage/queued-action';

import { useAccounts } from './profile-store';
import { useQueueStore } from './queue-store';

export interface SyncStates {
  byActionId: ReadonlyMap<string, SyncState>;
  /** `failed` if any action on the thread has failed. */
  byThreadKey: ReadonlyMap<string, SyncState>;
}

/** Returns what needs a pending marker. Call it once for a screen, not in each row. */
export function useSyncStates(): SyncStates {
  const actions = useQueueStore((state) => state.actions);
  const accounts = useAccounts();
  const isOnline = useIsOnline();

  return useMemo(() => {
    const byActionId = computeSyncStates(actions, buildQueueConditions(isOnline, accounts));
    const byThreadKey = new Map<string, SyncState>();
    for (const { id, orderKeys } of actions) {
      const syncState = byActionId.get(id);
      for (const key of orderKeys) {
        if (syncState && byThreadKey.get(key) !== 'failed') byThreadKey.set(key, syncState);
      }
    }
    return { byActionId, byThreadKey };
  }, [actions, accounts, isOnline]);
}
