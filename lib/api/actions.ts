import { apiClient } from './client';
import type { ActionKind, ActionPayload, ActionResponse, Schemas } from './types';

export type RecentAction = Schemas['RecentAction'];

/** The server applies each `id` at most once, so the request is safe to repeat. */
export async function postAction<Kind extends ActionKind>(
  kind: Kind,
  id: string,
  payload: ActionPayload<Kind>,
): Promise<ActionResponse<Kind>> {
  return (await apiClient.post<ActionResponse<Kind>>(`/actions/${kind}`, { ...payload, id })).data;
}

export async function fetchRecentActions(): Promise<RecentAction[]> {
  return (await apiClient.get<Schemas['RecentActionList']>('/actions')).data.actions;
}
