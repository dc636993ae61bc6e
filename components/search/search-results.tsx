import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { AskedQuestion } from '@/lib/api/search';
import { useAccounts } from '@/lib/stores/profile-store';
import { recordRecentSearch } from '@/lib/stores/recent-searches-store';
import { useTheme } from '@/lib/theme/use-theme';
import { getThreadKey } from '@/lib/triage/cards';

import { AnswerPanel, AnswerRequestRow, AnswerSkeleton } from './answer-panel';
import { KeepLookingRow } from './keep-looking-row';
import { MatchList } from './match-list';
import { SearchNotes } from './search-notes';
import { useQuestion } from './use-question';
import { useSearch, type Search, type SearchTrigger } from './use-search';

/** A list of this length is cut off, so its length is not the number of matches. */
const MAX_MATCH_COUNT = 25;

type SearchResultsProps = {
  query: string;
  trigger: SearchTrigger;
  /** The question that a notification opened. */
  storedQuestion?: AskedQuestion;
  onSubmit: () => void;
};

export function SearchResults({ query, trigger, storedQuestion, onSubmit }: SearchResultsProps) {
  const { t } = useTranslation('search');
  const search = useSearch(query, trigger);
  const askedQuestion = search.result?.question ?? undefined;
  const question = useQuestion(askedQuestion?.id, askedQuestion).data ?? storedQuestion;
  const isAwaitingAnswer = search.isQuestion && !question && !search.fallbackReason;
  const recordSearch = () => recordRecentSearch(query);

  return (
    <>
      <SearchNotes search={search} />
      {isAwaitingAnswer && search.fullStatus === 'loading' && <AnswerSkeleton />}
      {isAwaitingAnswer && search.fullStatus === 'idle' && <AnswerRequestRow onPress={onSubmit} />}
      {question && (
        <>
          <AnswerPanel answer={question.answer} />
          <MatchList
            testID="citations"
            title={t('answer.citations', { count: question.citations.length })}
            matches={question.citations}
            onOpen={recordSearch}
          />
          <KeepLookingRow question={question} />
        </>
      )}
      <OtherMatches search={search} question={question} onOpen={recordSearch} />
    </>
  );
}

type OtherMatchesProps = { search: Search; question?: AskedQuestion; onOpen: () => void };

function OtherMatches({ search, question, onOpen }: OtherMatchesProps) {
  const { t } = useTranslation('search');
  const { colors } = useTheme();
  const hasSeveralAccounts = useAccounts().length > 1;
  const { fallbackReason, fullStatus } = search;
  if (!search.matches) {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows />
      </View>
    );
  }

  const citedKeys = new Set(question?.citations.map(({ card }) => getThreadKey(card)));
  const matches = search.matches.filter(({ card }) => !citedKeys.has(getThreadKey(card)));
  const title =
    search.matches.length >= MAX_MATCH_COUNT
      ? t('matches.bestTitle')
      : t(citedKeys.size > 0 ? 'matches.moreTitle' : 'matches.title', { count: matches.length });
  const serverTitle = hasSeveralAccounts ? t('matches.allAccounts', { title }) : title;
  const isKeywordSearch = !question && (!search.isQuestion || fallbackReason !== null);
  const isSearchingGmail = isKeywordSearch && fullStatus === 'loading' && !fallbackReason;

  return (
    <>
      <MatchList
        testID="matches"
        title={fallbackReason ? t('matches.onPhone', { title }) : serverTitle}
        matches={matches}
        onOpen={onOpen}
      />
      {isSearchingGmail && (
        <View style={styles.progress}>
          <ActivityIndicator color={colors.textSecondary} />
          <Text variant="secondary" color="textSecondary" style={styles.progressText}>
            {t('matches.searchingGmail')}
          </Text>
        </View>
      )}
      {matches.length === 0 && isKeywordSearch && (fullStatus === 'done' || fallbackReason) && (
        <EmptyState
          icon="search-off"
          tone="neutral"
          title={t('matches.noneTitle')}
          message={t(fallbackReason ? 'matches.noneOnPhone' : 'matches.noneMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginTop: spacing.lg },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  progressText: { flexShrink: 1 },
});
