import { useRef, useState } from 'react';

import { ApiError } from '@/lib/api/client';
import { requestDraft, requestRevision, type Revision } from '@/lib/api/replies';
import { hasUserContent, type Draft } from '@/lib/compose/draft';
import { useServices } from '@/lib/services/context';
import { deleteDraft, saveDraft } from '@/lib/stores/draft-store';

export type Notice = {
  kind: Exclude<Revision['status'], 'revised'> | 'verbatim' | 'change_failed' | 'empty';
  instruction?: string;
};

export type DraftEditor = ReturnType<typeof useDraftEditor>;

/** Holds the draft being edited, saves each change, and keeps the earlier versions of its text. */
export function useDraftEditor(initialDraft: Draft) {
  const { network, speech } = useServices();
  const [draft, setDraft] = useState(initialDraft);
  const [previousTexts, setPreviousTexts] = useState<string[]>([]);
  const [pendingRequest, setPendingRequest] = useState<'draft' | 'revision' | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);
  /** Requests resolve after later renders, and must build on the newest draft. */
  const latestDraft = useRef(initialDraft);
  const isTyping = useRef(false);
  const isClosed = useRef(false);

  function updateDraft(change: Partial<Draft> | ((current: Draft) => Draft)): Draft {
    const current = latestDraft.current;
    if (isClosed.current) return current;
    const next = typeof change === 'function' ? change(current) : { ...current, ...change };
    latestDraft.current = next;
    setDraft(next);
    if (hasUserContent(next)) saveDraft(next);
    else deleteDraft(next.id);
    return next;
  }

  function replaceText(text: string, { isTyped = false } = {}) {
    const previousText = latestDraft.current.text;
    // A run of keystrokes is one version.
    if (previousText && !(isTyped && isTyping.current)) {
      setPreviousTexts((texts) => [...texts, previousText]);
    }
    isTyping.current = isTyped;
    setNotice(null);
    updateDraft({ text });
  }

  function restorePreviousText() {
    isTyping.current = false;
    setNotice(null);
    setPreviousTexts(previousTexts.slice(0, -1));
    updateDraft({ text: previousTexts.at(-1) ?? draft.text });
  }

  function buildRequestFields() {
    const { accountId, to, source } = latestDraft.current;
    return {
      account_id: accountId,
      recipient_names: to.map(({ name }) => name),
      source: source && { account_id: source.ref.account_id, message_id: source.ref.message_id },
      language: speech.getLanguage(),
    };
  }

  /** Resolves to null when the server cannot be reached or refuses. */
  async function sendRequest<Result>(kind: 'draft' | 'revision', request: () => Promise<Result>) {
    if (!network.isOnline()) return null;
    setNotice(null);
    setPendingRequest(kind);
    try {
      return await request();
    } catch (error) {
      if (error instanceof ApiError) return null;
      throw error;
    } finally {
      setPendingRequest(null);
    }
  }

  async function writeFromSpeech(transcript: string) {
    // Saved first, so that the words survive a failed request or a closed app.
    replaceText(transcript);
    const text = await sendRequest('draft', () =>
      requestDraft({ ...buildRequestFields(), transcript }),
    );
    if (text === null) setNotice({ kind: 'verbatim' });
    else updateDraft({ text });
  }

  async function reviseText(instruction: string) {
    const { text } = latestDraft.current;
    const revision = await sendRequest('revision', () =>
      requestRevision({ ...buildRequestFields(), text, instruction }),
    );
    if (revision?.status === 'revised') replaceText(revision.text);
    else setNotice({ kind: revision?.status ?? 'change_failed', instruction });
  }

  return {
    draft,
    notice,
    pendingRequest,
    canRestore: previousTexts.length > 0,
    setNotice,
    updateDraft,
    restorePreviousText,
    reviseText,
    typeText: (text: string) => replaceText(text, { isTyped: true }),
    /** Drafts the email when it has no text yet; otherwise `spoken` is an instruction. */
    applySpeech: (spoken: string) =>
      latestDraft.current.text.trim() ? reviseText(spoken) : writeFromSpeech(spoken),
    /** Ignores later changes, so that a late response cannot revive a sent or discarded draft. */
    closeDraft() {
      const wasOpen = !isClosed.current;
      isClosed.current = true;
      return wasOpen;
    },
  };
}
