import { apiClient } from './client';
import type { Schemas } from './types';

export type Backlog = Schemas['Backlog'];
export type BacklogAccount = Schemas['BacklogAccount'];
export type BacklogCount = Schemas['BacklogCount'];
export type BacklogRun = Schemas['BacklogRunProgress'];
export type CountPurpose = Schemas['CountPurpose'];
export type DecisionRequest = Schemas['BacklogDecisionRequest'];
export type ReviewItem = Schemas['BacklogReviewItem'];

async function postToRun(runId: string, name: string, body?: object): Promise<Backlog> {
  const path = `/backlog/runs/${encodeURIComponent(runId)}/${name}`;
  return (await apiClient.post<Backlog>(path, body)).data;
}

export async function fetchBacklog(): Promise<Backlog> {
  return (await apiClient.get<Backlog>('/backlog')).data;
}

export async function requestCount(purpose: CountPurpose): Promise<Backlog> {
  return (await apiClient.post<Backlog>('/backlog/count', { purpose })).data;
}

export function readNextReviewPage(count: BacklogCount): Promise<Backlog> {
  return postToRun(count.id, 'review', { page_index: count.review_page_count });
}

export function recordDecision(runId: string, request: DecisionRequest): Promise<Backlog> {
  return postToRun(runId, 'decisions', request);
}

export function confirmRun(runId: string): Promise<Backlog> {
  return postToRun(runId, 'clear');
}

export function undoRun(runId: string): Promise<Backlog> {
  return postToRun(runId, 'undo');
}
