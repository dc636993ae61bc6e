import type { Email } from './emails';
import type { Mailbox } from './mailbox';
import type { ServerClient } from './server-client';

type EventTime = { dateTime?: string; timeZone?: string };

export interface CalendarEvent {
  id: string;
  summary: string;
  start: EventTime;
  end: EventTime;
  attendees?: { email: string; responseStatus: string }[];
}

type NewEvent = { summary: string; start: string; end: string; properties?: object };

export function listEvents(server: ServerClient, mailbox: Mailbox): Promise<CalendarEvent[]> {
  return server.send('GET', `${mailbox.path}/events`);
}

export function addEvent(server: ServerClient, mailbox: Mailbox, event: NewEvent): Promise<void> {
  return server.send('POST', `${mailbox.path}/events`, event);
}

/** Flight NW 482 from London to Boston on Friday 22 January 2027. */
export function buildFlightEmail({ departure = '18:05', status = 'Confirmed' } = {}): Email {
  const reservation = {
    '@context': 'https://schema.org',
    '@type': 'FlightReservation',
    reservationNumber: 'K7Q2LM',
    reservationStatus: `https://schema.org/Reservation${status}`,
    reservationFor: {
      flightNumber: 'NW482',
      departureAirport: { name: 'Heathrow Airport', iataCode: 'LHR' },
      departureTime: `2027-01-22T${departure}:00`,
      arrivalAirport: { iataCode: 'BOS' },
      arrivalTime: '2027-01-22T21:40:00',
    },
  };
  return {
    sender: 'Northwind Air <trips@air.example>',
    authenticated_domain: 'air.example',
    subject: 'Your trip to Boston',
    html: `<script type="application/ld+json">${JSON.stringify(reservation)}</script>
      <p>Your flight leaves London on 22 January at ${departure}.</p>`,
  };
}

/** By default, Wednesday 13 January 2027 from 14:00 to 14:45 in London. */
export function buildInviteEmail({
  title = 'Design review',
  method = 'REQUEST',
  lines = ['DTSTART:20270113T140000Z', 'DTEND:20270113T144500Z', 'LOCATION:Room 4B'],
} = {}): Email {
  const calendarLines = [
    'BEGIN:VCALENDAR',
    `METHOD:${method}`,
    'BEGIN:VEVENT',
    'UID:review@example.com',
    `SUMMARY:${title}`,
    'ORGANIZER;CN=Maya Chen:mailto:maya@example.com',
    'ATTENDEE:mailto:alex@example.com',
    ...lines,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return {
    authenticated_domain: 'example.com',
    subject: `Invitation: ${title}`,
    text: 'Hi Alex,\n\nCould you bring the prototype?',
    attachments: [
      { name: 'invite.ics', content_type: 'text/calendar', text: calendarLines.join('\r\n') },
    ],
  };
}

/** Google's own copy of the default invite. */
export const INVITED_EVENT: NewEvent = {
  summary: 'Design review',
  start: '2027-01-13T14:00:00Z',
  end: '2027-01-13T14:45:00Z',
  properties: {
    iCalUID: 'review@example.com',
    organizer: { email: 'maya@example.com' },
    attendees: [
      { email: 'alex@example.com', responseStatus: 'needsAction' },
      { email: 'tom@example.com', responseStatus: 'accepted' },
    ],
  },
};
