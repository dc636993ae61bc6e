import { useQuery } from '@tanstack/react-query';

import { fetchCalendarCheck, type Plan } from '@/lib/api/plans';
import { useAccount } from '@/lib/stores/profile-store';

const STALE_TIME_MS = 30_000;

/**
 * Asks Google Calendar about an invite. The server also adopts a response that was given in
 * another app, which then arrives with the card.
 */
export function useCalendarCheck(plan: Plan, isEnabled: boolean) {
  const account = useAccount(plan.account_id);
  const hasAccess = account?.status === 'active' && account.has_calendar_scope;
  return useQuery({
    queryKey: ['plans', plan.id, plan.version, 'calendar'],
    queryFn: () => fetchCalendarCheck(plan.id),
    enabled: isEnabled && hasAccess,
    staleTime: STALE_TIME_MS,
  });
}
