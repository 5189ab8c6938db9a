/** A private copy of the file that the user picked. */
export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  deleteCopy(): void;
}

/** The system's share sheet and file picker. While one is open, neither opens again. */
export interface BackupFiles {
  /** Resolves when the share sheet closes. The system does not report whether the file was sent. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when no file was picked. */
  pickFile(): Promise<PickedFile | null>;
}
