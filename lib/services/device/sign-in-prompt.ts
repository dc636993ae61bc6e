import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';

import { parseSignInRedirect } from '../sign-in-redirect';
import type { SignInPrompt } from '../types';

/** Must equal the server's `app_redirect_url`. */
const REDIRECT_URI = 'topcard://auth';

export const deviceSignInPrompt: SignInPrompt = {
  async requestConsent(getAuthorizationUrl) {
    // The server builds Google's URL with its own client id, so `clientId` is never sent.
    const request = new AuthRequest({
      clientId: 'topcard',
      redirectUri: REDIRECT_URI,
      state: randomUUID(),
    });
    const { codeChallenge } = await request.getAuthRequestConfigAsync();
    const { state, codeVerifier } = request;
    if (!codeChallenge || !codeVerifier) throw new Error('AuthRequest created no PKCE challenge.');

    const url = await getAuthorizationUrl({ state, codeChallenge });
    const result = await request.promptAsync({ authorizationEndpoint: url }, { url });
    if (result.type !== 'success' && result.type !== 'error') return { type: 'cancelled' };
    return parseSignInRedirect(result.params, { state, codeVerifier });
  },
};
