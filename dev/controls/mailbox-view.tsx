import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Group } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { SkeletonRows } from '@/components/ui/skeleton';

import { fetchMessages } from '../dev-api';
import { ChipOptions } from './chip-options';

const QUERIES = [
  { value: 'in:inbox', label: 'Inbox' },
  { value: '-in:inbox -in:sent', label: 'Archived' },
  { value: 'in:sent', label: 'Sent' },
  { value: 'in:trash', label: 'Trash' },
];

/** What the fake Gmail holds, to see the effect of a swipe. */
export function MailboxView({ address }: { address: string }) {
  const [query, setQuery] = useState('in:inbox');
  return (
    <>
      <ChipOptions options={QUERIES} selected={query} onPress={setQuery} />
      <SectionLabel>Newest messages and their labels</SectionLabel>
      <MessageList address={address} query={query} />
    </>
  );
}

function MessageList({ address, query }: { address: string; query: string }) {
  const {
    data: messages,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['dev', 'messages', address, query],
    queryFn: () => fetchMessages(address, query),
  });

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!messages) return <SkeletonRows />;
  if (messages.length === 0) return <EmptyState icon="inbox" title="No messages" />;
  return (
    <Group>
      {messages.map(({ id, subject, sender, labels }) => (
        <Row key={id} title={subject} subtitle={`${sender}\n${labels.join(', ')}`} />
      ))}
    </Group>
  );
}
