import type { BookPackage } from '@/lib/book/book-package';
import type { ValidationIssue } from './content-error';
import { indexRows, readTableDirectory } from './table-directory';
import { findUniqueTextIssues } from './unique-text';

const PARAPHRASE_FORMAT = { columns: ['coupletId', 'paraphrase'] } as const;

/** Returns `bookPackage` with each couplet's paraphrase from the files under `directory`. */
export function addParaphrases(
  bookPackage: BookPackage,
  directory: string,
  issues: ValidationIssue[],
): BookPackage {
  const table = readTableDirectory(directory, PARAPHRASE_FORMAT, issues);
  const coupletIdGroups = bookPackage.poems.map((poem) => poem.coupletIds);
  const rowsById = indexRows(table, 'coupletId', coupletIdGroups, issues);
  issues.push(...findUniqueTextIssues(rowsById, 'paraphrase'));
  const couplets = bookPackage.couplets.map((couplet) => ({
    ...couplet,
    paraphrase: rowsById.get(couplet.id)?.paraphrase ?? '',
  }));
  return { ...bookPackage, couplets };
}
