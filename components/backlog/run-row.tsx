import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import type { BacklogRun } from '@/lib/api/backlog';
import { formatDayAndTime } from '@/lib/format/dates';
import { useServices } from '@/lib/services/context';

/** Leads back to a finished run's result and its Undo. */
export function RunRow({ run }: { run: BacklogRun }) {
  const { t } = useTranslation('backlog');
  const navigation = useNavigation();
  const now = useServices().clock.getNow();

  return (
    <Group>
      <Row
        hasChevron
        icon="history"
        tone="success"
        title={t('lastRun.title', { count: run.completed_count })}
        subtitle={t('lastRun.subtitle', { when: formatDayAndTime(run.run_at, now) })}
        onPress={() => navigation.navigate('BacklogRun', { runId: run.id })}
      />
    </Group>
  );
}
