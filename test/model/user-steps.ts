/** What the user does in the app, through the commands that the screens call. */
import type { Card } from '@/lib/api/types';

import {
  formatSchedule,
  getEventKey,
  getLabelKey,
  getMuteKey,
  getResponseKey,
  getSchedule,
  getScheduleKey,
  getSentKey,
  NO_SCHEDULE,
  type Intent,
  type Value,
} from './model';
import type { World } from './world';

const HOUR_MS = 3_600_000;
const REPLY_PREFIXES = {
  accepted: 'Accepted',
  tentative: 'Tentatively accepted',
  declined: 'Declined',
};

type Effects = { values: [string, Value][]; allowedChanges?: string[] };

/** Runs `command`, and records an intent for each action that it queues. */
export function recordIntents(
  world: World,
  command: () => void,
  getEffects: (accountId: string | null) => Effects,
): Intent[] {
  const { app } = world.phone;
  command();
  const intents = app
    .getActions()
    .filter(({ id }) => !world.model.intents.has(id))
    .map(({ id, kind, accountId }): Intent => {
      const { values, allowedChanges } = getEffects(accountId);
      world.logDetail(`${kind} ${id.slice(-4)}: ${values.map((entry) => entry.join(' = '))}`);
      world.incrementCount(`action: ${kind}`);
      return {
        id,
        kind,
        values: new Map(values),
        allowedChanges: new Set(allowedChanges),
        wasRequested: false,
      };
    });
  for (const intent of intents) world.model.addIntent(intent);
  const toast = app.useToastStore.getState().toasts.at(-1);
  if (toast && !world.intentsByToast.has(toast)) world.intentsByToast.set(toast, intents);
  return intents;
}

function getCardKey(world: World, card: Card): string {
  return getScheduleKey(world.getAddress(card.account_id), card.thread_id);
}

/** Account ids are random, so the app's own order may differ between two runs of a seed. */
function sortCards(world: World, cards: readonly Card[]): Card[] {
  return [...cards].sort((left, right) =>
    getCardKey(world, left).localeCompare(getCardKey(world, right)),
  );
}

function pickStackCard(world: World): Card | undefined {
  const { cards, bundle } = world.phone.getStack();
  return world.pickFromThreads(sortCards(world, [...cards, ...bundle]), (card) =>
    getCardKey(world, card),
  );
}

function pickFutureTime(world: World): Date {
  return new Date(world.phone.getTime() + world.random.pickItem([0.5, 3, 22]) * HOUR_MS);
}

function buildScheduleValue(world: World, card: Card, schedule: string): [string, Value] {
  const address = world.getAddress(card.account_id);
  const key = getCardKey(world, card);
  const newestMessage = world
    .getThreadMessages(address, card.thread_id)
    .findLast(({ labels }) => !labels.includes('SENT'));
  // The action races with a newer message that the card does not show yet.
  if (newestMessage?.id !== card.message_id) world.model.markAmbiguous(key);
  return [key, schedule];
}

/** Done covers the thread's messages up to the displayed one. */
function buildDoneEffects(world: World, cards: readonly Card[]): Effects {
  const labelKeys = cards.flatMap((card) => {
    const address = world.getAddress(card.account_id);
    return world
      .getThreadMessages(address, card.thread_id)
      .filter(({ id }) => id <= card.message_id)
      .map(({ id }) => getLabelKey(address, id, world.doneLabel));
  });
  return {
    values: [
      ...labelKeys.map((key): [string, Value] => [key, false]),
      ...cards.map((card) => buildScheduleValue(world, card, NO_SCHEDULE)),
    ],
    allowedChanges: labelKeys.map((key) => `-${key}`),
  };
}

export function markDone(world: World): void {
  const card = pickStackCard(world);
  if (!card) return;
  const command = () => world.phone.app.markDone(card);
  recordIntents(world, command, () => buildDoneEffects(world, [card]));
}

export function clearBundle(world: World): void {
  const cards = sortCards(world, world.phone.getStack().bundle);
  if (cards.length === 0) return;
  const command = () => world.phone.app.clearBundle(cards);
  recordIntents(world, command, (accountId) =>
    buildDoneEffects(
      world,
      cards.filter((card) => card.account_id === accountId),
    ),
  );
}

export function saveForLater(world: World): void {
  const card = pickStackCard(world);
  if (!card) return;
  const until = pickFutureTime(world);
  // A Todo stays one, and Later never brings its due time forward.
  const schedule = card.todo
    ? formatSchedule('todo', new Date(Math.max(Date.parse(card.todo.due_at), until.getTime())))
    : formatSchedule('later', until);
  const value = buildScheduleValue(world, card, schedule);
  const command = () => world.phone.app.saveForLater(card, until);
  recordIntents(world, command, () => ({ values: [value] }));
}

export function saveTodo(world: World): void {
  const card = pickStackCard(world);
  if (!card) return;
  const dueAt = pickFutureTime(world);
  const value = buildScheduleValue(world, card, formatSchedule('todo', dueAt));
  const command = () => world.phone.app.saveTodo(card, dueAt, null);
  recordIntents(world, command, () => ({ values: [value] }));
}

export function muteSender(world: World): void {
  const card = pickStackCard(world);
  if (!card) return;
  const muteKey = getMuteKey(world.getAddress(card.account_id), card.sender.address);
  const values: Effects['values'] = [[muteKey, true], buildScheduleValue(world, card, NO_SCHEDULE)];
  const command = () => world.phone.app.muteSender(card);
  recordIntents(world, command, () => ({ values }));
}

export function sendReply(world: World): void {
  const card = pickStackCard(world);
  if (!card) return;
  const { app } = world.phone;
  const draftId = `draft-${world.model.intents.size}`;
  const draft = app.createSourcedDraft(draftId, 'reply', app.convertCardToSource(card));
  const sentKey = getSentKey(world.getAddress(card.account_id), draftId);
  const schedule = buildScheduleValue(world, card, card.todo ? getSchedule(card) : NO_SCHEDULE);
  world.model.initializeValue(sentKey, false);
  world.model.answeredMessageIds.set(sentKey, card.message_id);
  const command = () => app.sendDraft({ ...draft, text: draftId }, card);
  recordIntents(world, command, () => ({
    values: [[sentKey, true], schedule],
    allowedChanges: [`+${sentKey}`],
  }));
}

export function respondToInvite(world: World): void {
  const plan = world.random.pickItem(world.phone.getPlans().filter(({ invite }) => invite));
  if (!plan) return;
  const response = world.random.pickItem(['accepted', 'tentative', 'declined'] as const);
  const address = world.getAddress(plan.account_id);
  const eventKey = getEventKey(address, plan.title);
  const responseKey = getResponseKey(address, plan.title);
  const sentKey = getSentKey(address, `${REPLY_PREFIXES[response]}: ${plan.title}`);
  const command = () => world.phone.app.respondToInvite(plan, response);
  recordIntents(world, command, () => ({
    values: [
      [eventKey, true],
      [responseKey, response],
    ],
    allowedChanges: [`+${eventKey}`, `+${responseKey} ${response}`, `+${sentKey}`],
  }));
}

export function addPlan(world: World): void {
  const plans = world.phone.getPlans().filter(({ status }) => status === 'pending');
  const plan = world.random.pickItem(plans);
  if (!plan) return;
  const address = world.getAddress(plan.account_id);
  const eventKey = getEventKey(address, plan.title);
  const command = () => world.phone.app.addPlan(plan, address);
  recordIntents(world, command, () => ({
    values: [[eventKey, true]],
    allowedChanges: [`+${eventKey}`, `+${getResponseKey(address, plan.title)} needsAction`],
  }));
}
