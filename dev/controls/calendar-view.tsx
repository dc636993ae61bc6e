import { useQuery } from '@tanstack/react-query';

import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Group } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { SkeletonRows } from '@/components/ui/skeleton';

import { fetchCalendarEvents, type CalendarEvent } from '../dev-api';

function describeEvent({ start, end, attendees = [] }: CalendarEvent): string {
  return [
    `From ${start.dateTime ?? start.date}`,
    `To ${end.dateTime ?? end.date}`,
    ...attendees.map(({ email, responseStatus }) => `${email}: ${responseStatus}`),
  ].join('\n');
}

/** What the fake Google Calendar holds, to see the effect of Add and of an RSVP. */
export function CalendarView({ address }: { address: string }) {
  const {
    data: events,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['dev', 'events', address],
    queryFn: () => fetchCalendarEvents(address),
  });

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!events) return <SkeletonRows />;
  if (events.length === 0) return <EmptyState icon="event" title="No events" />;
  return (
    <>
      <SectionLabel>Events</SectionLabel>
      <Group>
        {events.map((event) => (
          <Row key={event.id} title={event.summary} subtitle={describeEvent(event)} />
        ))}
      </Group>
    </>
  );
}
