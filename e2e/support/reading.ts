import { expect, type Page } from '@playwright/test';

import { buildRequestEmail, type Email } from './emails';
import type { Mailbox, Message } from './mailbox';
import { getTopCard } from './stack';

export const TRACKER_ORIGIN = 'https://tracker.example';

const THREAD_TEXTS = [
  'Hi all,\n\nI have shared two versions of the onboarding flow. Which one should we test?',
  'The shorter flow did better in every interview, so I would go with it.',
  'Agreed. We decided to use the shorter flow for the spring release.',
  'I can’t make Tuesday. Could we move the review?',
];
const THREAD_SENDERS = [
  'Marcus Okafor <marcus@example.com>',
  'Priya Nair <priya@example.com>',
  'Tom Weber <tom@example.com>',
];

/** Delivers a thread of `messageCount` messages, and returns its newest one. */
export async function deliverThread(mailbox: Mailbox, messageCount: number): Promise<Message> {
  const subject = 'Design review: onboarding';
  const buildEarlierEmail = (index: number): Email => ({
    subject,
    sender: THREAD_SENDERS[index % THREAD_SENDERS.length],
    text: THREAD_TEXTS[index % THREAD_TEXTS.length],
    age_minutes: 60 * (messageCount - index),
  });
  const { thread_id } = await mailbox.deliver(buildEarlierEmail(0));
  await mailbox.deliverAll(
    Array.from({ length: messageCount - 2 }, (_, index) => ({
      ...buildEarlierEmail(index + 1),
      thread_id,
    })),
  );
  return mailbox.deliver(
    buildRequestEmail({
      subject,
      thread_id,
      sender: THREAD_SENDERS[0],
      to: [mailbox.address, ...THREAD_SENDERS.slice(1)],
      text:
        'Hi all,\n\nWednesday works better for Tom, so I have moved us. Could you bring the prototype?\n\n' +
        'On Mon, 11 Jan 2027 at 07:12, Tom Weber <tom@example.com> wrote:\n> Is the room free?',
    }),
  );
}

/** A fixed-width table layout, as newsletters use. */
export function buildNewsletterHtml(storyCount: number): string {
  const stories = Array.from(
    { length: storyCount },
    (_, index) => `<tr><td style="padding:20px 24px;border-bottom:1px solid #e5e5e5">
      <h2 style="margin:0 0 8px;font:bold 20px Georgia,serif;color:#1f2937">Grid number ${index + 1}</h2>
      <p style="margin:0 0 8px;color:#4b5563">Six columns, generous gutters and one rule that the designer never breaks.</p>
      <a href="https://digest.example/${index + 1}" style="color:#b45309">Read story ${index + 1}</a></td></tr>`,
  );
  return `<body bgcolor="#faf7f2"><table width="600" align="center" cellspacing="0">
    <tr><td style="padding:24px;background:#1f2937;color:#fff;font:bold 26px Georgia,serif">Design Digest</td></tr>
    <tr><td><img src="${TRACKER_ORIGIN}/cover.png" width="600" height="120" alt="This week’s cover"></td></tr>
    ${stories.join('')}</table></body>`;
}

/** Opens the email from the Stack, where it must be the top card. */
export async function openTopCard(page: Page, subject: string): Promise<void> {
  await getTopCard(page).getByText(subject, { exact: true }).click();
  await expect(page.getByTestId('thread-screen')).toBeVisible();
}

/** Resolves once the prefetch has stored a thread in the browser's stand-in for the file cache. */
export async function waitForCachedThread(page: Page, message: Message): Promise<void> {
  const listKeys = () =>
    page.evaluate(async () =>
      (await (await caches.open('file-cache')).keys()).map(({ url }) => url),
    );
  await expect.poll(async () => (await listKeys()).join()).toContain(message.thread_id);
}
