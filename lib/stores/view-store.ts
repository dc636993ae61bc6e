import { useAccount } from './profile-store';
import { createUserStore } from './user-store';

export type ViewMode = 'stack' | 'list';

interface ViewState {
  mode: ViewMode;
  /** The account that the Inbox is filtered to; null shows all. */
  accountId: string | null;
  hasSeenGestureHint: boolean;
}

/** The filter is not stored: a filter forgotten overnight would hide the other accounts' mail. */
export const useViewStore = createUserStore<ViewState>(
  { mode: 'stack', accountId: null, hasSeenGestureHint: false },
  {
    name: 'view',
    version: 1,
    partialize: ({ mode, hasSeenGestureHint }) => ({ mode, hasSeenGestureHint }),
  },
);

export function setViewMode(mode: ViewMode): void {
  useViewStore.setState({ mode });
}

export function setAccountFilter(accountId: string | null): void {
  useViewStore.setState({ accountId });
}

export function dismissGestureHint(): void {
  if (!useViewStore.getState().hasSeenGestureHint) {
    useViewStore.setState({ hasSeenGestureHint: true });
  }
}

/** Returns the id of the filtered account; null for all accounts, or once it has been removed. */
export function useAccountFilter(): string | null {
  return useAccount(useViewStore((state) => state.accountId))?.id ?? null;
}
