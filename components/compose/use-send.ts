import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { isReply } from '@/lib/compose/draft';
import {
  commitTypedRecipients,
  findRecipientError,
  type RecipientError,
} from '@/lib/compose/recipients';
import { useServices } from '@/lib/services/context';
import { useDisplayedCard, useStoredCard } from '@/lib/stores/displayed-cards';

import { sendDraft } from './send-draft';
import type { DraftEditor } from './use-draft-editor';

/** Validates the draft on Send, and asks first when an earlier try may have been delivered. */
export function useSend(editor: DraftEditor, onRecipientError: (error: RecipientError) => void) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const ref = editor.draft.source?.ref;
  const card = useDisplayedCard(useStoredCard(ref?.account_id ?? '', ref?.thread_id ?? ''));

  function completeSend(draft = editor.draft) {
    setIsConfirming(false);
    // A second tap can arrive before the screen has closed.
    if (!editor.closeDraft()) return;
    haptics.play('success');
    sendDraft(draft, card);
    if (isReply(draft.mode)) navigation.dispatch(StackActions.popToTop());
    else navigation.goBack();
  }

  function requestSend() {
    const draft = editor.updateDraft((current) =>
      commitTypedRecipients(commitTypedRecipients(current, 'to'), 'cc'),
    );
    const error = findRecipientError(draft);
    const hasContent = draft.text.trim() || draft.files.length > 0 || draft.mode === 'forward';
    if (error) onRecipientError(error);
    else if (!hasContent) editor.setNotice({ kind: 'empty' });
    else if (draft.problem === 'send_unconfirmed') setIsConfirming(true);
    else completeSend(draft);
  }

  return {
    requestSend,
    isConfirming,
    confirmSend: () => completeSend(),
    cancelSend: () => setIsConfirming(false),
  };
}
