import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { spacing } from '@/constants/theme';
import { useServices } from '@/lib/services/context';

type TimePickerFieldProps = { value: Date; now: Date; onChange: (value: Date) => void };

/** The platform's date and time picker, with an error while its value is not in the future. */
export function TimePickerField({ value, now, onChange }: TimePickerFieldProps) {
  const { t } = useTranslation('todos');
  const { DateTimePicker } = useServices();
  return (
    <View style={styles.field}>
      <DateTimePicker value={value} minimumDate={now} onChange={onChange} />
      {value <= now && <Banner tone="danger" icon="error" message={t('pastTime')} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.md } });
