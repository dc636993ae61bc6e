import { useMemo } from 'react';

import type { ActionKind } from '@/lib/api/types';
import type { QueuedAction } from '@/lib/triage/queued-action';

import { createRecordStorage } from './record-storage';
import { createUserStore } from './user-store';

export type ActionChanges = Partial<
  Pick<QueuedAction, 'status' | 'sendAt' | 'tryCount' | 'wasAttempted' | 'errorCode'>
>;

/** The pending actions in queue order. Features change it through `action-queue.ts`. */
export const useQueueStore = createUserStore<{ actions: readonly QueuedAction[] }>({ actions: [] });

// One key for each action: a swipe writes one small value however long the queue is.
// Unsent actions exist only on the phone, so a new version needs `migrate`.
const storage = createRecordStorage<QueuedAction>('queue', 1);

export function getActions(): readonly QueuedAction[] {
  return useQueueStore.getState().actions;
}

export function findAction(id: string): QueuedAction | undefined {
  return getActions().find((action) => action.id === id);
}

/** Returns the entries of `kind` in queue order, including sent ones that await a refresh. */
export function useQueuedActions<Kind extends ActionKind>(kind: Kind): QueuedAction<Kind>[] {
  const actions = useQueueStore((state) => state.actions);
  return useMemo(
    // TypeScript cannot narrow a union by a generic discriminant.
    () => actions.filter((action) => action.kind === kind) as unknown as QueuedAction<Kind>[],
    [actions, kind],
  );
}

/** A request that was in flight when the actions were stored is repeated with the same id. */
function prepareStoredActions(actions: Iterable<QueuedAction>): QueuedAction[] {
  return [...actions]
    .map((action) =>
      action.status === 'sending' ? { ...action, status: 'queued' as const } : action,
    )
    .sort((left, right) => left.sequence - right.sequence);
}

export async function restoreQueue(): Promise<void> {
  useQueueStore.setState({ actions: prepareStoredActions((await storage.load()).values()) });
}

// Each change is in memory when the function returns, and on disk when its promise resolves.

export function appendAction(action: QueuedAction): Promise<void> {
  useQueueStore.setState({ actions: [...getActions(), action] });
  return storage.save([[action.id, action]]);
}

/** Merges actions from an earlier session into the queue. */
export function requeueActions(earlierActions: readonly QueuedAction[]): Promise<void> {
  const addedActions = prepareStoredActions(earlierActions.filter(({ id }) => !findAction(id)));
  const actions = [...addedActions, ...getActions()].map((action, index) => ({
    ...action,
    sequence: index + 1,
  }));
  useQueueStore.setState({ actions });
  return storage.save(actions.map((action) => [action.id, action]));
}

export function updateActions(
  isSelected: (action: QueuedAction) => boolean,
  changes: ActionChanges,
): Promise<void> {
  const records: [string, QueuedAction][] = [];
  const actions = getActions().map((action) => {
    if (!isSelected(action)) return action;
    const updatedAction = { ...action, ...changes };
    records.push([action.id, updatedAction]);
    return updatedAction;
  });
  if (records.length > 0) useQueueStore.setState({ actions });
  return storage.save(records);
}

export function updateAction(id: string, changes: ActionChanges): Promise<void> {
  return updateActions((action) => action.id === id, changes);
}

export function removeActions(ids: readonly string[]): Promise<void> {
  const removedIds = new Set(ids);
  if (removedIds.size > 0) {
    useQueueStore.setState({ actions: getActions().filter(({ id }) => !removedIds.has(id)) });
  }
  return storage.remove(ids);
}
