import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { saveTodo } from '@/components/mail/card-commands';
import type { CardSheetProps } from '@/components/mail/card-sheet-store';
import { getShortTitle } from '@/components/mail/card-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Panel } from '@/components/ui/panel';
import { PanelLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { fontScaleLimits, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { formatDate, formatTime } from '@/lib/format/dates';
import { getDefaultDueTime, getTodoPresets, proposeTodo } from '@/lib/triage/schedule-presets';

import { TimePickerField } from './time-picker-field';

export function TodoSheet({ card, onApplied, onClose }: CardSheetProps) {
  const { t } = useTranslation(['todos', 'common']);
  const now = useNow();
  const [proposal] = useState(() => proposeTodo(card, now));
  const [chosenTime, setChosenTime] = useState<Date | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const isEditing = card.state === 'todo';
  const dueAt = chosenTime ?? proposal.dueAt;
  const isPast = dueAt <= now;
  // The quote is kept only while it explains the date.
  const phrase = dueAt.toDateString() === proposal.dueAt.toDateString() ? proposal.phrase : null;
  const hasDefaultDate = !chosenTime && !isEditing && !card.proposed_due;

  function choosePreset(time: Date) {
    setChosenTime(time);
    setIsPicking(false);
  }

  function startPicking() {
    if (isPast) setChosenTime(getDefaultDueTime(now));
    setIsPicking(true);
  }

  return (
    <Sheet
      isOpen
      testID="todo-sheet"
      title={t(isEditing ? 'todoSheet.editTitle' : 'todoSheet.title')}
      message={getShortTitle(card)}
      onClose={onClose}
    >
      <View style={styles.content}>
        {isPast && !isPicking && (
          <Banner
            icon="event-busy"
            message={phrase ? t('todoSheet.pastDate', { phrase }) : t('todoSheet.overdue')}
          />
        )}
        {!isPast && (
          <Panel tone="primary" testID="todo-due" style={styles.due}>
            <PanelLabel>{t('todoSheet.due')}</PanelLabel>
            <Text variant="navigation" maxFontSizeMultiplier={fontScaleLimits.control}>
              {t('common:dates.dayAndTime', {
                day: formatDate(dueAt, { weekday: 'long', day: 'numeric', month: 'long' }),
                time: formatTime(dueAt),
              })}
            </Text>
            {(phrase !== null || hasDefaultDate) && (
              <Text variant="secondary" color="textSecondary">
                {phrase ? t('todoSheet.fromEmail', { phrase }) : t('todoSheet.noDate')}
              </Text>
            )}
          </Panel>
        )}
        <View style={styles.presets}>
          {getTodoPresets(now).map(({ name, time }) => (
            <Chip
              key={name}
              label={t(`preset.${name}`)}
              isSelected={!isPicking && time.getTime() === dueAt.getTime()}
              onPress={() => choosePreset(time)}
            />
          ))}
          <Chip
            icon="edit-calendar"
            label={t('preset.pick')}
            isSelected={isPicking}
            onPress={startPicking}
          />
        </View>
        {isPicking && <TimePickerField value={dueAt} now={now} onChange={setChosenTime} />}
        <Button
          label={isEditing ? t('common:save') : t('todoSheet.confirm')}
          disabled={isPast}
          onPress={() => {
            saveTodo(card, dueAt, phrase);
            onApplied();
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  due: { gap: spacing.xs },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
