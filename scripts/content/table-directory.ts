import path from 'node:path';
import {
  ContentError,
  collectIssues,
  findDuplicateIds,
  type ValidationIssue,
} from './content-error';
import { listFiles } from './files';
import { readTableFile, type TableFormat, type TableRow } from './table-file';

/** The rows of all files under a directory. */
export interface Table<Column extends string> {
  directory: string;
  rows: TableRow<Column>[];
  /** False when a file is unreadable. Reporting all its ids as missing would hide the cause. */
  isComplete: boolean;
}

/** Reads every file under `directory`, or names it in `issues`. */
export function readTableDirectory<Column extends string>(
  directory: string,
  format: TableFormat<Column>,
  issues: ValidationIssue[],
): Table<Column> {
  const filePaths = collectIssues(issues, () => listTableFiles(directory));
  if (filePaths === undefined) return { directory, rows: [], isComplete: false };
  const files = filePaths.map((filePath) =>
    collectIssues(issues, () => readTableFile(filePath, format, issues)),
  );
  const rows = files.flatMap((fileRows) => fileRows ?? []);
  return { directory, rows, isComplete: !files.includes(undefined) };
}

/** "Save As" leaves the original beside the edited file, and either could be the current version. */
function listTableFiles(directory: string): string[] {
  const pathsByStem = new Map<string, string>();
  const issues: ValidationIssue[] = [];
  for (const relativePath of listFiles(directory)) {
    const location = path.join(directory, relativePath);
    const stem = relativePath.replace(/\.\w+$/, '');
    const otherPath = pathsByStem.get(stem);
    if (otherPath === undefined) pathsByStem.set(stem, location);
    else
      issues.push({ location, message: `Same table as ${otherPath}; keep only the edited file` });
  }
  if (issues.length > 0) throw new ContentError(issues);
  return [...pathsByStem.values()];
}

/**
 * Maps the rows by their `idName` field, and checks that each of `expectedIds` has exactly one.
 * A missing id is reported at the file of its group's other rows, or else at the directory.
 */
export function indexRows<Column extends string>(
  { directory, rows, isComplete }: Table<Column>,
  idName: NoInfer<Column>,
  expectedIdGroups: string[][],
  issues: ValidationIssue[],
): Map<string, TableRow<Column>> {
  const rowsById = new Map<string, TableRow<Column>>(rows.map((row) => [row[idName], row]));
  const expectedIds = new Set(expectedIdGroups.flat());
  issues.push(...findDuplicateIds(rows, idName));
  for (const [id, { location }] of rowsById) {
    if (!expectedIds.has(id)) issues.push({ location, message: `Unknown ${idName} "${id}"` });
  }
  for (const ids of isComplete ? expectedIdGroups : []) {
    const siblingRow = ids.map((id) => rowsById.get(id)).find(Boolean);
    const location = siblingRow?.location.replace(/:\d+$/, '') ?? directory;
    const missingIds = ids.filter((id) => !rowsById.has(id));
    if (missingIds.length > 0) {
      issues.push({ location, message: `Missing row for ${idName} ${missingIds.join(', ')}` });
    }
  }
  return rowsById;
}
