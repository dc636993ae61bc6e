export type RemoteFile = {
  url: string;
  headers: Record<string, string>;
  /** A single path segment. */
  name: string;
  contentType: string;
};

export type LocalFile = { uri: string; name: string; contentType: string };

export type Files = {
  download(file: RemoteFile): Promise<LocalFile>;
  /** Shows the file in the system's viewer. Rejects when no app can show it. */
  open(file: LocalFile): Promise<void>;
  share(file: LocalFile): Promise<void>;
  removeDownloads(): Promise<void>;
};

export type CacheEntry = { key: string; byteCount: number; modifiedAt: number };

/**
 * Text too large for AsyncStorage, which Android limits to 2 MB a value and 6 MB in all.
 * The system may delete any entry. A key is a valid file name.
 */
export type FileCache = {
  listEntries(): Promise<CacheEntry[]>;
  readText(key: string): Promise<string | null>;
  writeText(key: string, text: string): Promise<void>;
  removeEntry(key: string): Promise<void>;
};
