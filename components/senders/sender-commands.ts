/** Queues Mute, Block and their reverses, each with its label and Undo toast. */
import type { IconName } from '@/components/ui/icon';
import type { SenderRef } from '@/lib/api/senders';
import { i18n } from '@/lib/i18n';
import { getDisplayName, getKeyOfSender } from '@/lib/senders/identity';
import { registerActionHandlers } from '@/lib/stores/action-handlers';
import { discardAction, enqueueAction, type ActionRequest } from '@/lib/stores/action-queue';
import { findAction, getActions } from '@/lib/stores/queue-store';
import { showToast } from '@/lib/stores/toast-store';
import { UNDO_WINDOW_MS } from '@/lib/triage/queue-rules';

import { showFailureToast } from './failure-toast';

const t = i18n.getFixedT(null, 'cleanup');

type SenderChange = 'mute_sender' | 'unmute' | 'block' | 'unblock';

const CHANGES: Record<SenderChange, { inverse: SenderChange; icon: IconName }> = {
  mute_sender: { inverse: 'unmute', icon: 'notifications-off' },
  unmute: { inverse: 'mute_sender', icon: 'notifications' },
  block: { inverse: 'unblock', icon: 'block' },
  unblock: { inverse: 'block', icon: 'check-circle' },
};

/** Retrying these cannot succeed, so the action is dropped with an explanation. */
const FINAL_ERROR_CODES = [
  'filter_limit',
  'filter_scope_missing',
  'permission_denied',
  'google_rejected',
  'invalid_request',
] as const;

for (const kind of ['block', 'unblock'] as const) {
  registerActionHandlers(kind, {
    onFailure({ id, payload }, error) {
      const code = FINAL_ERROR_CODES.find((finalCode) => finalCode === error.code);
      if (!code) return;
      discardAction(id);
      const muteAction = {
        label: t('action.mute'),
        onPress: () => changeSender('mute_sender', { ...payload, name: '' }),
      };
      showFailureToast({
        id,
        message: t(`failure.${kind}`, { name: payload.address, reason: t(`failure.${code}`) }),
        actions: kind === 'block' ? [muteAction] : undefined,
      });
    },
  });
}

/** Replaces the sender's failed action of the same kind, which would hold this one back. */
export function enqueueSenderAction(sender: SenderRef, request: ActionRequest) {
  const orderKey = getKeyOfSender(sender);
  for (const { id, kind, status, orderKeys } of getActions()) {
    if (status === 'failed' && kind === request.kind && orderKeys.includes(orderKey)) {
      discardAction(id);
    }
  }
  return enqueueAction({ ...request, accountId: sender.account_id, orderKey });
}

function enqueueChange(kind: SenderChange, sender: SenderRef, hasUndoWindow: boolean) {
  const payload = { account_id: sender.account_id, address: sender.address };
  const label = t(`change.${kind}`, { name: getDisplayName(sender) });
  return enqueueSenderAction(sender, { kind, payload, label, hasUndoWindow });
}

/** Call it with `block` only after the user has confirmed. */
export function changeSender(kind: SenderChange, sender: SenderRef): void {
  // A confirmed Block is sent at once, so that a refusal arrives while the user is still looking.
  const { id, label } = enqueueChange(kind, sender, kind !== 'block');

  function undoChange(): void {
    if (findAction(id)?.wasAttempted === false) discardAction(id);
    else enqueueChange(CHANGES[kind].inverse, sender, false);
  }

  showToast({
    id,
    message: label,
    icon: CHANGES[kind].icon,
    durationMs: UNDO_WINDOW_MS,
    actions: [{ label: i18n.t('undo'), onPress: undoChange }],
  });
}
