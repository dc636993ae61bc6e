import type { SignInRequest } from './auth';
import { apiClient } from './client';
import type { Account, Preferences, RequestBody, ResponseBody } from './types';

export type Profile = ResponseBody<'/me', 'get'>;
export type PreferenceChanges = Partial<Preferences>;
export type AccountChanges = RequestBody<'/accounts/{account_id}', 'patch'>;

export async function fetchProfile(): Promise<Profile> {
  return (await apiClient.get<Profile>('/me')).data;
}

export async function deleteProfile(): Promise<void> {
  await apiClient.delete('/me');
}

export async function patchPreferences(changes: PreferenceChanges): Promise<void> {
  await apiClient.patch('/preferences', changes);
}

export async function createAccount(request: SignInRequest): Promise<Account> {
  return (await apiClient.post<Account>('/accounts', request)).data;
}

export async function patchAccount(accountId: string, changes: AccountChanges): Promise<void> {
  await apiClient.patch(`/accounts/${accountId}`, changes);
}

export async function deleteAccount(accountId: string): Promise<void> {
  await apiClient.delete(`/accounts/${accountId}`);
}
