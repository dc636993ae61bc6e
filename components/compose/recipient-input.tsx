import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { BareInput } from '@/components/ui/text-field';
import { fontScaleLimits, spacing, typography } from '@/constants/theme';
import type { Correspondent } from '@/lib/api/replies';
import type { Draft, RecipientField } from '@/lib/compose/draft';
import {
  addRecipients,
  commitTypedRecipients,
  getDisplayName,
  MAX_TYPED_RECIPIENTS_LENGTH,
  suggestRecipients,
  type RecipientError,
} from '@/lib/compose/recipients';
import { useAddressBookStore } from '@/lib/stores/address-book-store';

import { FieldRow } from './field-row';
import type { DraftEditor } from './use-draft-editor';

type RecipientInputProps = {
  editor: DraftEditor;
  field: RecipientField;
  error?: RecipientError['reason'];
  isActive: boolean;
  onFocus: () => void;
  onChange: () => void;
};

/** A recipient field while it is edited: removable chips, an input and suggestions. */
export function RecipientInput({ editor, field, error, isActive, ...events }: RecipientInputProps) {
  const { t } = useTranslation('compose');
  const { draft } = editor;
  const contacts = useAddressBookStore((state) => state.contacts);
  const suggestions = isActive ? suggestRecipients(contacts, draft, field) : [];

  function applyChange(next: Draft) {
    editor.updateDraft(next);
    events.onChange();
  }

  function setTypedText(text: string): Draft {
    return { ...draft, typedRecipients: { ...draft.typedRecipients, [field]: text } };
  }

  function handleText(text: string) {
    const next = setTypedText(text);
    applyChange(/[,;]$/.test(text) ? commitTypedRecipients(next, field) : next);
  }

  function addSuggestion(contact: Correspondent) {
    applyChange({ ...setTypedText(''), [field]: addRecipients(draft[field], [contact]) });
  }

  function removeRecipient(recipient: Correspondent) {
    applyChange({ ...draft, [field]: draft[field].filter((item) => item !== recipient) });
  }

  return (
    <View>
      <FieldRow label={t(field)}>
        <View style={styles.content}>
          {draft[field].map((recipient) => (
            <Chip
              key={recipient.address}
              icon="close"
              label={getDisplayName(recipient)}
              aria-label={t('removeRecipient', { name: getDisplayName(recipient) })}
              onPress={() => removeRecipient(recipient)}
            />
          ))}
          <BareInput
            autoFocus={isActive}
            aria-label={t(field)}
            placeholder={t('recipientPlaceholder')}
            value={draft.typedRecipients[field]}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            submitBehavior="submit"
            maxLength={MAX_TYPED_RECIPIENTS_LENGTH}
            maxFontSizeMultiplier={fontScaleLimits.compact}
            style={styles.input}
            onFocus={events.onFocus}
            onChangeText={handleText}
            onSubmitEditing={() => applyChange(commitTypedRecipients(draft, field))}
          />
          {error && (
            <Text role="alert" variant="secondary" color="danger" style={styles.error}>
              {t(`recipientError.${error}`)}
            </Text>
          )}
        </View>
      </FieldRow>
      {suggestions.map((contact) => (
        <Row
          key={contact.address}
          leading={<Avatar name={getDisplayName(contact)} size={36} />}
          title={getDisplayName(contact)}
          subtitle={contact.name ? contact.address : undefined}
          numberOfLines={1}
          style={styles.suggestion}
          onPress={() => addSuggestion(contact)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  input: { flexGrow: 1, flexBasis: 170, minWidth: 0, fontSize: typography.body.fontSize },
  error: { width: '100%', paddingBottom: spacing.sm },
  suggestion: { paddingVertical: 6 },
});
