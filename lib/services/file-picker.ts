export type PickedFile = {
  /** Identifies the app's own copy of the file, which survives a restart. */
  id: string;
  name: string;
  contentType: string;
  byteCount: number;
};

export type FilePicker = {
  /** Resolves to an empty list when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Rejects when the copy no longer exists. */
  appendToForm(form: FormData, fieldName: string, file: PickedFile): Promise<void>;
  removeFile(file: PickedFile): Promise<void>;
  removeAllFiles(): Promise<void>;
};

export const DEFAULT_CONTENT_TYPE = 'application/octet-stream';
