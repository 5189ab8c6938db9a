import { parse } from 'csv-parse/sync';
import { cleanText } from './clean-text';
import { ContentError, type ContentProblem } from './content-error';
import { readTextFile } from './files';

export type TsvRow<Column extends string> = Record<Column, string> & { location: string };

interface TsvLine {
  location: string;
  fields: string[];
}

/**
 * Reads an unquoted tab-separated file whose header names `columns`. A missing field is empty.
 * Appends invalid rows to `problems`; throws a ContentError when no row can be read.
 */
export function readTsvFile<Column extends string>(
  filePath: string,
  columns: readonly Column[],
  problems: ContentProblem[],
): TsvRow<Column>[] {
  const [header = { location: filePath, fields: [] }, ...lines] = readLines(filePath);
  const columnIndexes = findColumnIndexes(header, columns);
  const columnCount = header.fields.findLastIndex(Boolean) + 1;
  return lines.map(({ location, fields }) => {
    const message = findFieldError(fields, columnCount);
    if (message !== undefined) problems.push({ location, message });
    const values = columnIndexes.map(([column, index]) => [column, fields[index] ?? '']);
    return { ...Object.fromEntries(values), location };
  });
}

function readLines(filePath: string): TsvLine[] {
  const records = parse(readTextFile(filePath), {
    delimiter: '\t',
    quote: false,
    relax_column_count: true,
  });
  return records
    .map((fields, index) => ({
      location: `${filePath}:${index + 1}`,
      fields: fields.map(cleanText),
    }))
    .filter((line) => line.fields.some(Boolean));
}

/** Column names match in any order and letter case. Other columns are ignored. */
function findColumnIndexes(header: TsvLine, columns: readonly string[]): [string, number][] {
  const names = header.fields.map((field) => field.toLowerCase());
  return columns.map((column) => {
    const index = names.indexOf(column.toLowerCase());
    if (index === -1 || index !== names.lastIndexOf(column.toLowerCase())) {
      const message = `Invalid header ${JSON.stringify(header.fields)}: expected the tab-separated columns ${columns.join(', ')}, each once and unquoted`;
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
  // A spreadsheet export may add quotation marks, which would be displayed as part of the text.
  const quotedField = fields.find((field) => /^".*"$/.test(field));
  if (quotedField !== undefined) {
    return `Row ${fields[0]} has the quoted field ${quotedField}: save the file without quoting`;
  }
  return undefined;
}
