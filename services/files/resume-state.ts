/**
 * iOS keeps the bytes of a paused task in a system directory, and returns resume data that refers
 * to them. That data is stored at `<path>.resume`, and represents the partial file at `path`.
 */

import { File, Paths } from 'expo-file-system';
import { z } from 'zod';
import { reportError } from '@/lib/errors/report-error';

const RESUME_SUFFIX = '.resume';

const resumeStateSchema = z.object({ resumeData: z.string(), receivedBytes: z.number() });

type ResumeState = z.infer<typeof resumeStateSchema>;

function getResumeFile(path: string): File {
  return new File(Paths.document, `${path}${RESUME_SUFFIX}`);
}

export function stripResumeSuffix(path: string): string {
  return path.endsWith(RESUME_SUFFIX) ? path.slice(0, -RESUME_SUFFIX.length) : path;
}

/** Returns null when the state is missing or unreadable. */
export function readResumeState(path: string): ResumeState | null {
  const file = getResumeFile(path);
  try {
    return file.exists ? resumeStateSchema.parse(JSON.parse(file.textSync())) : null;
  } catch (error) {
    reportError(`read the resume state of path ${path}`, error);
    return null;
  }
}

export function writeResumeState(path: string, state: ResumeState): void {
  const file = getResumeFile(path);
  file.create({ intermediates: true, overwrite: true });
  file.write(JSON.stringify(state));
}

export function removeResumeState(path: string): void {
  const file = getResumeFile(path);
  if (file.exists) file.delete();
}
