/** Invariants on every server command: no change that the user did not ask for, and none twice. */
import assert from 'node:assert';

import { getEventKey, getLabelKey, getResponseKey, getSentKey, type Intent } from './model';
import type { Mailbox, Message } from './server-process';

export function getOwnResponse(address: string, event: Mailbox['events'][number] | undefined) {
  return event?.attendees?.find(({ email }) => email === address)?.responseStatus ?? 'needsAction';
}

/** A reply's text is its draft's id, because its subject must match the thread's. */
export function getSentName({ subject, snippet }: Message): string {
  return /^draft-\d+/.exec(snippet)?.[0] ?? subject;
}

/** Lists the state of Google as statements, one for each occurrence. */
function listFacts(mailboxes: readonly Mailbox[]): string[] {
  return mailboxes.flatMap(({ address, messages, events, filterCount }) => [
    ...messages.flatMap((message) =>
      message.labels.map((label) =>
        label === 'SENT'
          ? getSentKey(address, getSentName(message))
          : getLabelKey(address, message.id, label),
      ),
    ),
    ...events.flatMap((event) => [
      getEventKey(address, event.summary),
      `${getResponseKey(address, event.summary)} ${getOwnResponse(address, event)}`,
    ]),
    `${address} has ${filterCount} filters`,
  ]);
}

function subtractFacts(facts: readonly string[], removedFacts: readonly string[]): string[] {
  const remainingFacts = [...facts];
  for (const fact of removedFacts) {
    const index = remainingFacts.indexOf(fact);
    if (index >= 0) remainingFacts.splice(index, 1);
  }
  return remainingFacts;
}

/** Returns `+fact` for each addition and `-fact` for each removal. */
export function describeChanges(before: readonly Mailbox[], after: readonly Mailbox[]): string[] {
  const [oldFacts, newFacts] = [listFacts(before), listFacts(after)];
  return [
    ...subtractFacts(newFacts, oldFacts).map((fact) => `+${fact}`),
    // The addition of the new answer stands for the removal of the old one.
    ...subtractFacts(oldFacts, newFacts)
      .filter((fact) => !fact.includes(' answer '))
      .map((fact) => `-${fact}`),
  ];
}

/** `intent` is that of the request which made `changes`; jobs and other requests have none. */
export function checkChanges(changes: readonly string[], intent: Intent | undefined): void {
  for (const change of changes) {
    assert(intent?.allowedChanges.has(change), `Unrequested or repeated change: ${change}`);
    // A retry may repeat a label change that another client has reverted, but never a creation.
    if (!change.includes(' message ')) intent?.allowedChanges.delete(change);
  }
}

export function checkEventsAreUnique(mailboxes: readonly Mailbox[]): void {
  for (const { address, events } of mailboxes) {
    const titles = events.map((event) => event.summary);
    assert.equal(new Set(titles).size, titles.length, `Duplicate event in ${address}: ${titles}`);
  }
}
