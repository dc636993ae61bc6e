import { create } from 'axios';

import { devApiUrl } from './dev-settings';

export type Mailbox = { address: string; name: string; is_linked: boolean; inbox_count: number };

export type MailboxMessage = {
  id: string;
  sender: string;
  subject: string;
  labels: string[];
  received_at: string;
};

type EventTime = { date?: string; dateTime?: string };

export type CalendarEvent = {
  id: string;
  summary: string;
  start: EventTime;
  end: EventTime;
  attendees?: { email: string; responseStatus: string }[];
};

type ServerClock = { offset_seconds: number };

const client = create({ baseURL: `${devApiUrl}/dev`, timeout: 30_000 });

function getMailboxPath(address: string): string {
  return `/mailboxes/${encodeURIComponent(address)}`;
}

export async function fetchServerClock(): Promise<ServerClock> {
  return (await client.get<ServerClock>('/clock')).data;
}

export async function advanceServerClock(seconds: number): Promise<ServerClock> {
  return (await client.post<ServerClock>('/clock/advance', { seconds })).data;
}

export async function fetchMailboxes(): Promise<Mailbox[]> {
  return (await client.get<Mailbox[]>('/mailboxes')).data;
}

export async function fetchSampleKinds(): Promise<string[]> {
  return (await client.get<string[]>('/sample-kinds')).data;
}

export async function fetchMessages(address: string, query: string): Promise<MailboxMessage[]> {
  const path = `${getMailboxPath(address)}/messages`;
  return (await client.get<MailboxMessage[]>(path, { params: { query } })).data;
}

export async function fetchCalendarEvents(address: string): Promise<CalendarEvent[]> {
  return (await client.get<CalendarEvent[]>(`${getMailboxPath(address)}/events`)).data;
}

export async function deliverSample(address: string, kind: string): Promise<void> {
  await client.post(`${getMailboxPath(address)}/samples`, { kind });
}

export async function revokeTokens(address: string): Promise<void> {
  await client.post(`${getMailboxPath(address)}/revoke-tokens`);
}
