import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotificationPermissionBanner } from '@/components/notifications/permission-banner';
import { Group } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { SwitchRow } from '@/components/ui/switch-row';
import { spacing } from '@/constants/theme';
import type { AskedQuestion } from '@/lib/api/search';
import { formatTime } from '@/lib/format/dates';

import { useFollowUpMutation } from './use-question';

export function KeepLookingRow({ question }: { question: AskedQuestion }) {
  const { t } = useTranslation('search');
  const mutation = useFollowUpMutation(question.id);
  const { follow_up_status: status, follow_up_at: followUpAt } = question;

  if (status === 'updated' || status === 'unchanged') {
    return (
      <Group testID="follow-up-outcome" style={styles.container}>
        <Row
          icon={status === 'updated' ? 'check' : 'manage-search'}
          tone={status === 'updated' ? 'success' : 'neutral'}
          title={t(`followUp.${status}Title`)}
          subtitle={t(`followUp.${status}`)}
        />
      </Group>
    );
  }

  const isEnabled = mutation.isPending ? mutation.variables : status === 'scheduled';
  return (
    <View style={styles.container}>
      <Group>
        <SwitchRow
          icon="manage-search"
          tone={isEnabled ? 'primary' : 'neutral'}
          title={t('followUp.title')}
          subtitle={
            followUpAt
              ? t('followUp.scheduled', { time: formatTime(followUpAt) })
              : t('followUp.off')
          }
          value={isEnabled}
          onChange={mutation.mutate}
        />
      </Group>
      {isEnabled && <NotificationPermissionBanner />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm, marginTop: spacing.md } });
