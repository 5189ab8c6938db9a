import { setImmediate as flushPromises } from 'node:timers/promises';
import type { AudioTrack } from '@/lib/book/book-package';
import type { AudioFiles, Transfer, TransferRequest } from '@/lib/downloads/audio-files';
import type { DownloadError } from '@/lib/downloads/download';
import { getLocalPath } from '@/lib/downloads/download-paths';

type FileContent = Pick<AudioTrack, 'bytes' | 'sha256'>;

interface RunningTransfer extends TransferRequest {
  settle(error: DownloadError | null): void;
}

/** In-memory files. A transfer makes no progress until the test drives it. */
export interface FakeAudioFiles extends AudioFiles {
  setFreeBytes(freeBytes: number): void;
  addFile(path: string, content: FileContent): void;
  /** Stores the complete file of `track`. A queue that starts afterwards lists it as done. */
  addTrackFile(track: AudioTrack): void;
  listRunningTransfers(): TransferRequest[];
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

  function createTransfer(request: TransferRequest): Transfer {
    const run: Transfer['run'] = (signal) =>
      new Promise((resolve) => {
        const transfer: RunningTransfer = {
          ...request,
          settle(error) {
            runningTransfers.delete(transfer);
            resolve(error);
          },
        };
        runningTransfers.add(transfer);
        signal.addEventListener('abort', () => transfer.settle(null));
      });
    return { run, dispose() {} };
  }

  function findTransfer(track: AudioTrack) {
    return [...runningTransfers].find(({ path }) => path.startsWith(getLocalPath(track)));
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
    createTransfer,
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
    listRunningTransfers: () => [...runningTransfers],
    isTransferring: (track) => findTransfer(track) !== undefined,
    emitProgress(track, progress) {
      const transfer = getTransfer(track);
      const bytes = Math.ceil(track.bytes * progress);
      contentsByPath.set(transfer.path, { bytes, sha256: 'partial' });
      transfer.onProgress(bytes);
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
