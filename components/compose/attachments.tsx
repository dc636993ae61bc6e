import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Group } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { spacing } from '@/constants/theme';
import { fitFiles, listForwardedFiles, MAX_FILE_COUNT } from '@/lib/compose/attachments';
import { formatFileSize } from '@/lib/format/file-size';
import { useServices } from '@/lib/services/context';
import type { PickedFile } from '@/lib/services/file-picker';
import { showErrorToast } from '@/lib/stores/toast-store';

import type { DraftEditor } from './use-draft-editor';

export function AttachButton({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation('compose');
  const { filePicker } = useServices();

  function attachFiles(pickedFiles: PickedFile[]) {
    editor.updateDraft((draft) => {
      const { files, refusals } = fitFiles(draft, pickedFiles);
      for (const { file, reason } of refusals) {
        showErrorToast(t(`attachments.${reason}`, { name: file.name, limit: MAX_FILE_COUNT }));
        void filePicker.removeFile(file);
      }
      return { ...draft, files };
    });
  }

  return (
    <IconButton
      icon="attach-file"
      label={t('attachments.add')}
      onPress={() =>
        void filePicker
          .pickFiles()
          .then(attachFiles, () => showErrorToast(t('attachments.pickFailed')))
      }
    />
  );
}

export function AttachmentList({ editor: { draft, updateDraft } }: { editor: DraftEditor }) {
  const { filePicker } = useServices();
  const forwardedFiles = listForwardedFiles(draft);
  if (forwardedFiles.length + draft.files.length === 0) return null;

  function removeFile(file: PickedFile) {
    updateDraft({ files: draft.files.filter(({ id }) => id !== file.id) });
    void filePicker.removeFile(file);
  }

  return (
    <Group>
      {forwardedFiles.map((file) => (
        <FileRow
          key={file.index}
          file={file}
          onRemove={() => updateDraft({ omittedIndexes: [...draft.omittedIndexes, file.index] })}
        />
      ))}
      {draft.files.map((file) => (
        <FileRow key={file.id} file={file} onRemove={() => removeFile(file)} />
      ))}
    </Group>
  );
}

type FileRowProps = { file: Pick<PickedFile, 'name' | 'byteCount'>; onRemove: () => void };

function FileRow({ file: { name, byteCount }, onRemove }: FileRowProps) {
  const { t } = useTranslation('compose');
  return (
    <Row
      icon="description"
      title={name}
      subtitle={byteCount > 0 ? formatFileSize(byteCount) : undefined}
      numberOfLines={1}
      style={styles.row}
      trailing={
        <IconButton icon="close" label={t('attachments.remove', { name })} onPress={onRemove} />
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm, paddingEnd: spacing.xs } });
