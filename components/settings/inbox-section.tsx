import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  InstantNotificationsRow,
  useHasInstantNotifications,
} from '@/components/notifications/instant-notifications';
import { NotificationPermissionBanner } from '@/components/notifications/permission-banner';
import { MutedAndBlockedRow } from '@/components/senders/muted-and-blocked-row';
import { Group } from '@/components/ui/panel';
import { SectionLabel } from '@/components/ui/section-label';
import { SwitchRow } from '@/components/ui/switch-row';
import { spacing } from '@/constants/theme';
import type { Preferences } from '@/lib/api/types';
import { requestNotificationPermission } from '@/lib/notifications/permission';
import { setAppearance, useAppearanceStore } from '@/lib/stores/appearance-store';
import { updatePreferences } from '@/lib/stores/profile-store';
import { showErrorToast } from '@/lib/stores/toast-store';

import { ChoiceRow } from './choice-row';
import { useAppearanceChoices, useDoneActionChoices, useNotifyLevelChoices } from './choices';

export function InboxSection({ preferences }: { preferences: Preferences }) {
  const { t } = useTranslation(['settings', 'common']);
  const hasInstantNotifications = useHasInstantNotifications();
  const appearance = useAppearanceStore((state) => state.appearance);
  const { mutate: savePreferences } = useMutation({
    mutationFn: updatePreferences,
    onError: () => showErrorToast(t('common:error.notSaved')),
  });

  function saveNotifyLevel(level: Preferences['notify_level']) {
    savePreferences({ notify_level: level });
    if (level !== 'off') void requestNotificationPermission();
  }

  return (
    <>
      <SectionLabel>{t('sections.inbox')}</SectionLabel>
      <NotificationPermissionBanner style={styles.banner} />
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
          onChange={saveNotifyLevel}
        />
        {hasInstantNotifications && <InstantNotificationsRow />}
        <SwitchRow
          icon="event-available"
          title={t('autoCalendar')}
          value={preferences.auto_calendar}
          onChange={(value) => savePreferences({ auto_calendar: value })}
        />
        <MutedAndBlockedRow />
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

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
