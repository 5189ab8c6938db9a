import { setImmediate as flushPromises } from 'node:timers/promises';
import type { AudioTrack } from '@/lib/book/book-package';
import type { AudioFiles, TransferRequest } from '@/lib/downloads/audio-files';
import type { DownloadError } from '@/lib/downloads/download';
import { getLocalPath, getPartialPath } from '@/lib/downloads/download-paths';

type FileContent = Pick<AudioTrack, 'bytes' | 'sha256'>;

interface RunningTransfer extends TransferRequest {
  /** The offset from which the transfer continues. */
  startBytes: number;
  settle(error: DownloadError | null): void;
}

/** In-memory files. A transfer writes to its file as on Android, when the test drives it. */
export interface FakeAudioFiles extends AudioFiles {
  setFreeBytes(freeBytes: number): void;
  addFile(path: string, content: FileContent): void;
  /** Stores the complete file of `track`. A queue that starts afterwards lists it as done. */
  addTrackFile(track: AudioTrack): void;
  /** `progress` is between 0 and 1. */
  addPartialFile(track: AudioTrack, progress: number): void;
  listRunningTransfers(): RunningTransfer[];
  isTransferring(track: AudioTrack): boolean;
  /** `progress` is between 0 and 1. */
  emitProgress(track: AudioTrack, progress: number): void;
  /** Resolves after the queue has handled the file. Another `sha256` simulates a corrupt body. */
  completeTransfer(track: AudioTrack, sha256?: string): Promise<void>;
  failTransfer(track: AudioTrack, error: DownloadError): Promise<void>;
}

export function createFakeAudioFiles(): FakeAudioFiles {
  const contentsByPath = new Map<string, FileContent>();
  const runningTransfers = new Set<RunningTransfer>();
  let freeBytes = Number.POSITIVE_INFINITY;

  function transferFile(request: TransferRequest) {
    return new Promise<DownloadError | null>((resolve) => {
      const transfer: RunningTransfer = {
        ...request,
        startBytes: getFileBytes(request.path),
        settle(error) {
          runningTransfers.delete(transfer);
          resolve(error);
        },
      };
      runningTransfers.add(transfer);
      request.signal.addEventListener('abort', () => transfer.settle(null));
    });
  }

  function getFileBytes(path: string) {
    return contentsByPath.get(path)?.bytes ?? 0;
  }

  function addPartialFile(track: AudioTrack, progress: number) {
    const bytes = Math.round(track.bytes * progress);
    contentsByPath.set(getPartialPath(track), { bytes, sha256: 'partial' });
  }

  function findTransfer(track: AudioTrack) {
    return [...runningTransfers].find(({ path }) => path === getPartialPath(track));
  }

  function getTransfer(track: AudioTrack) {
    const transfer = findTransfer(track);
    if (transfer === undefined) throw new Error(`No running transfer for audioId ${track.id}`);
    return transfer;
  }

  function getContent(path: string) {
    const content = contentsByPath.get(path);
    if (content === undefined) throw new Error(`No file at path ${path}`);
    return content;
  }

  return {
    listFiles: () => [...contentsByPath].map(([path, { bytes }]) => ({ path, bytes })),
    findUri: (path) => (contentsByPath.has(path) ? `file:///documents/${path}` : null),
    getFreeBytes: () => freeBytes,
    getFileBytes,
    transferFile,
    computeSha256: async (path) => getContent(path).sha256,
    moveFile(sourcePath, destinationPath) {
      contentsByPath.set(destinationPath, getContent(sourcePath));
      contentsByPath.delete(sourcePath);
    },
    removeFile: (path) => contentsByPath.delete(path),

    setFreeBytes(nextFreeBytes) {
      freeBytes = nextFreeBytes;
    },
    addFile: (path, content) => contentsByPath.set(path, content),
    addTrackFile: (track) => contentsByPath.set(getLocalPath(track), track),
    addPartialFile,
    listRunningTransfers: () => [...runningTransfers],
    isTransferring: (track) => findTransfer(track) !== undefined,
    emitProgress(track, progress) {
      const transfer = getTransfer(track);
      addPartialFile(track, progress);
      transfer.onProgress(getFileBytes(transfer.path));
    },
    async completeTransfer(track, sha256 = track.sha256) {
      const transfer = getTransfer(track);
      contentsByPath.set(transfer.path, { bytes: track.bytes, sha256 });
      transfer.settle(null);
      await flushPromises();
    },
    async failTransfer(track, error) {
      getTransfer(track).settle(error);
      await flushPromises();
    },
  };
}
