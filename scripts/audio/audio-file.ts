import { hash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { parseFile } from 'music-metadata';

/** The media store's upload limit. */
const MAX_FILE_BYTES = 100_000_000;

/** The encodings that both iOS and Android play, by the codec name that music-metadata reports. */
const AUDIO_FORMATS = [
  { codecPattern: /^MPEG .+ Layer 3$/, extension: '.mp3', contentType: 'audio/mpeg' },
  { codecPattern: /^MPEG-4\/AAC/, extension: '.m4a', contentType: 'audio/mp4' },
  { codecPattern: /^PCM$/, extension: '.wav', contentType: 'audio/wav' },
];

interface AudioMeasurements {
  bytes: number;
  durationMs: number;
  sha256: string;
  /** From the content, which may differ from the file name. iOS selects its decoder by this. */
  extension: string;
  contentType: string;
}

export async function measureAudioFile(filePath: string): Promise<AudioMeasurements> {
  const { size: bytes } = await stat(filePath);
  if (bytes > MAX_FILE_BYTES) {
    throw new Error(`The file has ${bytes} bytes; the limit is ${MAX_FILE_BYTES}`);
  }
  const { codec, duration } = (await parseFile(filePath, { duration: true })).format;
  if (!codec || !duration) throw new Error('The file contains no audio');

  const format = AUDIO_FORMATS.find(({ codecPattern }) => codecPattern.test(codec));
  if (!format)
    throw new Error(`Unsupported codec ${codec}: expected MP3, AAC in M4A or PCM in WAV`);
  return {
    bytes,
    durationMs: Math.ceil(duration * 1000),
    sha256: hash('sha256', await readFile(filePath)),
    extension: format.extension,
    contentType: format.contentType,
  };
}
