import type { Page } from '@playwright/test';

import type { Card, Schemas, ThreadRef } from '@/lib/api/types';

import type { App } from './app';
import { buildRequestEmail } from './emails';
import type { Mailbox } from './mailbox';

const LIST_PAGE_SIZE = 100;
const HEADERS = { 'Access-Control-Allow-Origin': '*' };
const PRIORITIES = ['high', 'important', 'normal'] as const;
const PREVIEW = 'Finance closes the books on Friday, so I would like to send it before. '.repeat(5);

/** Signs in, and returns `count` cards, newest first, modelled on one from the real server. */
export async function generateCards(app: App, mailbox: Mailbox, count: number): Promise<Card[]> {
  await mailbox.deliver(buildRequestEmail());
  const user = await app.signIn(mailbox);
  const [template] = (await user.send<Schemas['InboxPage']>('GET', '/inbox')).cards;
  if (!template) throw new Error('The server returned no card.');
  return Array.from({ length: count }, (_, index) => ({
    ...template,
    thread_id: `thread${index}`,
    message_id: `message${index}`,
    subject: `Subject ${index}`,
    sender: { name: `Sender ${index}`, address: `sender${index}@example.com` },
    preview: PREVIEW,
    priority: PRIORITIES[index % PRIORITIES.length] ?? 'normal',
    received_at: new Date(Date.parse(template.received_at) - index * 600_000).toISOString(),
  }));
}

/**
 * Serves `stackCards` as the working set and `listCards` as the List, which skips a long sync.
 * An action removes its card from the working set.
 */
export async function serveCards(page: Page, stackCards: Card[], listCards: Card[]): Promise<void> {
  let entries = stackCards.map(({ account_id, thread_id, version, priority, received_at }) => ({
    account_id,
    thread_id,
    version,
    priority,
    received_at,
    due_at: null,
  }));
  const today = { done_count: 0, replied_count: 0, later_count: 0 };
  await page.route('**/stack', (route) =>
    route.fulfill({ headers: HEADERS, json: { entries, today } }),
  );
  await page.route('**/actions/*', (route) => {
    const card: ThreadRef = route.request().postDataJSON().card;
    entries = entries.filter(({ thread_id }) => thread_id !== card.thread_id);
    return route.fulfill({ headers: HEADERS, status: 204 });
  });
  await page.route('**/cards/lookup', (route) => {
    const threads: ThreadRef[] = route.request().postDataJSON().threads;
    const threadIds = new Set(threads.map(({ thread_id }) => thread_id));
    const cards = stackCards.filter(({ thread_id }) => threadIds.has(thread_id));
    return route.fulfill({ headers: HEADERS, json: { cards } });
  });
  await page.route(
    (url) => url.pathname === '/inbox',
    (route) => {
      const start = Number(new URL(route.request().url()).searchParams.get('cursor'));
      const end = start + LIST_PAGE_SIZE;
      const next_cursor = end < listCards.length ? String(end) : null;
      const cards = listCards.slice(start, end);
      return route.fulfill({ headers: HEADERS, json: { cards, next_cursor } });
    },
  );
}
