import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { MicrophoneCircle } from '@/components/ui/microphone-circle';
import { Text } from '@/components/ui/text';
import { fontScaleLimits, radii, spacing } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';
import { useTheme } from '@/lib/theme/use-theme';

import type { Dictation } from './use-dictation';
import { useHoldToTalk } from './use-hold-to-talk';
import { Waveform } from './waveform';

const CIRCLE_SIZE = 88;
const HALO_SIZE = 120;

type HoldToTalkButtonProps = {
  dictation: Dictation;
  /** Replaces the microphone with a spinner and this text while the dictation is processed. */
  busyMessage?: string;
};

/** The large microphone, with the waveform above it and an instruction below it. */
export function HoldToTalkButton({ dictation, busyMessage }: HoldToTalkButtonProps) {
  const { t } = useTranslation('compose');
  const styles = useStyles();
  const { colors } = useTheme();
  const { pressableProps, isHeld } = useHoldToTalk(dictation);
  const { isActive } = dictation;
  const activeInstruction = isHeld ? t('voice.listeningHeld') : t('voice.listeningHandsFree');

  return (
    <View style={styles.container}>
      <View style={!isActive && styles.hidden}>
        <Waveform volume={dictation.volume} />
      </View>
      {busyMessage ? (
        <View style={[styles.halo, styles.activeHalo]}>
          <ActivityIndicator size="large" color={colors.link} />
        </View>
      ) : (
        <Pressable
          role="button"
          testID="hold-to-talk"
          aria-label={isActive ? t('voice.stop') : t('voice.start')}
          style={[styles.halo, isActive && styles.activeHalo]}
          {...pressableProps}
        >
          <MicrophoneCircle size={CIRCLE_SIZE} icon={isActive && !isHeld ? 'stop' : 'mic'} />
        </Pressable>
      )}
      <Text
        variant="secondary"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {busyMessage ?? (isActive ? activeInstruction : t('voice.idle'))}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: spacing.lg, paddingBottom: spacing.md },
  hidden: { opacity: 0 },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    userSelect: 'none',
  },
  activeHalo: { backgroundColor: colors.primaryTint },
}));
