import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { LiveTranscript } from '@/components/voice/live-transcript';
import type { Dictation } from '@/components/voice/use-dictation';
import { useHoldToTalk } from '@/components/voice/use-hold-to-talk';
import { Waveform } from '@/components/voice/waveform';
import { sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { makeStyles } from '@/lib/theme/make-styles';

import type { DraftEditor } from './use-draft-editor';

type ReviewFooterProps = { editor: DraftEditor; dictation: Dictation; onSend: () => void };

export function ReviewFooter({ editor, dictation, onSend }: ReviewFooterProps) {
  const { t } = useTranslation('compose');
  const styles = useStyles();
  const { pressableProps, isHeld } = useHoldToTalk(dictation);
  const hasText = editor.draft.text.trim() !== '';
  const isPending = editor.pendingRequest !== null;
  const isLargeText = useIsLargeText();
  const idleKey = hasText ? 'changeByVoice' : 'dictate';
  const activeKey = isHeld ? 'letGo' : 'tapToFinish';
  const labelKey = dictation.isActive ? activeKey : idleKey;

  return (
    <>
      {dictation.isActive && (
        <Panel style={styles.listening}>
          <LiveTranscript
            variant="summary"
            transcript={dictation}
            placeholder={hasText ? t('changePrompt') : t('replyPrompt')}
            style={styles.transcript}
          />
          <Waveform volume={dictation.volume} />
        </Panel>
      )}
      <View style={styles.buttons}>
        <Button
          testID="voice-button"
          variant={dictation.isActive ? 'primary' : 'tinted'}
          icon={dictation.isActive && !isHeld ? 'stop' : 'mic'}
          label={t(isLargeText ? `short.${labelKey}` : labelKey)}
          aria-label={t(labelKey)}
          disabled={isPending}
          style={styles.voice}
          {...pressableProps}
        />
        <Button
          label={t('send')}
          trailingIcon="send"
          disabled={isPending || dictation.isActive}
          style={styles.send}
          onPress={onSend}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  listening: {
    alignItems: 'center',
    gap: spacing.sm,
    borderColor: colors.link,
    boxShadow: shadows.card,
  },
  transcript: { alignSelf: 'stretch', maxHeight: 2 * sizes.button },
  buttons: { flexDirection: 'row', gap: 10 },
  voice: { flex: 1, paddingHorizontal: spacing.sm, userSelect: 'none' },
  send: { minWidth: '33%' },
}));
