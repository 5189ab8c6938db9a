import path from 'node:path';
import { type ContentProblem, collectProblems, findDuplicateIds } from './content-error';
import { listFiles } from './files';
import { readTsvFile, type TsvRow } from './tsv-file';

const ENTRY_COLUMNS = ['glossId', 'headword', 'meaning'] as const;
const OCCURRENCE_COLUMNS = ['coupletId', 'glossId', 'occurrence', 'surface'] as const;

export type EntryRow = TsvRow<(typeof ENTRY_COLUMNS)[number]>;
export type OccurrenceRow = TsvRow<(typeof OCCURRENCE_COLUMNS)[number]>;

interface GlossarySource {
  entries: EntryRow[];
  occurrences: OccurrenceRow[];
}

/** Reads every .tsv file under entries/ and occurrences/, and checks the ids that link them. */
export function readGlossarySource(directory: string, problems: ContentProblem[]): GlossarySource {
  const entries = readRows(path.join(directory, 'entries'), ENTRY_COLUMNS, problems);
  const occurrences = readRows(path.join(directory, 'occurrences'), OCCURRENCE_COLUMNS, problems);
  const glossary = { entries: entries.rows, occurrences: occurrences.rows };
  problems.push(...findDuplicateIds(glossary.entries, 'glossId'));
  // The ids of an unreadable file would all be reported as missing, which hides the cause.
  if (entries.isComplete) problems.push(...findUnknownGlossIds(glossary));
  if (occurrences.isComplete) problems.push(...findUnusedEntries(glossary));
  return glossary;
}

function readRows<Column extends string>(
  directory: string,
  columns: readonly Column[],
  problems: ContentProblem[],
): { rows: TsvRow<Column>[]; isComplete: boolean } {
  const relativePaths = collectProblems(problems, () => listFiles(directory, '.tsv'));
  if (relativePaths === undefined) return { rows: [], isComplete: false };
  const files = relativePaths.map((relativePath) =>
    collectProblems(problems, () =>
      readTsvFile(path.join(directory, relativePath), columns, problems),
    ),
  );
  return { rows: files.flatMap((rows) => rows ?? []), isComplete: !files.includes(undefined) };
}

function findUnknownGlossIds({ entries, occurrences }: GlossarySource): ContentProblem[] {
  const definedIds = new Set(entries.map((entry) => entry.glossId));
  return occurrences
    .filter(({ glossId }) => !definedIds.has(glossId))
    .map(({ location, glossId, coupletId }) => ({
      location,
      message: `Unknown glossId "${glossId}" for coupletId ${coupletId}`,
    }));
}

function findUnusedEntries({ entries, occurrences }: GlossarySource): ContentProblem[] {
  const usedIds = new Set(occurrences.map((occurrence) => occurrence.glossId));
  return entries
    .filter(({ glossId }) => !usedIds.has(glossId))
    .map(({ location, glossId }) => ({ location, message: `No occurrence of glossId ${glossId}` }));
}
