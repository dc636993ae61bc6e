import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Easing,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Edge } from '@/lib/triage/deck';
import type { Vector } from '@/lib/triage/swipe';

export const RETURN_SPRING = { mass: 1, stiffness: 320, damping: 28 };
export const MAX_EXIT_DURATION_MS = 280;
const MIN_EXIT_DURATION_MS = 160;
const FADE_DURATION_MS = 220;
/** How far a card rises as it fades, in points. */
const RISE_DISTANCE = 56;

export interface CardMotion {
  x: SharedValue<number>;
  y: SharedValue<number>;
  opacity: SharedValue<number>;
  isLeaving: SharedValue<boolean>;
  windowSize: Vector;
}

/** The extra width hides the corner of a tilted card. */
function getEdgeOffset(edge: Edge, windowSize: Vector): Vector {
  'worklet';
  if (edge === 'up') return { x: 0, y: -RISE_DISTANCE };
  if (edge === 'down') return { x: 0, y: windowSize.y };
  return { x: windowSize.x * (edge === 'right' ? 1.45 : -1.45), y: 0 };
}

/** Creates a card's position, at `entrance` if it has one and otherwise at rest. */
export function useCardMotion(entrance: Edge | null): CardMotion {
  const { width, height } = useWindowDimensions();
  const start = entrance ? getEdgeOffset(entrance, { x: width, y: height }) : { x: 0, y: 0 };
  const x = useSharedValue(start.x);
  const y = useSharedValue(start.y);
  const opacity = useSharedValue(entrance === 'up' ? 0 : 1);
  const isLeaving = useSharedValue(false);
  return useMemo(
    () => ({ x, y, opacity, isLeaving, windowSize: { x: width, y: height } }),
    [x, y, opacity, isLeaving, width, height],
  );
}

/** Continues at the finger's `velocity`, or accelerates from rest after a button press. */
export function moveOffScreen(motion: CardMotion, edge: Edge, velocity: Vector | null): void {
  'worklet';
  if (motion.isLeaving.get()) return;
  motion.isLeaving.set(true);
  const target = getEdgeOffset(edge, motion.windowSize);
  if (edge === 'up') {
    motion.y.set(withTiming(target.y, { duration: FADE_DURATION_MS }));
    motion.opacity.set(withTiming(0, { duration: FADE_DURATION_MS }));
    return;
  }
  const position = edge === 'down' ? motion.y : motion.x;
  const destination = edge === 'down' ? target.y : target.x;
  const speed = velocity ? Math.abs(edge === 'down' ? velocity.y : velocity.x) : 0;
  const naturalDuration = (Math.abs(destination - position.get()) / Math.max(speed, 1)) * 1_000;
  const duration = Math.min(Math.max(naturalDuration, MIN_EXIT_DURATION_MS), MAX_EXIT_DURATION_MS);
  const easing = velocity ? Easing.linear : Easing.in(Easing.quad);
  position.set(withTiming(destination, { duration, easing }));
}

export function moveToRest(motion: CardMotion): void {
  'worklet';
  motion.isLeaving.set(false);
  motion.x.set(withSpring(0, RETURN_SPRING));
  motion.y.set(withSpring(0, RETURN_SPRING));
  motion.opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
}
