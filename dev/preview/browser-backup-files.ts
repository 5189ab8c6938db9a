import { getDocumentAsync } from 'expo-document-picker';
import type { BackupFiles, PickedFile } from '@/lib/backup/backup-files';

/** A download stands in for the share sheet, and the browser's File for that of expo-file-system. */
export const browserBackupFiles: BackupFiles = { shareFile: downloadFile, pickFile };

async function downloadFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    // The browser makes no copy.
    deleteCopy: () => {},
  };
}
