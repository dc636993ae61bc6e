/** Once the faults stop, no action is lost, and the app and the mailbox converge. */
import assert from 'node:assert';

import type { StackIndex } from '@/lib/api/cards';
import type { Card, Schemas } from '@/lib/api/types';
import { getThreadKey } from '@/lib/triage/cards';

import { reconnectAccounts } from './fault-steps';
import { clearGoogleFaults } from './google-faults';
import { getOwnResponse, getSentName } from './mailbox-changes';
import {
  getEventKey,
  getLabelKey,
  getMuteKey,
  getResponseKey,
  getSchedule,
  getScheduleKey,
  getSentKey,
  NO_SCHEDULE,
  type Value,
} from './model';
import type { Mailbox, Message } from './server-process';
import type { World } from './world';

/** Outlasts a lease and the idle poll interval. */
const ROUND_DURATION_MS = 150_000;
const MAX_ROUND_COUNT = 100;
const STACK_WINDOW_MS = 14 * 86_400_000;

/** Only time passes, and the user does what the app asks for: Retry and signing in again. */
async function waitUntilIdle(world: World): Promise<void> {
  const { phone } = world;
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    await world.drainNetwork();
    const wasIdle =
      phone.app.getActions().length === 0 &&
      phone.getAccounts().every(({ status }) => status === 'active');
    await reconnectAccounts(world);
    for (const { id, status } of phone.app.getActions()) {
      if (status === 'failed') phone.app.retryAction(id);
    }
    await world.drainNetwork();
    await world.advanceTime(ROUND_DURATION_MS);
    await world.runServer('run_jobs');
    await world.drainNetwork();
    const isActive = phone.getAccounts().every(({ status }) => status === 'active');
    if (wasIdle && isActive && !(await world.runServer<boolean>('has_pending_fetches'))) return;
  }
  assert.fail(`The queue never empties: ${JSON.stringify(phone.app.getActions())}`);
}

async function checkAppMatchesServer(world: World): Promise<void> {
  const { entries } = await world.queryServer<StackIndex>('GET', '/stack');
  const describeVersions = (items: readonly Pick<Card, 'account_id' | 'thread_id' | 'version'>[]) =>
    items.map((item) => `${getThreadKey(item)} ${item.version}`).sort();
  expect(describeVersions(world.phone.getCards())).toEqual(describeVersions(entries));
  const { plans } = await world.queryServer<Schemas['PlanList']>('GET', '/plans');
  expect(world.phone.getPlans()).toEqual(expect.arrayContaining(plans));
  // A suggestion whose mail is in Trash goes when the Plans tab opens, which refreshes them.
  await Promise.all([world.phone.app.refreshPlans(), world.drainNetwork()]);
  expect(world.phone.getPlans()).toHaveLength(plans.length);
}

/** Returns the actual value of each key of the model; an absent one is false. */
async function observeValues(world: World): Promise<Map<string, Value>> {
  const values = new Map<string, Value>();
  for (const { address, messages, events } of world.mailboxes) {
    for (const message of messages) {
      const { id, threadId, labels } = message;
      values.set(getLabelKey(address, id, world.doneLabel), labels.includes(world.doneLabel));
      values.set(getScheduleKey(address, threadId), NO_SCHEDULE);
      if (labels.includes('SENT')) values.set(getSentKey(address, getSentName(message)), true);
    }
    for (const event of events) {
      values.set(getEventKey(address, event.summary), true);
      const response = getOwnResponse(address, event);
      if (response !== 'needsAction') values.set(getResponseKey(address, event.summary), response);
    }
  }
  for (const card of world.phone.getCards()) {
    const key = getScheduleKey(world.getAddress(card.account_id), card.thread_id);
    values.set(key, getSchedule(card));
  }
  const { senders } = await world.queryServer<Schemas['SenderStatusList']>('GET', '/senders');
  for (const { account_id, address } of senders) {
    values.set(getMuteKey(world.getAddress(account_id), address), true);
  }
  return values;
}

/** A reply is in Sent, or its draft is back; a draft that looks safe to send was never sent. */
function checkDrafts(world: World, actualValues: Map<string, Value>): void {
  for (const { id, accountId, problem } of world.phone.app.getDrafts()) {
    const key = getSentKey(world.getAddress(accountId), id);
    const intent = [...world.model.intents.values()].find(({ values }) => values.has(key));
    if (problem !== 'send_unconfirmed') {
      assert(!actualValues.has(key), `A draft offers to repeat this: ${key}`);
    } else if (intent && world.model.isKnownToApp(key)) {
      world.incrementCount('sends reported as unconfirmed');
      world.model.abandonIntent(intent);
    }
  }
}

function checkValues(world: World, actualValues: Map<string, Value>): void {
  const { model } = world;
  for (const key of model.getKeys()) {
    const [actual, expected] = [actualValues.get(key) ?? false, model.getValue(key)];
    if (model.isAmbiguous(key)) {
      world.incrementCount('values with several correct outcomes');
      model.setValue(key, actual);
    } else if (expected !== undefined) {
      if (model.isKnownToApp(key)) world.incrementCount('values of actions verified');
      assert.equal(actual, expected, `Lost action: ${key} is ${actual}, expected ${expected}.`);
    }
  }
}

/** An Undo that races with a move to Trash can leave both labels, and Trash wins. */
function isInInbox({ labels }: Message): boolean {
  return labels.includes('INBOX') && !labels.includes('TRASH');
}

/** Returns the message that the thread's card must show as new mail, if any. */
function findAwaitingMessage(world: World, address: string, messages: Message[]) {
  const { model } = world;
  const inboxMessages = messages.filter(isInInbox);
  const message = inboxMessages.at(-1);
  if (!message) return undefined;
  const isAnswered = messages.some(
    (sent) =>
      (model.answeredMessageIds.get(getSentKey(address, getSentName(sent))) ?? '') >= message.id,
  );
  const isAwaiting =
    inboxMessages.some(({ labels }) => labels.includes(world.doneLabel)) &&
    Date.parse(message.receivedAt) >= world.phone.timers.getNow().getTime() - STACK_WINDOW_MS &&
    !model.getValue(getMuteKey(address, message.sender));
  return isAwaiting && !isAnswered ? message : undefined;
}

function checkCardsMatchMailbox(world: World, { address, messages }: Mailbox): void {
  const cards = world.phone
    .getCards()
    .filter((card) => world.getAddress(card.account_id) === address);
  for (const threadId of new Set(messages.map((message) => message.threadId))) {
    const threadMessages = world.getThreadMessages(address, threadId);
    const inboxMessages = threadMessages.filter(isInInbox);
    const card = cards.find(({ thread_id }) => thread_id === threadId);
    const name = `${address} thread ${threadId}`;
    if (getSchedule(card) === NO_SCHEDULE) {
      const expectedId = findAwaitingMessage(world, address, threadMessages)?.id;
      const shownId = card?.state === 'new' ? card.message_id : undefined;
      assert.equal(shownId, expectedId, `${name} shows ${shownId}, expected ${expectedId}.`);
    }
    if (!card) continue;
    assert.equal(card.is_in_inbox, inboxMessages.length > 0, `${name} has a wrong is_in_inbox.`);
    if (!card.is_in_inbox) continue;
    const isUnread = inboxMessages.some(({ labels }) => labels.includes('UNREAD'));
    assert.equal(card.message_id, inboxMessages.at(-1)?.id, `${name} shows an older message.`);
    assert.equal(card.is_unread, isUnread, `${name} has a wrong is_unread.`);
  }
}

export async function runCheckpoint(world: World): Promise<void> {
  world.trace.push('checkpoint');
  world.incrementCount('checkpoints');
  world.faultPercent = 0;
  await clearGoogleFaults(world);
  world.setOnline(true);
  await waitUntilIdle(world);

  await checkAppMatchesServer(world);
  const actualValues = await observeValues(world);
  checkDrafts(world, actualValues);
  checkValues(world, actualValues);
  for (const mailbox of world.mailboxes) checkCardsMatchMailbox(world, mailbox);
  world.model.completeCheckpoint();
}
