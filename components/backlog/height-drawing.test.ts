import * as fc from 'fast-check';

import { compareHeight, OBJECT_HEIGHTS_MM } from '@/lib/backlog/height';

import { computeDrawnHeights } from './height-drawing';

test('the pile and the object share one scale for any count', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000 }), (messageCount) => {
      const comparison = compareHeight(messageCount);
      const { pileHeight, objectHeight } = computeDrawnHeights(comparison);

      const expectedRatio = (messageCount * 0.2) / OBJECT_HEIGHTS_MM[comparison.objectName];
      expect(pileHeight / objectHeight).toBeCloseTo(expectedRatio);
    }),
    { seed: 1 },
  );
});
