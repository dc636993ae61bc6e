import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { DictationBanner } from '@/components/voice/dictation-banner';
import { HoldToTalkButton } from '@/components/voice/hold-to-talk-button';
import { LiveTranscript } from '@/components/voice/live-transcript';
import type { Dictation } from '@/components/voice/use-dictation';
import { sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { getRecipientName } from './send-draft';
import { SourceSummary } from './source-summary';
import type { DraftEditor } from './use-draft-editor';

type VoiceStepProps = { editor: DraftEditor; dictation: Dictation; onType: () => void };

export function VoiceStep({
  editor: { draft, pendingRequest },
  dictation,
  onType,
}: VoiceStepProps) {
  const { t } = useTranslation('compose');
  // With large text the summary would leave the transcript no room.
  const isLargeText = useIsLargeText();

  return (
    <Screen
      testID="voice-step"
      contentStyle={styles.content}
      header={
        <Header
          leading="close"
          title={t('title.replyTo', { name: getRecipientName(draft) })}
          actions={<IconButton icon="keyboard" label={t('useKeyboard')} onPress={onType} />}
        />
      }
      footer={
        <HoldToTalkButton
          dictation={dictation}
          busyMessage={pendingRequest ? t('writing') : undefined}
        />
      }
    >
      {draft.source && !isLargeText && <SourceSummary source={draft.source} />}
      <DictationBanner problem={dictation.problem} />
      <LiveTranscript
        transcript={dictation}
        placeholder={t('replyPrompt')}
        style={styles.transcript}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xs },
  transcript: { flex: 1, marginTop: spacing.sm, paddingHorizontal: 6 },
});
