import {
  type AudioFiles,
  classifyHttpError,
  formatDigest,
  type Transfer,
  type TransferRequest,
} from '@/lib/downloads/audio-files';
import type { DownloadError } from '@/lib/downloads/download';

const CACHE_NAME = 'toranj-audio';

/**
 * Stands in for expo-file-system, which has no web build. `AudioFiles` is synchronous, so the files
 * are blobs in memory, and each file moved to its final path is also written to Cache Storage.
 */
export async function createBrowserAudioFiles(): Promise<AudioFiles> {
  const cache = await caches.open(CACHE_NAME);
  const filesByPath = new Map<string, { blob: Blob; uri: string }>();

  function addFile(path: string, blob: Blob): void {
    filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  function getBlob(path: string): Blob {
    const file = filesByPath.get(path);
    if (file === undefined) throw new Error(`No file at path ${path}`);
    return file.blob;
  }

  function removeFile(path: string): void {
    const file = filesByPath.get(path);
    if (file === undefined) return;
    URL.revokeObjectURL(file.uri);
    filesByPath.delete(path);
    cache.delete(`/${path}`);
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) addFile(new URL(request.url).pathname.slice(1), await response.blob());
  }

  return {
    listFiles: () => [...filesByPath].map(([path, { blob }]) => ({ path, bytes: blob.size })),
    findUri: (path) => filesByPath.get(path)?.uri ?? null,
    getFreeBytes: () => Number.POSITIVE_INFINITY,
    createTransfer: (request) => createFetchTransfer(request, addFile),
    computeSha256: async (path) =>
      formatDigest(await crypto.subtle.digest('SHA-256', await getBlob(path).arrayBuffer())),
    moveFile(sourcePath, destinationPath) {
      const blob = getBlob(sourcePath);
      removeFile(sourcePath);
      addFile(destinationPath, blob);
      cache.put(`/${destinationPath}`, new Response(blob));
    },
    removeFile,
  };
}

function createFetchTransfer(
  { url, path, onProgress }: TransferRequest,
  onComplete: (path: string, blob: Blob) => void,
): Transfer {
  let received = new Blob();

  async function fetchRemainingBytes(signal: AbortSignal): Promise<DownloadError | null> {
    const headers: HeadersInit = received.size > 0 ? { Range: `bytes=${received.size}-` } : {};
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    if (!response.ok || response.body === null) return classifyHttpError(response.status);
    if (response.status !== 206) received = new Blob();
    const type = response.headers.get('Content-Type') ?? '';
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      signal.throwIfAborted();
      received = new Blob([received, chunk.value], { type });
      onProgress(received.size);
    }
    return null;
  }

  return {
    async run(signal) {
      const error = await fetchRemainingBytes(signal).catch((): DownloadError => 'network');
      if (error === null && !signal.aborted) onComplete(path, received);
      return error;
    },
    dispose() {
      received = new Blob();
    },
  };
}
