import { z } from 'zod';
import { readJsonFile } from './files';

/** Relative to the project root, which is the working directory of every npm script. */
export const DEFAULT_PATHS = {
  config: 'content/book.config.json',
  glossary: 'content/glossary',
  poems: 'content/poems',
  paraphrases: 'content/paraphrases',
  recitations: 'content/recitations.json',
  output: 'assets/book.json',
  sourceCache: '.cache/book-source',
};

const requiredTextSchema = z.string().trim().min(1);

const bookConfigSchema = z.strictObject({
  version: z.int().positive(),
  title: requiredTextSchema,
  repository: requiredTextSchema,
  commit: z.hash('sha1').toLowerCase(),
  /** The directory of the book inside the repository. */
  repositoryPath: requiredTextSchema,
  sha256: z.hash('sha256').toLowerCase(),
  /** A local copy of `repositoryPath`. When it exists, the repository is not contacted. */
  sourceDirectory: requiredTextSchema,
});

export type BookConfig = z.infer<typeof bookConfigSchema>;

/** Reads the config and applies the BOOK_SOURCE_DIRECTORY and BOOK_REPOSITORY overrides. */
export function readBookConfig(
  configPath = DEFAULT_PATHS.config,
  environment: Record<string, string | undefined> = process.env,
): BookConfig {
  const config = readJsonFile(configPath, bookConfigSchema);
  return {
    ...config,
    sourceDirectory: environment.BOOK_SOURCE_DIRECTORY || config.sourceDirectory,
    repository: environment.BOOK_REPOSITORY || config.repository,
  };
}
