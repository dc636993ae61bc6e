import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/banner';
import { Group } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { DictationBanner } from '@/components/voice/dictation-banner';
import type { Dictation } from '@/components/voice/use-dictation';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { hasUserContent } from '@/lib/compose/draft';
import { commitTypedRecipients, type RecipientError } from '@/lib/compose/recipients';

import { AttachmentList } from './attachments';
import { DraftsBanner } from './drafts-banner';
import { Envelope, type ComposeField } from './envelope';
import { QuickChanges } from './quick-changes';
import { RecipientSummary } from './recipient-summary';
import { ReviewFooter } from './review-footer';
import { ReviewHeader } from './review-header';
import { SendAgainSheet } from './send-again-sheet';
import { TextPanel } from './text-panel';
import type { DraftEditor } from './use-draft-editor';
import { useSend } from './use-send';

/** With less room than this above the keyboard, the text gets all of it. */
const MIN_HEIGHT_FOR_RECIPIENTS = 400;

type ReviewStepProps = { editor: DraftEditor; dictation: Dictation; focusesText: boolean };

export function ReviewStep({ editor, dictation, focusesText }: ReviewStepProps) {
  const { t } = useTranslation('compose');
  const { draft, notice } = editor;
  const [activeField, setActiveField] = useState<ComposeField | null>(
    draft.to.length === 0 ? 'to' : null,
  );
  const [recipientError, setRecipientError] = useState<RecipientError | null>(null);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const visibleHeight = useWindowDimensions().height - keyboardHeight;
  const isTypingText = activeField === 'text' && keyboardHeight > 0;
  // With large text, a footer with more than its buttons would cover the draft.
  const isLargeText = useIsLargeText();
  const send = useSend(editor, (error) => {
    setRecipientError(error);
    setActiveField(error.field);
  });

  function activateField(field: ComposeField) {
    if (activeField !== field && (activeField === 'to' || activeField === 'cc')) {
      editor.updateDraft((current) => commitTypedRecipients(current, activeField));
    }
    setActiveField(field);
  }

  const noticeBanner = notice && (
    <Banner icon="info" message={t(`notice.${notice.kind}`, { instruction: notice.instruction })} />
  );
  const quickChanges = keyboardHeight === 0 && !dictation.isActive && (
    <QuickChanges editor={editor} />
  );

  return (
    <Screen
      isScrollable
      testID="review-step"
      contentStyle={styles.content}
      header={<ReviewHeader editor={editor} />}
      footer={
        <>
          {!isLargeText && noticeBanner}
          {!isLargeText && quickChanges}
          <ReviewFooter editor={editor} dictation={dictation} onSend={send.requestSend} />
        </>
      }
    >
      {isLargeText && noticeBanner}
      {draft.mode === 'new' && !hasUserContent(draft) && <DraftsBanner includesSaved />}
      {draft.problem && !isTypingText && (
        <Banner tone="danger" icon="error" message={t(`problem.${draft.problem}`)} />
      )}
      <DictationBanner problem={isTypingText && draft.text ? null : dictation.problem} />
      {!isTypingText && (
        <Envelope
          editor={editor}
          activeField={activeField}
          error={recipientError}
          onActivate={activateField}
          onRecipientsChange={() => setRecipientError(null)}
        />
      )}
      {isTypingText && visibleHeight >= MIN_HEIGHT_FOR_RECIPIENTS && (
        <Group>
          <RecipientSummary field="to" recipients={draft.to} onPress={() => activateField('to')} />
        </Group>
      )}
      {!isTypingText && <AttachmentList editor={editor} />}
      <TextPanel
        editor={editor}
        autoFocus={focusesText}
        isCompact={isTypingText}
        onFocus={() => activateField('text')}
      />
      {isLargeText && quickChanges}
      <SendAgainSheet
        draft={draft}
        isOpen={send.isConfirming}
        onConfirm={send.confirmSend}
        onClose={send.cancelSend}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: 0 },
});
