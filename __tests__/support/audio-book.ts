import { isPoemAccessible } from '@/lib/access/access';
import { FREE_ENTITLEMENT } from '@/lib/access/entitlement';
import { createBook } from '@/lib/book/book';
import type { AudioTrack } from '@/lib/book/book-package';
import { addTestTracks, sampleBook } from './books';

const bookPackage = addTestTracks(sampleBook);

/** Every track is 1,000 bytes and 60 seconds long. */
export const audioBook = createBook({
  ...bookPackage,
  audioTracks: bookPackage.audioTracks.map((track) => ({ ...track, bytes: 1000, durationSec: 60 })),
});

function isFreeTrack(track: AudioTrack) {
  return isPoemAccessible(audioBook, track.poemId, FREE_ENTITLEMENT);
}

export const freeTracks = audioBook.audioTracks.filter(isFreeTrack);
export const paidTracks = audioBook.audioTracks.filter((track) => !isFreeTrack(track));
