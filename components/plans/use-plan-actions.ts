import { useTranslation } from 'react-i18next';

import { useLinkAccount } from '@/components/auth/use-link-account';
import type { Plan, RsvpResponse } from '@/lib/api/plans';
import { selectAccounts, useAccount, useProfileStore } from '@/lib/stores/profile-store';
import { showToast } from '@/lib/stores/toast-store';

import { addPlan, dismissPlan, respondToInvite } from './plan-commands';

function hasCalendarAccess(accountId: string): boolean {
  const accounts = selectAccounts(useProfileStore.getState());
  return accounts.some(({ id, has_calendar_scope }) => id === accountId && has_calendar_scope);
}

/** Pass the plan as displayed. Without calendar access, an action asks for it and then continues. */
export function usePlanActions(plan: Plan) {
  const { t } = useTranslation('plans');
  const { linkAccount } = useLinkAccount();
  const account = useAccount(plan.account_id);

  function runWithAccess(runAction: () => void): void {
    if (!account || account.has_calendar_scope) return runAction();
    const requestAccess = async () => {
      if ((await linkAccount(account.email)) && hasCalendarAccess(account.id)) runAction();
    };
    showToast({
      id: 'calendar-access',
      message: t('access.short', { account: account.label }),
      icon: 'lock',
      actions: [{ label: t('access.allow'), onPress: () => void requestAccess() }],
    });
  }

  return {
    add: () => runWithAccess(() => addPlan(plan, account?.label ?? '')),
    respond: (response: RsvpResponse) => runWithAccess(() => respondToInvite(plan, response)),
    dismiss: () => dismissPlan(plan),
  };
}
