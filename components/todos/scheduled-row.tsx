import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncBadge } from '@/components/mail/badges';
import { getShortTitle, getSubject, isolateText } from '@/components/mail/card-text';
import { useCardActions } from '@/components/mail/use-card-actions';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { PANEL_PADDING } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { Card } from '@/lib/api/types';
import { formatDayAndTime, formatShortDate, formatTime } from '@/lib/format/dates';
import { useServices } from '@/lib/services/context';
import { getReturnTime, getSenderName } from '@/lib/triage/cards';
import type { SyncState } from '@/lib/triage/queued-action';

type ScheduledRowProps = { card: Card; now: Date; syncState: SyncState | undefined };

function TimeBadge({ isTodo, time, now }: { isTodo: boolean; time: Date; now: Date }) {
  const dayOffset = differenceInCalendarDays(time, now);
  // The Later list has a section for each day, so its rows need only the time.
  if (!isTodo) return <Badge icon="schedule" label={formatTime(time)} />;
  if (dayOffset === 0) return <Badge tone="warning" icon="alarm" label={formatTime(time)} />;
  const tone = dayOffset < 0 ? 'danger' : 'neutral';
  return <Badge tone={tone} icon="event" label={formatShortDate(time, now)} />;
}

/** A Todo or Later card, with controls to complete it or bring it back, and to reschedule it. */
export function ScheduledRow({ card, now, syncState }: ScheduledRowProps) {
  const { t } = useTranslation('todos');
  const { haptics } = useServices();
  const actions = useCardActions();
  const isLargeText = useIsLargeText();
  const isTodo = card.state === 'todo';
  const time = new Date(getReturnTime(card) ?? now);
  const phrase = card.todo?.source_text;
  const quote = phrase && t('quote', { phrase: isolateText(phrase) });
  const details = [isolateText(getSenderName(card)), quote].filter(Boolean);

  return (
    <View testID="scheduled-row" style={[styles.row, isLargeText && styles.wrappingRow]}>
      <IconButton
        icon={isTodo ? 'radio-button-unchecked' : 'move-to-inbox'}
        label={t(isTodo ? 'complete' : 'bringBack', { title: getShortTitle(card) })}
        onPress={() => {
          haptics.play('success');
          (isTodo ? actions.markDone : actions.restoreToStack)(card);
        }}
      />
      <Touchable
        style={[styles.text, isLargeText && styles.wideText]}
        onPress={() => actions.openThread(card)}
        onLongPress={() => actions.showMenu(card)}
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {getSubject(card)}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {details.join(' · ')}
        </Text>
        {syncState && (
          <View style={styles.marker}>
            <SyncBadge syncState={syncState} />
          </View>
        )}
      </Touchable>
      <Touchable
        aria-label={t('reschedule', { when: formatDayAndTime(time, now) })}
        style={[styles.time, isLargeText && styles.wrappedTime]}
        onPress={() => (isTodo ? actions.chooseTodo : actions.chooseLater)(card)}
      >
        <TimeBadge isTodo={isTodo} time={time} now={now} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: 5,
    paddingEnd: PANEL_PADDING,
  },
  text: { flex: 1, paddingVertical: 13 },
  // With large text the time moves to a line of its own, under the subject.
  wrappingRow: { flexWrap: 'wrap', rowGap: 0, paddingBottom: spacing.xs },
  wideText: { minWidth: '75%', paddingBottom: 0 },
  wrappedTime: { maxWidth: '75%', marginStart: sizes.touchTarget + spacing.xs },
  marker: { flexDirection: 'row', marginTop: 6 },
  time: { minHeight: sizes.touchTarget, maxWidth: '42%', justifyContent: 'center' },
});
