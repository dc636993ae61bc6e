import { ignoreApiError } from '@/lib/api/client';
import {
  fetchNoisySenders,
  fetchSenderStatuses,
  type NoisySender,
  type SenderRef,
  type SenderStatus,
  type UnsubscribeAttempt,
} from '@/lib/api/senders';
import { subscribeToEvent } from '@/lib/realtime/events';
import { subscribeToSettledActions } from '@/lib/stores/cards-store';
import { createRefresher } from '@/lib/stores/refresher';
import { createUserStore } from '@/lib/stores/user-store';

import { getKeyOfSender } from './identity';
import { applySenderActions, buildEmptyStatus, changesSenderStatus } from './overlay';

export interface SenderList<Item> {
  /** The server's last response, without pending actions; null until the first. */
  senders: Item[] | null;
  hasRefreshFailed: boolean;
}

/** A failed refresh sets `hasRefreshFailed` and keeps the stored senders. */
function createSenderList<Item>(name: string, fetchSenders: () => Promise<Item[]>) {
  const useStore = createUserStore<SenderList<Item>>(
    { senders: null, hasRefreshFailed: false },
    { name, version: 1, partialize: ({ senders }) => ({ senders }) },
  );
  const loadSenders = createRefresher(async () => {
    useStore.setState({ senders: await fetchSenders(), hasRefreshFailed: false });
  });
  async function refreshSenders(): Promise<void> {
    try {
      await loadSenders();
    } catch (error) {
      ignoreApiError(error);
      useStore.setState({ hasRefreshFailed: true });
    }
  }
  return [useStore, refreshSenders] as const;
}

export const [useStatusStore, refreshStatuses] = createSenderList<SenderStatus>(
  'sender-statuses',
  fetchSenderStatuses,
);

export const [useNoisyStore, refreshNoisySenders] = createSenderList<NoisySender>(
  'noisy-senders',
  fetchNoisySenders,
);

export function saveUnsubscribeAttempt(sender: SenderRef, attempt: UnsubscribeAttempt): void {
  const statuses = useStatusStore.getState().senders ?? [];
  const stored = statuses.find((status) => getKeyOfSender(status) === getKeyOfSender(sender));
  const status = { ...(stored ?? buildEmptyStatus(sender)), unsubscribe_attempt: attempt };
  useStatusStore.setState({ senders: [status, ...statuses.filter((each) => each !== stored)] });
}

// Any card's menu shows its sender's status, also offline, so the list is always kept current.
subscribeToEvent('ready', () => void refreshStatuses());

subscribeToSettledActions((actions) => {
  const { senders } = useStatusStore.getState();
  const hasChanges = actions.some(changesSenderStatus);
  if (senders && hasChanges) {
    useStatusStore.setState({ senders: [...applySenderActions(senders, actions).values()] });
  }
  if (hasChanges || actions.some(({ kind }) => kind === 'undo' || kind === 'unsubscribe')) {
    void refreshStatuses();
  }
});
