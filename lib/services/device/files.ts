import { viewDocument } from '@react-native-documents/viewer';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileCache, Files } from '../files';

/** The system may empty the cache directory at any time, so each use creates what it needs. */
function createCacheDirectory(...segments: string[]): Directory {
  const directory = new Directory(Paths.cache, ...segments);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export const deviceFiles: Files = {
  async download({ url, headers, name, contentType }) {
    // A directory per download lets two attachments keep the same name.
    const destination = new File(createCacheDirectory('downloads', randomUUID()), name);
    const { uri } = await File.downloadFileAsync(url, destination, { headers });
    return { uri, name, contentType };
  },
  async open({ uri, name, contentType }) {
    await viewDocument({ uri, mimeType: contentType, headerTitle: name });
  },
  share: ({ uri, name, contentType }) =>
    shareAsync(uri, { mimeType: contentType, dialogTitle: name }),
  removeDownloads: async () => createCacheDirectory('downloads').delete(),
};

const getEntryFile = (key: string) => new File(createCacheDirectory('entries'), key);

export const deviceFileCache: FileCache = {
  listEntries: async () =>
    createCacheDirectory('entries')
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        key: file.name,
        byteCount: file.size,
        modifiedAt: file.lastModified ?? 0,
      })),
  async readText(key) {
    const file = getEntryFile(key);
    return file.exists ? file.text() : null;
  },
  writeText: async (key, text) => getEntryFile(key).write(text),
  async removeEntry(key) {
    const file = getEntryFile(key);
    if (file.exists) file.delete();
  },
};
