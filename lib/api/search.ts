import { apiClient } from './client';
import type { Schemas } from './types';

export type SearchMatch = Schemas['SearchMatch'];
export type SearchMatches = Schemas['SearchMatches'];
export type SearchResult = Schemas['SearchResult'];
export type SearchAnswer = Schemas['SearchAnswer'];
export type AskedQuestion = Schemas['AskedQuestion'];
export type AccountNote = Schemas['AccountNote'];

/** The server's limit on `SearchRequest.text`. */
export const MAX_QUERY_LENGTH = 300;

function getQuestionPath(queryId: string): string {
  return `/search/queries/${encodeURIComponent(queryId)}`;
}

/** Searches only the mail that the server has cached, which costs no Gmail quota. */
export async function fetchMatches(text: string, signal: AbortSignal): Promise<SearchMatches> {
  return (await apiClient.post<SearchMatches>('/search/matches', { text }, { signal })).data;
}

/** Also searches every account in Gmail, and answers `text` if it is a question. */
export async function runSearch(text: string, signal: AbortSignal): Promise<SearchResult> {
  return (await apiClient.post<SearchResult>('/search/queries', { text }, { signal })).data;
}

export async function fetchQuestion(queryId: string): Promise<AskedQuestion> {
  return (await apiClient.get<AskedQuestion>(getQuestionPath(queryId))).data;
}

export async function setFollowUp(queryId: string, isEnabled: boolean): Promise<AskedQuestion> {
  const path = `${getQuestionPath(queryId)}/follow-up`;
  return (await apiClient.put<AskedQuestion>(path, { is_enabled: isEnabled })).data;
}
