import type { SignInResult } from './types';

export type RedirectParams = { code?: string; state?: string; error?: string };

/** Interprets the parameters that the server's OAuth callback sent back to the app. */
export function parseSignInRedirect(
  params: RedirectParams,
  request: { state: string; codeVerifier: string },
): SignInResult {
  if (params.state !== request.state)
    throw new Error('The redirect state does not match the request state.');
  if (params.error === 'access_denied') return { type: 'refused' };
  if (!params.code) throw new Error(`The redirect has no code; error=${params.error}.`);
  return { type: 'granted', code: params.code, ...request };
}
