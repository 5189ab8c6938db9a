import path from 'node:path';
import { z } from 'zod';
import type { BookInputs } from '@/scripts/content/build-package';
import { readJsonFile } from '@/scripts/content/files';

const poemSchema = z.object({
  poemId: z.string(),
  title: z.string(),
  couplets: z.array(z.tuple([z.string(), z.string()])),
});

const textSchema = z.object({
  version: z.int(),
  title: z.string(),
  sections: z.array(z.object({ title: z.string(), poems: z.array(poemSchema) })),
});

/** Returns the sample book as the argument of `buildBookPackage`. */
export function readSampleInputs(): BookInputs {
  const location = path.join(__dirname, 'text.json');
  const text = readJsonFile(location, textSchema);
  const sections = text.sections.map(({ title, poems }) => ({
    location,
    title,
    poems: poems.map((poem) => ({ ...poem, location })),
  }));
  return {
    source: { ...text, sections, issues: [] },
    poemsDirectory: path.join(__dirname, 'poems'),
    paraphrasesDirectory: path.join(__dirname, 'paraphrases'),
    glossaryDirectory: path.join(__dirname, 'glossary'),
  };
}
