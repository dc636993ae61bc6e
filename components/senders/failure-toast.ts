import { AppState } from 'react-native';

import { showToast, type ToastOptions } from '@/lib/stores/toast-store';

const FAILURE_TOAST_DURATION_MS = 12_000;

/** Leaving the app sends the queue, so a failure in the background waits for the user's return. */
export function showFailureToast(toast: Pick<ToastOptions, 'id' | 'message' | 'actions'>): void {
  const options = { ...toast, icon: 'error', durationMs: FAILURE_TOAST_DURATION_MS } as const;
  if (AppState.currentState !== 'background') {
    showToast(options);
    return;
  }
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    subscription.remove();
    showToast(options);
  });
}
