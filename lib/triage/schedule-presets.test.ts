import * as fc from 'fast-check';

import { buildCard } from '@/test/factories';
import { TEST_NOW } from '@/test/fake-clock';
import { PROPERTY_OPTIONS } from '@/test/triage-arbitraries';

import { getLaterPresets, getNextMorning, proposeTodo } from './schedule-presets';

const timeArbitrary = fc.date({
  min: new Date(2027, 0, 1),
  max: new Date(2028, 0, 1),
  noInvalidDate: true,
});

describe('getNextMorning', () => {
  it('is tomorrow at 8:00 in the evening', () => {
    expect(getNextMorning(new Date(2027, 0, 11, 22))).toEqual(new Date(2027, 0, 12, 8));
  });

  it('is the same day before 8:00', () => {
    expect(getNextMorning(new Date(2027, 0, 11, 1, 30))).toEqual(new Date(2027, 0, 11, 8));
  });

  it('is 8:00 local time after every night of the year, daylight saving included', () => {
    for (let day = 1; day <= 365; day += 1) {
      expect(getNextMorning(new Date(2027, 0, day, 22))).toEqual(new Date(2027, 0, day + 1, 8));
    }
  });
});

describe('getLaterPresets', () => {
  it('offers the evening, tomorrow, the weekend and next week on a Monday morning', () => {
    expect(getLaterPresets(TEST_NOW)).toEqual([
      { name: 'thisEvening', time: new Date(2027, 0, 11, 18) },
      { name: 'tomorrow', time: new Date(2027, 0, 12, 8) },
      { name: 'weekend', time: new Date(2027, 0, 16, 8) },
      { name: 'nextWeek', time: new Date(2027, 0, 18, 8) },
    ]);
  });

  it('offers only future times, each later than the one before', () => {
    fc.assert(
      fc.property(timeArbitrary, (now) => {
        const times = [now, ...getLaterPresets(now).map(({ time }) => time)];
        expect(times.slice(1).every((time, index) => time > times[index]!)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('proposes tomorrow at 9:00 for an email without a date', () => {
  expect(proposeTodo(buildCard(), TEST_NOW)).toEqual({
    dueAt: new Date(2027, 0, 12, 9),
    phrase: null,
  });
});
