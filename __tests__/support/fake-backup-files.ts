import type { BackupFiles, PickedFile } from '@/lib/backup/backup-files';

/** The picker is cancelled unless `selectFile` has been called for it. */
export function createFakeBackupFiles() {
  const shareFile = jest.fn<Promise<void>, Parameters<BackupFiles['shareFile']>>(async () => {});
  const pickFile = jest.fn<Promise<PickedFile | null>, []>(async () => null);

  function selectFile(content: string | Uint8Array) {
    const bytes = Buffer.from(content);
    const file = {
      byteCount: bytes.length,
      readBytes: jest.fn(async () => new Uint8Array(bytes)),
      deleteCopy: jest.fn(),
    };
    pickFile.mockResolvedValueOnce(file);
    return file;
  }

  return { shareFile, pickFile, selectFile, getSharedText: () => shareFile.mock.lastCall[1] };
}
