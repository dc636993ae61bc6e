import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { radii, sizes, spacing, type Tone } from '@/constants/theme';
import { getAttachmentUrl, type MessageAttachment, type MessageRef } from '@/lib/api/threads';
import { formatFileSize } from '@/lib/format/file-size';
import { useServices } from '@/lib/services/context';
import type { LocalFile } from '@/lib/services/files';
import { useSessionStore } from '@/lib/stores/session-store';
import { showErrorToast } from '@/lib/stores/toast-store';
import { makeStyles } from '@/lib/theme/make-styles';
import { useTheme } from '@/lib/theme/use-theme';

type Appearance = { icon: IconName; tone: Tone };

const APPEARANCES: [contentType: RegExp, Appearance][] = [
  [/pdf/, { icon: 'picture-as-pdf', tone: 'danger' }],
  [/^image\//, { icon: 'image', tone: 'violet' }],
  [/^video\//, { icon: 'movie', tone: 'rose' }],
  [/^audio\//, { icon: 'audiotrack', tone: 'rose' }],
  [/spreadsheet|excel|csv/, { icon: 'table-chart', tone: 'success' }],
  [/presentation|powerpoint/, { icon: 'slideshow', tone: 'warning' }],
  [/calendar|\/ics$/, { icon: 'event', tone: 'cyan' }],
  [/zip|compressed/, { icon: 'folder-zip', tone: 'slate' }],
];
const DEFAULT_APPEARANCE: Appearance = { icon: 'description', tone: 'primary' };
const SHARE_ICON = Platform.select<IconName>({ ios: 'ios-share', default: 'share' });

type AttachmentRowProps = { messageRef: MessageRef; attachment: MessageAttachment };

export function AttachmentRow({ messageRef, attachment }: AttachmentRowProps) {
  const { t } = useTranslation('detail');
  const styles = useStyles();
  const { colors } = useTheme();
  const { files, network } = useServices();
  const [isDownloading, setIsDownloading] = useState(false);
  const downloadedFile = useRef<LocalFile>(null);
  const { name, content_type: contentType } = attachment;
  const appearance = APPEARANCES.find(([pattern]) => pattern.test(contentType))?.[1];

  async function presentFile(present: (file: LocalFile) => Promise<void>) {
    if (isDownloading) return;
    setIsDownloading(true);
    try {
      downloadedFile.current ??= await files.download({
        url: getAttachmentUrl(messageRef, attachment.index),
        headers: { Authorization: `Bearer ${useSessionStore.getState().token}` },
        name,
        contentType,
      });
    } catch {
      showErrorToast(t(network.isOnline() ? 'attachment.downloadFailed' : 'attachment.offline'));
      return;
    } finally {
      setIsDownloading(false);
    }
    await present(downloadedFile.current).catch(() => showErrorToast(t('attachment.openFailed')));
  }

  return (
    <View style={styles.attachment}>
      <Row
        isFlush
        title={name}
        subtitle={formatFileSize(attachment.size_bytes)}
        numberOfLines={1}
        aria-label={t('attachment.open', { name })}
        aria-busy={isDownloading}
        style={styles.row}
        onPress={() => void presentFile(files.open)}
        {...(appearance ?? DEFAULT_APPEARANCE)}
      />
      {isDownloading ? (
        <ActivityIndicator color={colors.link} style={styles.spinner} />
      ) : (
        <IconButton
          icon={SHARE_ICON}
          label={t('attachment.share', { name })}
          onPress={() => void presentFile(files.share)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  row: { flex: 1 },
  spinner: { width: sizes.touchTarget },
}));
