import type { AudioTrack, BookPackage, Couplet, GlossEntry, Poem, Section } from './book-package';

/** The package with lookups by id. `get…` throws for an unknown id; `find…` returns undefined. */
export interface Book extends BookPackage {
  getSection(sectionId: string): Section;
  getPoem(poemId: string): Poem;
  findPoem(poemId: string): Poem | undefined;
  getCouplet(coupletId: string): Couplet;
  getGlossEntry(glossId: string): GlossEntry;
  findTrack(audioId: string | null): AudioTrack | undefined;
}

export function createBook(bookPackage: BookPackage): Book {
  const sections = indexById(bookPackage.sections);
  const poems = indexById(bookPackage.poems);
  const couplets = indexById(bookPackage.couplets);
  const glossEntries = indexById(bookPackage.glossEntries);
  const audioTracks = indexById(bookPackage.audioTracks);
  return {
    ...bookPackage,
    getSection: (sectionId) => getRecord(sections, 'sectionId', sectionId),
    getPoem: (poemId) => getRecord(poems, 'poemId', poemId),
    findPoem: (poemId) => poems.get(poemId),
    getCouplet: (coupletId) => getRecord(couplets, 'coupletId', coupletId),
    getGlossEntry: (glossId) => getRecord(glossEntries, 'glossId', glossId),
    findTrack: (audioId) => (audioId === null ? undefined : audioTracks.get(audioId)),
  };
}

export function formatCoupletId(poemId: string, coupletIndex: number): string {
  return `${poemId}-${coupletIndex}`;
}

export function clampCoupletIndex(poem: Poem, coupletIndex: number): number {
  return Math.min(coupletIndex, poem.coupletIds.length - 1);
}

/** Returns the poem before (`offset` -1) or after (1) `poem`, across section boundaries. */
export function findAdjacentPoem(book: Book, poem: Poem, offset: -1 | 1): Poem | undefined {
  return book.poems[book.poems.indexOf(poem) + offset];
}

export function listSectionTracks(book: Book, section: Section): AudioTrack[] {
  return section.poemIds.flatMap((poemId) => book.findTrack(book.getPoem(poemId).audioId) ?? []);
}

function indexById<Item extends { id: string }>(records: Item[]): Map<string, Item> {
  const recordsById = new Map<string, Item>();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
}

function getRecord<Item>(recordsById: Map<string, Item>, idName: string, id: string): Item {
  const record = recordsById.get(id);
  if (record === undefined) throw new Error(`Unknown ${idName} ${id}`);
  return record;
}
