import { getServices } from '@/lib/services/registry';

/** The clock service's time in epoch ms. */
export function getCurrentTime(): number {
  return getServices().clock.getNow().getTime();
}
