import { useTranslation } from 'react-i18next';

import type { Choice } from '@/components/ui/radio-group';
import type { Preferences } from '@/lib/api/types';
import type { Appearance } from '@/lib/stores/appearance-store';

const DONE_ACTIONS = [
  { value: 'archive', icon: 'archive' },
  { value: 'mark_read', icon: 'drafts' },
] as const;

const NOTIFY_LEVELS = [
  { value: 'top', icon: 'priority-high' },
  { value: 'important', icon: 'label-important' },
  { value: 'codes_only', icon: 'password' },
  { value: 'off', icon: 'notifications-off' },
] as const;

const APPEARANCES = [
  { value: 'system', icon: 'smartphone' },
  { value: 'light', icon: 'light-mode' },
  { value: 'dark', icon: 'dark-mode' },
] as const;

export function useDoneActionChoices(): Choice<Preferences['done_action']>[] {
  const { t } = useTranslation('settings');
  return DONE_ACTIONS.map(({ value, icon }) => ({
    value,
    icon,
    title: t(`doneAction.${value}.title`),
    subtitle: t(`doneAction.${value}.description`),
  }));
}

export function useNotifyLevelChoices(): Choice<Preferences['notify_level']>[] {
  const { t } = useTranslation('settings');
  return NOTIFY_LEVELS.map(({ value, icon }) => ({
    value,
    icon,
    title: t(`notifyLevel.${value}.title`),
    subtitle: t(`notifyLevel.${value}.description`),
  }));
}

export function useAppearanceChoices(): Choice<Appearance>[] {
  const { t } = useTranslation('settings');
  return APPEARANCES.map(({ value, icon }) => ({ value, icon, title: t(`appearance.${value}`) }));
}
