import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { SkeletonRows } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { readNextReviewPage, type BacklogCount, type ReviewItem } from '@/lib/api/backlog';
import { getThreadKey } from '@/lib/triage/cards';

import { ReviewRow } from './review-row';
import { useBacklogMutation } from './use-backlog';

export const REVIEW_MUTATION_KEY = ['backlog-review'];

type ReviewSectionProps = { runId: string; title: string; items: ReviewItem[] };

function ReviewSection({ runId, title, items }: ReviewSectionProps) {
  if (items.length === 0) return null;
  return (
    <View>
      <SectionLabel style={styles.label}>{title}</SectionLabel>
      <Group>
        {items.map((item) => (
          <ReviewRow key={getThreadKey(item.card)} runId={runId} item={item} />
        ))}
      </Group>
    </View>
  );
}

/** Reads the first page of candidates when it mounts, and later pages on request. */
export function ReviewList({ count }: { count: BacklogCount }) {
  const { t } = useTranslation(['backlog', 'common']);
  const { mutate, isPending, isIdle, isError } = useBacklogMutation(
    readNextReviewPage,
    REVIEW_MUTATION_KEY,
  );
  const needsFirstPage = count.review_page_count === 0 && count.has_next_review_page;
  const candidates = count.review_items.filter((item) => !item.is_starred);
  const starredItems = count.review_items.filter((item) => item.is_starred);

  useEffect(() => {
    if (needsFirstPage && isIdle) mutate(count);
  }, [count, isIdle, mutate, needsFirstPage]);

  if (needsFirstPage && !isError) {
    return (
      <View>
        <SectionLabel style={styles.label}>{t('review.loading')}</SectionLabel>
        <SkeletonRows rowCount={3} />
      </View>
    );
  }

  const { id, unreviewed_count } = count;
  return (
    <>
      <ReviewSection
        runId={id}
        title={t('review.title', { number: candidates.length })}
        items={candidates}
      />
      {candidates.length === 0 && unreviewed_count === 0 && (
        <Group>
          <Row
            icon="check"
            tone="success"
            title={t('review.none')}
            subtitle={t('review.checked')}
          />
        </Group>
      )}
      <ReviewSection runId={id} title={t('review.starredTitle')} items={starredItems} />
      {isError && <Banner icon="sync-problem" message={t('review.failed')} />}
      {count.has_next_review_page && (
        <Button
          variant="tinted"
          label={
            unreviewed_count > 0
              ? t('review.more', { number: unreviewed_count })
              : t('review.moreStarred')
          }
          isLoading={isPending}
          onPress={() => mutate(count)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.xs } });
