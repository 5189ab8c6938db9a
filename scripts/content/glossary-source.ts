import path from 'node:path';
import { findDuplicateIds, type ValidationIssue } from './content-error';
import { readTableDirectory } from './table-directory';
import type { TableFormat, TableRow } from './table-file';

type EntryColumn = 'glossId' | 'headword' | 'meaning';
type OccurrenceColumn = 'coupletId' | 'glossId' | 'occurrence' | 'surface' | 'formMeaning';

const ENTRY_FORMAT: TableFormat<EntryColumn> = { columns: ['glossId', 'headword', 'meaning'] };
const OCCURRENCE_FORMAT: TableFormat<OccurrenceColumn> = {
  columns: ['coupletId', 'glossId', 'occurrence', 'surface'],
  optionalColumns: ['formMeaning'],
};

export type EntryRow = TableRow<EntryColumn>;
export type OccurrenceRow = TableRow<OccurrenceColumn>;

interface GlossarySource {
  entries: EntryRow[];
  occurrences: OccurrenceRow[];
}

/** Reads the files under entries/ and occurrences/, and checks the ids that link them. */
export function readGlossarySource(directory: string, issues: ValidationIssue[]): GlossarySource {
  const entries = readTableDirectory(path.join(directory, 'entries'), ENTRY_FORMAT, issues);
  const occurrencesDirectory = path.join(directory, 'occurrences');
  const occurrences = readTableDirectory(occurrencesDirectory, OCCURRENCE_FORMAT, issues);
  const glossary = { entries: entries.rows, occurrences: occurrences.rows };
  issues.push(...findDuplicateIds(glossary.entries, 'glossId'));
  if (entries.isComplete) issues.push(...findUnknownGlossIds(glossary));
  if (occurrences.isComplete) issues.push(...findUnusedEntries(glossary));
  return glossary;
}

function findUnknownGlossIds({ entries, occurrences }: GlossarySource): ValidationIssue[] {
  const definedIds = new Set(entries.map((entry) => entry.glossId));
  return occurrences
    .filter(({ glossId }) => !definedIds.has(glossId))
    .map(({ location, glossId, coupletId }) => ({
      location,
      message: `Unknown glossId "${glossId}" for coupletId ${coupletId}`,
    }));
}

function findUnusedEntries({ entries, occurrences }: GlossarySource): ValidationIssue[] {
  const usedIds = new Set(occurrences.map((occurrence) => occurrence.glossId));
  return entries
    .filter(({ glossId }) => !usedIds.has(glossId))
    .map(({ location, glossId }) => ({ location, message: `No occurrence of glossId ${glossId}` }));
}
