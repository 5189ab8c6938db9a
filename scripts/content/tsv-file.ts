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
 * Reads an unquoted tab-separated file whose header is `columns`. A missing field is empty.
 * Appends invalid rows to `problems`; throws a ContentError when no row can be read.
 */
export function readTsvFile<Column extends string>(
  filePath: string,
  columns: readonly Column[],
  problems: ContentProblem[],
): TsvRow<Column>[] {
  const [header = { location: filePath, fields: [] }, ...lines] = readLines(filePath);
  const headerText = header.fields.join('\t').trimEnd();
  if (headerText !== columns.join('\t')) {
    const message = `Invalid header ${JSON.stringify(headerText)}: expected the tab-separated columns ${columns.join(', ')}`;
    throw new ContentError([{ location: header.location, message }]);
  }
  return lines.map(({ location, fields }) => {
    const message = findFieldError(fields, columns.length);
    if (message !== undefined) problems.push({ location, message });
    const values = columns.map((column, index) => [column, fields[index] ?? '']);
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
