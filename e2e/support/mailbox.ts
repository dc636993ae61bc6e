import { expect } from '@playwright/test';

import type { Email } from './emails';
import type { ServerClient } from './server-client';

export interface Message {
  id: string;
  thread_id: string;
  sender: string;
  subject: string;
  snippet: string;
  labels: string[];
  received_at: string;
}

export interface MessageDetail extends Message {
  /** By lower-case name. */
  headers: Record<string, string>;
  text: string;
  attachment_names: string[];
}

export interface Filter {
  criteria: Record<string, string>;
  action: Record<string, string[]>;
}

/** See `Mailbox.inject_fault` in backend/test/fakes/google/mailbox.py. */
export interface Fault {
  method: string;
  status?: number;
  /** Default: 1. Null fails every call until `clearFaults`. */
  count?: number | null;
  resource_id?: string;
  reason?: string;
  is_applied?: boolean;
  drops_connection?: boolean;
}

/** A mailbox in the fake Google. A method that changes it resolves once the server has synced. */
export class Mailbox {
  /** The prefix of this mailbox's demo-control routes. */
  readonly path: string;

  constructor(
    private readonly server: ServerClient,
    readonly address: string,
  ) {
    this.path = `/dev/mailboxes/${encodeURIComponent(address)}`;
  }

  async deliver(email: Email = {}): Promise<Message> {
    const [message] = await this.deliverAll([email]);
    return message;
  }

  deliverAll<const Emails extends readonly Email[]>(
    emails: Emails,
  ): Promise<{ -readonly [Index in keyof Emails]: Message }> {
    return this.server.send('POST', `${this.path}/messages`, emails);
  }

  /** `kind` is a `SampleKind` of backend/dev/demo_mail/types.py. */
  deliverSample(kind: string): Promise<Message> {
    return this.server.send('POST', `${this.path}/samples`, { kind });
  }

  /** Changes labels as another mail client would. */
  modifyLabels(message: Message, change: { add?: string[]; remove?: string[] }): Promise<void> {
    return this.server.send('PATCH', `${this.path}/messages/${message.id}`, change);
  }

  async getLabels(message: Message): Promise<string[]> {
    return (await this.server.send<Message>('GET', `${this.path}/messages/${message.id}`)).labels;
  }

  /** Waits until the message has every label of `present` and none of `absent`. */
  async expectLabels(
    message: Message,
    { present = [], absent = [] }: { present?: string[]; absent?: string[] },
  ): Promise<void> {
    const getRelevantLabels = async () =>
      (await this.getLabels(message)).filter((label) => [...present, ...absent].includes(label));
    await expect
      .poll(getRelevantLabels, { message: `labels of "${message.subject}"`, intervals: [200] })
      .toEqual([...present].sort());
  }

  /** `query` has Gmail's search syntax. Newest first. */
  listMessages(query = ''): Promise<Message[]> {
    const parameters = new URLSearchParams({ query, limit: '100000' });
    return this.server.send('GET', `${this.path}/messages?${parameters}`);
  }

  /** What Topcard has sent, oldest first. */
  listSentMessages(): Promise<MessageDetail[]> {
    return this.server.send('GET', `${this.path}/sent`);
  }

  listFilters(): Promise<Filter[]> {
    return this.server.send('GET', `${this.path}/filters`);
  }

  addFilters(filters: Filter[]): Promise<void> {
    return this.server.send('POST', `${this.path}/filters`, filters);
  }

  /** The account then needs reconnecting. */
  revokeTokens(): Promise<void> {
    return this.server.send('POST', `${this.path}/revoke-tokens`);
  }

  injectFault(fault: Fault): Promise<void> {
    return this.server.send('POST', `${this.path}/faults`, fault);
  }

  clearFaults(): Promise<void> {
    return this.server.send('DELETE', `${this.path}/faults`);
  }
}
