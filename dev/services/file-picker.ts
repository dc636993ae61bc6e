import { DEFAULT_CONTENT_TYPE, type FilePicker, type PickedFile } from '@/lib/services/file-picker';

const CACHE_NAME = 'picked-files';

function chooseFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function storeFile(file: File): Promise<PickedFile> {
  const id = crypto.randomUUID();
  const contentType = file.type || DEFAULT_CONTENT_TYPE;
  const response = new Response(file, { headers: { 'content-type': contentType } });
  await (await caches.open(CACHE_NAME)).put(`/${id}`, response);
  return { id, name: file.name, contentType, byteCount: file.size };
}

export const browserFilePicker: FilePicker = {
  pickFiles: async () => Promise.all((await chooseFiles()).map(storeFile)),
  async appendToForm(form, fieldName, { id }) {
    const response = await caches.match(`/${id}`, { cacheName: CACHE_NAME });
    if (!response) throw new Error(`Attachment ${id} does not exist.`);
    form.append(fieldName, await response.blob(), id);
  },
  async removeFile({ id }) {
    await (await caches.open(CACHE_NAME)).delete(`/${id}`);
  },
  async removeAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
