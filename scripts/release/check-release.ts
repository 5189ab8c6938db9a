import { z } from 'zod';
import { DEFAULT_PATHS } from '@/scripts/content/book-config';
import { readJsonFile } from '@/scripts/content/files';

const packageSchema = z.object({ audioTracks: z.array(z.unknown()) });

/** Release builds block plain http. The app appends a path to the value as it is written. */
const mediaUrlSchema = z
  .string()
  .regex(/^https:\/\/[^\s?#]+$/)
  .pipe(z.url());

function checkRelease(): void {
  const { audioTracks } = readJsonFile(DEFAULT_PATHS.output, packageSchema);
  const mediaUrl = process.env.EXPO_PUBLIC_MEDIA_URL ?? '';
  if (audioTracks.length > 0 && !mediaUrlSchema.safeParse(mediaUrl).success) {
    throw new Error(
      `${DEFAULT_PATHS.output} has audio tracks, so the environment variable EXPO_PUBLIC_MEDIA_URL must be the media store's https address; received "${mediaUrl}"`,
    );
  }
}

try {
  checkRelease();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
