import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { type BookConfig, DEFAULT_PATHS } from './book-config';
import { collectIssues, type ValidationIssue } from './content-error';
import { listFiles, readTextFile } from './files';
import { readGanjoorSections, type SourceSection } from './ganjoor-source';
import { checkOutSource } from './source-checkout';

const GIT_TIMEOUT_MS = 120_000;

/** The parsed text of a book, before cleaning. */
export interface BookSource {
  version: number;
  title: string;
  /** The preface, then the chapters. */
  sections: SourceSection[];
  /** `buildBookPackage` throws these together with the issues of its other inputs. */
  issues: ValidationIssue[];
}

/** Neither the source directory nor the repository is reachable. */
export class SourceUnavailableError extends Error {
  override readonly name = 'SourceUnavailableError';

  constructor(config: BookConfig, cause: Error) {
    const lines = [
      `The book source is unavailable: sourceDirectory ${config.sourceDirectory} does not exist, and the checkout from repository ${config.repository} failed.`,
      `Set BOOK_SOURCE_DIRECTORY to a copy of ${config.repositoryPath}, or BOOK_REPOSITORY to a Git repository that contains commit ${config.commit}.`,
      cause.message.trim(),
    ];
    super(lines.join('\n'), { cause });
  }
}

/** Reads the text from `sourceDirectory` or else from a cached checkout, and checks its sha256. */
export function loadBookSource(
  config: BookConfig,
  cacheDirectory = DEFAULT_PATHS.sourceCache,
): BookSource {
  const directory = obtainSourceDirectory(config, cacheDirectory);
  const issues: ValidationIssue[] = [];
  const sha256 = collectIssues(issues, () => computeSourceChecksum(directory));
  if (sha256 !== undefined && sha256 !== config.sha256) {
    issues.push({
      location: directory,
      message: `Checksum mismatch for commit ${config.commit}: expected sha256 ${config.sha256}, computed ${sha256}`,
    });
  }
  const sections = readGanjoorSections(directory, issues);
  return { version: config.version, title: config.title, sections, issues };
}

/** Hashes the path and decoded text of each JSON file, so a BOM or CRLF has no effect. */
export function computeSourceChecksum(directory: string): string {
  const hash = createHash('sha256');
  const jsonPaths = listFiles(directory).filter((relativePath) => /\.json$/i.test(relativePath));
  for (const relativePath of jsonPaths) {
    hash.update(`${relativePath}\0${readTextFile(path.join(directory, relativePath))}\0`);
  }
  return hash.digest('hex');
}

function obtainSourceDirectory(config: BookConfig, cacheDirectory: string): string {
  if (existsSync(config.sourceDirectory)) return config.sourceDirectory;
  const checkoutDirectory = path.join(cacheDirectory, config.commit);
  try {
    if (!existsSync(checkoutDirectory)) checkOutSource(config, checkoutDirectory, GIT_TIMEOUT_MS);
  } catch (error) {
    throw new SourceUnavailableError(config, error as Error);
  }
  return checkoutDirectory;
}
