/** The geometry of a swipe. Each function is a worklet, because it runs on the UI thread. */

export type SwipeDirection = 'right' | 'left' | 'down';

export interface Vector {
  x: number;
  y: number;
}

/** The drag distance that commits, in points. Mute is the least reversible, so it needs more. */
const COMMIT_DISTANCES = { right: 104, left: 104, down: 176 };
/** Points a second. */
const FLING_VELOCITY = 700;
const MIN_FLING_DISTANCE = 36;
/** A thumb moves in an arc, so a drag is downward only when it is clearly more down than across. */
const DOWNWARD_RATIO = 1.5;

export function getSwipeDirection({ x, y }: Vector): SwipeDirection {
  'worklet';
  if (y > Math.abs(x) * DOWNWARD_RATIO) return 'down';
  return x < 0 ? 'left' : 'right';
}

/** Returns how far `offset` is toward committing `direction`: 0 for another direction, at most 1. */
export function getSwipeProgress(offset: Vector, direction: SwipeDirection): number {
  'worklet';
  if (getSwipeDirection(offset) !== direction) return 0;
  const distance = direction === 'down' ? offset.y : Math.abs(offset.x);
  return Math.min(distance / COMMIT_DISTANCES[direction], 1);
}

/** Returns the direction that a release commits, or null if the card springs back. */
export function resolveSwipe(
  offset: Vector,
  velocity: Vector,
  allowedDirections: readonly SwipeDirection[],
): SwipeDirection | null {
  'worklet';
  const direction = getSwipeDirection(offset);
  if (!allowedDirections.includes(direction)) return null;
  const isPastThreshold = getSwipeProgress(offset, direction) === 1;
  const outwardVelocity = direction === 'down' ? velocity.y : velocity.x * Math.sign(offset.x);
  // Flinging back toward the centre cancels. A fling alone never mutes.
  if (isPastThreshold) return outwardVelocity > -FLING_VELOCITY ? direction : null;
  const isFling =
    direction !== 'down' &&
    outwardVelocity >= FLING_VELOCITY &&
    Math.abs(offset.x) >= MIN_FLING_DISTANCE;
  return isFling ? direction : null;
}
