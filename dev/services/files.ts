import type { FileCache, Files, LocalFile } from '@/lib/services/files';

const CACHE_NAME = 'file-cache';

const objectUrls = new Set<string>();

async function saveFile({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** Opening and sharing both save the file, as a browser has no share sheet for it. */
export const browserFiles: Files = {
  async download({ url, headers, name, contentType }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`The download failed with status ${response.status}.`);
    const uri = URL.createObjectURL(await response.blob());
    objectUrls.add(uri);
    return { uri, name, contentType };
  },
  open: saveFile,
  share: saveFile,
  async removeDownloads() {
    objectUrls.forEach((uri) => URL.revokeObjectURL(uri));
    objectUrls.clear();
  },
};

export const browserFileCache: FileCache = {
  async listEntries() {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    return requests.map(({ url, headers }) => ({
      key: new URL(url).pathname.slice(1),
      byteCount: Number(headers.get('x-byte-count')),
      modifiedAt: Number(headers.get('x-modified-at')),
    }));
  },
  async readText(key) {
    const response = await caches.match(`/${key}`, { cacheName: CACHE_NAME });
    return response ? response.text() : null;
  },
  async writeText(key, text) {
    const body = new Blob([text]);
    const headers = { 'x-byte-count': String(body.size), 'x-modified-at': String(Date.now()) };
    await (
      await caches.open(CACHE_NAME)
    ).put(new Request(`/${key}`, { headers }), new Response(body));
  },
  async removeEntry(key) {
    await (await caches.open(CACHE_NAME)).delete(`/${key}`);
  },
};
