import { create } from 'zustand';

import { createSession, deleteSession, type SignInRequest } from '@/lib/api/auth';
import { ignoreApiError, setApiSession } from '@/lib/api/client';
import { createAccount, deleteProfile } from '@/lib/api/profile';
import type { Account } from '@/lib/api/types';
import { getTimeZone } from '@/lib/format/dates';
import { getServices } from '@/lib/services/registry';

import { flushActions } from './action-queue';
import { refreshProfile } from './profile-store';
import { discardRetainedWork, retainUnsentWork } from './retained-work';
import { clearUserData } from './user-store';

const TOKEN_KEY = 'session-token';

/** What the redirect from Google's consent page gave, with the PKCE verifier of its attempt. */
export type SignInGrant = Omit<SignInRequest, 'time_zone'>;

interface SessionState {
  status: 'restoring' | 'signed_out' | 'signed_in';
  token: string | null;
  /** Whether the user is signed out because the server rejected the session. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  token: null,
  hasExpired: false,
}));

function authorizeRequests(token: string): void {
  setApiSession({ token, onRejected: () => void expireSession() });
}

function endSession({ hasExpired }: Pick<SessionState, 'hasExpired'>): void {
  setApiSession(null);
  useSessionStore.setState({ status: 'signed_out', token: null, hasExpired });
}

async function deleteSessionData(): Promise<void> {
  await Promise.all([getServices().secureStorage.removeItem(TOKEN_KEY), clearUserData()]);
}

/** Forgets the token and deletes everything that the phone holds of the user. */
export async function clearSession(): Promise<void> {
  endSession({ hasExpired: false });
  await discardRetainedWork();
  await deleteSessionData();
}

/** Like `clearSession`, but keeps unsent actions and drafts for the same user's next sign-in. */
export async function expireSession(): Promise<void> {
  endSession({ hasExpired: true });
  await retainUnsentWork();
  await deleteSessionData();
}

/** Reads the stored token, and publishes the status once `caches` have loaded too. */
export async function restoreSession(caches: Promise<unknown>): Promise<void> {
  const [token] = await Promise.all([getServices().secureStorage.getItem(TOKEN_KEY), caches]);
  if (token === null) {
    endSession({ hasExpired: false });
    // Data without a token remains after an interrupted sign-out.
    return deleteSessionData();
  }
  authorizeRequests(token);
  useSessionStore.setState({ status: 'signed_in', token });
}

/** Rejects with an ApiError, such as `mail_scope_missing`. */
export async function signIn(grant: SignInGrant): Promise<void> {
  const token = await createSession({ ...grant, time_zone: getTimeZone() });
  await getServices().secureStorage.setItem(TOKEN_KEY, token);
  authorizeRequests(token);
  // The profile decides between onboarding and the Stack, so it is loaded before either shows.
  await refreshProfile().catch(ignoreApiError);
  useSessionStore.setState({ status: 'signed_in', token, hasExpired: false });
}

/** Links another account or reconnects one. Rejects with an ApiError, such as `account_in_use`. */
export async function linkAccount(grant: SignInGrant): Promise<Account> {
  const account = await createAccount({ ...grant, time_zone: getTimeZone() });
  await refreshProfile().catch(ignoreApiError);
  return account;
}

/** Sends what it can of the queue, revokes the session, and clears the phone even when offline. */
export async function signOut(): Promise<void> {
  await flushActions();
  await deleteSession().catch(ignoreApiError);
  await clearSession();
}

/** Deletes the user and all their data from the server, then clears the phone. */
export async function deleteUser(): Promise<void> {
  await deleteProfile();
  await clearSession();
}
