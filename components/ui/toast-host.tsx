import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fontScaleLimits, radii, sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useServices } from '@/lib/services/context';
import { dismissToast, useToastStore, type Toast } from '@/lib/stores/toast-store';
import { makeStyles } from '@/lib/theme/make-styles';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Displays the newest toast, above the highest ToastInset on screen. */
export function ToastHost() {
  const styles = useStyles();
  const safeAreaInset = useSafeAreaInsets().bottom;
  const toast = useToastStore((state) => state.toasts.at(-1));
  const inset = useToastStore((state) =>
    Math.max(safeAreaInset, ...Object.values(state.bottomInsets)),
  );

  if (!toast) return null;
  return (
    <View testID="toast-host" style={[styles.host, { bottom: inset + spacing.md }]}>
      <ToastView key={`${toast.id}:${toast.shownAt}`} toast={toast} />
    </View>
  );
}

function ToastView({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const entrance = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entrance.get()) * spacing.sm }],
  }));

  useEffect(() => {
    entrance.set(withTiming(1, { duration: 160 }));
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [entrance, toast.message]);

  return (
    <Animated.View testID="toast" style={[styles.toast, entranceStyle]}>
      {!isLargeText && <Icon name={toast.icon ?? 'check-circle'} size={20} color="onToast" />}
      <Text
        variant="subject"
        color="onToast"
        numberOfLines={4}
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={styles.message}
      >
        {toast.message}
      </Text>
      {toast.actions?.map((action) => (
        <Touchable
          key={action.label}
          style={styles.action}
          onPress={() => {
            dismissToast(toast.id);
            action.onPress();
          }}
        >
          <Text
            variant="bodyStrong"
            color="toastAction"
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {action.label}
          </Text>
        </Touchable>
      ))}
      {toast.actions && <CountdownBar toast={toast} />}
    </Animated.View>
  );
}

function CountdownBar({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { clock } = useServices();
  const remainingFraction = useSharedValue(1);
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));

  useEffect(() => {
    const remainingMs = Math.max(0, toast.shownAt + toast.durationMs - clock.getNow().getTime());
    remainingFraction.set(remainingMs / toast.durationMs);
    // The bar conveys the time left to undo, so it also runs with reduced motion.
    remainingFraction.set(
      withTiming(0, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [clock, remainingFraction, toast]);

  return <Animated.View style={[styles.countdown, barStyle]} />;
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  host: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    borderRadius: radii.button,
    boxShadow: shadows.floating,
  },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.toast,
  },
  // A message may begin with a right-to-left subject, but is a sentence in the app's language.
  message: { flex: 1, minWidth: 0, padding: 10, writingDirection: 'ltr' },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  countdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.toastAction,
  },
}));
