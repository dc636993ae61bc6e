import { i18n } from '@/lib/i18n';
import { getServices } from '@/lib/services/registry';
import { showErrorToast } from '@/lib/stores/toast-store';

/** Any other scheme could start an action in another app, or in this one. */
const ALLOWED_URL = /^(?:https?:\/\/|mailto:|tel:)/i;

/** Opens a link from an email outside the app, and tells the user when that fails. */
export function openLink(url: string): void {
  if (!ALLOWED_URL.test(url)) return;
  getServices()
    .links.openUrl(url)
    .catch(() => showErrorToast(i18n.t('detail:linkFailed')));
}
