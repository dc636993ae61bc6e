import { i18n } from '@/lib/i18n';
import { getServices } from '@/lib/services/registry';
import { showErrorToast, showToast } from '@/lib/stores/toast-store';

export async function copyLoginCode(code: string): Promise<void> {
  const { clipboard, crashReports, haptics } = getServices();
  try {
    await clipboard.copyText(code);
  } catch (error) {
    crashReports.recordError(error);
    showErrorToast(i18n.t('notifications:code.copyFailed'));
    return;
  }
  haptics.play('success');
  showToast({ id: 'login-code-copied', message: i18n.t('notifications:code.copied') });
}
