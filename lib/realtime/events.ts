/** Receives the `data` field of a server frame, whose shape depends on the event type. */
export type EventListener = (data: unknown) => void;

const listenersByType = new Map<string, Set<EventListener>>();

/**
 * Calls `listener` for each server event of `type`, and returns a function that unsubscribes.
 * Events are not replayed, so refetch on `ready`, which arrives on every (re)connection.
 */
export function subscribeToEvent(type: string, listener: EventListener): () => void {
  const listeners = listenersByType.get(type) ?? new Set();
  listenersByType.set(type, listeners.add(listener));
  return () => listeners.delete(listener);
}

export function publishEvent(type: string, data?: unknown): void {
  for (const listener of [...(listenersByType.get(type) ?? [])]) listener(data);
}
