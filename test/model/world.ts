import assert from 'node:assert';

import type { DoneAction } from '@/lib/triage/overlay';

import { checkDisplay } from './display-checks';
import { checkChanges, checkEventsAreUnique, describeChanges } from './mailbox-changes';
import { Model, type Intent } from './model';
import { createAdapter, type Exchange, type HttpResponse } from './network';
import { flushPromises, Phone } from './phone';
import { Random } from './random';
import { deliverRequest } from './request-delivery';
import type { Mailbox, ServerProcess } from './server-process';

const START_TIME = new Date('2027-01-11T10:00:00Z');
const PING_INTERVAL_MS = 25_000;
const MAX_NETWORK_MOVE_COUNT = 500;
/** About as many commits and requests to Google as an action or a poll makes. */
const MAX_EFFECT_COUNT = 12;

/** The phone, the network and the server of one episode, with the model of what they must do. */
export class World {
  readonly random: Random;
  readonly model = new Model();
  readonly phone = new Phone(
    createAdapter((exchange) => this.startExchange(exchange)),
    START_TIME,
  );
  readonly doneAction: DoneAction;
  /** The label that Done removes. */
  readonly doneLabel: string;
  readonly trace: string[] = [];
  /** The intents that each toast's Undo withdraws. */
  readonly intentsByToast = new WeakMap<object, Intent[]>();
  readonly undoneIntents = new Set<Intent | undefined>();
  mailboxes: Mailbox[] = [];
  /** The share of the app's requests that fail. */
  faultPercent = 0;
  private exchanges: Exchange[] = [];

  constructor(
    seed: number,
    private readonly server: ServerProcess,
    private readonly counts: Map<string, number>,
  ) {
    this.random = new Random(seed);
    this.doneAction = this.random.pickBoolean(75) ? 'archive' : 'mark_read';
    this.doneLabel = this.doneAction === 'archive' ? 'INBOX' : 'UNREAD';
  }

  incrementCount(name: string, amount = 1): void {
    this.counts.set(name, (this.counts.get(name) ?? 0) + amount);
  }

  logDetail(text: string): void {
    this.trace.push(`     ${text}`);
  }

  getAddress(accountId: string): string {
    const account = this.phone.getAccounts().find(({ id }) => id === accountId);
    assert(account, `The app has no account ${accountId}.`);
    return account.email;
  }

  getThreadMessages(address: string, threadId: string) {
    const mailbox = this.mailboxes.find((candidate) => candidate.address === address);
    return mailbox?.messages.filter((message) => message.threadId === threadId) ?? [];
  }

  /** Favours the threads with an action since the last checkpoint, where races can occur. */
  pickFromThreads<Item>(items: readonly Item[], getScheduleKey: (item: Item) => string) {
    const changedItems = items.filter((item) => this.model.isChangedByApp(getScheduleKey(item)));
    const isRace = changedItems.length > 0 && this.random.pickBoolean(50);
    return this.random.pickItem(isRace ? changedItems : items);
  }

  /** Runs a command by which the test itself changes Google. */
  async arrangeState<Result = void>(name: string, options: object = {}): Promise<Result> {
    const reply = await this.server.runCommand<Result>(name, options, this.phone.timers.getNow());
    this.mailboxes = reply.mailboxes;
    for (const type of reply.events) this.phone.receiveEvent(type);
    return reply.result;
  }

  callMailbox(address: string, method: string, options: object = {}): Promise<void> {
    return this.arrangeState('call_mailbox', { address, method, options });
  }

  /** Runs a command of the server, which may change Google only as `intent` allows. */
  async runServer<Result = void>(name: string, options: object = {}, intent?: Intent) {
    const before = this.mailboxes;
    const result = await this.arrangeState<Result>(name, options);
    const changes = describeChanges(before, this.mailboxes);
    for (const change of changes) {
      this.logDetail(change);
      if (change.includes(' sent ')) this.incrementCount('emails sent');
      if (change.includes(' event ')) this.incrementCount('events created');
    }
    checkChanges(changes, intent);
    checkEventsAreUnique(this.mailboxes);
    return result;
  }

  /** Reads from the server with the app's session, without the app or a fault. */
  async queryServer<Body>(method: string, url: string, json?: object): Promise<Body> {
    const headers = { Authorization: `Bearer ${this.phone.app.useSessionStore.getState().token}` };
    const request = { method, url, headers, json };
    const { status, body } = await this.runServer<HttpResponse>('send_request', { request });
    assert.equal(status, 200, `${method} ${url} returned ${status}: ${body}`);
    return JSON.parse(body);
  }

  async restartServer(): Promise<void> {
    this.incrementCount('server restarts');
    this.phone.dropSocket();
    await this.runServer('restart_server');
  }

  pickEffectCount(): number {
    return this.random.pickInteger(MAX_EFFECT_COUNT);
  }

  /** A request of the old process may still reach the server, but its response goes nowhere. */
  async restartApp(): Promise<void> {
    this.incrementCount('app restarts');
    for (const exchange of this.exchanges) exchange.complete = () => {};
    await this.phone.launchApp();
  }

  setOnline(isOnline: boolean): void {
    this.phone.setOnline(isOnline);
    if (!isOnline)
      for (const exchange of this.exchanges.splice(0)) exchange.complete('ERR_NETWORK');
  }

  /** Moves both clocks and fires the phone's timers. Requests stay where they are. */
  async advanceTime(durationMs: number): Promise<void> {
    let remainingMs = durationMs;
    for (; remainingMs > PING_INTERVAL_MS; remainingMs -= PING_INTERVAL_MS) {
      this.phone.timers.advance(PING_INTERVAL_MS);
      this.phone.receiveEvent('ping');
    }
    this.phone.timers.advance(remainingMs);
    await flushPromises();
  }

  /** Makes up to `moveCount` moves, each of one request or response, in a random order. */
  async advanceNetwork(moveCount: number): Promise<boolean> {
    for (let index = 0; index < moveCount; index += 1) {
      const { socket, isOnline } = this.phone;
      if (socket && !socket.isOpen && isOnline) {
        socket.isOpen = true;
        this.phone.receiveEvent('ready');
      }
      await flushPromises();
      if (this.phone.storage.hasCrashed) await this.restartApp();
      checkDisplay(this);
      const exchange = this.random.pickItem(this.exchanges);
      if (!exchange) return true;
      await this.moveExchange(exchange);
    }
    await flushPromises();
    return false;
  }

  async drainNetwork(): Promise<void> {
    assert(await this.advanceNetwork(MAX_NETWORK_MOVE_COUNT), 'The app never stops requesting.');
  }

  private startExchange(exchange: Exchange): void {
    const intent = this.model.intents.get(exchange.actionId ?? '');
    if (intent) intent.wasRequested = true;
    if (this.phone.isOnline) this.exchanges.push(exchange);
    else exchange.complete('ERR_NETWORK');
  }

  private async moveExchange(exchange: Exchange): Promise<void> {
    const outcome = exchange.response ?? (await deliverRequest(this, exchange));
    if (!outcome) return;
    this.exchanges = this.exchanges.filter((other) => other !== exchange);
    exchange.complete(outcome);
  }
}
