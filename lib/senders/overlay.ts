import type { SenderRef, SenderStatus } from '@/lib/api/senders';
import { omitUndoneActions } from '@/lib/triage/overlay';
import type { QueuedAction } from '@/lib/triage/queued-action';

import { getCardSender, getKeyOfSender } from './identity';

type StatusChange = [sender: SenderRef, fields: Partial<SenderStatus>];

export function buildEmptyStatus({ account_id, address, name }: SenderRef): SenderStatus {
  return { account_id, address, name, muted_at: null, blocked_at: null, unsubscribe_attempt: null };
}

/** `unsubscribe` is absent on purpose: only the server's response says whether it worked. */
function getStatusChange(action: QueuedAction): StatusChange | null {
  const time = new Date(action.createdAt).toISOString();
  switch (action.kind) {
    case 'mute':
      return action.card && [getCardSender(action.card), { muted_at: time }];
    case 'mute_sender':
      return [{ ...action.payload, name: '' }, { muted_at: time }];
    case 'unmute':
      return [{ ...action.payload, name: '' }, { muted_at: null }];
    case 'block':
      return [{ ...action.payload, name: '' }, { blocked_at: time }];
    case 'unblock':
      return [{ ...action.payload, name: '' }, { blocked_at: null }];
    default:
      return null;
  }
}

export function changesSenderStatus(action: QueuedAction): boolean {
  return getStatusChange(action) !== null;
}

/** Returns the statuses by sender key, as they will be once `actions` have reached the server. */
export function applySenderActions(
  statuses: readonly SenderStatus[],
  actions: readonly QueuedAction[],
): Map<string, SenderStatus> {
  const statusesByKey = new Map(statuses.map((status) => [getKeyOfSender(status), status]));
  for (const change of omitUndoneActions(actions).map(getStatusChange)) {
    if (!change) continue;
    const [sender, fields] = change;
    const key = getKeyOfSender(sender);
    statusesByKey.set(key, { ...(statusesByKey.get(key) ?? buildEmptyStatus(sender)), ...fields });
  }
  return statusesByKey;
}
