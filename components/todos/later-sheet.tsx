import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { saveForLater } from '@/components/mail/card-commands';
import type { CardSheetProps } from '@/components/mail/card-sheet-store';
import { getShortTitle } from '@/components/mail/card-text';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { spacing } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { formatTime, formatWeekdayDate } from '@/lib/format/dates';
import { getLaterPresets, getNextMorning, type PresetName } from '@/lib/triage/schedule-presets';

import { TimePickerField } from './time-picker-field';

const PRESET_ICONS: Record<PresetName, IconName> = {
  thisMorning: 'wb-twilight',
  thisEvening: 'nights-stay',
  tomorrow: 'wb-sunny',
  weekend: 'weekend',
  nextWeek: 'next-week',
};

export function LaterSheet({ card, onApplied, onClose }: CardSheetProps) {
  const { t } = useTranslation(['todos', 'common']);
  const now = useNow();
  const [pickedTime, setPickedTime] = useState<Date | null>(null);

  function saveUntil(time: Date) {
    saveForLater(card, time);
    onApplied();
  }

  return (
    <Sheet
      isOpen
      testID="later-sheet"
      title={t('laterSheet.title')}
      message={getShortTitle(card)}
      onClose={onClose}
    >
      {pickedTime ? (
        <View style={styles.picker}>
          <TimePickerField value={pickedTime} now={now} onChange={setPickedTime} />
          <Button
            label={t('laterSheet.confirm')}
            disabled={pickedTime <= now}
            onPress={() => saveUntil(pickedTime)}
          />
          <Button
            variant="secondary"
            label={t('common:back')}
            onPress={() => setPickedTime(null)}
          />
        </View>
      ) : (
        <>
          {getLaterPresets(now).map(({ name, time }) => (
            <Row
              key={name}
              isFlush
              tone="warning"
              icon={PRESET_ICONS[name]}
              title={t(`preset.${name}`)}
              subtitle={`${formatWeekdayDate(time, now)} · ${formatTime(time)}`}
              onPress={() => saveUntil(time)}
            />
          ))}
          <Row
            isFlush
            hasChevron
            tone="neutral"
            icon="edit-calendar"
            title={t('preset.pick')}
            onPress={() => setPickedTime(getNextMorning(now))}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.md } });
