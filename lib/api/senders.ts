import { apiClient } from './client';
import type { Schemas } from './types';

export type Sender = Schemas['UnsubscribeTarget'];
export type SenderRef = Pick<Sender, 'account_id' | 'address' | 'name'>;
export type SenderStatus = Schemas['SenderStatus'];
export type NoisySender = Schemas['NoisySender'];
export type UnsubscribeAttempt = Schemas['UnsubscribeAttempt'];
export type UnsubscribeOptions = Schemas['UnsubscribeOptions'];

export async function fetchSenderStatuses(): Promise<SenderStatus[]> {
  return (await apiClient.get<Schemas['SenderStatusList']>('/senders')).data.senders;
}

export async function fetchNoisySenders(): Promise<NoisySender[]> {
  return (await apiClient.get<Schemas['NoisySenderList']>('/senders/noisy')).data.senders;
}
