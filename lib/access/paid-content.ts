import type { Book } from '@/lib/book/book';
import type { Poem } from '@/lib/book/book-package';

const FEATURED_POEM_COUNT = 4;
/** The source's title of a story starts with this word. The other poems are discourses. */
const STORY_TITLE_PREFIX = 'حکایت';

interface PaidContent {
  sectionCount: number;
  poemCount: number;
  coupletCount: number;
  trackCount: number;
}

/** Counts what the full version adds to the free one. */
export function countPaidContent(book: Book): PaidContent {
  const sections = book.sections.filter((section) => !section.isFree);
  const poems = sections.flatMap((section) => section.poemIds.map(book.getPoem));
  return {
    sectionCount: sections.length,
    poemCount: poems.length,
    coupletCount: poems.reduce((count, poem) => count + poem.coupletIds.length, 0),
    trackCount: poems.filter((poem) => poem.audioId !== null).length,
  };
}

/** Returns the poems that Unlock names: stories first, and short names, so that two fit on a line. */
export function selectFeaturedPoems(poems: Poem[]): Poem[] {
  return [...poems]
    .sort((a, b) => Number(isStory(b)) - Number(isStory(a)) || a.name.length - b.name.length)
    .slice(0, FEATURED_POEM_COUNT)
    .sort((a, b) => a.order - b.order);
}

function isStory(poem: Poem): boolean {
  return poem.title.startsWith(STORY_TITLE_PREFIX);
}
