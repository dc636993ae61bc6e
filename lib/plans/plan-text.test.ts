import { formatDate, formatTime } from '@/lib/format/dates';
import { buildInvite, buildPlan } from '@/test/plan-factories';

import { describeSchedule, describeTimes, formatPlanDate } from './plan-text';

// No phone that runs these tests is expected to be in either zone.
const CHATHAM = { at: '2027-01-22T20:00:00Z', time_zone: 'Pacific/Chatham', city: 'Waitangi' };
const MARQUESAS = { at: '2027-01-23T03:00:00Z', time_zone: 'Pacific/Marquesas', city: 'Atuona' };

test('a flight shows each end in its own named zone', () => {
  const text = describeTimes(buildPlan({ kind: 'flight', start: CHATHAM, end: MARQUESAS }));

  expect(text).toContain(`${formatTime(CHATHAM.at, CHATHAM.time_zone)} Waitangi time –`);
  expect(text).toContain(`${formatTime(MARQUESAS.at, MARQUESAS.time_zone)} Atuona time`);
});

test('a booking within one other zone names it once', () => {
  const end = { ...CHATHAM, at: '2027-01-25T20:00:00Z' };

  expect(describeTimes(buildPlan({ start: CHATHAM, end })).match(/Waitangi/g)).toHaveLength(1);
});

test('a booking in the zone of the phone names no zone', () => {
  expect(describeTimes(buildPlan())).not.toContain('time');
});

test('an invite shows the time of the phone', () => {
  const day = formatDate(CHATHAM.at, { weekday: 'short' });

  expect(describeTimes(buildInvite({ start: CHATHAM }))).toBe(`${day} ${formatTime(CHATHAM.at)}`);
});

test('an all-day plan keeps its date in any zone', () => {
  const start = { ...CHATHAM, at: '2027-01-20T00:00:00+13:45' };
  const end = { ...CHATHAM, at: '2027-01-21T00:00:00+13:45' };
  const plan = buildInvite({ is_all_day: true, start, end });

  expect(formatPlanDate(plan, start, { day: 'numeric' })).toBe('20');
  expect(describeTimes(plan)).toContain('all day');
});

test('the schedule of a series says how it repeats', () => {
  const plan = buildInvite({ recurrence: { frequency: 'weekly', interval: 2 } });

  expect(describeSchedule(plan)).toContain('every 2 weeks');
});

test('a booking in a zone that the phone does not know is shown in the phone’s zone', () => {
  const start = { ...CHATHAM, time_zone: 'Pacific/Unknown' };

  const text = describeTimes(buildPlan({ start }));

  expect(text).toContain(formatTime(start.at));
  expect(text).not.toContain('Waitangi');
});
