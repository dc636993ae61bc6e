import type { Sender, SenderRef, UnsubscribeAttempt } from '@/lib/api/senders';
import { createUserStore } from '@/lib/stores/user-store';

export type SenderSheet = (
  | { kind: 'unsubscribe'; sender: Sender; attempt: UnsubscribeAttempt | null }
  | { kind: 'block'; sender: SenderRef }
) & {
  /** Runs if the user blocks or mutes the sender from the sheet. */
  onSilenced?: () => void;
};

export const useSenderSheetStore = createUserStore<{ sheet: SenderSheet | null }>({ sheet: null });

export function openSenderSheet(sheet: SenderSheet): void {
  useSenderSheetStore.setState({ sheet });
}

export function closeSenderSheet(): void {
  useSenderSheetStore.setState({ sheet: null });
}
