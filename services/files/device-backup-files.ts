import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { BackupFiles, PickedFile } from '@/lib/backup/backup-files';

const JSON_TYPE = 'application/json';
/** A mail or chat app may store the file under a generic type. */
const PICKABLE_TYPES = [JSON_TYPE, 'application/octet-stream', 'text/*'];

export function createDeviceBackupFiles(): BackupFiles {
  let isDialogOpen = false;

  /** A second share sheet crashes an iPad, and a second picker is rejected on both platforms. */
  async function runExclusively<Result>(openDialog: () => Promise<Result>): Promise<Result | null> {
    if (isDialogOpen) return null;
    isDialogOpen = true;
    try {
      return await openDialog();
    } finally {
      isDialogOpen = false;
    }
  }

  return {
    shareFile: async (fileName, text) => {
      await runExclusively(() => shareFile(fileName, text));
    },
    pickFile: () => runExclusively(pickFile),
  };
}

/** The file stays in the cache, because an Android app may read it after the share sheet closes. */
async function shareFile(fileName: string, text: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType: JSON_TYPE });
}

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: PICKABLE_TYPES, copyToCacheDirectory: true });
  if (!assets?.[0]) return null;
  // The size is that of the copy, because an Android provider need not report one.
  const file = new File(assets[0].uri);
  return { byteCount: file.size, readBytes: () => file.bytes(), deleteCopy: () => file.delete() };
}
