import { createHash } from 'node:crypto';

import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';

import type { SignInChallenge } from '../types';
import { deviceSignInPrompt } from './sign-in-prompt';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const AUTHORIZATION_URL = 'https://accounts.example/consent';

/** Runs the prompt against a browser that redirects with `buildQuery(state)`, or is cancelled. */
async function requestConsent(buildQuery?: (state: string) => string) {
  const challenges: SignInChallenge[] = [];
  const result = await deviceSignInPrompt.requestConsent(async (challenge) => {
    challenges.push(challenge);
    const browserResult = buildQuery
      ? { type: 'success', url: `topcard://auth?${buildQuery(challenge.state)}` }
      : { type: 'cancel' };
    jest
      .mocked(openAuthSessionAsync)
      .mockResolvedValue(browserResult as WebBrowserAuthSessionResult);
    return AUTHORIZATION_URL;
  });
  return { result, challenge: challenges[0] };
}

test('the server’s URL opens and returns to the app’s scheme', async () => {
  await requestConsent();

  expect(openAuthSessionAsync).toHaveBeenCalledWith(AUTHORIZATION_URL, 'topcard://auth', {});
});

test('a grant carries the verifier of the challenge that was sent', async () => {
  const { result, challenge } = await requestConsent((state) => `code=abc&state=${state}`);

  const verifier = result.type === 'granted' ? result.codeVerifier : '';
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(challenge?.codeChallenge);
});

test('denied access is a refusal', async () => {
  const { result } = await requestConsent((state) => `error=access_denied&state=${state}`);

  expect(result).toEqual({ type: 'refused' });
});

test('closing the browser is a cancellation', async () => {
  const { result } = await requestConsent();

  expect(result).toEqual({ type: 'cancelled' });
});

test('a redirect with another state is rejected', async () => {
  await expect(requestConsent(() => 'code=abc&state=other')).rejects.toThrow('state');
});
