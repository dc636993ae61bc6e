import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Group, Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { PanelLabel } from '@/components/ui/section-label';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { SearchAnswer } from '@/lib/api/search';
import { useServices } from '@/lib/services/context';
import { useTheme } from '@/lib/theme/use-theme';

import { formatHeadline, isInOtherZone } from './answer-headline';

export function AnswerPanel({ answer }: { answer: SearchAnswer | null }) {
  const { t } = useTranslation('search');
  const now = useServices().clock.getNow();
  if (!answer) {
    return (
      <Panel testID="answer" tone="neutral" aria-live="polite" style={styles.panel}>
        <Text variant="heading">{t('answer.noneTitle')}</Text>
        <Text color="textSecondary">{t('answer.noneMessage')}</Text>
      </Panel>
    );
  }

  const headline = formatHeadline(answer, now);
  const label = t(isInOtherZone(answer) ? 'answer.otherZoneLabel' : 'answer.label');
  return (
    <Panel testID="answer" tone="primary" aria-live="polite" style={styles.panel}>
      <PanelLabel>{headline ? label : t('answer.passageLabel')}</PanelLabel>
      {headline && (
        <Text role="heading" variant="title" selectable>
          {headline}
        </Text>
      )}
      <Text variant={headline ? 'body' : 'summary'} selectable>
        {answer.text}
      </Text>
    </Panel>
  );
}

export function AnswerSkeleton() {
  const { t } = useTranslation('search');
  const barStyle = { backgroundColor: useTheme().colors.surface, marginTop: spacing.xs };
  return (
    <Panel
      tone="primary"
      accessible
      role="progressbar"
      aria-label={t('answer.loading')}
      style={styles.panel}
    >
      <PanelLabel>{t('answer.loading')}</PanelLabel>
      <Skeleton width="65%" height={24} style={barStyle} />
      <Skeleton width="90%" style={barStyle} />
    </Panel>
  );
}

/** Offered while a question is being typed, since answering it searches Gmail. */
export function AnswerRequestRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('search');
  return (
    <Group style={styles.request}>
      <Row
        icon="auto-awesome"
        title={t('answer.request')}
        subtitle={t('answer.requestDetail')}
        hasChevron
        onPress={onPress}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, marginTop: spacing.sm, padding: spacing.lg },
  request: { marginTop: spacing.sm },
});
