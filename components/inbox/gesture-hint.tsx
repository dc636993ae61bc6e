import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fontScaleLimits, radii, spacing, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { makeStyles } from '@/lib/theme/make-styles';

const GESTURES = [
  { action: 'later', icon: 'arrow-back', tone: 'warning' },
  { action: 'mute', icon: 'arrow-downward', tone: 'danger' },
  { action: 'done', icon: 'arrow-forward', tone: 'success' },
] as const satisfies { action: string; icon: IconName; tone: Tone }[];

const TEXT_PROPS = {
  variant: 'secondaryStrong',
  maxFontSizeMultiplier: fontScaleLimits.fixed,
} as const;

/** Explains the three swipes in one line. */
export function GestureHint() {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View accessible aria-label={t('hint.label')} testID="gesture-hint" style={styles.hint}>
      {isLargeText ? (
        <Icon name="swipe" size={18} />
      ) : (
        <Text color="textSecondary" {...TEXT_PROPS}>
          {t('hint.title')}
        </Text>
      )}
      {GESTURES.map(({ action, icon, tone }) => (
        <View key={action} style={styles.gesture}>
          <Icon name={icon} size={16} tone={tone} />
          <Text tone={tone} {...TEXT_PROPS}>
            {t(`action.${action}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Reaches into the card's padding, so that it takes little more height than the line it replaces.
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  gesture: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
