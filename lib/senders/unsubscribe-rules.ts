import type {
  NoisySender,
  SenderStatus,
  UnsubscribeAttempt,
  UnsubscribeOptions,
} from '@/lib/api/senders';

/** Gmail requires bulk senders to honour a request within two days. */
const GRACE_PERIOD_MS = 2 * 24 * 60 * 60_000;

export type UnsubscribeStep =
  | { type: 'one_click'; messageId: string }
  | { type: 'email'; messageId: string; email: NonNullable<UnsubscribeOptions['email']> }
  | { type: 'page'; page: NonNullable<UnsubscribeOptions['page']> }
  | { type: 'block' };

/** Returns the preferred option that comes after `attempt`. Block is the last resort. */
export function getUnsubscribeStep(
  options: UnsubscribeOptions | null,
  attempt: UnsubscribeAttempt | null,
): UnsubscribeStep {
  if (!options || attempt?.outcome === 'accepted') return { type: 'block' };
  const { message_id: messageId, has_one_click: hasOneClick, email, page } = options;
  if (hasOneClick && !attempt) return { type: 'one_click', messageId };
  if (email && attempt?.method !== 'email') return { type: 'email', messageId, email };
  return page ? { type: 'page', page } : { type: 'block' };
}

export function isStillSending(sender: NoisySender, attempt: UnsubscribeAttempt | null): boolean {
  return (
    attempt?.outcome === 'accepted' &&
    Date.parse(sender.last_received_at) > Date.parse(attempt.attempted_at) + GRACE_PERIOD_MS
  );
}

/** Whether the sender's mail has stopped reaching the Stack. */
export function isHandled(sender: NoisySender, status: SenderStatus): boolean {
  const attempt = status.unsubscribe_attempt;
  const isUnsubscribed = attempt?.outcome === 'accepted' && !isStillSending(sender, attempt);
  return isUnsubscribed || status.muted_at !== null || status.blocked_at !== null;
}
