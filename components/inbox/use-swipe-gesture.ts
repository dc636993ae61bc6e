import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getServices } from '@/lib/services/registry';
import {
  getSwipeDirection,
  getSwipeProgress,
  resolveSwipe,
  type SwipeDirection,
} from '@/lib/triage/swipe';

import { moveOffScreen, RETURN_SPRING, type CardMotion } from './card-motion';

const ACTIVATION_DISTANCE = 8;
/** The share of the finger's movement that the card follows in a direction without an action. */
const RESISTANCE = 0.25;

interface SwipeGestureOptions {
  motion: CardMotion;
  isEnabled: boolean;
  directions: readonly SwipeDirection[];
  /** Receives the drag's progress toward its threshold, from 0 to 1. */
  dragProgress: SharedValue<number>;
  onDragStart: () => void;
  /** Receives the committed direction, or null. A committed card is already flying out. */
  onRelease: (direction: SwipeDirection | null) => void;
}

function playThresholdHaptic(isPastThreshold: boolean): void {
  getServices().haptics.play(isPastThreshold ? 'impact' : 'selection');
}

/** The drag, its threshold and the start of the fly-out all run on the UI thread. */
export function useSwipeGesture({
  motion,
  isEnabled,
  directions,
  dragProgress,
  onDragStart,
  onRelease,
}: SwipeGestureOptions) {
  const isPastThreshold = useSharedValue(false);
  const origin = useSharedValue({ x: 0, y: 0 });

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId(isEnabled ? 'top-card-pan' : 'inactive-card-pan')
        .enabled(isEnabled)
        .minDistance(ACTIVATION_DISTANCE)
        .maxPointers(1)
        .onStart(() => {
          // A card that is caught while springing back continues from where it is.
          origin.set({ x: motion.x.get(), y: motion.y.get() });
          isPastThreshold.set(false);
          scheduleOnRN(onDragStart);
        })
        .onUpdate(({ translationX, translationY }) => {
          const x = origin.get().x + translationX;
          const y = origin.get().y + translationY;
          const offset = {
            x: x < 0 && !directions.includes('left') ? x * RESISTANCE : x,
            y: y < 0 || !directions.includes('down') ? y * RESISTANCE : y,
          };
          motion.x.set(offset.x);
          motion.y.set(offset.y);

          const direction = getSwipeDirection(offset);
          const progress = directions.includes(direction) ? getSwipeProgress(offset, direction) : 0;
          dragProgress.set(progress);
          if ((progress === 1) !== isPastThreshold.get()) {
            isPastThreshold.set(progress === 1);
            scheduleOnRN(playThresholdHaptic, progress === 1);
          }
        })
        .onEnd(({ velocityX, velocityY }, isCompleted) => {
          const offset = { x: motion.x.get(), y: motion.y.get() };
          const velocity = { x: velocityX, y: velocityY };
          const direction = isCompleted ? resolveSwipe(offset, velocity, directions) : null;
          if (direction) {
            if (!isPastThreshold.get()) scheduleOnRN(playThresholdHaptic, true);
            moveOffScreen(motion, direction, velocity);
          } else {
            motion.x.set(withSpring(0, { ...RETURN_SPRING, velocity: velocityX }));
            motion.y.set(withSpring(0, { ...RETURN_SPRING, velocity: velocityY }));
            dragProgress.set(withSpring(0, RETURN_SPRING));
          }
          scheduleOnRN(onRelease, direction);
        }),
    [directions, dragProgress, isEnabled, isPastThreshold, motion, onDragStart, onRelease, origin],
  );
}
