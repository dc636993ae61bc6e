import { apiClient } from './client';
import type { ResponseBody } from './types';

export type NotificationList = ResponseBody<'/notifications', 'get'>;

export async function fetchNotifications(): Promise<NotificationList> {
  return (await apiClient.get<NotificationList>('/notifications')).data;
}

export async function registerPushToken(token: string): Promise<void> {
  await apiClient.post('/notifications/token', { token });
}
