import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { DEFAULT_CONTENT_TYPE, type FilePicker, type PickedFile } from '../file-picker';

/** Not the cache directory, which the system may empty while a draft still needs the file. */
function createAttachmentDirectory(): Directory {
  const directory = new Directory(Paths.document, 'attachments');
  directory.create({ idempotent: true });
  return directory;
}

/** The path is derived each time, because iOS moves the app's container on an update. */
function getStoredFile(id: string): File {
  return new File(createAttachmentDirectory(), id);
}

async function storeAsset({ uri, name, mimeType }: DocumentPickerAsset): Promise<PickedFile> {
  const id = randomUUID();
  await new File(uri).move(getStoredFile(id));
  const contentType = mimeType ?? DEFAULT_CONTENT_TYPE;
  return { id, name, contentType, byteCount: getStoredFile(id).size };
}

export const deviceFilePicker: FilePicker = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return Promise.all((assets ?? []).map(storeAsset));
  },
  async appendToForm(form, fieldName, { id, contentType }) {
    const file = getStoredFile(id);
    if (!file.exists) throw new Error(`Attachment ${id} does not exist.`);
    // React Native streams a part of this shape from disk, but the DOM types know only Blob.
    form.append(fieldName, { uri: file.uri, name: id, type: contentType } as unknown as Blob);
  },
  async removeFile({ id }) {
    const file = getStoredFile(id);
    if (file.exists) file.delete();
  },
  removeAllFiles: async () => createAttachmentDirectory().delete(),
};
