import { create } from 'zustand';

import type { IconName } from '@/components/ui/icon';
import { getServices } from '@/lib/services/registry';

const DEFAULT_DURATION_MS = 5_000;

export type ToastAction = { label: string; onPress: () => void };

export type ToastOptions = {
  message: string;
  /** Showing a toast replaces any other with the same id. */
  id?: string;
  icon?: IconName;
  /** Pressing an action also dismisses the toast. */
  actions?: [ToastAction] | [ToastAction, ToastAction];
  durationMs?: number;
};

export type Toast = ToastOptions & {
  id: string;
  durationMs: number;
  /** Epoch milliseconds on the clock service. */
  shownAt: number;
  cancelTimer: () => void;
};

type ToastState = {
  /** Oldest first. The newest is displayed; an older one reappears if it has not expired. */
  toasts: Toast[];
  /** For each visible bottom bar, the distance from the window's bottom edge to the bar's top. */
  bottomInsets: Record<string, number>;
};

export const useToastStore = create<ToastState>(() => ({ toasts: [], bottomInsets: {} }));

let nextToastNumber = 0;

/** Returns the toast's id, for `dismissToast`. */
export function showToast(options: ToastOptions): string {
  const { clock, timers } = getServices();
  const { id = `toast-${nextToastNumber++}`, durationMs = DEFAULT_DURATION_MS } = options;
  dismissToast(id);
  const toast = {
    ...options,
    id,
    durationMs,
    shownAt: clock.getNow().getTime(),
    cancelTimer: timers.schedule(() => dismissToast(id), durationMs),
  };
  useToastStore.setState(({ toasts }) => ({ toasts: [...toasts, toast] }));
  return id;
}

export function showErrorToast(message: string): string {
  return showToast({ message, icon: 'error' });
}

export function dismissToast(id: string): void {
  const { toasts } = useToastStore.getState();
  const dismissed = toasts.find((toast) => toast.id === id);
  if (!dismissed) return;
  dismissed.cancelTimer();
  useToastStore.setState({ toasts: toasts.filter((toast) => toast !== dismissed) });
}

export function dismissAllToasts(): void {
  useToastStore.getState().toasts.forEach((toast) => dismissToast(toast.id));
}

export function setToastInset(barId: string, inset: number): void {
  useToastStore.setState(({ bottomInsets }) => ({
    bottomInsets: { ...bottomInsets, [barId]: inset },
  }));
}

export function removeToastInset(barId: string): void {
  useToastStore.setState(({ bottomInsets: { [barId]: _removed, ...bottomInsets } }) => ({
    bottomInsets,
  }));
}
