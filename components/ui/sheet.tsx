import { useEffect, useRef, useState, type ComponentRef, type PropsWithChildren } from 'react';
import { Animated, Easing, Platform, ScrollView, View } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { radii, spacing } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

import { Text } from './text';

const SLIDE_DISTANCE = 240;
const SLIDE_DURATION_MS = 240;
/** iOS ignores a modal that is presented while another is still being dismissed. */
const DISMISSAL_DURATION_MS = Platform.select({ ios: 450, default: 0 });

export const useSheetStore = create(() => ({ lastClosedAt: -Infinity }));

type SheetProps = PropsWithChildren<{
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title?: string;
  message?: string;
  testID?: string;
}>;

/** A bottom sheet as tall as its content. The content is mounted only while it is open. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, title, message, testID, children }: Omit<SheetProps, 'isOpen'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : -SLIDE_DISTANCE));

  // RBSheet's drag handler keeps the callback from its first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    const slideIn = Animated.timing(offset, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    function openSheet() {
      sheetRef.current?.open();
      slideIn.start();
    }
    const delayMs =
      useSheetStore.getState().lastClosedAt + DISMISSAL_DURATION_MS - performance.now();
    const timer = delayMs > 0 ? setTimeout(openSheet, delayMs) : void openSheet();
    return () => {
      clearTimeout(timer);
      slideIn.stop();
      useSheetStore.setState({ lastClosedAt: performance.now() });
    };
  }, [offset]);

  return (
    <RBSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      openDuration={0}
      closeDuration={0}
      onClose={() => onCloseRef.current()}
      customModalProps={{
        animationType: 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
      customStyles={{
        wrapper: styles.scrim,
        container: [styles.sheet, { bottom: offset }],
        draggableIcon: styles.handle,
      }}
    >
      <ScrollView
        testID={testID}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onAccessibilityEscape={onClose}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {title ? (
          <View style={styles.heading}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
          </View>
        ) : null}
        {children}
      </ScrollView>
    </RBSheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  // `height` replaces the fixed height that RBSheet would animate.
  sheet: {
    height: 'auto',
    maxHeight: '88%',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  handle: { height: 4, backgroundColor: colors.borderStrong },
  content: { paddingHorizontal: spacing.xl },
  heading: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.lg },
}));
