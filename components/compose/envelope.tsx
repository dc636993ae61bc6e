import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Group } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { BareInput } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { fontScaleLimits, sizes, typography } from '@/constants/theme';
import { isReply, MAX_SUBJECT_LENGTH, type RecipientField } from '@/lib/compose/draft';
import { toggleReplyAll, type RecipientError } from '@/lib/compose/recipients';

import { FieldRow } from './field-row';
import { FromField } from './from-field';
import { RecipientInput } from './recipient-input';
import { RecipientSummary } from './recipient-summary';
import type { DraftEditor } from './use-draft-editor';

export type ComposeField = RecipientField | 'subject' | 'text';

type EnvelopeProps = {
  editor: DraftEditor;
  activeField: ComposeField | null;
  error: RecipientError | null;
  onActivate: (field: ComposeField) => void;
  onRecipientsChange: () => void;
};

/** From, To, Cc and Subject. A reply's subject is fixed, because Gmail threads by it. */
export function Envelope({
  editor,
  activeField,
  error,
  onActivate,
  onRecipientsChange,
}: EnvelopeProps) {
  const { t } = useTranslation('compose');
  const { draft, updateDraft } = editor;

  function renderRecipients(field: RecipientField) {
    if (activeField === field || draft.typedRecipients[field]) {
      return (
        <RecipientInput
          editor={editor}
          field={field}
          error={error?.field === field ? error.reason : undefined}
          isActive={activeField === field}
          onFocus={() => onActivate(field)}
          onChange={onRecipientsChange}
        />
      );
    }
    return (
      <RecipientSummary field={field} recipients={draft[field]} onPress={() => onActivate(field)}>
        {field === 'cc' && <ReplyAllToggle editor={editor} />}
      </RecipientSummary>
    );
  }

  return (
    <Group>
      <FromField editor={editor} />
      {renderRecipients('to')}
      {renderRecipients('cc')}
      {!isReply(draft.mode) && (
        <FieldRow label={t('subject')}>
          <BareInput
            aria-label={t('subject')}
            value={draft.subject}
            maxLength={MAX_SUBJECT_LENGTH}
            style={styles.subject}
            onFocus={() => onActivate('subject')}
            onChangeText={(subject) => updateDraft({ subject })}
          />
        </FieldRow>
      )}
    </Group>
  );
}

function ReplyAllToggle({ editor: { draft, updateDraft } }: { editor: DraftEditor }) {
  const { t } = useTranslation('compose');
  const reply = draft.source?.reply;
  if (!reply || !isReply(draft.mode) || reply.others.length === 0) return null;

  return (
    <Touchable style={styles.toggle} onPress={() => updateDraft(toggleReplyAll)}>
      <Text variant="secondaryStrong" color="link" maxFontSizeMultiplier={fontScaleLimits.compact}>
        {draft.mode === 'reply'
          ? t('replyAll', { count: reply.to.length + reply.others.length })
          : t('replyOnly')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  subject: { flex: 1, minWidth: 0, paddingHorizontal: 0, fontSize: typography.body.fontSize },
  toggle: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
