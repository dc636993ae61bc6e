import { apiClient } from './client';
import type { RequestBody, ResponseBody } from './types';

export type SignInRequest = RequestBody<'/auth/session', 'post'>;

/** Returns the URL of Google's consent page. With a session, the attempt links another account. */
export async function createSignInAttempt(
  attempt: RequestBody<'/auth/attempts', 'post'>,
): Promise<string> {
  const response = await apiClient.post<ResponseBody<'/auth/attempts', 'post'>>(
    '/auth/attempts',
    attempt,
  );
  return response.data.authorization_url;
}

/** Returns the session token. */
export async function createSession(request: SignInRequest): Promise<string> {
  const response = await apiClient.post<{ token: string }>('/auth/session', request);
  return response.data.token;
}

export async function deleteSession(): Promise<void> {
  await apiClient.delete('/auth/session');
}
