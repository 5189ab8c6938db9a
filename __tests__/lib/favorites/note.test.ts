import { createPhoneWithFavorites } from '@/__tests__/support/favorites-harness';
import { freePoem } from '@/__tests__/support/sample-content';
import { createPoemFavorite } from '@/__tests__/support/stored-data';
import { mergeNotes } from '@/lib/favorites/note';
import { getNoteExcerpt } from '@/lib/favorites/note-excerpt';

const favorite = createPoemFavorite(freePoem);

function editNote(storedNote: string, editedNote: string) {
  const phone = createPhoneWithFavorites({ ...favorite, note: storedNote });
  const result = phone.saveNote(favorite.id, editedNote);
  return { result, note: phone.getFavorites()[0].note };
}

test.each([
  ['500 letters', 'ب'.repeat(500)],
  ['500 emoji', '🌹'.repeat(500)],
  ['markup and surrounding whitespace', ' <b>"{{total}}"</b> \\ \n'],
])('saveNote stores %s unchanged', (_description, note) => {
  expect(editNote('الف', note)).toEqual({ result: 'accepted', note });
});

test('saveNote refuses the 501st character', () => {
  const note = 'ب'.repeat(500);

  expect(editNote(note, `${note}پ`)).toEqual({ result: 'tooLong', note });
});

test('saveNote removes an emptied note from the record', () => {
  expect(editNote('الف', '')).toEqual({ result: 'accepted', note: undefined });
});

test.each([
  [699, 'accepted'],
  [1000, 'accepted'],
  [1001, 'tooLong'],
])('editing a joined note of 700 characters to %i returns %s', (length, expectedResult) => {
  expect(editNote('ب'.repeat(700), 'ب'.repeat(length)).result).toBe(expectedResult);
});

test.each([
  ['equal notes', ['a', 'a'], 'a'],
  ['a blank note and a note', [' ', 'b '], 'b '],
  ['a note and no note', ['a', ''], 'a'],
  ['different notes', ['a', 'b'], 'a\n———\nb'],
  ['a note that contains the other', ['good, not', 'good'], 'good, not\n———\ngood'],
  ['notes that share a paragraph', ['a\n\nb', 'a\n\nc'], 'a\n\nb\n———\na\n\nc'],
  ['a joined note and one of its parts', ['a\n———\nb', 'b'], 'a\n———\nb'],
  ['notes joined in opposite orders', ['a\n———\nb', 'b\n———\na'], 'a\n———\nb'],
])('mergeNotes keeps each text once for %s', (_description, notes, expectedNote) => {
  expect(mergeNotes(notes)).toBe(expectedNote);
});

test('getNoteExcerpt joins the lines of a note', () => {
  expect(getNoteExcerpt('\nیک\n\nدو\n', '')).toBe('یک دو');
});

test('getNoteExcerpt starts at a word shortly before a distant match', () => {
  const note = `${'واژه '.repeat(60)}امتحان فردا`;

  expect(getNoteExcerpt(note, 'امتحان')).toBe(`… ${'واژه '.repeat(6)}امتحان فردا`);
});
