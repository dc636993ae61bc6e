import * as fc from 'fast-check';

import { compareHeight, OBJECT_HEIGHTS_MM, splitHeight } from './height';

test.each([
  [1, 'saltGrain', 'overHalf'],
  [400, 'mug', 'almost'],
  [503, 'mug', 'taller'],
  [10_000, 'door', 'equal'],
  [100_000, 'tree', 'equal'],
])('%d messages are compared with the %s', (messageCount, objectName, relation) => {
  expect(compareHeight(messageCount)).toMatchObject({ objectName, relation });
});

test('the object is within a factor of 5 of the pile for any count', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000 }), (messageCount) => {
      const { heightMm, objectName } = compareHeight(messageCount);
      const ratio = heightMm / OBJECT_HEIGHTS_MM[objectName];
      return ratio > 0.5 && ratio < 5;
    }),
    { seed: 1 },
  );
});

test.each([
  [0.2, '0.2', 'mm'],
  [100.6, '10.1', 'cm'],
  [999.8, '1', 'm'],
  [20_000, '20', 'm'],
])('%d mm is written as %s %s', (heightMm, value, unit) => {
  expect(splitHeight(heightMm)).toEqual({ value, unit });
});
