import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { TextDecoder } from 'node:util';
import type { z } from 'zod';
import { ContentError } from './content-error';

/** Hidden files, such as macOS's `._*`, Office's `~$*` lock files, and Explorer's metadata. */
const SYSTEM_FILE_PATTERN = /(^|\/)(\.|~\$|thumbs\.db$|desktop\.ini$)/i;

export function readFileBytes(filePath: string): Buffer {
  return runFileOperation(filePath, 'Cannot read the file', () => readFileSync(filePath));
}

/** Reads a UTF-8 file, without its BOM and with LF line endings. */
export function readTextFile(filePath: string): string {
  const bytes = readFileBytes(filePath);
  const text = runFileOperation(filePath, 'Invalid encoding; save the file as UTF-8', () =>
    new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  );
  return text.replace(/\r\n?/g, '\n');
}

export function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  const text = readTextFile(filePath);
  const json: unknown = runFileOperation(filePath, 'Invalid JSON', () => JSON.parse(text));
  return validateFileContent(filePath, json, schema);
}

/** Throws a `ContentError` with one issue for each field that fails `schema`. */
export function validateFileContent<Value>(
  filePath: string,
  content: unknown,
  schema: z.ZodType<Value>,
): Value {
  const result = schema.safeParse(content);
  if (result.success) return result.data;
  throw new ContentError(
    result.error.issues.map((issue) => ({
      location: filePath,
      message: `${issue.path.join('.') || 'Top level'}: ${issue.message}`,
    })),
  );
}

/** Replaces the file atomically: a reader sees the previous content or the new, never a part. */
export function writeJsonFile(filePath: string, value: unknown, indentWidth = 0): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  try {
    writeFileSync(temporaryPath, `${JSON.stringify(value, null, indentWidth)}\n`, { flush: true });
    renameSync(temporaryPath, filePath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}

/** Lists the files at any depth, except system files: sorted, relative, with "/". */
export function listFiles(directory: string): string[] {
  const entries = runFileOperation(directory, 'Cannot read the directory', () =>
    readdirSync(directory, { recursive: true, withFileTypes: true }),
  );
  return entries
    .filter((entry) => !entry.isDirectory())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .map((relativePath) => relativePath.replaceAll(path.sep, '/'))
    .filter((relativePath) => !SYSTEM_FILE_PATTERN.test(relativePath))
    .sort();
}

/** Runs `operation`, and rethrows its error as a ContentError that starts with `failure`. */
export function runFileOperation<Value>(
  location: string,
  failure: string,
  operation: () => Value,
): Value {
  try {
    return operation();
  } catch (error) {
    const cause = (error as Error).message.replaceAll('\n', ' ');
    throw new ContentError([{ location, message: `${failure} (${cause})` }]);
  }
}
