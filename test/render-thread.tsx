import { ThreadScreen } from '@/components/detail/thread-screen';
import { CardSheets } from '@/components/mail/card-sheets';
import type { Thread } from '@/lib/api/threads';
import type { Card } from '@/lib/api/types';

import { flushPromises, startSignedInApp } from './app-data';
import type { RouteHandler } from './fake-api';
import { renderScreen } from './render';
import { getThreadRoute } from './thread-factories';

export async function showThreadScreen(card: Card): Promise<void> {
  renderScreen(
    <>
      <ThreadScreen />
      <CardSheets />
    </>,
    { accountId: card.account_id, threadId: card.thread_id },
  );
  await flushPromises();
}

/** Signs in with the thread's card in the Stack, and opens it. */
export async function renderThread(thread: Thread, routes: Record<string, RouteHandler> = {}) {
  const app = await startSignedInApp([thread.card]);
  Object.assign(app.routes, { [getThreadRoute(thread.card)]: () => thread }, routes);
  await showThreadScreen(thread.card);
  return app;
}
