import { expect, type Locator } from '@playwright/test';

const MOVE_STEP_COUNT = 10;
const SWIPE_OFFSETS = {
  right: { x: 180, y: 0 },
  left: { x: -180, y: 0 },
  down: { x: 0, y: 280 },
};

interface Point {
  x: number;
  y: number;
}

export interface Touch {
  /** Moves the finger to `offset` points from where it went down. */
  moveTo(offset: Point): Promise<void>;
  release(): Promise<void>;
}

/** Puts a finger on the middle of `target`, once that has stopped moving and is uncovered. */
export async function startTouch(target: Locator): Promise<Touch> {
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error('The touch target is not visible.');
  const origin = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await target.page().context().newCDPSession(target.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [origin] });

  let current: Point = { x: 0, y: 0 };
  return {
    async moveTo(offset) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const progress = step / MOVE_STEP_COUNT;
        const x = origin.x + current.x + (offset.x - current.x) * progress;
        const y = origin.y + current.y + (offset.y - current.y) * progress;
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [{ x, y }],
        });
      }
      current = offset;
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      // The session stays attached: detaching it resets the page's offline emulation.
    },
  };
}

export async function dragBy(target: Locator, offset: Point): Promise<void> {
  const touch = await startTouch(target);
  await touch.moveTo(offset);
  await touch.release();
}

/** Drags far enough to commit a Stack card's action. */
export function swipeCard(card: Locator, direction: keyof typeof SWIPE_OFFSETS): Promise<void> {
  return dragBy(card, SWIPE_OFFSETS[direction]);
}

/** A long press: holds `target` until `result` is visible. */
export async function holdUntilVisible(target: Locator, result: Locator): Promise<void> {
  const touch = await startTouch(target);
  await expect(result).toBeVisible();
  await touch.release();
}
