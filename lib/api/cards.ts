import { apiClient } from './client';
import type { Card, ResponseBody, ThreadRef } from './types';

export type StackIndex = ResponseBody<'/stack', 'get'>;
export type StackEntry = StackIndex['entries'][number];
export type DayCounts = StackIndex['today'];
export type InboxPage = ResponseBody<'/inbox', 'get'>;

/** The most threads that the server accepts in one `lookUpCards` call. */
export const MAX_LOOKUP_COUNT = 100;

export async function fetchStackIndex(): Promise<StackIndex> {
  return (await apiClient.get<StackIndex>('/stack')).data;
}

export async function lookUpCards(threads: readonly ThreadRef[]): Promise<Card[]> {
  const response = await apiClient.post<ResponseBody<'/cards/lookup', 'post'>>('/cards/lookup', {
    threads: threads.map(({ account_id, thread_id }) => ({ account_id, thread_id })),
  });
  return response.data.cards;
}

export async function fetchInboxPage(
  accountId: string | null,
  cursor: string | null,
): Promise<InboxPage> {
  const params = { account_id: accountId, cursor };
  return (await apiClient.get<InboxPage>('/inbox', { params })).data;
}

/** Makes the server poll Gmail now. Any change arrives as a `mail_changed` event. */
export async function requestSync(): Promise<void> {
  await apiClient.post('/sync');
}
