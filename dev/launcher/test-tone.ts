import type { Poem } from '@/lib/book/book-package';

/** 8-bit mono PCM, so each sample is one byte. */
const SAMPLE_RATE = 8000;
const SILENT_SAMPLE = 128;
const PEAK_AMPLITUDE = 32;
const WAV_HEADER_BYTES = 44;

const LEADING_SILENCE_MS = 500;
const COUPLET_DURATION_MS = 2000;
const TONE_DURATION_MS = 800;

/** Returns a WAV file with a short silence, then one tone per couplet in alternating pitch. */
export function createToneWav(poem: Poem): Buffer {
  const evenSamples = createCoupletSamples(440);
  const oddSamples = createCoupletSamples(330);
  const samples = Buffer.concat([
    createSilence(LEADING_SILENCE_MS),
    ...poem.coupletIds.map((_, index) => (index % 2 === 0 ? evenSamples : oddSamples)),
  ]);
  return Buffer.concat([createWavHeader(samples.length), samples]);
}

/** Returns the Ganjoor cue file of `createToneWav(poem)`. */
export function createToneCueFile(poem: Poem): string {
  const syncInfos = poem.coupletIds.map((_, index) => {
    const startMs = LEADING_SILENCE_MS + index * COUPLET_DURATION_MS;
    return `<SyncInfo><VerseOrder>${index * 2}</VerseOrder><AudioMiliseconds>${startMs}</AudioMiliseconds></SyncInfo>`;
  });
  return `<DesktopGanjoorPoemAudioList><PoemAudio>
<PoemId>${poem.id.slice(1)}</PoemId>
<OneSecondBugFix>1000</OneSecondBugFix>
<SyncArray>${syncInfos.join('\n')}</SyncArray>
</PoemAudio></DesktopGanjoorPoemAudioList>`;
}

function createSilence(durationMs: number): Buffer {
  return Buffer.alloc((SAMPLE_RATE * durationMs) / 1000, SILENT_SAMPLE);
}

function createCoupletSamples(frequencyHz: number): Buffer {
  const tone = createSilence(TONE_DURATION_MS).map((silentSample, index, { length }) => {
    const envelope = Math.sin((Math.PI * index) / length);
    const wave = Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE);
    return silentSample + Math.round(PEAK_AMPLITUDE * envelope * wave);
  });
  return Buffer.concat([tone, createSilence(COUPLET_DURATION_MS - TONE_DURATION_MS)]);
}

function createWavHeader(dataBytes: number): Buffer {
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per frame
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}
