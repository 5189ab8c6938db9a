import type { BookPackage } from '@/lib/book/book-package';
import type { BookSource } from './book-source';
import { createTextPackage, findTextIssues } from './book-text';
import { ContentError, collectIssues, type ValidationIssue } from './content-error';
import { createGlossEntries } from './gloss-entries';
import { readGlossarySource } from './glossary-source';
import { addParaphrases } from './paraphrases';
import { addPoemMetadata } from './poem-metadata';
import { addAudioTracks, findRecitationIssues, readRecitations } from './recitations';
import { addWordRefs } from './word-refs';

export interface BookInputs {
  source: BookSource;
  poemsDirectory: string;
  paraphrasesDirectory: string;
  /** Contains entries/ and occurrences/. */
  glossaryDirectory: string;
  /** Without it, the package has no tracks. */
  recitationsPath?: string;
}

/** Builds the package, or throws one ContentError with the issues of all inputs. */
export function buildBookPackage({
  source,
  poemsDirectory,
  paraphrasesDirectory,
  glossaryDirectory,
  recitationsPath,
}: BookInputs): BookPackage {
  const issues = [...source.issues, ...findTextIssues(source)];
  let bookPackage = addPoemMetadata(createTextPackage(source), poemsDirectory, issues);
  bookPackage = addParaphrases(bookPackage, paraphrasesDirectory, issues);
  bookPackage = addGlossary(bookPackage, glossaryDirectory, issues);
  if (recitationsPath !== undefined) {
    bookPackage = addRecitations(bookPackage, recitationsPath, issues);
  }
  if (issues.length > 0) throw new ContentError(issues);
  return bookPackage;
}

function addGlossary(
  bookPackage: BookPackage,
  directory: string,
  issues: ValidationIssue[],
): BookPackage {
  const { entries, occurrences } = readGlossarySource(directory, issues);
  const couplets = addWordRefs(bookPackage.couplets, occurrences, issues);
  return {
    ...bookPackage,
    couplets,
    glossEntries: createGlossEntries(entries, couplets, issues),
  };
}

function addRecitations(
  bookPackage: BookPackage,
  filePath: string,
  issues: ValidationIssue[],
): BookPackage {
  const recitations = collectIssues(issues, () => readRecitations(filePath)) ?? [];
  issues.push(...findRecitationIssues(recitations, bookPackage.poems, filePath));
  return addAudioTracks(bookPackage, recitations);
}
