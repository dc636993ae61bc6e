import type { PickedFile } from '@/lib/services/file-picker';

import type { Draft } from './draft';

/** Gmail's limit for all the files of one message. */
const MAX_ATTACHMENT_BYTES = 25_000_000;
export const MAX_FILE_COUNT = 20;

export type RefusedFile = { file: PickedFile; reason: 'tooLarge' | 'tooMany' };

/** Returns the source's files that a forward carries, with their positions in the source. */
export function listForwardedFiles({ mode, source, omittedIndexes }: Draft) {
  const attachments = mode === 'forward' ? (source?.attachments ?? []) : [];
  return attachments
    .map(({ name, size_bytes: byteCount }, index) => ({ name, byteCount, index }))
    .filter(({ index }) => !omittedIndexes.includes(index));
}

/** Adds each of `pickedFiles` that fits within the limits, in order. */
export function fitFiles(draft: Draft, pickedFiles: readonly PickedFile[]) {
  const files = [...draft.files];
  const refusals: RefusedFile[] = [];
  for (const file of pickedFiles) {
    const allFiles = [...listForwardedFiles(draft), ...files, file];
    const byteCount = allFiles.reduce((sum, item) => sum + item.byteCount, 0);
    if (byteCount > MAX_ATTACHMENT_BYTES) refusals.push({ file, reason: 'tooLarge' });
    else if (files.length >= MAX_FILE_COUNT) refusals.push({ file, reason: 'tooMany' });
    else files.push(file);
  }
  return { files, refusals };
}
