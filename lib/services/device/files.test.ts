import { viewDocument } from '@react-native-documents/viewer';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFilePicker } from './file-picker';
import { deviceFileCache, deviceFiles } from './files';

jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { name: 'Q1 #2.pdf', contentType: 'application/pdf' };
const LOCAL_FILE = { ...PDF, uri: 'file:///cache/report.pdf' };
const REMOTE_FILE = { ...PDF, url: 'https://example.com/1', headers: { Authorization: 'token' } };

describe('the file cache', () => {
  afterEach(() => deviceFileCache.removeEntry('key'));

  test('reads what it wrote', async () => {
    await deviceFileCache.writeText('key', 'text');

    expect(await deviceFileCache.readText('key')).toBe('text');
  });

  test('lists an entry with its size', async () => {
    await deviceFileCache.writeText('key', 'text');

    expect(await deviceFileCache.listEntries()).toMatchObject([{ key: 'key', byteCount: 4 }]);
  });

  test('reads a missing entry as null', async () => {
    expect(await deviceFileCache.readText('key')).toBeNull();
  });
});

describe('attachments of an email', () => {
  test('a download sends the headers and keeps the file name', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');

    await deviceFiles.download(REMOTE_FILE);

    const [url, destination, options] = download.mock.lastCall ?? [];
    expect([url, options]).toEqual([REMOTE_FILE.url, { headers: REMOTE_FILE.headers }]);
    expect(destination?.name).toBe(PDF.name);
  });

  test('two downloads with one name get different paths', async () => {
    const first = await deviceFiles.download(REMOTE_FILE);
    const second = await deviceFiles.download(REMOTE_FILE);

    expect(second.uri).not.toBe(first.uri);
  });

  test('the viewer gets the content type', async () => {
    await deviceFiles.open(LOCAL_FILE);

    expect(viewDocument).toHaveBeenCalledWith(
      expect.objectContaining({ uri: LOCAL_FILE.uri, mimeType: PDF.contentType }),
    );
  });

  test('the share sheet gets the content type', async () => {
    await deviceFiles.share(LOCAL_FILE);

    expect(shareAsync).toHaveBeenCalledWith(
      LOCAL_FILE.uri,
      expect.objectContaining({ mimeType: PDF.contentType }),
    );
  });
});

describe('the file picker', () => {
  async function pickFile() {
    const source = new File(Paths.cache, 'picked.txt');
    source.write('text');
    const asset = { uri: source.uri, name: 'Notes.txt', mimeType: 'text/plain', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    const [file] = await deviceFilePicker.pickFiles();
    return file!;
  }

  test('returns nothing when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFilePicker.pickFiles()).toEqual([]);
  });

  test('describes a picked file', async () => {
    expect(await pickFile()).toMatchObject({
      name: 'Notes.txt',
      contentType: 'text/plain',
      byteCount: 4,
    });
  });

  test('uploads the copy in the document directory', async () => {
    const file = await pickFile();
    const form = new FormData();
    const append = jest.spyOn(form, 'append').mockImplementation();

    await deviceFilePicker.appendToForm(form, 'file', file);

    const uri = new File(Paths.document, 'attachments', file.id).uri;
    expect(append).toHaveBeenCalledWith('file', { uri, name: file.id, type: 'text/plain' });
  });

  test('rejects the upload of a removed file', async () => {
    const file = await pickFile();
    await deviceFilePicker.removeAllFiles();

    await expect(deviceFilePicker.appendToForm(new FormData(), 'file', file)).rejects.toThrow(
      'does not exist',
    );
  });
});
