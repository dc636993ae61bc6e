import type { Card } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import { getSenderName } from '@/lib/triage/cards';

const MAX_TITLE_LENGTH = 40;
/** Hebrew, Arabic and the other right-to-left scripts of the Basic Multilingual Plane. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Wraps right-to-left `text` in Unicode isolates, so that it cannot reorder the sentence around it. */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u2068${text}\u2069` : text;
}

export function getSubject(card: Pick<Card, 'subject'>): string {
  return card.subject || i18n.t('inbox:noSubject');
}

/** Names a card in a toast or a queue label. Labels are stored, so it never has a login code. */
export function getShortTitle(card: Card): string {
  if (card.login_code) return i18n.t('inbox:loginCodeTitle', { name: getSenderName(card) });
  const characters = Array.from(getSubject(card));
  if (characters.length <= MAX_TITLE_LENGTH) return isolateText(characters.join(''));
  return isolateText(`${characters.slice(0, MAX_TITLE_LENGTH).join('').trimEnd()}…`);
}

function describeRecipients({ is_addressed_to_user, recipient_count }: Card): string {
  if (!is_addressed_to_user) return i18n.t('inbox:card.toOthers', { count: recipient_count });
  if (recipient_count <= 1) return i18n.t('inbox:card.toYou');
  return i18n.t('inbox:card.toYouAndOthers', { count: recipient_count - 1 });
}

/** "to you and 2 others · 5 messages" */
export function describeThread(card: Card): string {
  const parts = [describeRecipients(card)];
  if (card.message_count > 1) {
    parts.push(i18n.t('inbox:card.messages', { count: card.message_count }));
  }
  if (!card.is_unread) parts.push(i18n.t('inbox:card.read'));
  return parts.join(' · ');
}

export function describeReason(card: Card): string {
  return i18n.t(`inbox:reason.${card.reason}`, { name: isolateText(getSenderName(card)) });
}
