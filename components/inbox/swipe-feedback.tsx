import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme/use-theme';
import { getSwipeProgress, type SwipeDirection } from '@/lib/triage/swipe';

import type { CardMotion } from './card-motion';

const CIRCLE_SIZE = 72;

type Appearance = { tone: Tone; icon: IconName; placement: ViewStyle };

// Each label sits on the side of the card that stays on screen longest.
const APPEARANCES: Record<SwipeDirection, Appearance> = {
  right: {
    tone: 'success',
    icon: 'check',
    placement: { alignItems: 'flex-start', paddingTop: 140 },
  },
  left: {
    tone: 'warning',
    icon: 'schedule',
    placement: { alignItems: 'flex-end', paddingTop: 140 },
  },
  down: { tone: 'danger', icon: 'notifications-off', placement: { alignItems: 'center' } },
};

const LABEL_KEYS = {
  right: 'action.done',
  left: 'action.later',
  down: 'action.muteSender',
} as const;

type SwipeFeedbackProps = { direction: SwipeDirection; motion: CardMotion; isBundle: boolean };

/** Covers the card with the colour and label of the action that releasing it would take. */
export const SwipeFeedback = memo(function SwipeFeedback({
  direction,
  motion: { x, y },
  isBundle,
}: SwipeFeedbackProps) {
  const { t } = useTranslation('inbox');
  const { tone, icon, placement } = APPEARANCES[direction];
  const { foreground, background } = useTheme().tones[tone];

  const coverStyle = useAnimatedStyle(() => {
    const progress = getSwipeProgress({ x: x.get(), y: y.get() }, direction);
    return { opacity: interpolate(progress, [0, 0.15, 1], [0, 0, 1]) };
  });
  const labelStyle = useAnimatedStyle(() => {
    const progress = getSwipeProgress({ x: x.get(), y: y.get() }, direction);
    return { transform: [{ scale: interpolate(progress, [0, 0.9, 1], [0.6, 0.88, 1]) }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.cover, placement, coverStyle]}>
      <View style={[styles.tint, { backgroundColor: background, borderColor: foreground }]} />
      <Animated.View style={[styles.label, labelStyle]}>
        <View style={[styles.circle, { backgroundColor: foreground }]}>
          <Icon name={icon} size={36} color="surface" />
        </View>
        <Text variant="title" tone={tone} allowFontScaling={false}>
          {t(isBundle ? 'bundle.swipeLabel' : LABEL_KEYS[direction])}
        </Text>
      </Animated.View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, padding: spacing.xxl, pointerEvents: 'none' },
  tint: { position: 'absolute', inset: 0, borderRadius: radii.card, borderWidth: 2, opacity: 0.92 },
  label: { alignItems: 'center', gap: spacing.sm },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
