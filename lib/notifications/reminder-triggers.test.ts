import type { Card } from '@/lib/api/types';
import { useProfileStore } from '@/lib/stores/profile-store';
import { buildCard, buildProfile } from '@/test/factories';
import { TEST_NOW } from '@/test/fake-clock';
import { getFakeServices } from '@/test/fake-services';
import { buildMailPayload } from '@/test/notification-factories';
import {
  getDisplayedPayloads,
  setServerNotifications,
  setStoredCards,
  signInWithNotifications,
} from '@/test/notification-setup';

import { synchronizeNotifications } from './presenter';
import { MAX_TRIGGER_COUNT, synchronizeReminderTriggers } from './reminder-triggers';

const HOUR_MS = 3_600_000;
const DUE_AT = new Date(TEST_NOW.getTime() + HOUR_MS);
const TODO_ID = `todo:account-work:lease:${DUE_AT.getTime() / 1000}`;
const serverReminder = buildMailPayload({ id: TODO_ID, kind: 'todo' });

function buildTodoCard(overrides: Partial<Card> = {}): Card {
  const todo = { due_at: DUE_AT.toISOString(), source_text: null };
  return buildCard({ thread_id: 'lease', subject: 'Lease', state: 'todo', todo, ...overrides });
}

function buildLaterCard(hourCount: number): Card {
  const until = new Date(TEST_NOW.getTime() + hourCount * HOUR_MS);
  return buildCard({ state: 'later', snoozed_until: until.toISOString() });
}

async function scheduleCards(...cards: Card[]): Promise<string[]> {
  setStoredCards(cards);
  await synchronizeReminderTriggers();
  return getFakeServices().notifier.getScheduledIds();
}

beforeEach(() => signInWithNotifications());

test('a Todo fires at its time with the id that the server uses', async () => {
  await scheduleCards(buildTodoCard());

  getFakeServices().clock.advance(HOUR_MS);

  expect(getDisplayedPayloads()).toMatchObject([{ id: TODO_ID, title: 'Due now: Lease' }]);
});

test("the server's reminder is skipped after the trigger has fired", async () => {
  await scheduleCards(buildTodoCard());
  getFakeServices().clock.advance(HOUR_MS);

  setServerNotifications([serverReminder]);
  await synchronizeNotifications();

  expect(getFakeServices().push.send).not.toHaveBeenCalled();
});

test("the server's reminder replaces a trigger that is late", async () => {
  await scheduleCards(buildTodoCard());

  setServerNotifications([serverReminder]);
  await synchronizeNotifications();

  expect(getDisplayedPayloads()).toEqual([serverReminder]);
  expect(await getFakeServices().notifier.getScheduledIds()).toEqual([]);
});

test("a phone whose clock is slow does not schedule the server's reminder again", async () => {
  const card = buildTodoCard();
  await scheduleCards(card);
  setServerNotifications([serverReminder]);
  await synchronizeNotifications();

  expect(await scheduleCards(card)).toEqual([]);
});

test('a fired trigger stays while the server has not listed it', async () => {
  await scheduleCards(buildTodoCard());
  getFakeServices().clock.advance(HOUR_MS);

  await synchronizeNotifications();

  expect(getDisplayedPayloads()).toHaveLength(1);
});

test('a fired trigger is removed when the server withdraws it', async () => {
  await scheduleCards(buildTodoCard());
  getFakeServices().clock.advance(HOUR_MS);

  setServerNotifications([], [TODO_ID]);
  await synchronizeNotifications();

  expect(getDisplayedPayloads()).toEqual([]);
});

test('completing a Todo cancels its trigger', async () => {
  await scheduleCards(buildTodoCard());

  expect(await scheduleCards()).toEqual([]);
});

test('undoing the completion schedules the trigger again', async () => {
  await scheduleCards(buildTodoCard());
  await scheduleCards();

  expect(await scheduleCards(buildTodoCard())).toEqual([TODO_ID]);
});

test('only the soonest reminders are scheduled', async () => {
  const laterCards = Array.from({ length: 70 }, (_, index) => buildLaterCard(index + 2));
  await scheduleCards(...laterCards);

  const ids = await scheduleCards(...laterCards, buildTodoCard());

  expect(ids).toHaveLength(MAX_TRIGGER_COUNT);
  expect(ids).toContain(TODO_ID);
});

test.each([
  ['important', 2],
  ['codes_only', 1],
  ['off', 0],
] as const)('level %s schedules %d of a Todo and a Later', async (level, expectedCount) => {
  useProfileStore.setState({ profile: buildProfile({ preferences: { notify_level: level } }) });

  expect(await scheduleCards(buildTodoCard(), buildLaterCard(2))).toHaveLength(expectedCount);
});

test('the reminder of a code email has no code', async () => {
  const loginCode = { code: '482913', expires_at: DUE_AT.toISOString() };
  await scheduleCards(buildTodoCard({ subject: 'Code 482913', login_code: loginCode }));

  getFakeServices().clock.advance(HOUR_MS);

  expect(getDisplayedPayloads()).toHaveLength(1);
  expect(JSON.stringify(getDisplayedPayloads())).not.toContain('482913');
});
