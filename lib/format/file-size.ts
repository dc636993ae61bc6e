import { i18n } from '@/lib/i18n';

import { formatNumber } from './numbers';

const BYTES_PER_KILOBYTE = 1_000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** "84 KB" or "2.4 MB". */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  if (kilobytes < BYTES_PER_KILOBYTE) {
    return i18n.t('detail:fileSize.kilobytes', { size: formatNumber(kilobytes) });
  }
  const size = formatNumber(byteCount / BYTES_PER_MEGABYTE, { maximumFractionDigits: 1 });
  return i18n.t('detail:fileSize.megabytes', { size });
}
