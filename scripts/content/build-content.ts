import { parseArgs } from 'node:util';
import { DEFAULT_PATHS, readBookConfig } from './book-config';
import { loadBookSource } from './book-source';
import { buildBookPackage } from './build-package';
import { measureCoverage } from './coverage';
import { writeJsonFile } from './files';

const USAGE = `Usage: npm run content:build -- [options]
  --config FILE            default: ${DEFAULT_PATHS.config}
  --poems DIRECTORY        default: ${DEFAULT_PATHS.poems}
  --paraphrases DIRECTORY  default: ${DEFAULT_PATHS.paraphrases}
  --glossary DIRECTORY     default: ${DEFAULT_PATHS.glossary}
  --recitations FILE       default: ${DEFAULT_PATHS.recitations}
  --output FILE            default: ${DEFAULT_PATHS.output}
Environment: BOOK_SOURCE_DIRECTORY and BOOK_REPOSITORY override the config.`;

function buildContent(): void {
  const { values: options } = parseArgs({
    options: {
      config: { type: 'string', default: DEFAULT_PATHS.config },
      poems: { type: 'string', default: DEFAULT_PATHS.poems },
      paraphrases: { type: 'string', default: DEFAULT_PATHS.paraphrases },
      glossary: { type: 'string', default: DEFAULT_PATHS.glossary },
      recitations: { type: 'string', default: DEFAULT_PATHS.recitations },
      output: { type: 'string', default: DEFAULT_PATHS.output },
      help: { type: 'boolean' },
    },
  });
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const bookPackage = buildBookPackage({
    source: loadBookSource(readBookConfig(options.config)),
    poemsDirectory: options.poems,
    paraphrasesDirectory: options.paraphrases,
    glossaryDirectory: options.glossary,
    recitationsPath: options.recitations,
  });
  writeJsonFile(options.output, bookPackage);
  const { version, sections, glossEntries, audioTracks } = bookPackage;
  console.table(measureCoverage(bookPackage));
  console.log(
    `Wrote ${options.output}: version ${version}, ${sections.length} sections, ${glossEntries.length} glossary entries, ${audioTracks.length} tracks`,
  );
}

try {
  buildContent();
} catch (error) {
  console.error(`${(error as Error).message}\ncontent:build failed; the output file is unchanged.`);
  process.exitCode = 1;
}
