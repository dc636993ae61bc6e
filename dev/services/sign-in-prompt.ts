import { parseSignInRedirect, type RedirectParams } from '@/lib/services/sign-in-redirect';
import type { SignInPrompt } from '@/lib/services/types';

const POPUP_POLL_INTERVAL_MS = 500;

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

function createRandomToken(): string {
  return encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));
}

/** Resolves to what the development server's last page posts, or to null if `popup` is closed. */
function waitForRedirect(popup: Window): Promise<RedirectParams | null> {
  return new Promise((resolve) => {
    // The page posts and then closes itself, so its message gets one more interval to arrive.
    let wasClosed = false;
    const interval = setInterval(() => {
      if (wasClosed) finishWaiting(null);
      wasClosed = popup.closed;
    }, POPUP_POLL_INTERVAL_MS);

    function handleMessage({ data }: MessageEvent) {
      if (data?.type === 'topcard-auth') finishWaiting(data);
    }

    function finishWaiting(params: RedirectParams | null) {
      clearInterval(interval);
      removeEventListener('message', handleMessage);
      resolve(params);
    }

    addEventListener('message', handleMessage);
  });
}

export const browserSignInPrompt: SignInPrompt = {
  async requestConsent(getAuthorizationUrl) {
    const state = createRandomToken();
    const codeVerifier = createRandomToken();
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
    const url = await getAuthorizationUrl({
      state,
      codeChallenge: encodeBase64Url(new Uint8Array(digest)),
    });

    const popup = window.open(url, '_blank', 'popup,width=420,height=720');
    if (!popup) throw new Error('The browser blocked the sign-in popup.');
    const params = await waitForRedirect(popup);
    return params ? parseSignInRedirect(params, { state, codeVerifier }) : { type: 'cancelled' };
  },
};
