import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import type { CalendarCheck } from '@/lib/api/plans';
import { formatTime } from '@/lib/format/dates';

import { PlanNote } from './plan-note';

function QuietNote({ icon, text, tone }: { icon: IconName; text: string; tone?: Tone }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="secondary" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function ClashNote({ check }: { check: UseQueryResult<CalendarCheck> }) {
  const { t } = useTranslation('plans');
  if (check.isLoading) return <QuietNote icon="schedule" text={t('invite.checking')} />;
  if (!check.data) {
    return check.isError ? <QuietNote icon="cloud-off" text={t('invite.notChecked')} /> : null;
  }

  const { clashes } = check.data;
  const [firstClash] = clashes;
  if (!firstClash) {
    return <QuietNote icon="check-circle-outline" tone="success" text={t('invite.free')} />;
  }
  const { title, start_at, end_at } = firstClash;
  const text = t('invite.clash', {
    count: clashes.length,
    title: title || t('invite.busy'),
    times: t('time.range', { start: formatTime(start_at), end: formatTime(end_at) }),
  });
  return <PlanNote icon="warning-amber" tone="warning" text={text} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  text: { flex: 1 },
});
