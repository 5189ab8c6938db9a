import { isSectionAccessible } from '@/lib/access/access';
import type { Entitlement } from '@/lib/access/entitlement';
import type { Book } from '@/lib/book/book';
import type { AudioTrack, Section } from '@/lib/book/book-package';
import type { Download, DownloadsById } from './download';

export interface SectionDownloads {
  section: Section;
  isLocked: boolean;
  /** In a locked section, only the tracks with a record, so that their files can be deleted. */
  tracks: AudioTrack[];
  doneCount: number;
  /** The tracks that are queued or downloading. */
  activeTracks: AudioTrack[];
}

/** Returns one summary for each section that has tracks, in book order. */
export function listSectionDownloads(
  book: Book,
  downloads: DownloadsById,
  entitlement: Entitlement,
): SectionDownloads[] {
  function hasState(track: AudioTrack, ...states: Download['state'][]): boolean {
    return states.some((state) => downloads.get(track.id)?.state === state);
  }

  return book.sections.flatMap((section) => {
    const tracks = section.poemIds.flatMap((id) => book.findTrack(book.getPoem(id).audioId) ?? []);
    if (tracks.length === 0) return [];
    const isLocked = !isSectionAccessible(section, entitlement);
    return {
      section,
      isLocked,
      tracks: isLocked ? tracks.filter((track) => downloads.has(track.id)) : tracks,
      doneCount: tracks.filter((track) => hasState(track, 'done')).length,
      activeTracks: tracks.filter((track) => hasState(track, 'queued', 'downloading')),
    };
  });
}
