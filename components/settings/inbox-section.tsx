import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/panel';
import { SectionLabel } from '@/components/ui/section-label';
import { SwitchRow } from '@/components/ui/switch-row';
import type { Preferences } from '@/lib/api/types';
import { setAppearance, useAppearanceStore } from '@/lib/stores/appearance-store';
import { updatePreferences } from '@/lib/stores/profile-store';
import { showErrorToast } from '@/lib/stores/toast-store';

import { ChoiceRow } from './choice-row';
import { useAppearanceChoices, useDoneActionChoices, useNotifyLevelChoices } from './choices';

export function InboxSection({ preferences }: { preferences: Preferences }) {
  const { t } = useTranslation(['settings', 'common']);
  const appearance = useAppearanceStore((state) => state.appearance);
  const { mutate: savePreferences } = useMutation({
    mutationFn: updatePreferences,
    onError: () => showErrorToast(t('common:error.notSaved')),
  });

  return (
    <>
      <SectionLabel>{t('sections.inbox')}</SectionLabel>
      <Group>
        <ChoiceRow
          icon="check"
          tone="success"
          title={t('doneAction.title')}
          subtitle={t(`doneAction.${preferences.done_action}.summary`)}
          choices={useDoneActionChoices()}
          value={preferences.done_action}
          onChange={(value) => savePreferences({ done_action: value })}
        />
        <ChoiceRow
          icon="notifications"
          tone="warning"
          title={t('notifyLevel.title')}
          choices={useNotifyLevelChoices()}
          value={preferences.notify_level}
          onChange={(value) => savePreferences({ notify_level: value })}
        />
        <SwitchRow
          icon="event-available"
          title={t('autoCalendar')}
          value={preferences.auto_calendar}
          onChange={(value) => savePreferences({ auto_calendar: value })}
        />
        <ChoiceRow
          icon="dark-mode"
          tone="violet"
          title={t('appearance.title')}
          choices={useAppearanceChoices()}
          value={appearance}
          onChange={setAppearance}
        />
      </Group>
    </>
  );
}
