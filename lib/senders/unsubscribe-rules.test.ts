import { addDays } from 'date-fns';

import { TEST_NOW } from '@/test/fake-clock';
import { buildAttempt, buildNoisySender, buildOptions, buildStatus } from '@/test/sender-factories';

import { getUnsubscribeStep, isHandled } from './unsubscribe-rules';

test.each([
  ['one_click', buildOptions()],
  ['email', buildOptions({ has_one_click: false })],
  ['page', buildOptions({ has_one_click: false, email: null })],
  ['block', null],
])('the first step is %s when nothing better is offered', (type, options) => {
  expect(getUnsubscribeStep(options, null).type).toBe(type);
});

test.each([
  ['one_click', 'email', buildOptions()],
  ['one_click', 'page', buildOptions({ email: null })],
  ['email', 'page', buildOptions()],
  ['email', 'block', buildOptions({ has_one_click: false, page: null })],
] as const)('a failed %s is followed by %s', (method, type, options) => {
  expect(getUnsubscribeStep(options, buildAttempt({ method, outcome: 'refused' })).type).toBe(type);
});

test('only Block is left after an accepted request', () => {
  expect(getUnsubscribeStep(buildOptions(), buildAttempt()).type).toBe('block');
});

test.each([
  [1, true],
  [3, false],
])('mail %i days after unsubscribing leaves the sender handled: %s', (dayCount, expected) => {
  const sender = buildNoisySender({ last_received_at: addDays(TEST_NOW, dayCount).toISOString() });

  expect(isHandled(sender, buildStatus({ unsubscribe_attempt: buildAttempt() }))).toBe(expected);
});
