import type { MessageBody, Thread, ThreadMessage } from '@/lib/api/threads';
import type { Card, Schemas } from '@/lib/api/types';

import { buildCard } from './factories';
import { TEST_NOW } from './fake-clock';

export function buildTextContent(text: string, url: string | null = null): Schemas['TextContent'] {
  const spans = [{ text, url, is_bold: false, is_italic: false }];
  return { paragraphs: [{ spans, is_right_to_left: false }] };
}

export function buildBody(overrides: Partial<MessageBody> = {}): MessageBody {
  return {
    to: [{ address: 'sam@work.example', name: 'Sam Rivera', is_user: true }],
    cc: [],
    reply_to: [],
    content: buildTextContent('Can you approve the budget?'),
    quoted_content: null,
    has_remote_images: false,
    attachments: [],
    ...overrides,
  };
}

export function buildMessage(id: string, body: MessageBody | null = null): ThreadMessage {
  return {
    id,
    sender: { address: 'priya@example.com', name: 'Priya Nair' },
    received_at: TEST_NOW.toISOString(),
    snippet: `Snippet of ${id}`,
    is_from_user: false,
    body,
  };
}

/** A complete thread whose last message is the card's, and has `body`. */
export function buildThread({
  card = buildCard(),
  body = buildBody(),
  ...overrides
}: Partial<Thread> & { body?: MessageBody } = {}): Thread {
  const earlierMessages = Array.from({ length: card.message_count - 1 }, (_, index) =>
    buildMessage(`earlier-${index}`),
  );
  return {
    card,
    messages: [...earlierMessages, buildMessage(card.message_id, body)],
    has_summary: false,
    summary: null,
    gmail_url: `https://mail.google.com/mail/#all/${card.thread_id}`,
    has_login_code: false,
    is_complete: true,
    ...overrides,
  };
}

export function getThreadRoute(card: Card): string {
  return `GET /accounts/${card.account_id}/threads/${card.thread_id}`;
}

export function getBodyRoute(card: Card, messageId = card.message_id): string {
  return `GET /accounts/${card.account_id}/messages/${messageId}/body`;
}
