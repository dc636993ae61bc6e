import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { MicrophoneCircle } from '@/components/ui/microphone-circle';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { LiveTranscript } from '@/components/voice/live-transcript';
import type { Dictation } from '@/components/voice/use-dictation';
import { Waveform } from '@/components/voice/waveform';
import { fontScaleLimits, spacing } from '@/constants/theme';

type ListeningPanelProps = { dictation: Dictation; onType: () => void };

export function ListeningPanel({ dictation, onType }: ListeningPanelProps) {
  const { t } = useTranslation('search');
  const hasHeard = Boolean(dictation.finalText || dictation.interimText);

  return (
    <View style={styles.panel}>
      <LiveTranscript
        transcript={dictation}
        placeholder={t('listening.placeholder')}
        style={styles.transcript}
      />
      <View style={styles.controls}>
        <Waveform volume={dictation.volume} />
        <Text
          variant="secondary"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={fontScaleLimits.compact}
          aria-live="polite"
        >
          {hasHeard
            ? t('listening.status')
            : t('listening.hint', { example: t('examples.flight') })}
        </Text>
        <Touchable aria-label={t('listening.stop')} onPress={dictation.stop}>
          <MicrophoneCircle size={84} icon="stop" />
        </Touchable>
        <Button variant="plain" icon="keyboard" label={t('listening.type')} onPress={onType} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: spacing.lg, padding: spacing.xxl, paddingBottom: spacing.lg },
  transcript: { flex: 1 },
  controls: { alignItems: 'center', gap: spacing.lg },
});
