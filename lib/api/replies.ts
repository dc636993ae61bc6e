import type { FilePicker, PickedFile } from '@/lib/services/file-picker';

import { apiClient } from './client';
import type { Schemas } from './types';

/** Long enough for 25 MB on a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export type AddressBook = Schemas['AddressBook'];
export type ComposeSource = Schemas['ComposeSource'];
export type Correspondent = Schemas['Correspondent'];
export type Identity = Schemas['Identity'];
export type Revision = Schemas['ReviseResponse'];

export async function fetchAddressBook(): Promise<AddressBook> {
  return (await apiClient.get<AddressBook>('/compose/address-book')).data;
}

export async function fetchComposeSource(key: Schemas['MessageKey']): Promise<ComposeSource> {
  return (await apiClient.get<ComposeSource>('/compose/source', { params: key })).data;
}

export async function requestDraft(request: Schemas['DraftRequest']): Promise<string> {
  return (await apiClient.post<Schemas['DraftResponse']>('/compose/draft', request)).data.text;
}

export async function requestRevision(request: Schemas['ReviseRequest']): Promise<Revision> {
  return (await apiClient.post<Revision>('/compose/revise', request)).data;
}

/** Returns the upload's id, which is valid for one try of one send. */
export async function uploadFile(filePicker: FilePicker, file: PickedFile): Promise<string> {
  const form = new FormData();
  form.append('name', file.name);
  await filePicker.appendToForm(form, 'file', file);
  const response = await apiClient.post<Schemas['UploadResponse']>('/uploads', form, {
    // Without it axios declares a URL-encoded body, which Android refuses to send as multipart.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return response.data.id;
}
