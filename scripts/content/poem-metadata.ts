import { createBook } from '@/lib/book/book';
import type { BookPackage, Couplet, Poem } from '@/lib/book/book-package';
import { joinHemistichs } from '@/lib/reading/text-segments';
import { createTermText } from '@/lib/search/poem-terms';
import type { ValidationIssue } from './content-error';
import { indexRows, readTableDirectory } from './table-directory';
import { parseNumber, type TableRow } from './table-file';
import { findUniqueTextIssues } from './unique-text';

const POEM_FORMAT = {
  columns: ['poemId', 'coupletCount', 'name', 'summary', 'keywords'],
} as const;

const KEYWORD_SEPARATOR = / ?[،,] ?/;

type PoemRow = TableRow<(typeof POEM_FORMAT.columns)[number]>;

/** Returns `bookPackage` with each poem's name, summary and keywords from `directory`. */
export function addPoemMetadata(
  bookPackage: BookPackage,
  directory: string,
  issues: ValidationIssue[],
): BookPackage {
  const table = readTableDirectory(directory, POEM_FORMAT, issues);
  const poemIdGroups = bookPackage.sections.map((section) => section.poemIds);
  const rowsById = indexRows(table, 'poemId', poemIdGroups, issues);
  issues.push(...findUniqueTextIssues(rowsById, 'name'));
  issues.push(...findUniqueTextIssues(rowsById, 'summary'));
  const { getCouplet } = createBook(bookPackage);
  const poems = bookPackage.poems.map((poem) => {
    const row = rowsById.get(poem.id);
    if (row === undefined) return poem;
    issues.push(...findCoupletCountIssues(poem, row));
    return describePoem(poem, row, poem.coupletIds.map(getCouplet));
  });
  return { ...bookPackage, poems };
}

function describePoem(poem: Poem, { name, summary, keywords }: PoemRow, couplets: Couplet[]): Poem {
  return {
    ...poem,
    name,
    summary,
    keywords: keywords.split(KEYWORD_SEPARATOR).filter(Boolean),
    termTexts: {
      name: createTermText(name),
      title: createTermText(poem.title),
      keywords: createTermText(keywords),
      summary: createTermText(summary),
      verses: createTermText(couplets.map(joinHemistichs).join(' ')),
    },
  };
}

function findCoupletCountIssues(
  poem: Poem,
  { location, coupletCount }: PoemRow,
): ValidationIssue[] {
  if (parseNumber(coupletCount) === poem.coupletIds.length) return [];
  const message = `coupletCount "${coupletCount}" of poemId ${poem.id} differs from the source's ${poem.coupletIds.length}. Favorites and reading positions are couplet indexes: if the source changed, stored ranges need a migration`;
  return [{ location, message }];
}
