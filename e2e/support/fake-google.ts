import { Mailbox } from './mailbox';
import type { ServerClient } from './server-client';

/** Monday 11 January 2027, 10:00 in the browser's time zone. The clock runs on from there. */
export const START_TIME = '2027-01-11T10:00:00Z';

export interface MailboxOptions {
  address: string;
  name?: string;
  /** Makes it a Workspace account. */
  hosted_domain?: string;
  aliases?: string[];
  signature_html?: string;
}

export class FakeGoogle {
  constructor(private readonly server: ServerClient) {}

  async createMailbox(options: MailboxOptions): Promise<Mailbox> {
    await this.server.send('POST', '/dev/mailboxes', { name: 'Alex Rivera', ...options });
    return new Mailbox(this.server, options.address);
  }

  /** Replaces everything on the server with the two mailboxes of `npm run dev`. Call it first. */
  async loadDemoMailboxes(): Promise<[work: Mailbox, personal: Mailbox]> {
    await this.server.send('POST', '/dev/reset', { demo_mailboxes: true, now: START_TIME });
    type Summary = { address: string };
    const [work, personal] = await this.server.send<[Summary, Summary]>('GET', '/dev/mailboxes');
    return [new Mailbox(this.server, work.address), new Mailbox(this.server, personal.address)];
  }

  /** Delays every request from the server to Google. */
  setLatency(seconds: number): Promise<void> {
    return this.server.send('PUT', '/dev/latency', { seconds });
  }
}
