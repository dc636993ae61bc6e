import type { Draft } from '@/lib/compose/draft';
import { getServices } from '@/lib/services/registry';
import type { QueuedAction } from '@/lib/triage/queued-action';

import { useQueuedActions } from './queue-store';
import { createUserStore } from './user-store';

/** Most recently edited first. A draft stays here until its email has been sent. */
export const useDraftStore = createUserStore<{ drafts: Draft[] }>(
  { drafts: [] },
  // Drafts exist only on the phone, so a new version needs `migrate`.
  { name: 'drafts', version: 1 },
);

export function getDrafts(): Draft[] {
  return useDraftStore.getState().drafts;
}

export function saveDraft(draft: Draft): void {
  useDraftStore.setState({ drafts: [draft, ...getDrafts().filter(({ id }) => id !== draft.id)] });
}

export function deleteDraft(id: string): void {
  const files = getDrafts().find((draft) => draft.id === id)?.files ?? [];
  useDraftStore.setState({ drafts: getDrafts().filter((draft) => draft.id !== id) });
  for (const file of files) void getServices().filePicker.removeFile(file);
}

/** The order key that links a queued send to its draft. */
export function getDraftKey(draft: Draft): string {
  return `draft/${draft.id}`;
}

export function isSendOfDraft(action: Pick<QueuedAction, 'orderKeys'>, draft: Draft): boolean {
  return action.orderKeys.includes(getDraftKey(draft));
}

/** Returns the drafts that can be edited: those with no send in the queue. */
export function useEditableDrafts(): Draft[] {
  const drafts = useDraftStore((state) => state.drafts);
  const sends = useQueuedActions('send');
  return drafts.filter((draft) => !sends.some((action) => isSendOfDraft(action, draft)));
}
