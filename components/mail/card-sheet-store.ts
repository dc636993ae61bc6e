import type { Card } from '@/lib/api/types';
import { createUserStore } from '@/lib/stores/user-store';

export type CardSheetKind = 'menu' | 'later' | 'todo' | 'mute';

export interface CardSheetProps {
  card: Card;
  /** Closes the sheet after its action has been queued. */
  onApplied: () => void;
  onClose: () => void;
}

interface OpenCardSheet {
  kind: CardSheetKind;
  card: Card;
  onApplied?: () => void;
}

export const useCardSheetStore = createUserStore<{ sheet: OpenCardSheet | null }>({ sheet: null });

/** Replaces any open card sheet. `onApplied` runs if the user goes through with the action. */
export function openCardSheet(kind: CardSheetKind, card: Card, onApplied?: () => void): void {
  useCardSheetStore.setState({ sheet: { kind, card, onApplied } });
}

export function closeCardSheet(): void {
  useCardSheetStore.setState({ sheet: null });
}
