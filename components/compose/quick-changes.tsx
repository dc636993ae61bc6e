import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { sizes, spacing } from '@/constants/theme';

import type { DraftEditor } from './use-draft-editor';

/** The server reads these, so they are not translated. */
const INSTRUCTIONS = [
  ['shorter', 'make it shorter'],
  ['formal', 'make it more formal'],
  ['friendly', 'make it friendlier'],
] as const;

export function QuickChanges({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation('compose');
  const hasText = editor.draft.text.trim() !== '';
  const isPending = editor.pendingRequest !== null;
  if (!hasText && !editor.canRestore) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {editor.canRestore && (
        <Chip
          icon="undo"
          label={t('undoEdit')}
          aria-label={t('undoEdit')}
          disabled={isPending}
          onPress={editor.restorePreviousText}
        />
      )}
      {INSTRUCTIONS.map(([key, instruction]) => (
        <Chip
          key={key}
          label={t(`quickChange.${key}`)}
          disabled={isPending || !hasText}
          onPress={() => void editor.reviseText(instruction)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -sizes.screenMargin, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
