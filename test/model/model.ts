/** What the user has asked for, and the state that must result. It knows nothing of the queue. */
import type { Card } from '@/lib/api/types';

export type Value = string | boolean;

/** One thing that the user asked for. Its id is that of the queued action. */
export interface Intent {
  id: string;
  kind: string;
  /** The values that it sets, by key. */
  values: Map<string, Value>;
  /** The changes to Google that its request may still make, as `describeChanges` words them. */
  allowedChanges: Set<string>;
  /** Whether the app has started a request for it. */
  wasRequested: boolean;
  /** Set on an undo. */
  target?: Intent;
}

interface Write {
  value: Value;
  /** Absent for a change by another client, and for an observed value. */
  intent?: Intent;
}

export const ADDRESSES = ['alex@example.com', 'alex@work.example'] as const;
export const NO_SCHEDULE = 'none';

export const getLabelKey = (address: string, messageId: string, label: string) =>
  `${address} message ${messageId} ${label}`;
export const getScheduleKey = (address: string, threadId: string) =>
  `${address} thread ${threadId} schedule`;
export const getMuteKey = (address: string, sender: string) => `${address} mutes ${sender}`;
export const getSentKey = (address: string, name: string) => `${address} sent ${name}`;
export const getEventKey = (address: string, title: string) => `${address} event ${title}`;
export const getResponseKey = (address: string, title: string) => `${address} answer ${title}`;

export function formatSchedule(state: 'later' | 'todo', time: string | Date): string {
  return `${state} ${new Date(time).toISOString()}`;
}

export function getSchedule(card: Card | undefined): string {
  if (card?.todo) return formatSchedule('todo', card.todo.due_at);
  return card?.snoozed_until ? formatSchedule('later', card.snoozed_until) : NO_SCHEDULE;
}

/**
 * The last write to a key wins, and Undo removes a write. A key is ambiguous until the next
 * checkpoint when more than one outcome is correct: another client raced with the app, or the
 * user withdrew an action that is not the key's last or whose outcome is unknown.
 */
export class Model {
  readonly intents = new Map<string, Intent>();
  /** The inbox message that each reply answers, by the reply's sent key. */
  readonly answeredMessageIds = new Map<string, string>();
  private readonly writesByKey = new Map<string, Write[]>();
  // These four cover the time since the last checkpoint.
  private readonly appKeys = new Set<string>();
  private readonly externalKeys = new Set<string>();
  private readonly ambiguousKeys = new Set<string>();
  private readonly revertedKeys = new Set<string>();

  getKeys(): string[] {
    return [...this.writesByKey.keys()];
  }

  getValue(key: string): Value | undefined {
    return this.writesByKey.get(key)?.at(-1)?.value;
  }

  isAmbiguous(key: string): boolean {
    return this.ambiguousKeys.has(key) || (this.appKeys.has(key) && this.externalKeys.has(key));
  }

  /** Whether the app must display the key's value already, without having heard from the server. */
  isKnownToApp(key: string): boolean {
    return this.appKeys.has(key) && !this.isAmbiguous(key) && !this.revertedKeys.has(key);
  }

  isChangedByApp(key: string): boolean {
    return this.appKeys.has(key);
  }

  isReverted(key: string): boolean {
    return this.revertedKeys.has(key);
  }

  setValue(key: string, value: Value, intent?: Intent): void {
    this.writesByKey.set(key, [...(this.writesByKey.get(key) ?? []), { value, intent }]);
  }

  /** Sets the value that a key has before anyone changes it. */
  initializeValue(key: string, value: Value): void {
    if (!this.writesByKey.has(key)) this.setValue(key, value);
  }

  setExternalValue(key: string, value: Value): void {
    this.externalKeys.add(key);
    this.setValue(key, value);
  }

  /** The app has shown the arrival, so a later action on its card does not race with it. */
  setArrivalValue(key: string, value: Value): void {
    if (this.appKeys.has(key)) this.markAmbiguous(key);
    this.setValue(key, value);
  }

  markAmbiguous(key: string): void {
    this.ambiguousKeys.add(key);
  }

  addIntent(intent: Intent): void {
    this.intents.set(intent.id, intent);
    for (const [key, value] of intent.values) {
      this.appKeys.add(key);
      this.setValue(key, value, intent);
    }
  }

  undoIntent(intent: Intent): void {
    if (!intent.wasRequested) intent.allowedChanges.clear();
    for (const key of intent.values.keys()) {
      const writes = this.writesByKey.get(key) ?? [];
      if (writes.at(-1)?.intent === intent) writes.pop();
      else this.markAmbiguous(key);
      this.appKeys.add(key);
      this.revertedKeys.add(key);
    }
  }

  /** The user gave up on an action that the server may or may not have applied. */
  abandonIntent(intent: Intent): void {
    for (const key of (intent.target ?? intent).values.keys()) this.markAmbiguous(key);
  }

  completeCheckpoint(): void {
    for (const keys of [this.appKeys, this.externalKeys, this.ambiguousKeys, this.revertedKeys]) {
      keys.clear();
    }
  }
}
