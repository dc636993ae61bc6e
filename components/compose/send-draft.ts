/** Queues a draft's email, and brings the draft back when the send is undone or fails. */
import { markDone } from '@/components/mail/card-commands';
import type { ApiError } from '@/lib/api/client';
import { uploadFile } from '@/lib/api/replies';
import type { Card } from '@/lib/api/types';
import { buildSendPayload, isReply, type Draft, type SendProblem } from '@/lib/compose/draft';
import { getDisplayName } from '@/lib/compose/recipients';
import { i18n } from '@/lib/i18n';
import { getServices } from '@/lib/services/registry';
import { registerActionHandlers } from '@/lib/stores/action-handlers';
import { discardAction, enqueueAction } from '@/lib/stores/action-queue';
import {
  deleteDraft,
  getDraftKey,
  getDrafts,
  isSendOfDraft,
  saveDraft,
} from '@/lib/stores/draft-store';
import { findAction } from '@/lib/stores/queue-store';
import { showToast, type ToastAction } from '@/lib/stores/toast-store';
import { UNDO_WINDOW_MS } from '@/lib/triage/queue-rules';
import type { QueuedActionOf } from '@/lib/triage/queued-action';
import { navigationRef } from '@/navigation/navigation-ref';

const FAILURE_TOAST_DURATION_MS = 10_000;
const EXPLAINED_PROBLEMS: readonly SendProblem[] = [
  'send_unconfirmed',
  'attachments_too_large',
  'unknown_sender_address',
  'prepare_failed',
  'not_found',
];

const t = i18n.getFixedT(null, 'compose');

export function getRecipientName(draft: Draft): string {
  return draft.to[0] ? getDisplayName(draft.to[0]) : t('drafts.noRecipient');
}

export function openDraft(draft: Draft): void {
  navigationRef.navigate('Compose', { mode: draft.mode, draftId: draft.id });
}

function undoSend(actionId: string, draft: Draft): void {
  if (findAction(actionId)?.wasAttempted !== false) {
    showToast({ message: t('sending.tooLate'), icon: 'send' });
    return;
  }
  discardAction(actionId);
  openDraft(draft);
}

/** `card` is the source's card as displayed, when the phone has it. */
export function sendDraft(draft: Draft, card: Card | undefined): void {
  const name = getRecipientName(draft);
  const answeredCard = isReply(draft.mode) ? card : undefined;
  // Set in advance, so that a draft which reappears after a crash never looks safe to send.
  saveDraft({ ...draft, problem: 'send_unconfirmed' });
  const action = enqueueAction({
    kind: 'send',
    payload: buildSendPayload(draft),
    label: t('sending.label', { name }),
    card: answeredCard,
    accountId: draft.accountId,
    orderKey: getDraftKey(draft),
    leavesStack: answeredCard !== undefined && !answeredCard.todo,
    hasUndoWindow: true,
  });

  const undo: ToastAction = { label: i18n.t('undo'), onPress: () => undoSend(action.id, draft) };
  const done = answeredCard && { label: i18n.t('done'), onPress: () => markDone(answeredCard) };
  showToast({
    id: getDraftKey(draft),
    message: t(getServices().network.isOnline() ? 'sending.online' : 'sending.offline', { name }),
    icon: 'send',
    durationMs: UNDO_WINDOW_MS,
    actions: done ? [undo, done] : [undo],
  });
}

function findDraft(action: QueuedActionOf<'send'>): Draft | undefined {
  return getDrafts().find((draft) => isSendOfDraft(action, draft));
}

async function uploadFiles(action: QueuedActionOf<'send'>) {
  const uploadIds: string[] = [];
  for (const fileId of action.payload.upload_ids) {
    const file = findDraft(action)?.files.find(({ id }) => id === fileId);
    if (!file) throw new Error(`File ${fileId} is not part of the action's draft.`);
    uploadIds.push(await uploadFile(getServices().filePicker, file));
  }
  return { ...action.payload, upload_ids: uploadIds };
}

function returnDraft(action: QueuedActionOf<'send'>, error: ApiError): void {
  const draft = findDraft(action);
  // After an outage the action stays "Not synced": its Retry keeps the id, so it cannot send twice.
  if (!draft || error.isTransient) return;
  discardAction(action.id);
  // An earlier try whose response was lost may have sent the email before this one was refused.
  const isUncertain = error.code === 'prepare_failed' && action.tryCount > 1;
  const refusal = EXPLAINED_PROBLEMS.find((code) => code === error.code) ?? 'refused';
  const problem = isUncertain ? 'send_unconfirmed' : refusal;
  saveDraft({ ...draft, problem });
  showToast({
    id: getDraftKey(draft),
    message: t(problem === 'send_unconfirmed' ? 'sending.unconfirmed' : 'sending.failed', {
      name: getRecipientName(draft),
    }),
    icon: 'error',
    durationMs: FAILURE_TOAST_DURATION_MS,
    actions: [{ label: t('sending.review'), onPress: () => openDraft(draft) }],
  });
}

registerActionHandlers('send', {
  prepare: uploadFiles,
  onFailure: returnDraft,
  onSuccess(action) {
    const draft = findDraft(action);
    if (draft) deleteDraft(draft.id);
  },
  onCancel(action) {
    const draft = findDraft(action);
    if (draft && !action.wasAttempted) saveDraft({ ...draft, problem: null });
  },
});
