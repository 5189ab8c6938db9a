import { isSectionAccessible } from '@/lib/access/access';
import type { Entitlement } from '@/lib/access/entitlement';
import { type Book, listSectionTracks } from '@/lib/book/book';
import type { AudioTrack, Section } from '@/lib/book/book-package';
import { type Download, indexDownloads, isDownloadActive } from './download';

export interface SectionDownloads {
  section: Section;
  isLocked: boolean;
  /** In a locked section, only the tracks with a record, so that their files can be deleted. */
  tracks: AudioTrack[];
  /** The tracks with a record, in any state. */
  recordCount: number;
  doneCount: number;
  failedCount: number;
  /** The tracks that are queued or downloading. */
  activeCount: number;
}

/** Returns one summary for each section that has tracks, in book order. */
export function listSectionDownloads(
  book: Book,
  downloads: Download[],
  entitlement: Entitlement,
): SectionDownloads[] {
  const downloadsById = indexDownloads(downloads);
  return book.sections.flatMap((section) => {
    const tracks = listSectionTracks(book, section);
    if (tracks.length === 0) return [];
    const records = tracks.flatMap((track) => downloadsById.get(track.id) ?? []);
    const isLocked = !isSectionAccessible(section, entitlement);
    return {
      section,
      isLocked,
      tracks: isLocked ? tracks.filter((track) => downloadsById.has(track.id)) : tracks,
      recordCount: records.length,
      doneCount: records.filter(({ state }) => state === 'done').length,
      failedCount: records.filter(({ state }) => state === 'failed').length,
      activeCount: records.filter(isDownloadActive).length,
    };
  });
}
