import type { BookPackage } from '@/lib/book/book-package';
import type { BookSource } from './book-source';
import { createTextPackage, findTextProblems } from './book-text';
import { ContentError, type ContentProblem, collectProblems } from './content-error';
import { createGlossEntries } from './gloss-entries';
import { readGlossarySource } from './glossary-source';
import { addAudioTracks, findRecitationProblems, readRecitations } from './recitations';
import { addWordRefs } from './word-refs';

export interface BookInputs {
  source: BookSource;
  /** Contains entries/ and occurrences/. */
  glossaryDirectory: string;
  /** Without it, the package has no tracks. */
  recitationsPath?: string;
}

/** Builds the package, or throws one ContentError with the problems of all inputs. */
export function buildBookPackage({
  source,
  glossaryDirectory,
  recitationsPath,
}: BookInputs): BookPackage {
  const problems = [...source.problems, ...findTextProblems(source)];
  let bookPackage = addGlossary(createTextPackage(source), glossaryDirectory, problems);
  if (recitationsPath !== undefined) {
    bookPackage = addRecitations(bookPackage, recitationsPath, problems);
  }
  if (problems.length > 0) throw new ContentError(problems);
  return bookPackage;
}

function addGlossary(
  bookPackage: BookPackage,
  directory: string,
  problems: ContentProblem[],
): BookPackage {
  const { entries, occurrences } = readGlossarySource(directory, problems);
  const couplets = addWordRefs(bookPackage.couplets, occurrences, problems);
  return {
    ...bookPackage,
    couplets,
    glossEntries: createGlossEntries(entries, couplets, problems),
  };
}

function addRecitations(
  bookPackage: BookPackage,
  filePath: string,
  problems: ContentProblem[],
): BookPackage {
  const recitations = collectProblems(problems, () => readRecitations(filePath)) ?? [];
  problems.push(...findRecitationProblems(recitations, bookPackage.poems, filePath));
  return addAudioTracks(bookPackage, recitations);
}
