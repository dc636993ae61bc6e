import { ignoreApiError } from '@/lib/api/client';
import {
  deleteAccount,
  fetchProfile,
  patchAccount,
  patchPreferences,
  type AccountChanges,
  type PreferenceChanges,
  type Profile,
} from '@/lib/api/profile';
import type { Account } from '@/lib/api/types';
import { getTimeZone } from '@/lib/format/dates';
import type { DoneAction } from '@/lib/triage/overlay';

import { createRefresher } from './refresher';
import { createUserStore } from './user-store';

interface ProfileState {
  /** The last `GET /me` response; null until the first one after sign-in. */
  profile: Profile | null;
}

const NO_ACCOUNTS: Account[] = [];

export const useProfileStore = createUserStore<ProfileState>(
  { profile: null },
  { name: 'profile', version: 1 },
);

export function selectAccounts(state: ProfileState): Account[] {
  return state.profile?.accounts ?? NO_ACCOUNTS;
}

export function selectDoneAction(state: ProfileState): DoneAction {
  return state.profile?.preferences.done_action ?? 'archive';
}

export function useAccounts(): Account[] {
  return useProfileStore(selectAccounts);
}

export function useAccount(accountId: string | null): Account | undefined {
  return useProfileStore((state) => selectAccounts(state).find(({ id }) => id === accountId));
}

/** Changes that a `/me` response which is already in flight may not include yet. */
const pendingChanges = new Set<PreferenceChanges>();

/** Refetches `/me`, and reports the phone's time zone when the server has another one. */
export const refreshProfile = createRefresher(async () => {
  const profile = await fetchProfile();
  const preferences = Object.assign({}, profile.preferences, ...pendingChanges);
  useProfileStore.setState({ profile: { ...profile, preferences } });
  const time_zone = getTimeZone();
  if (profile.preferences.time_zone !== time_zone) {
    await patchPreferences({ time_zone }).catch(ignoreApiError);
  }
});

function mergePreferences(changes: PreferenceChanges): void {
  useProfileStore.setState(({ profile }) => ({
    profile: profile && { ...profile, preferences: { ...profile.preferences, ...changes } },
  }));
}

/** Shows `changes` at once. If the request fails, reverts them and rejects with the ApiError. */
export async function updatePreferences(changes: PreferenceChanges): Promise<void> {
  const previous = useProfileStore.getState().profile?.preferences ?? {};
  pendingChanges.add(changes);
  mergePreferences(changes);
  try {
    await patchPreferences(changes);
  } catch (error) {
    pendingChanges.delete(changes);
    mergePreferences(
      Object.fromEntries(Object.entries(previous).filter(([key]) => key in changes)),
    );
    throw error;
  }
  void refreshProfile()
    .catch(ignoreApiError)
    .finally(() => pendingChanges.delete(changes));
}

export async function updateAccount(accountId: string, changes: AccountChanges): Promise<void> {
  await patchAccount(accountId, changes);
  await refreshProfile();
}

export async function removeAccount(accountId: string): Promise<void> {
  await deleteAccount(accountId);
  await refreshProfile();
}
