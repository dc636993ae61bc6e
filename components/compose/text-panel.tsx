import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { BareInput } from '@/components/ui/text-field';
import { opacities, spacing } from '@/constants/theme';
import { MAX_TEXT_LENGTH } from '@/lib/compose/draft';
import { useIdentities } from '@/lib/stores/address-book-store';
import { makeStyles } from '@/lib/theme/make-styles';
import { useTheme } from '@/lib/theme/use-theme';
import { getSenderName } from '@/lib/triage/cards';

import type { DraftEditor } from './use-draft-editor';

type TextPanelProps = {
  editor: DraftEditor;
  autoFocus: boolean;
  /** Leaves out the footnote and lets the panel shrink, to fit above the keyboard. */
  isCompact: boolean;
  onFocus: () => void;
};

/** The email's text. The input scrolls by itself, which keeps the caret above the keyboard. */
export function TextPanel({ editor, autoFocus, isCompact, onFocus }: TextPanelProps) {
  const { t } = useTranslation('compose');
  const styles = useStyles();
  const { draft, pendingRequest } = editor;

  return (
    <Panel style={styles.panel}>
      <BareInput
        multiline
        autoFocus={autoFocus}
        aria-label={t('body')}
        placeholder={t(draft.mode === 'forward' ? 'notePlaceholder' : 'bodyPlaceholder')}
        value={draft.text}
        readOnly={pendingRequest !== null}
        maxLength={MAX_TEXT_LENGTH}
        style={[styles.input, !isCompact && styles.tall, pendingRequest && styles.pending]}
        onFocus={onFocus}
        onChangeText={editor.typeText}
      />
      {!isCompact && <Footnote editor={editor} />}
    </Panel>
  );
}

/** Says what the server adds below the text, or what it is doing to the text now. */
function Footnote({ editor: { draft, pendingRequest } }: { editor: DraftEditor }) {
  const { t } = useTranslation('compose');
  const styles = useStyles();
  const { colors } = useTheme();
  const signature = useIdentities()
    .find((item) => item.account_id === draft.accountId && item.address === draft.fromAddress)
    ?.signature.replaceAll('\n', ' · ');

  if (pendingRequest) {
    return (
      <View role="alert" style={styles.progress}>
        <ActivityIndicator size="small" color={colors.link} />
        <Text variant="secondaryStrong" color="link">
          {t(pendingRequest === 'draft' ? 'writing' : 'changing')}
        </Text>
      </View>
    );
  }
  const quoteKey = draft.mode === 'forward' ? 'includes.forward' : 'includes.reply';
  const lines = [
    signature && t('signature', { signature }),
    draft.source && t(quoteKey, { name: getSenderName(draft.source) }),
  ].filter(Boolean);
  if (lines.length === 0) return null;
  return (
    <Text variant="secondary" color="textSecondary" numberOfLines={4} style={styles.footnote}>
      {lines.join('\n')}
    </Text>
  );
}

const useStyles = makeStyles(() => ({
  panel: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  input: { flexGrow: 1, flexBasis: 0, padding: spacing.lg, paddingTop: spacing.lg },
  tall: { minHeight: 220 },
  // Shorter than `tall`, so that the progress row below it stays visible on a small phone.
  pending: { minHeight: 96, opacity: opacities.disabled },
  footnote: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
}));
