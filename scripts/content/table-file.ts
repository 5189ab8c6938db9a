import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { cleanText } from './clean-text';
import { ContentError, type ValidationIssue } from './content-error';
import { readFileBytes, runFileOperation } from './files';

export interface TableFormat<Column extends string> {
  columns: readonly Column[];
  /** A file may lack these columns; their fields are then empty. */
  optionalColumns?: readonly Column[];
}

export type TableRow<Column extends string> = Record<Column, string> & { location: string };

interface TableRecord {
  location: string;
  fields: string[];
}

const DELIMITERS_BY_EXTENSION = new Map([
  ['.tsv', '\t'],
  ['.txt', '\t'],
  ['.csv', ','],
]);

const SAVE_INSTRUCTION = 'save the file as "CSV UTF-8" or "Unicode Text"';

/**
 * Reads a delimited file whose header names the columns of `format`. A missing field is empty.
 * Appends invalid rows to `issues`; throws a ContentError when no row can be read.
 */
export function readTableFile<Column extends string>(
  filePath: string,
  format: TableFormat<Column>,
  issues: ValidationIssue[],
): TableRow<Column>[] {
  const [header = { location: filePath, fields: [] }, ...records] = readRecords(filePath);
  const columnIndexes = findColumnIndexes(header, format);
  const columnCount = header.fields.findLastIndex(Boolean) + 1;
  return records.map(({ location, fields }) => {
    const message = findFieldError(fields, columnCount);
    if (message !== undefined) issues.push({ location, message });
    const values = columnIndexes.map(([column, index]) => [column, fields[index] ?? '']);
    return { ...Object.fromEntries(values), location };
  });
}

/** A record's location has its row number in a spreadsheet. */
function readRecords(filePath: string): TableRecord[] {
  const delimiter = DELIMITERS_BY_EXTENSION.get(path.extname(filePath).toLowerCase());
  if (delimiter === undefined) {
    const message = `Unsupported file type: expected .tsv, .csv or .txt; remove it, or ${SAVE_INSTRUCTION}`;
    throw new ContentError([{ location: filePath, message }]);
  }
  const bytes = readFileBytes(filePath);
  const records = runFileOperation(filePath, 'Invalid table', () =>
    parse(bytes, { delimiter, bom: true, relax_quotes: true, relax_column_count: true }),
  );
  // The parser decodes an invalid byte as U+FFFD.
  if (records.flat().some((field) => field.includes('\ufffd'))) {
    const message = `Invalid encoding; ${SAVE_INSTRUCTION}`;
    throw new ContentError([{ location: filePath, message }]);
  }
  return records
    .map((fields, index) => ({
      location: `${filePath}:${index + 1}`,
      fields: fields.map(cleanText),
    }))
    .filter((record) => record.fields.some(Boolean));
}

/** Column names match in any order and letter case. Other columns are ignored. */
function findColumnIndexes(
  header: TableRecord,
  { columns, optionalColumns = [] }: TableFormat<string>,
): [column: string, index: number][] {
  const names = header.fields.map((field) => field.toLowerCase());
  return [...columns, ...optionalColumns].map((column) => {
    const index = names.indexOf(column.toLowerCase());
    const isMissing = index === -1 && columns.includes(column);
    if (isMissing || index !== names.lastIndexOf(column.toLowerCase())) {
      const message = `Invalid header ${JSON.stringify(header.fields)}: expected the columns ${columns.join(', ')}, each once`;
      throw new ContentError([{ location: header.location, message }]);
    }
    return [column, index];
  });
}

function findFieldError(fields: string[], columnCount: number): string | undefined {
  const extraField = fields.slice(columnCount).find(Boolean);
  if (extraField !== undefined) {
    return `Row ${fields[0]} has more than ${columnCount} fields: unexpected "${extraField}"`;
  }
  return undefined;
}
