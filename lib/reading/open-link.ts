import { i18n } from '@/lib/i18n';
import { isAllowedUrl } from '@/lib/services/allowed-url';
import { getServices } from '@/lib/services/registry';
import { showErrorToast } from '@/lib/stores/toast-store';

/** Opens a link from an email outside the app, and tells the user when that fails. */
export function openLink(url: string): void {
  if (!isAllowedUrl(url)) return;
  getServices()
    .links.openUrl(url)
    .catch(() => showErrorToast(i18n.t('detail:linkFailed')));
}
