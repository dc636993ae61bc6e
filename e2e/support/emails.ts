/** An email for `Mailbox.deliver`. The server builds the MIME and fills in what is omitted. */
export interface Email {
  /** A whole RFC 5322 message, which replaces the fields from `sender` to `attachments`. */
  raw?: string;
  /** Default: `Maya Chen <maya@example.com>`. */
  sender?: string;
  /** Default: the mailbox's address. */
  to?: string[];
  cc?: string[];
  subject?: string;
  text?: string;
  html?: string;
  headers?: Record<string, string>;
  /** Adds the headers of mail that passed DKIM and DMARC for this domain. */
  authenticated_domain?: string;
  attachments?: { name: string; content_type?: string; text?: string }[];
  /** Default: `INBOX` and `UNREAD`. */
  labels?: string[];
  age_minutes?: number;
  thread_id?: string;
}

/** A direct question with a deadline, which Gmail marked as important. */
export function buildRequestEmail(overrides: Email = {}): Email {
  return {
    sender: 'Priya Nair <priya@example.com>',
    subject: 'Budget approval',
    text: 'Hi Alex,\n\nCould you approve the budget and send it by Thursday?\n\nThanks,\nPriya',
    labels: ['INBOX', 'UNREAD', 'IMPORTANT'],
    ...overrides,
  };
}

/** Automated mail that asks for nothing. */
export function buildReceiptEmail(overrides: Email = {}): Email {
  return {
    sender: 'Corner Books <no-reply@books.example>',
    subject: 'Your receipt',
    text: 'Thank you for your order. We charged £18.50 to your card.',
    labels: ['INBOX', 'UNREAD', 'CATEGORY_UPDATES'],
    ...overrides,
  };
}

/** Bulk mail with a one-click unsubscribe header. */
export function buildNewsletterEmail(overrides: Email = {}): Email {
  return {
    sender: 'Design Digest <news@digest.example>',
    subject: 'Twelve grids worth stealing',
    html: '<h1>Design Digest</h1><p>This week: twelve grids worth stealing.</p>',
    headers: {
      'List-Unsubscribe': '<https://digest.example/unsubscribe>',
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
    authenticated_domain: 'digest.example',
    labels: ['INBOX', 'UNREAD', 'CATEGORY_PROMOTIONS'],
    ...overrides,
  };
}

/** Earlier mail from the user, which makes `recipient` a correspondent. */
export function buildSentEmail(sender: string, recipient: string, overrides: Email = {}): Email {
  return {
    sender,
    to: [recipient],
    subject: 'Hello',
    labels: ['SENT'],
    age_minutes: 30 * 24 * 60,
    ...overrides,
  };
}
