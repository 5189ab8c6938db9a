import type { DownloadError } from './download';

export interface StoredFile {
  path: string;
  bytes: number;
}

export interface TransferRequest {
  url: string;
  path: string;
  /** `receivedBytes` counts from the start of the file, also after a resume. */
  onProgress(receivedBytes: number): void;
}

export interface Transfer {
  /**
   * Starts or resumes the transfer, and resolves with null once the file is complete. Aborting
   * `signal` pauses it, and the result of that run is then meaningless.
   */
  run(signal: AbortSignal): Promise<DownloadError | null>;
  /** Cancels the transfer and releases its resources. The caller removes the file. */
  dispose(): void;
}

/** The files in `AUDIO_DIRECTORY`. Every path is relative to the document directory. */
export interface AudioFiles {
  listFiles(): StoredFile[];
  /** Returns a URI that the player accepts, or null when the file does not exist. */
  findUri(path: string): string | null;
  getFreeBytes(): number;
  createTransfer(request: TransferRequest): Transfer;
  /** Resolves with the digest in lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Replaces any file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): void;
  /** Does nothing when the file does not exist. */
  removeFile(path: string): void;
}

/** Returns false when the file system refuses the removal. */
export function tryRemoveFile(files: AudioFiles, path: string): boolean {
  try {
    files.removeFile(path);
    return true;
  } catch {
    return false;
  }
}

/** 416 is no error: it answers a resume that starts after the last byte. */
export function classifyHttpError(statusCode: number): DownloadError | null {
  if (statusCode === 416) return null;
  return statusCode === 404 ? 'notFound' : 'server';
}

export function formatDigest(digest: ArrayBuffer): string {
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
