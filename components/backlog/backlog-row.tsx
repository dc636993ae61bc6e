import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';

import { useBacklog, useCountRequest } from './use-backlog';

/** Leads from Inbox zero to the Backlog cleaner. `accountId` is the Inbox's account filter. */
export function BacklogRow({ accountId }: { accountId: string | null }) {
  const { t } = useTranslation('backlog');
  const navigation = useNavigation();
  const backlog = useBacklog().data;
  useCountRequest('summary', backlog);

  if (!backlog?.count || backlog.count.is_counting) return null;
  const { accounts, total_count } = backlog.count;
  const count = accountId
    ? accounts.find((account) => account.account_id === accountId)?.message_count
    : total_count;
  if (!count) return null;

  return (
    <Group>
      <Row
        hasChevron
        icon="cleaning-services"
        title={t('row.title', { count })}
        subtitle={t('row.subtitle')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'CleanUp', params: { segment: 'backlog' } })
        }
      />
    </Group>
  );
}
