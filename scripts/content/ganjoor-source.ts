import path from 'node:path';
import { z } from 'zod';
import { formatCoupletId } from '@/lib/book/book';
import { ContentError, collectIssues, type ValidationIssue } from './content-error';
import { readJsonFile } from './files';

export type SourceCouplet = [first: string, second: string];

export interface SourcePoem {
  location: string;
  poemId: string;
  title: string;
  couplets: SourceCouplet[];
}

export interface SourceSection {
  location: string;
  title: string;
  poems: SourcePoem[];
}

const CATEGORY_FILE_NAME = '_cat.json';

/** The last segment of `FullUrl` is the name of the child's directory or file. */
const childNameSchema = z
  .object({ FullUrl: z.string().regex(/\/[\w-]+$/) })
  .transform((child) => path.posix.basename(child.FullUrl));

const categorySchema = z.object({
  Title: z.string(),
  ChildCats: z.array(childNameSchema),
  Poems: z.array(childNameSchema),
});

const verseSchema = z.object({
  Position: z.string(),
  CoupletIndex: z.int().nonnegative(),
  Text: z.string(),
});

const poemSchema = z.object({
  Id: z.int().positive(),
  Title: z.string(),
  Verses: z.array(verseSchema).min(1),
});

/**
 * Reads a book in Ganjoor's format, in book order, and appends what is invalid to `issues`.
 * Throws a ContentError when the root category is unreadable, since nothing else can be checked.
 */
export function readGanjoorSections(directory: string, issues: ValidationIssue[]): SourceSection[] {
  const location = path.join(directory, CATEGORY_FILE_NAME);
  const root = collectIssues(issues, () => readJsonFile(location, categorySchema));
  if (root === undefined) throw new ContentError(issues);
  return root.ChildCats.flatMap(
    (name) => collectIssues(issues, () => readSection(path.join(directory, name), issues)) ?? [],
  );
}

function readSection(directory: string, issues: ValidationIssue[]): SourceSection {
  const location = path.join(directory, CATEGORY_FILE_NAME);
  const category = readJsonFile(location, categorySchema);
  const poems = category.Poems.map((name) => path.join(directory, `${name}.json`)).flatMap(
    (poemPath) => collectIssues(issues, () => readPoem(poemPath, issues)) ?? [],
  );
  return { location, title: category.Title, poems };
}

function readPoem(location: string, issues: ValidationIssue[]): SourcePoem {
  const poem = readJsonFile(location, poemSchema);
  const poemId = `p${poem.Id}`;
  const coupletCount = new Set(poem.Verses.map((verse) => verse.CoupletIndex)).size;
  const couplets = Array.from({ length: coupletCount }, (_, coupletIndex): SourceCouplet => {
    const verses = poem.Verses.filter((verse) => verse.CoupletIndex === coupletIndex);
    const positions = verses.map((verse) => verse.Position).join(', ');
    if (positions !== 'Right, Left') {
      issues.push({
        location,
        message: `Unpaired verse in coupletId ${formatCoupletId(poemId, coupletIndex)}: expected positions [Right, Left], found [${positions}]`,
      });
    }
    return [verses[0]?.Text ?? '', verses[1]?.Text ?? ''];
  });
  return { location, poemId, title: poem.Title, couplets };
}
