import type { ComposeSource, Correspondent, Identity } from '@/lib/api/replies';
import type { ActionPayload, Card, CardRef } from '@/lib/api/types';
import type { PickedFile } from '@/lib/services/file-picker';
import { redactLoginCode } from '@/lib/triage/cards';
import type { RootStackParamList } from '@/navigation/types';

export const MAX_TEXT_LENGTH = 20_000;
export const MAX_SUBJECT_LENGTH = 500;

export type ComposeMode = RootStackParamList['Compose']['mode'];
export type RecipientField = 'to' | 'cc';

export type SendProblem =
  | 'send_unconfirmed'
  | 'attachments_too_large'
  | 'unknown_sender_address'
  | 'prepare_failed'
  | 'not_found'
  | 'refused';

/** The message being answered or forwarded. */
export type DraftSource = ComposeSource & { ref: CardRef };

export type Draft = {
  id: string;
  mode: ComposeMode;
  source: DraftSource | null;
  accountId: string;
  fromAddress: string;
  to: Correspondent[];
  cc: Correspondent[];
  /** What has been typed into each field but is not a recipient yet. */
  typedRecipients: Record<RecipientField, string>;
  subject: string;
  text: string;
  files: PickedFile[];
  /** Positions in `source.attachments` of the files that a forward leaves out. */
  omittedIndexes: number[];
  /** Why the last Send brought the draft back. */
  problem: SendProblem | null;
};

export function createNewDraft(id: string, from: Pick<Identity, 'account_id' | 'address'>): Draft {
  return {
    id,
    mode: 'new',
    source: null,
    accountId: from.account_id,
    fromAddress: from.address,
    to: [],
    cc: [],
    typedRecipients: { to: '', cc: '' },
    subject: '',
    text: '',
    files: [],
    omittedIndexes: [],
    problem: null,
  };
}

export function createSourcedDraft(id: string, mode: ComposeMode, source: DraftSource): Draft {
  const { from_address: address, to, others } = source.reply;
  return {
    ...createNewDraft(id, { account_id: source.ref.account_id, address }),
    mode,
    source,
    to: mode === 'forward' ? [] : to,
    cc: mode === 'reply_all' ? others : [],
    subject: buildSubject(mode, source.subject),
  };
}

/** The prefixes are not translated, because mail clients thread by these two. */
function buildSubject(mode: ComposeMode, subject: string): string {
  const [prefix, pattern] = mode === 'forward' ? ['Fwd:', /^fwd?:/i] : ['Re:', /^re:/i];
  const prefixed = pattern.test(subject) ? subject : `${prefix} ${subject}`.trim();
  return Array.from(prefixed).slice(0, MAX_SUBJECT_LENGTH).join('');
}

/** Builds the source from a cached card, so that no request is needed. */
export function convertCardToSource(card: Card): DraftSource {
  // Drafts are stored, and outlive a login code.
  const { account_id, thread_id, message_id, sender, subject, summary, reply, attachment_names } =
    redactLoginCode(card);
  return {
    ref: { account_id, thread_id, message_id },
    sender,
    subject,
    summary,
    reply,
    attachments: attachment_names.map((name) => ({ name, size_bytes: 0 })),
  };
}

export function isReply(mode: ComposeMode): boolean {
  return mode === 'reply' || mode === 'reply_all';
}

/** Whether closing the screen without saving would lose something that the user entered. */
export function hasUserContent(draft: Draft): boolean {
  const typedText = draft.text + draft.typedRecipients.to + draft.typedRecipients.cc;
  const hasOwnRecipients = !isReply(draft.mode) && draft.to.length + draft.cc.length > 0;
  const hasOwnSubject = draft.mode === 'new' && draft.subject !== '';
  return typedText.trim() !== '' || draft.files.length > 0 || hasOwnRecipients || hasOwnSubject;
}

/** `upload_ids` holds the ids of the local files until they are uploaded. */
export function buildSendPayload(draft: Draft): ActionPayload<'send'> {
  const { source } = draft;
  return {
    account_id: draft.accountId,
    from_address: draft.fromAddress,
    to: draft.to,
    cc: draft.cc,
    subject: draft.subject,
    text: draft.text,
    upload_ids: draft.files.map((file) => file.id),
    source: source && {
      account_id: source.ref.account_id,
      message_id: source.ref.message_id,
      relation: draft.mode === 'forward' ? 'forward' : 'reply',
      omitted_attachment_indexes: draft.omittedIndexes,
    },
  };
}
