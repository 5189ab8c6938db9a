import { File, Paths } from 'expo-file-system';
import { fakeDocumentPicker, fakeShareSheet } from '@/__tests__/support/fake-file-dialogs';
import { createBackupText } from '@/__tests__/support/favorites-harness';
import type { BackupFiles } from '@/lib/backup/backup-files';
import { decodeBackup } from '@/lib/backup/backup-format';
import { createDeviceBackupFiles } from '@/services/files/device-backup-files';

// The JavaScript of all three libraries runs. expo-file-system has its own in-memory native mock.
jest.mock(
  'expo-sharing/build/SharingNativeModule',
  () => jest.requireActual('@/__tests__/support/fake-file-dialogs').fakeShareSheet,
);
jest.mock(
  'expo-document-picker/build/ExpoDocumentPicker',
  () => jest.requireActual('@/__tests__/support/fake-file-dialogs').fakeDocumentPicker,
);

let files: BackupFiles;

function pickDocument(document: Parameters<typeof fakeDocumentPicker.selectDocument>[0]) {
  const pickedFile = files.pickFile();
  fakeDocumentPicker.selectDocument(document);
  return pickedFile;
}

async function shareAndClose(text: string) {
  const sharing = files.shareFile('backup.json', text);
  fakeShareSheet.closeSheet();
  await sharing;
}

function readSharedText() {
  return new File(fakeShareSheet.shareAsync.mock.lastCall[0]).text();
}

beforeEach(() => {
  jest.clearAllMocks();
  files = createDeviceBackupFiles();
});

afterEach(() => {
  fakeShareSheet.closeSheet();
  fakeDocumentPicker.cancelPicker();
});

test('shareFile hands a JSON file in the cache to the share sheet', async () => {
  await shareAndClose('{}');

  expect(fakeShareSheet.shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}backup.json`, {
    mimeType: 'application/json',
  });
});

test('the shared file is still readable after the sheet closes', async () => {
  await shareAndClose('یادداشت');

  expect(await readSharedText()).toBe('یادداشت');
});

test('a later export replaces the file of the same name', async () => {
  await shareAndClose('a longer text');

  await shareAndClose('short');

  expect(await readSharedText()).toBe('short');
});

test('shareFile does nothing while the share sheet is open', async () => {
  files.shareFile('backup.json', 'first');

  await files.shareFile('backup.json', 'second');

  expect(fakeShareSheet.shareAsync).toHaveBeenCalledTimes(1);
  expect(await readSharedText()).toBe('first');
});

test('pickFile opens no second picker', async () => {
  files.pickFile();

  expect(await files.pickFile()).toBeNull();
});

test('a cancelled picker resolves to null', async () => {
  const pickedFile = files.pickFile();

  fakeDocumentPicker.cancelPicker();

  expect(await pickedFile).toBeNull();
});

test.each(['application/json', 'application/octet-stream', 'text/plain'])(
  'a backup with a BOM that is stored as %s is picked and decoded',
  async (mimeType) => {
    const file = await pickDocument({ mimeType, text: `\ufeff${createBackupText()}` });

    expect(decodeBackup(await file.readBytes())).toMatchObject({ favorites: [], invalidCount: 0 });
  },
);

test('the size is known in bytes, although the provider reports none', async () => {
  expect((await pickDocument({ text: 'گل' })).byteCount).toBe(4);
});

test('deleteCopy removes the copy from the cache', async () => {
  const file = await pickDocument({ text: '{}' });

  file.deleteCopy();

  expect(new File(Paths.cache, 'DocumentPicker/copy.json').exists).toBe(false);
});

test('a document that the provider cannot open rejects', async () => {
  await expect(pickDocument({ text: null })).rejects.toThrow('Inputstream');
});

test('the picker opens again after a failure', async () => {
  await Promise.allSettled([pickDocument({ text: null })]);

  expect(await pickDocument({ text: '{}' })).toMatchObject({ byteCount: 2 });
});
