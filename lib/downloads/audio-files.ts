import { reportError } from '@/lib/errors/report-error';
import type { DownloadError } from './download';

export interface StoredFile {
  path: string;
  bytes: number;
}

export interface TransferRequest {
  url: string;
  path: string;
  /** Aborting it stops the transfer. It is not yet aborted when the transfer starts. */
  signal: AbortSignal;
  /** `receivedBytes` counts from the start of the file, also after a resume. */
  onProgress(receivedBytes: number): void;
}

/** The files in `AUDIO_DIRECTORY`. Every path is relative to the document directory. */
export interface AudioFiles {
  listFiles(): StoredFile[];
  /** Returns a URI that the player accepts, or null when the file does not exist. */
  findUri(path: string): string | null;
  /** Returns 0 when the file does not exist. */
  getFileBytes(path: string): number;
  getFreeBytes(): number;
  /**
   * Fetches the bytes that the file at `path` lacks, and resolves with null when it is complete or
   * `signal` stopped it. An unfinished transfer leaves as much of the file as the platform can
   * resume. The file can change until the promise settles, also after an abort.
   */
  transferFile(request: TransferRequest): Promise<DownloadError | null>;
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
  } catch (error) {
    reportError(`remove the file at path ${path}`, error);
    return false;
  }
}

/** 416 answers a resume that starts after the last byte, so the checksum decides the result. */
export function classifyHttpError(statusCode: number): DownloadError | null {
  if (statusCode === 416) return null;
  return statusCode === 404 ? 'notFound' : 'server';
}

export function formatDigest(digest: ArrayBuffer): string {
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
