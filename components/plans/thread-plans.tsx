import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { Card } from '@/lib/api/types';

import { CalendarAccessBanner } from './calendar-access-banner';
import { PlanPanel } from './plan-panel';
import { useDisplayedPlans } from './use-displayed-plans';

/** The invites and plans of a thread, for the detail screen. The parent sets the gaps. */
export function ThreadPlans({ card }: { card: Card }) {
  const { t } = useTranslation('plans');
  const plans = useDisplayedPlans(card.plans);

  return (
    <>
      {card.has_malformed_invite && <Banner icon="event-busy" message={t('invite.malformed')} />}
      {plans.length > 0 && <CalendarAccessBanner accountId={card.account_id} />}
      {plans.map((plan) => (
        <PlanPanel key={plan.id} plan={plan} />
      ))}
    </>
  );
}
