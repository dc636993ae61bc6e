import { resolveSwipe } from './swipe';

const ALL_DIRECTIONS = ['right', 'left', 'down'] as const;
const AT_REST = { x: 0, y: 0 };

it.each([
  ['a long drag right commits', { x: 120, y: 0 }, AT_REST, 'right'],
  ['a long drag left commits', { x: -120, y: 0 }, AT_REST, 'left'],
  ['a short drag springs back', { x: 80, y: 0 }, AT_REST, null],
  ['a short fling commits', { x: 50, y: 0 }, { x: 1_200, y: 0 }, 'right'],
  ['a twitch does not commit', { x: 12, y: 0 }, { x: 1_200, y: 0 }, null],
  ['a fling back to the centre cancels', { x: 150, y: 0 }, { x: -1_200, y: 0 }, null],
  ['a drag that would commit sideways is too short to mute', { x: 0, y: 120 }, AT_REST, null],
  ['a downward fling does not mute', { x: 0, y: 120 }, { x: 0, y: 3_000 }, null],
  ['a long drag down mutes', { x: 0, y: 190 }, AT_REST, 'down'],
  ['a thumb arc to the right is not a mute', { x: 160, y: 190 }, AT_REST, 'right'],
  ['a drag up does nothing', { x: 0, y: -300 }, AT_REST, null],
])('%s', (_name, offset, velocity, expected) => {
  expect(resolveSwipe(offset, velocity, ALL_DIRECTIONS)).toBe(expected);
});

it('ignores a direction that is not allowed', () => {
  expect(resolveSwipe({ x: -200, y: 0 }, AT_REST, ['right'])).toBeNull();
});
