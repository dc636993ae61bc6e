import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '@/components/ui/empty-state';
import { SectionLabel } from '@/components/ui/section-label';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

import { fetchMailboxes } from '../dev-api';
import { areControlsHidden } from '../dev-settings';
import { CalendarView } from './calendar-view';
import { ChipOptions } from './chip-options';
import { DemoActions } from './demo-actions';
import { MailboxView } from './mailbox-view';

const PAGES = [
  { value: 'actions', label: 'Controls' },
  { value: 'mailbox', label: 'Fake Gmail' },
  { value: 'calendar', label: 'Calendar' },
] as const;

/** A tab at the top edge, above the header's controls, that opens the demo panel. */
export function DemoControls() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  if (areControlsHidden) return null;

  return (
    <>
      <Touchable
        aria-label="Demo controls"
        hitSlop={spacing.sm}
        style={[styles.handle, { top }]}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="tab" color="onToast" allowFontScaling={false}>
          Demo
        </Text>
      </Touchable>
      <Sheet isOpen={isOpen} title="Demo controls" onClose={() => setIsOpen(false)}>
        <DemoPanel onDone={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

function DemoPanel({ onDone }: { onDone: () => void }) {
  const [page, setPage] = useState<(typeof PAGES)[number]['value']>('actions');
  const [selectedAddress, setSelectedAddress] = useState<string>();
  const {
    data: mailboxes,
    isError,
    refetch,
  } = useQuery({ queryKey: ['dev', 'mailboxes'], queryFn: fetchMailboxes });

  if (isError) return <ErrorState message="Is the development server running?" onRetry={refetch} />;
  const defaultMailbox = mailboxes?.find((mailbox) => mailbox.is_linked) ?? mailboxes?.[0];
  if (!mailboxes || !defaultMailbox) return <SkeletonRows />;
  const address = selectedAddress ?? defaultMailbox.address;

  return (
    <View>
      <SegmentedControl options={PAGES} value={page} onChange={setPage} />
      <SectionLabel>Mailbox</SectionLabel>
      <ChipOptions
        options={mailboxes.map((mailbox) => ({ value: mailbox.address, label: mailbox.address }))}
        selected={address}
        onPress={setSelectedAddress}
      />
      {page === 'actions' && <DemoActions address={address} onDone={onDone} />}
      {page === 'mailbox' && <MailboxView address={address} />}
      {page === 'calendar' && <CalendarView address={address} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: 1,
    borderBottomLeftRadius: radii.icon,
    borderBottomRightRadius: radii.icon,
    backgroundColor: colors.toast,
    opacity: 0.7,
  },
}));
