import { memo, useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { DeckItem, Edge } from '@/lib/triage/deck';
import type { SwipeDirection } from '@/lib/triage/swipe';

import { BundleFace } from './bundle-face';
import { CardFace } from './card-face';
import { MAX_EXIT_DURATION_MS, moveOffScreen, moveToRest, useCardMotion } from './card-motion';
import { CardSurface } from './card-surface';
import { SwipeFeedback } from './swipe-feedback';
import { useSwipeGesture } from './use-swipe-gesture';

const CARD_DIRECTIONS: readonly SwipeDirection[] = ['right', 'left', 'down'];
const BUNDLE_DIRECTIONS: readonly SwipeDirection[] = ['right'];
const TILT_DEGREES_PER_POINT = 0.055;
/** How much smaller the next card is until a drag uncovers it. */
const NEXT_CARD_SHRINKAGE = 0.04;
const PROMOTION_DURATION_MS = 180;
/** The margin covers the frames before the exit animation starts. */
const UNMOUNT_DELAY_MS = MAX_EXIT_DURATION_MS + 120;
/** A press that ends this soon after a drag is the drag's own release. */
const PRESS_SUPPRESSION_MS = 100;

type SwipeCardProps = {
  item: DeckItem;
  position: 'top' | 'next' | 'leaving';
  /** Where a leaving card goes, or where a card that mounts on top comes from. */
  edge: Edge | null;
  dragProgress: SharedValue<number>;
  onDraggingChange: (isDragging: boolean) => void;
  /** Returns whether the item leaves the Stack. If not, the card springs back. */
  onSwipe: (item: DeckItem, direction: SwipeDirection) => boolean;
  onExited: (key: string) => void;
};

/** One item of the deck. It stays mounted as it moves from `next` to `top` to `leaving`. */
export const SwipeCard = memo(function SwipeCard({
  item,
  position,
  edge,
  dragProgress,
  onDraggingChange,
  onSwipe,
  onExited,
}: SwipeCardProps) {
  const isTop = position === 'top';
  const isNext = position === 'next';
  const exitEdge = position === 'leaving' ? edge : null;
  const directions = item.type === 'card' ? CARD_DIRECTIONS : BUNDLE_DIRECTIONS;
  const motion = useCardMotion(isTop ? edge : null);
  const depth = useSharedValue(isNext ? 1 : 0);
  const tilt = useReducedMotion() ? 0 : TILT_DEGREES_PER_POINT;
  const releasedAt = useRef(-Infinity);

  const handleDragStart = useCallback(() => onDraggingChange(true), [onDraggingChange]);
  const handleRelease = useCallback(
    (direction: SwipeDirection | null) => {
      releasedAt.current = performance.now();
      onDraggingChange(false);
      if (direction && !onSwipe(item, direction)) scheduleOnUI(moveToRest, motion);
    },
    [item, motion, onDraggingChange, onSwipe],
  );
  const acceptsPress = useCallback(
    () => performance.now() - releasedAt.current > PRESS_SUPPRESSION_MS,
    [],
  );
  const gesture = useSwipeGesture({
    motion,
    directions,
    dragProgress,
    isEnabled: isTop,
    onDragStart: handleDragStart,
    onRelease: handleRelease,
  });

  useLayoutEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (exitEdge) return moveOffScreen(motion, exitEdge, null);
      moveToRest(motion);
      if (isTop) {
        depth.set(depth.get() * (1 - dragProgress.get()));
        dragProgress.set(0);
      }
      depth.set(withTiming(isTop ? 0 : 1, { duration: PROMOTION_DURATION_MS }));
    });
  }, [depth, dragProgress, exitEdge, isTop, motion]);

  useEffect(() => {
    if (!exitEdge) return;
    const timer = setTimeout(() => onExited(item.key), UNMOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [exitEdge, item.key, onExited]);

  const { x, y, opacity } = motion;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { rotate: `${x.get() * tilt}deg` },
      { scale: 1 - NEXT_CARD_SHRINKAGE * depth.get() * (1 - dragProgress.get()) },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={`${position}-card`}
        aria-hidden={!isTop}
        style={[styles.card, !isTop && styles.inert, animatedStyle]}
      >
        <CardSurface>
          {item.type === 'card' ? (
            <CardFace card={item.card} acceptsPress={acceptsPress} />
          ) : (
            <BundleFace cards={item.cards} acceptsPress={acceptsPress} />
          )}
        </CardSurface>
        {directions.map((direction) => (
          <SwipeFeedback
            key={direction}
            direction={direction}
            motion={motion}
            isBundle={item.type === 'bundle'}
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  card: { position: 'absolute', inset: 0 },
  inert: { pointerEvents: 'none' },
});
