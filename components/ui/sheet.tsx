import { useEffect, useRef, type ComponentRef, type PropsWithChildren } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import RBSheet from 'react-native-raw-bottom-sheet';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { radii, spacing } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

import { Text } from './text';

const SLIDE_DISTANCE = 240;
const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const DRAG_AREA_HEIGHT = 24;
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
  // On Android the keyboard does not resize an edge-to-edge modal, and only this library sees it.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottomPadding = spacing.lg + (keyboardHeight > 0 ? 0 : insets.bottom);
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  // RBSheet's drag handler keeps the callback from its first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    function openSheet() {
      sheetRef.current?.open();
      offset.set(withTiming(0, SLIDE_TIMING));
    }
    const delayMs =
      useSheetStore.getState().lastClosedAt + DISMISSAL_DURATION_MS - performance.now();
    let timer: ReturnType<typeof setTimeout> | undefined;
    if (delayMs > 0) timer = setTimeout(openSheet, delayMs);
    else openSheet();
    return () => {
      clearTimeout(timer);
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
      customAvoidingViewProps={{ enabled: false }}
      customStyles={{
        wrapper: styles.scrim,
        container: styles.container,
        draggableIcon: styles.dragArea,
      }}
    >
      <Animated.View style={[styles.surface, { paddingBottom: keyboardHeight }, slideStyle]}>
        <View style={styles.handle} />
        <ScrollView
          testID={testID}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          onAccessibilityEscape={onClose}
          contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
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
      </Animated.View>
    </RBSheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  // `height` replaces the fixed height that RBSheet would animate.
  container: { height: 'auto', maxHeight: '88%', backgroundColor: 'transparent' },
  dragArea: { height: DRAG_AREA_HEIGHT, margin: 0, opacity: 0 },
  // Extends under RBSheet's invisible drag area, which must stay on top to receive touches.
  surface: {
    zIndex: -1,
    flexShrink: 1,
    marginTop: -DRAG_AREA_HEIGHT,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { paddingHorizontal: spacing.xl },
  heading: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.lg },
}));
