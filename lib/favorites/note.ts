import type { Favorite } from './favorite';

const MAX_NOTE_LENGTH = 500;
/** The limit of a note after an import. A multiple of MAX_NOTE_LENGTH, so no edit exceeds it. */
export const MAX_JOINED_NOTE_LENGTH = 10 * MAX_NOTE_LENGTH;

/** The line between two notes that an import has joined. */
const SEPARATOR_LINE = '———';
const SEPARATOR_PATTERN = new RegExp(`^${SEPARATOR_LINE}$`, 'm');

/** A note is stored as it is typed, so it can consist of whitespace. */
export function hasNote({ note = '' }: Favorite): boolean {
  return note.trim() !== '';
}

export function replaceNote(favorite: Favorite, note: string): Favorite {
  return { ...favorite, note: note === '' ? undefined : note };
}

/** Counts code points, so that a surrogate pair is one character. */
export function countCharacters(note: string): number {
  return [...note].length;
}

export function fitsJoinedNoteLimit({ note = '' }: Favorite): boolean {
  return countCharacters(note) <= MAX_JOINED_NOTE_LENGTH;
}

/** Joined notes may exceed MAX_NOTE_LENGTH. Their limit is its next multiple, so they stay editable. */
export function getNoteLimit(storedNote: string): number {
  return MAX_NOTE_LENGTH * Math.max(1, Math.ceil(countCharacters(storedNote) / MAX_NOTE_LENGTH));
}

/**
 * Appends to the first non-blank note each other note that it lacks. Notes that were joined before
 * are compared part by part, so repeated imports between phones add nothing twice.
 */
export function mergeNotes(notes: string[]): string {
  const [firstNote = '', ...otherNotes] = notes.filter((note) => note.trim() !== '');
  const addedParts = new Set(otherNotes.flatMap(splitNote));
  for (const part of splitNote(firstNote)) addedParts.delete(part);
  return [firstNote, ...addedParts].join(`\n${SEPARATOR_LINE}\n`);
}

function splitNote(note: string): string[] {
  return note
    .split(SEPARATOR_PATTERN)
    .map((part) => part.trim())
    .filter((part) => part !== '');
}
