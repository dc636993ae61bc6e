import { useMutation, useQuery } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { set } from 'date-fns/set';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SectionLabel } from '@/components/ui/section-label';
import { useNow } from '@/hooks/use-now';
import { formatTime, formatWeekdayDate } from '@/lib/format/dates';

import { deliverSample, fetchSampleKinds, revokeTokens } from '../dev-api';
import { advanceDevClock } from '../services/clock';
import { useSubscriptionScenario } from '../services/subscriptions';
import { ChipOptions } from './chip-options';

const SUBSCRIPTION_SCENARIOS = [
  { value: 'free', label: 'Free' },
  { value: 'onSale', label: 'Plan on sale' },
  { value: 'subscribed', label: 'Subscribed' },
  { value: 'refusing', label: 'Store refuses' },
] as const;

function listClockSteps(now: Date) {
  const tomorrowMorning = set(addDays(now, 1), { hours: 9, minutes: 1 });
  return [
    { value: 10 * 60, label: '10 minutes' },
    { value: 60 * 60, label: '1 hour' },
    { value: differenceInSeconds(tomorrowMorning, now), label: 'Tomorrow morning' },
    { value: 24 * 60 * 60, label: '1 day' },
  ];
}

function formatSampleKind(kind: string): string {
  return kind.charAt(0).toUpperCase() + kind.slice(1).replaceAll('_', ' ');
}

export function DemoActions({ address, onDone }: { address: string; onDone: () => void }) {
  const now = useNow();
  const { scenario } = useSubscriptionScenario();
  const { data: sampleKinds = [] } = useQuery({
    queryKey: ['dev', 'sample-kinds'],
    queryFn: fetchSampleKinds,
  });
  const {
    mutate: runAction,
    isPending,
    error,
  } = useMutation({ mutationFn: (action: () => Promise<void>) => action(), onSuccess: onDone });

  return (
    <>
      {error && <Banner tone="danger" icon="error" message={error.message} />}
      <SectionLabel>Deliver an email</SectionLabel>
      <ChipOptions
        options={sampleKinds.map((kind) => ({ value: kind, label: formatSampleKind(kind) }))}
        disabled={isPending}
        onPress={(kind) => runAction(() => deliverSample(address, kind))}
      />
      <SectionLabel>
        Advance the clock · {formatWeekdayDate(now, now)}, {formatTime(now)}
      </SectionLabel>
      <ChipOptions
        options={listClockSteps(now)}
        disabled={isPending}
        onPress={(seconds) => runAction(() => advanceDevClock(seconds))}
      />
      <SectionLabel>Subscription</SectionLabel>
      <ChipOptions
        options={SUBSCRIPTION_SCENARIOS}
        selected={scenario}
        onPress={(value) => useSubscriptionScenario.setState({ scenario: value })}
      />
      <SectionLabel>Google access</SectionLabel>
      <Button
        variant="secondary"
        color="danger"
        label="Expire this mailbox’s token"
        disabled={isPending}
        onPress={() => runAction(() => revokeTokens(address))}
      />
    </>
  );
}
