import { apiClient } from './client';
import type { Schemas, ThreadRef } from './types';

export type Thread = Schemas['Thread'];
export type ThreadMessage = Schemas['ThreadMessage'];
export type MessageBody = Schemas['MessageBody'];
export type BodyContent = MessageBody['content'];
export type Recipient = Schemas['Recipient'];
export type MessageAttachment = Schemas['MessageAttachment'];

export type MessageRef = { account_id: string; message_id: string };

function getThreadPath({ account_id, thread_id }: ThreadRef): string {
  return `/accounts/${encodeURIComponent(account_id)}/threads/${encodeURIComponent(thread_id)}`;
}

function getMessagePath({ account_id, message_id }: MessageRef): string {
  return `/accounts/${encodeURIComponent(account_id)}/messages/${encodeURIComponent(message_id)}`;
}

/** With `isPrefetch`, the server spends only spare Gmail quota. */
export async function fetchThread(thread: ThreadRef, isPrefetch = false): Promise<Thread> {
  const params = { is_prefetch: isPrefetch };
  return (await apiClient.get<Thread>(getThreadPath(thread), { params })).data;
}

export async function fetchThreadSummary(thread: ThreadRef, isPrefetch = false): Promise<string> {
  const params = { is_prefetch: isPrefetch };
  const response = await apiClient.get<Schemas['ThreadSummary']>(
    `${getThreadPath(thread)}/summary`,
    { params },
  );
  return response.data.text;
}

export async function fetchMessageBody(
  message: MessageRef,
  allowsRemoteImages: boolean,
): Promise<MessageBody> {
  const params = { allows_remote_images: allowsRemoteImages };
  return (await apiClient.get<MessageBody>(`${getMessagePath(message)}/body`, { params })).data;
}

export function getAttachmentUrl(message: MessageRef, index: number): string {
  return apiClient.getUri({ url: `${getMessagePath(message)}/attachments/${index}` });
}
