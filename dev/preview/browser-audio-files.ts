import {
  type AudioFiles,
  classifyHttpError,
  formatDigest,
  type TransferRequest,
} from '@/lib/downloads/audio-files';
import type { DownloadError } from '@/lib/downloads/download';
import { reportError } from '@/lib/errors/report-error';

const CACHE_NAME = 'toranj-audio';

/**
 * Stands in for expo-file-system, which has no web build. As on Android, a transfer appends to its
 * file. `AudioFiles` is synchronous, so the files are blobs in memory, copied to Cache Storage.
 */
export async function createBrowserAudioFiles(): Promise<AudioFiles> {
  const cache = await caches.open(CACHE_NAME);
  const filesByPath = new Map<string, { blob: Blob; uri: string }>();
  const unsavedPaths = new Set<string>();
  let lastSave: Promise<unknown> = Promise.resolve();

  function getBlob(path: string): Blob {
    const file = filesByPath.get(path);
    if (file === undefined) throw new Error(`No file at path ${path}`);
    return file.blob;
  }

  function getFileBytes(path: string): number {
    return filesByPath.get(path)?.blob.size ?? 0;
  }

  function setBlob(path: string, blob: Blob | null): void {
    const file = filesByPath.get(path);
    if (file) URL.revokeObjectURL(file.uri);
    if (blob) filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
    else filesByPath.delete(path);
  }

  function saveFile(path: string): Promise<unknown> {
    unsavedPaths.delete(path);
    const file = filesByPath.get(path);
    return file ? cache.put(`/${path}`, new Response(file.blob)) : cache.delete(`/${path}`);
  }

  /** A null `blob` removes the file. Changes that arrive during a save share the next one. */
  function writeFile(path: string, blob: Blob | null): void {
    setBlob(path, blob);
    if (unsavedPaths.has(path)) return;
    unsavedPaths.add(path);
    lastSave = lastSave
      .then(() => saveFile(path))
      .catch((error: unknown) => reportError(`save the file at path ${path}`, error));
  }

  async function fetchMissingBytes(request: TransferRequest): Promise<DownloadError | null> {
    const { url, path, signal, onProgress } = request;
    const offset = getFileBytes(path);
    const headers: HeadersInit = offset > 0 ? { Range: `bytes=${offset}-` } : {};
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    if (!response.ok || response.body === null) return classifyHttpError(response.status);
    const type = response.headers.get('Content-Type') ?? '';
    const reader = response.body.getReader();
    let blob = response.status === 206 ? getBlob(path) : new Blob();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      blob = new Blob([blob, chunk.value], { type });
      writeFile(path, blob);
      onProgress(blob.size);
    }
    return null;
  }

  async function transferFile(request: TransferRequest): Promise<DownloadError | null> {
    try {
      return await fetchMissingBytes(request);
    } catch (error) {
      // `fetch` reports an abort as a rejection.
      if (request.signal.aborted) return null;
      reportError(`download url ${request.url}`, error);
      return 'network';
    }
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) setBlob(new URL(request.url).pathname.slice(1), await response.blob());
  }

  return {
    listFiles: () => [...filesByPath].map(([path, { blob }]) => ({ path, bytes: blob.size })),
    findUri: (path) => filesByPath.get(path)?.uri ?? null,
    getFileBytes,
    getFreeBytes: () => Number.POSITIVE_INFINITY,
    transferFile,
    computeSha256: async (path) =>
      formatDigest(await crypto.subtle.digest('SHA-256', await getBlob(path).arrayBuffer())),
    moveFile(sourcePath, destinationPath) {
      writeFile(destinationPath, getBlob(sourcePath));
      writeFile(sourcePath, null);
    },
    removeFile: (path) => writeFile(path, null),
  };
}
