import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { formatTime, formatWeekdayDate } from '@/lib/format/dates';
import { useTheme } from '@/lib/theme/use-theme';

import type { DateTimePickerProps } from '../types';

function IosPicker({ value, minimumDate, onChange }: DateTimePickerProps) {
  const { colors, scheme } = useTheme();
  return (
    <NativePicker
      testID="date-time-picker"
      mode="datetime"
      display="inline"
      value={value}
      minimumDate={minimumDate}
      accentColor={colors.primary}
      themeVariant={scheme}
      style={styles.calendar}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no inline picker, and separate dialogs for the date and the time. */
function AndroidPicker({ value, minimumDate, onChange }: DateTimePickerProps) {
  const now = useNow();

  function openDialog(mode: 'date' | 'time') {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="event"
        label={formatWeekdayDate(value, now)}
        style={styles.button}
        onPress={() => openDialog('date')}
      />
      <Button
        variant="secondary"
        icon="schedule"
        label={formatTime(value)}
        style={styles.button}
        onPress={() => openDialog('time')}
      />
    </View>
  );
}

export const DeviceDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
