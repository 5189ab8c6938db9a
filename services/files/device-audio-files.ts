import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { type AudioFiles, formatDigest, type StoredFile } from '@/lib/downloads/audio-files';
import { AUDIO_DIRECTORY } from '@/lib/downloads/download-paths';
import { transferFile } from './device-transfer';
import { readResumeState, removeResumeState, stripResumeSuffix } from './resume-state';

export function createDeviceAudioFiles(): AudioFiles {
  return {
    listFiles,
    findUri,
    getFileBytes,
    getFreeBytes,
    transferFile,
    computeSha256,
    moveFile,
    removeFile,
  };
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function listFiles(): StoredFile[] {
  // The first download creates the directory.
  const directory = new Directory(Paths.document, AUDIO_DIRECTORY);
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => stripResumeSuffix(`${AUDIO_DIRECTORY}/${file.name}`))
    .map((path) => ({ path, bytes: getFileBytes(path) }));
}

function findUri(path: string): string | null {
  const file = getFile(path);
  return file.exists ? file.uri : null;
}

function getFileBytes(path: string): number {
  const file = getFile(path);
  return file.exists ? file.size : (readResumeState(path)?.receivedBytes ?? 0);
}

function getFreeBytes(): number {
  // Despite its type, the value is null on iOS when the volume cannot be queried.
  return Paths.availableDiskSpace ?? Number.POSITIVE_INFINITY;
}

async function computeSha256(path: string): Promise<string> {
  return formatDigest(await digest(CryptoDigestAlgorithm.SHA256, await getFile(path).bytes()));
}

function moveFile(sourcePath: string, destinationPath: string): void {
  getFile(sourcePath).moveSync(getFile(destinationPath), { overwrite: true });
}

function removeFile(path: string): void {
  const file = getFile(path);
  if (file.exists) file.delete();
  removeResumeState(path);
}
