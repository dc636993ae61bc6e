import { create } from 'zustand';

import type {
  NotificationPayload,
  NotificationPermission,
  NotificationResponse,
  Notifier,
} from '@/lib/services/notifications';
import type { Clock, Timers } from '@/lib/services/types';

export type PermissionPrompt = Pick<Notifier, 'getPermission' | 'requestPermission'>;

export type MemoryNotifier = ReturnType<typeof createMemoryNotifier>;

/** A prompt that grants the permission when asked, unless `storage` holds `denied`. */
export function createStoredPermissionPrompt(
  storage: Pick<Storage, 'getItem' | 'setItem'>,
): PermissionPrompt {
  const key = 'topcard.dev.notificationPermission';
  const getPermission = async (): Promise<NotificationPermission> =>
    storage.getItem(key) === 'granted' ? 'granted' : 'denied';
  return {
    getPermission,
    requestPermission() {
      storage.setItem(key, storage.getItem(key) ?? 'granted');
      return getPermission();
    },
  };
}

/** A notification centre held in memory, for the browser preview and for Jest. */
export function createMemoryNotifier(clock: Clock, timers: Timers, prompt: PermissionPrompt) {
  /** Newest first. */
  const useDisplayed = create<{ payloads: NotificationPayload[] }>(() => ({ payloads: [] }));
  const triggers = new Map<string, { fireIfDue: () => void; cancelTimer: () => void }>();
  let handleResponse = async (_response: NotificationResponse) => {};

  function remove(ids: string[]): void {
    for (const id of ids) {
      triggers.get(id)?.cancelTimer();
      triggers.delete(id);
    }
    useDisplayed.setState(({ payloads }) => ({
      payloads: payloads.filter(({ id }) => !ids.includes(id)),
    }));
  }

  function display(payload: NotificationPayload): void {
    remove([payload.id]);
    useDisplayed.setState(({ payloads }) => ({ payloads: [payload, ...payloads] }));
  }

  clock.subscribe(() => triggers.forEach(({ fireIfDue }) => fireIfDue()));

  const notifier: Notifier = {
    ...prompt,
    show: async (payload) => display(payload),
    async schedule(payload, time) {
      const getDelay = () => time.getTime() - clock.getNow().getTime();
      const fireIfDue = () => getDelay() <= 0 && display(payload);
      triggers.set(payload.id, { fireIfDue, cancelTimer: timers.schedule(fireIfDue, getDelay()) });
    },
    getScheduledIds: async () => [...triggers.keys()],
    cancel: async (ids) => remove(ids),
    cancelAll: async () =>
      remove([...triggers.keys(), ...useDisplayed.getState().payloads.map(({ id }) => id)]),
    setResponseHandler(handler) {
      handleResponse = handler;
    },
    getLaunchResponse: async () => null,
  };

  return {
    ...notifier,
    useDisplayed,
    /** Acts as the user's tap, which also removes the notification. */
    respond(response: NotificationResponse): Promise<void> {
      remove([response.payload.id]);
      return handleResponse(response);
    },
  };
}
