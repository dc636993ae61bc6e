import type { Correspondent } from '@/lib/api/replies';

import type { Draft, RecipientField } from './draft';

export const MAX_TYPED_RECIPIENTS_LENGTH = 2_000;
const MAX_RECIPIENT_COUNT = 100;
const MAX_SUGGESTION_COUNT = 4;
const ADDRESS_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~.-]{1,64}@[^\s@<>,;.]{1,63}(\.[^\s@<>,;.]{1,63}){1,8}$/;
const NAMED_ADDRESS_PATTERN = /^([^<>]{0,100})<([^<>]{1,320})>$/;

export type RecipientError = { field: RecipientField; reason: 'missing' | 'invalid' | 'tooMany' };

export function getDisplayName(recipient: Correspondent): string {
  return recipient.name || recipient.address;
}

function parseRecipient(text: string): Correspondent | null {
  const [, name = '', address = text] = NAMED_ADDRESS_PATTERN.exec(text) ?? [];
  if (!ADDRESS_PATTERN.test(address)) return null;
  return { name: name.replaceAll('"', '').trim(), address: address.toLowerCase() };
}

export function addRecipients(
  current: readonly Correspondent[],
  added: readonly Correspondent[],
): Correspondent[] {
  return [...current, ...added].filter(
    (recipient, index, all) =>
      all.findIndex((item) => item.address === recipient.address) === index,
  );
}

/** Turns the typed addresses of `field` into recipients, and leaves any other text as typed. */
export function commitTypedRecipients(draft: Draft, field: RecipientField): Draft {
  const entries = draft.typedRecipients[field]
    .split(/[,;\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);
  const recipients = entries.flatMap((entry) => parseRecipient(entry) ?? []);
  const remainder = entries.filter((entry) => !parseRecipient(entry)).join(', ');
  return {
    ...draft,
    [field]: addRecipients(draft[field], recipients),
    typedRecipients: { ...draft.typedRecipients, [field]: remainder },
  };
}

export function findRecipientError(draft: Draft): RecipientError | null {
  for (const field of ['to', 'cc'] as const) {
    if (draft.typedRecipients[field]) return { field, reason: 'invalid' };
    if (draft[field].length > MAX_RECIPIENT_COUNT) return { field, reason: 'tooMany' };
  }
  return draft.to.length === 0 ? { field: 'to', reason: 'missing' } : null;
}

/** Switches between Reply and Reply all, keeping the recipients that the user added. */
export function toggleReplyAll(draft: Draft): Draft {
  const others = draft.source?.reply.others ?? [];
  if (draft.mode === 'reply') {
    return { ...draft, mode: 'reply_all', cc: addRecipients(draft.cc, others) };
  }
  const cc = draft.cc.filter(({ address }) => !others.some((other) => other.address === address));
  return { ...draft, mode: 'reply', cc };
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns the contacts whose address, or any word of whose name, starts with the typed text. */
export function suggestRecipients(
  contacts: readonly Correspondent[],
  draft: Draft,
  field: RecipientField,
): Correspondent[] {
  const query = foldText(draft.typedRecipients[field].trim());
  const chosenAddresses = new Set([...draft.to, ...draft.cc].map(({ address }) => address));
  if (!query && draft[field].length > 0) return [];
  return contacts
    .filter(({ name, address }) => {
      const isMatch = address.startsWith(query) || ` ${foldText(name)}`.includes(` ${query}`);
      return isMatch && !chosenAddresses.has(address);
    })
    .slice(0, MAX_SUGGESTION_COUNT);
}
