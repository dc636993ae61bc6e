import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Plan, RsvpResponse } from '@/lib/api/plans';
import { getPlanTitle } from '@/lib/plans/plan-text';

const RESPONSES = ['accepted', 'tentative', 'declined'] as const;

type RsvpControlProps = { plan: Plan; onRespond: (response: RsvpResponse) => void };

export function RsvpControl({ plan, onRespond }: RsvpControlProps) {
  const { t } = useTranslation('plans');
  const value = RESPONSES.find((response) => response === plan.invite?.response) ?? null;

  return (
    <SegmentedControl
      role="radiogroup"
      aria-label={t('invite.question', { title: getPlanTitle(plan) })}
      options={RESPONSES.map((response) => ({ value: response, label: t(`invite.${response}`) }))}
      value={value}
      onChange={(response) => response !== value && onRespond(response)}
    />
  );
}
