import type { Sender, UnsubscribeAttempt } from '@/lib/api/senders';
import type { ActionPayload } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import { getDisplayName } from '@/lib/senders/identity';
import { saveUnsubscribeAttempt } from '@/lib/senders/senders-store';
import { getUnsubscribeStep } from '@/lib/senders/unsubscribe-rules';
import { getServices } from '@/lib/services/registry';
import { registerActionHandlers } from '@/lib/stores/action-handlers';
import { discardAction } from '@/lib/stores/action-queue';
import { findAction } from '@/lib/stores/queue-store';
import { showErrorToast, showToast } from '@/lib/stores/toast-store';
import { UNDO_WINDOW_MS } from '@/lib/triage/queue-rules';

import { showFailureToast } from './failure-toast';
import { enqueueSenderAction } from './sender-commands';
import { openSenderSheet } from './sender-sheet-store';

const t = i18n.getFixedT(null, 'cleanup');

registerActionHandlers('unsubscribe', {
  onSuccess({ id }, { sender, attempt }) {
    saveUnsubscribeAttempt(sender, attempt);
    const name = getDisplayName(sender);
    if (attempt.outcome === 'accepted') {
      showToast({ id, message: t(`accepted.${attempt.method}`, { name }) });
      return;
    }
    const failure = attempt.outcome === 'unconfirmed' ? 'unconfirmed' : 'unsubscribe';
    showFailureToast({
      id,
      message: t(`failure.${failure}`, { name }),
      actions: [{ label: t('action.options'), onPress: () => startUnsubscribe(sender, attempt) }],
    });
  },
  onFailure({ id }, error) {
    if (error.code !== 'not_found') return;
    discardAction(id);
    showFailureToast({ id, message: t('failure.not_found') });
  },
});

/** Queues a one-click request, or opens the sheet for the option that follows `attempt`. */
export function startUnsubscribe(
  sender: Sender,
  attempt: UnsubscribeAttempt | null,
  onSilenced?: () => void,
): void {
  const step = getUnsubscribeStep(sender.unsubscribe_options, attempt);
  if (step.type === 'one_click') enqueueUnsubscribe(sender, step.messageId, 'one_click');
  else openSenderSheet({ kind: 'unsubscribe', sender, attempt, onSilenced });
}

export function enqueueUnsubscribe(
  sender: Sender,
  messageId: string,
  method: ActionPayload<'unsubscribe'>['method'],
): void {
  const name = getDisplayName(sender);
  const { id, label } = enqueueSenderAction(sender, {
    kind: 'unsubscribe',
    payload: { account_id: sender.account_id, message_id: messageId, method },
    label: t('change.unsubscribe', { name }),
    hasUndoWindow: true,
  });

  function cancelRequest(): void {
    if (findAction(id)?.wasAttempted === false) discardAction(id);
    else showErrorToast(t('failure.undo'));
  }

  showToast({
    id,
    message: getServices().network.isOnline() ? label : t('change.unsubscribeOffline', { name }),
    icon: 'unsubscribe',
    durationMs: UNDO_WINDOW_MS,
    actions: [{ label: i18n.t('undo'), onPress: cancelRequest }],
  });
}
