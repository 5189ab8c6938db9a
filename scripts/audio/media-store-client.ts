import { openAsBlob } from 'node:fs';
import { getAudioUrl } from '@/services/api/audio-url';
import type { AudioObject, UploadAudioData } from '@/services/api/generated/types.gen';
import type { Recording } from './recordings';

const HEAD_TIMEOUT_MS = 30_000;

export interface MediaStore {
  mediaUrl: string;
  uploadToken: string;
}

/** A proxy's response has none of these fields. */
type UploadResponseBody = Partial<AudioObject & { message: string }>;

/** Uploads the file unless the store already has it. */
export async function publishRecording(
  { mediaUrl, uploadToken }: MediaStore,
  recording: Recording,
): Promise<'uploaded' | 'already stored'> {
  const url = getAudioUrl(mediaUrl, recording.recitation.objectKey);
  if (await isStored(url, recording)) return 'already stored';
  await uploadFile(url, uploadToken, recording);
  return 'uploaded';
}

async function isStored(url: string, { recitation }: Recording): Promise<boolean> {
  const signal = AbortSignal.timeout(HEAD_TIMEOUT_MS);
  const { ok, headers } = await sendRequest(url, { method: 'HEAD', cache: 'no-store', signal });
  const isComplete = Number(headers.get('Content-Length')) === recitation.bytes;
  return ok && isComplete && (headers.get('ETag') ?? '').includes(recitation.sha256);
}

async function uploadFile(
  url: string,
  uploadToken: string,
  { filePath, contentType, recitation: { sha256 } }: Recording,
): Promise<void> {
  const headers: UploadAudioData['headers'] = { 'X-Content-SHA256': sha256 };
  const response = await sendRequest(url, {
    method: 'PUT',
    headers: { ...headers, Authorization: `Bearer ${uploadToken}` },
    body: await openAsBlob(filePath, { type: contentType }),
  });
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  const body: UploadResponseBody = isJson ? await response.json() : {};
  if (!response.ok || body.sha256 !== sha256) {
    const cause = body.message ?? 'The response is not from a media store';
    throw new Error(`PUT ${url} returned ${response.status} ${response.statusText}: ${cause}`);
  }
}

async function sendRequest(url: string, options: RequestInit): Promise<Response> {
  try {
    return await fetch(url, options);
  } catch (error) {
    // fetch reports every network error as "fetch failed", with the details in its cause.
    const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    throw new Error(`${options.method} ${url} failed: ${message || code}`, { cause: error });
  }
}
