import { View } from 'react-native';

import type { FileCache, LocalFile, RemoteFile } from '@/lib/services/files';
import type { HtmlViewProps } from '@/lib/services/html-view';

export function createFakeFiles() {
  return {
    download: jest.fn(async ({ name, contentType }: RemoteFile) => ({
      uri: `file:///${name}`,
      name,
      contentType,
    })),
    open: jest.fn(async (_file: LocalFile) => {}),
    share: jest.fn(async (_file: LocalFile) => {}),
    removeDownloads: jest.fn(async () => {}),
  };
}

export function createFakeFileCache(): FileCache {
  const entries = new Map<string, { text: string; modifiedAt: number }>();
  let writeCount = 0;
  return {
    listEntries: async () =>
      [...entries].map(([key, { text, modifiedAt }]) => ({
        key,
        byteCount: text.length,
        modifiedAt,
      })),
    readText: async (key) => entries.get(key)?.text ?? null,
    writeText: async (key, text) => void entries.set(key, { text, modifiedAt: ++writeCount }),
    removeEntry: async (key) => void entries.delete(key),
  };
}

/** Tests read its props from `getByTestId('html-view')`. */
export function FakeHtmlView(props: HtmlViewProps) {
  return <View testID="html-view" {...props} />;
}
