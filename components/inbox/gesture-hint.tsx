import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing, type Tone } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

const GESTURES = [
  { action: 'later', icon: 'swipe-left', tone: 'warning' },
  { action: 'mute', icon: 'swipe-down', tone: 'danger' },
  { action: 'done', icon: 'swipe-right', tone: 'success' },
] as const satisfies { action: string; icon: IconName; tone: Tone }[];

/** Explains the three swipes. The compact form is one line. */
export function GestureHint({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation('inbox');
  const styles = useStyles();

  return (
    <View
      accessible
      aria-label={t('hint.label')}
      testID="gesture-hint"
      style={!isCompact && styles.hint}
    >
      {!isCompact && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('hint.title')}
        </Text>
      )}
      <View style={styles.gestures}>
        {GESTURES.map(({ action, icon, tone }) => (
          <View key={action} style={styles.gesture}>
            <Icon name={icon} size={18} tone={tone} />
            <Text variant="secondaryStrong" tone={tone} maxFontSizeMultiplier={1.3}>
              {t(`action.${action}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hint: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  gestures: { flexDirection: 'row', justifyContent: 'space-between' },
  gesture: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
