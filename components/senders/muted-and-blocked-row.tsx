import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { useStatusStore } from '@/lib/senders/senders-store';

import { useSenderStatuses } from './use-sender-statuses';

/** The Settings row that opens `MutedAndBlockedScreen`. */
export function MutedAndBlockedRow() {
  const { t } = useTranslation('cleanup');
  const navigation = useNavigation();
  const isLoaded = useStatusStore((state) => state.senders !== null);
  const { muted, blocked } = useSenderStatuses();
  const summary =
    muted.length + blocked.length === 0
      ? t('silenced.none')
      : t('silenced.counts', { muted: muted.length, blocked: blocked.length });

  return (
    <Row
      hasChevron
      icon="notifications-off"
      tone="danger"
      title={t('silenced.title')}
      subtitle={isLoaded ? summary : undefined}
      onPress={() => navigation.navigate('MutedAndBlocked')}
    />
  );
}
