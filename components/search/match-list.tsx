import { MailRow } from '@/components/mail/mail-row';
import { useCardActions } from '@/components/mail/use-card-actions';
import { Group } from '@/components/ui/panel';
import { SectionLabel } from '@/components/ui/section-label';
import type { SearchMatch } from '@/lib/api/search';
import { useDisplayedCard } from '@/lib/stores/displayed-cards';
import { getThreadKey } from '@/lib/triage/cards';

function MatchRow({ match, onOpen }: { match: SearchMatch; onOpen: () => void }) {
  const { openThread } = useCardActions();
  return (
    <MailRow
      card={useDisplayedCard(match.card)}
      detail={match.snippet}
      highlightTerms={match.highlights}
      onPress={(card) => {
        onOpen();
        openThread(card);
      }}
    />
  );
}

type MatchListProps = {
  title: string;
  matches: readonly SearchMatch[];
  testID: string;
  /** Called before a row opens its email. */
  onOpen: () => void;
};

export function MatchList({ title, matches, testID, onOpen }: MatchListProps) {
  if (matches.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Group testID={testID}>
        {matches.map((match) => (
          <MatchRow key={getThreadKey(match.card)} match={match} onOpen={onOpen} />
        ))}
      </Group>
    </>
  );
}
