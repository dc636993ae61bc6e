import { getSubject } from '@/components/mail/card-text';
import { Avatar } from '@/components/ui/avatar';
import { Group } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import type { DraftSource } from '@/lib/compose/draft';
import { getSenderName } from '@/lib/triage/cards';

export function SourceSummary({ source }: { source: DraftSource }) {
  return (
    <Group>
      <Row
        leading={<Avatar name={getSenderName(source)} />}
        title={getSubject(source)}
        subtitle={source.summary}
        numberOfLines={2}
      />
    </Group>
  );
}
