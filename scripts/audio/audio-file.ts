import { hash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { type IAudioMetadata, type IFormat, parseBuffer } from 'music-metadata';
import { assertMp3Complete, assertWavComplete } from './truncation';

/** The media store's upload limit. The app holds a whole file in memory to hash it. */
const MAX_FILE_BYTES = 40_000_000;

interface AudioFormat {
  /** Matches "CODEC in CONTAINER", with the names that music-metadata reports. */
  pattern: RegExp;
  extension: string;
  contentType: string;
}

const MP3 = { pattern: /^MPEG .+ Layer 3 in MPEG$/, extension: '.mp3', contentType: 'audio/mpeg' };
const M4A = { pattern: /^MPEG-4\/AAC/, extension: '.m4a', contentType: 'audio/mp4' };
const WAV = { pattern: /^PCM in WAVE$/, extension: '.wav', contentType: 'audio/wav' };

/** The formats that both iOS and Android play. */
const AUDIO_FORMATS: AudioFormat[] = [MP3, M4A, WAV];

export interface AudioMeasurements {
  bytes: number;
  durationMs: number;
  sha256: string;
  /** The checksum that Ganjoor's cue files carry. */
  md5: string;
  /** From the content, which may differ from the file name. iOS selects its decoder by this. */
  extension: string;
  contentType: string;
  isVbrMp3: boolean;
}

/** Throws an error that names the cause when a phone could not play the whole file. */
export async function measureAudioFile(filePath: string): Promise<AudioMeasurements> {
  const { size: bytes } = await stat(filePath);
  if (bytes > MAX_FILE_BYTES) {
    throw new Error(
      `The file has ${bytes} bytes; the limit is ${MAX_FILE_BYTES}. Encode it at a lower bit rate`,
    );
  }
  const content = await readFile(filePath);
  const metadata = await parseMetadata(content, filePath);
  const { codec, codecProfile, duration } = metadata.format;
  if (!codec || !duration) throw new Error('The file contains no audio');

  const format = selectFormat(metadata.format);
  if (format === MP3) await assertMp3Complete(content);
  if (format === WAV) assertWavComplete(metadata);
  return {
    bytes,
    durationMs: Math.ceil(duration * 1000),
    sha256: hash('sha256', content),
    md5: hash('md5', content),
    extension: format.extension,
    contentType: format.contentType,
    isVbrMp3: format === MP3 && codecProfile !== 'CBR',
  };
}

/** The parser itself rejects a truncated M4A file. */
function parseMetadata(content: Buffer, filePath: string): Promise<IAudioMetadata> {
  return parseBuffer(content, { path: filePath }, { duration: true }).catch((cause: Error) => {
    throw new Error(`The file is truncated or damaged (${cause.message})`, { cause });
  });
}

function selectFormat({ codec, container, hasVideo }: IFormat): AudioFormat {
  if (hasVideo) throw new Error('The file contains video: expected audio only');
  const name = `${codec} in ${container}`;
  const format = AUDIO_FORMATS.find(({ pattern }) => pattern.test(name));
  if (format) return format;
  throw new Error(`Unsupported format ${name}: expected MP3, AAC in M4A or PCM in WAV`);
}
