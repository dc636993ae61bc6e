import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/panel';
import { SwitchRow } from '@/components/ui/switch-row';
import { updatePreferences, useProfileStore } from '@/lib/stores/profile-store';
import { showErrorToast, showToast } from '@/lib/stores/toast-store';

export function AutomaticAddingRow() {
  const { t } = useTranslation(['plans', 'common']);
  const isEnabled = useProfileStore(({ profile }) => profile?.preferences.auto_calendar ?? false);
  const { mutate: setEnabled } = useMutation({
    mutationFn: (auto_calendar: boolean) => updatePreferences({ auto_calendar }),
    onSuccess(_result, wasEnabled) {
      if (wasEnabled) showToast({ message: t('automatic.enabled'), icon: 'event-available' });
    },
    onError: () => showErrorToast(t('common:error.notSaved')),
  });

  return (
    <Group>
      <SwitchRow
        icon="event-available"
        title={t('automatic.title')}
        subtitle={t('automatic.subtitle')}
        value={isEnabled}
        onChange={setEnabled}
      />
    </Group>
  );
}
