import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { cleanText, foldArabicForms } from './clean-text';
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

const PARSER_OPTIONS = {
  // The BOM also selects UTF-16.
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  // A file written in a text editor may have literal quotation marks and omit empty last fields.
  relax_quotes: true,
  relax_column_count: true,
};

const SAVE_INSTRUCTION = 'save the file as "CSV UTF-8" or "Unicode Text"';

/** `#NAME?`, `#N/A` and the like, in any language of Excel, and LibreOffice's `Err:509`. */
const ERROR_VALUE_PATTERN = /^(#\S+|Err:\d+)$/;

/** A line break, an id and a delimiter: inside a field, they are the start of another row. */
const ROW_START_PATTERN = /[\r\n][\w-]+[\t,]/;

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
    const values = columnIndexes.map(([column, index]) => [column, fields[index] ?? ''] as const);
    const causes = values
      .filter(([, value]) => ERROR_VALUE_PATTERN.test(value))
      .map(([column, value]) => `the spreadsheet error value ${value} in column ${column}`);
    const extraField = fields.slice(columnCount).find(Boolean);
    if (extraField) causes.push(`more than ${columnCount} fields: unexpected "${extraField}"`);
    issues.push(...causes.map((cause) => ({ location, message: `Row ${fields[0]} has ${cause}` })));
    return { ...Object.fromEntries(values), location } as TableRow<Column>;
  });
}

/** Like `Number`, and also reads Persian and Arabic digits. */
export function parseNumber(field: string): number {
  // U+0660 and U+06F0 are the zeros, so the low four bits of a digit are its value.
  return Number(field.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16)));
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
    parse(bytes, { ...PARSER_OPTIONS, delimiter }),
  );
  return records
    .map((fields, index) => cleanRecord({ location: `${filePath}:${index + 1}`, fields }))
    .filter((record) => record.fields.some(Boolean));
}

function cleanRecord({ location, fields }: TableRecord): TableRecord {
  // The parser decodes an invalid byte as U+FFFD, and UTF-16 without a BOM with NUL characters.
  if (fields.some((field) => field.includes('\ufffd') || field.includes('\0'))) {
    throw new ContentError([{ location, message: `Invalid encoding; ${SAVE_INSTRUCTION}` }]);
  }
  if (fields.some((field) => ROW_START_PATTERN.test(field))) {
    const message = `Row ${fields[0]} has a quotation mark that is not closed before the next row`;
    throw new ContentError([{ location, message }]);
  }
  return { location, fields: fields.map((field) => cleanText(foldArabicForms(field))) };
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
      const message = `Invalid header ${JSON.stringify(header.fields)}: expected the columns ${columns.join(', ')}, each once, separated by commas in a .csv file and by tabs in a .tsv or "Unicode Text" file`;
      throw new ContentError([{ location: header.location, message }]);
    }
    return [column, index];
  });
}
