/** Incoming mail, and the changes that the user makes in another client. */
import { buildNewsletterEmail, buildRequestEmail, type Email } from '@/e2e/support/emails';
import { buildFlightEmail } from '@/e2e/support/plans';

import { ADDRESSES, getLabelKey, getMuteKey, getScheduleKey, NO_SCHEDULE } from './model';
import type { Message } from './server-process';
import type { World } from './world';

type LabelChange = { add?: string[]; remove?: string[] };

const PEOPLE = ['maya', 'priya', 'tom', 'lena', 'omar', 'yuki'] as const;
const NEWSLETTERS = ['news', 'offers', 'weekly'] as const;
const ORGANIZER = 'host@example.com';
const EXTERNAL_CHANGES: [LabelChange, ...LabelChange[]] = [
  { remove: ['INBOX'] },
  { add: ['INBOX'], remove: ['TRASH'] },
  { remove: ['UNREAD'] },
  { add: ['UNREAD'] },
  { add: ['TRASH'], remove: ['INBOX'] },
];

async function deliverEmail(world: World, address: string, email: Email): Promise<void> {
  const { model } = world;
  // Distinct times give the messages one order.
  await world.advanceTime(1);
  const id = await world.arrangeState<string>('deliver_email', { address, email });
  const threadId = email.thread_id ?? id;
  const sender = world.getThreadMessages(address, threadId).at(-1)?.sender ?? '';
  world.logDetail(`${address} receives ${id} in thread ${threadId} from ${sender}`);
  model.setValue(getLabelKey(address, id, world.doneLabel), true);
  model.initializeValue(getMuteKey(address, sender), false);
  // A newer message ends a Later and keeps a Todo.
  const scheduleKey = getScheduleKey(address, threadId);
  const schedule = String(model.getValue(scheduleKey));
  model.setArrivalValue(scheduleKey, schedule.startsWith('todo') ? schedule : NO_SCHEDULE);
}

function pickReceivedMessage(world: World, address: string): Message | undefined {
  const messages = world.mailboxes.find((mailbox) => mailbox.address === address)?.messages ?? [];
  return world.pickFromThreads(
    messages.filter(({ labels }) => !labels.includes('SENT')),
    ({ threadId }) => getScheduleKey(address, threadId),
  );
}

export function receivePersonalEmail(world: World): Promise<void> {
  const sender = `${world.random.pickItem(PEOPLE)}@example.com`;
  return deliverEmail(world, world.random.pickItem(ADDRESSES), buildRequestEmail({ sender }));
}

export function receiveNewsletter(world: World): Promise<void> {
  const sender = `${world.random.pickItem(NEWSLETTERS)}@digest.example`;
  return deliverEmail(world, world.random.pickItem(ADDRESSES), buildNewsletterEmail({ sender }));
}

export async function receiveFollowUp(world: World): Promise<void> {
  const address = world.random.pickItem(ADDRESSES);
  const message = pickReceivedMessage(world, address);
  if (!message) return;
  const { sender, subject, threadId } = message;
  await deliverEmail(world, address, buildRequestEmail({ sender, subject, thread_id: threadId }));
}

/** Every copy describes the same flight, so they all share one event. */
export function receiveBooking(world: World): Promise<void> {
  return deliverEmail(world, ADDRESSES[0], { ...buildFlightEmail(), sender: 'trips@air.example' });
}

/** Google has its own copy of half of the invites; the server answers the others by email. */
export async function receiveInvite(world: World): Promise<void> {
  const address = world.random.pickItem(ADDRESSES);
  const title = `Meeting ${world.mailboxes.flatMap(({ messages }) => messages).length}`;
  const uid = `${title.replace(' ', '-')}@example.com`;
  if (world.random.pickBoolean(50)) {
    const event = {
      summary: title,
      iCalUID: uid,
      start: { dateTime: '2027-03-01T14:00:00Z' },
      end: { dateTime: '2027-03-01T15:00:00Z' },
      organizer: { email: ORGANIZER },
      attendees: [{ email: address, responseStatus: 'needsAction' }],
    };
    await world.arrangeState('add_event', { address, event });
  }
  const lines = [
    'BEGIN:VCALENDAR',
    'METHOD:REQUEST',
    'BEGIN:VEVENT',
    `UID:${uid}`,
    `SUMMARY:${title}`,
    `ORGANIZER:mailto:${ORGANIZER}`,
    `ATTENDEE:mailto:${address}`,
    'DTSTART:20270301T140000Z',
    'DTEND:20270301T150000Z',
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  await deliverEmail(world, address, {
    sender: ORGANIZER,
    authenticated_domain: 'example.com',
    subject: `Invitation: ${title}`,
    attachments: [{ name: 'invite.ics', content_type: 'text/calendar', text: lines.join('\r\n') }],
  });
}

export async function changeLabelsElsewhere(world: World): Promise<void> {
  const { model, doneLabel } = world;
  const address = world.random.pickItem(ADDRESSES);
  const message = pickReceivedMessage(world, address);
  if (!message) return;
  const change = world.random.pickItem(EXTERNAL_CHANGES);
  world.logDetail(`${address} message ${message.id}: ${JSON.stringify(change)}`);
  await world.callMailbox(address, 'modify_labels', { message_id: message.id, ...change });

  const changedLabels = Object.values(change).flat();
  const { labels } =
    world.getThreadMessages(address, message.threadId).find(({ id }) => id === message.id) ??
    message;
  if (changedLabels.includes(doneLabel) || changedLabels.includes('TRASH')) {
    model.setExternalValue(getLabelKey(address, message.id, doneLabel), labels.includes(doneLabel));
  }
  // Whether this ends a Later or a Todo depends on the labels that each poll finds in the thread.
  if (changedLabels.includes('INBOX'))
    model.markAmbiguous(getScheduleKey(address, message.threadId));
}
