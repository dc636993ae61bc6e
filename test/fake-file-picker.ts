import type { FilePicker, PickedFile } from '@/lib/services/file-picker';

export function buildPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    id: 'file-1',
    name: 'plan.pdf',
    contentType: 'application/pdf',
    byteCount: 84_000,
    ...overrides,
  };
}

export function createFakeFilePicker() {
  return {
    pickFiles: jest.fn(async (): Promise<PickedFile[]> => []),
    appendToForm: jest.fn(async (form: FormData, fieldName: string, file: PickedFile) =>
      form.append(fieldName, file.id),
    ),
    removeFile: jest.fn(async (_file: PickedFile) => {}),
    removeAllFiles: jest.fn(async () => {}),
  } satisfies FilePicker;
}
