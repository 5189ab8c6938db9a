import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { BookPackage } from '@/lib/book/book-package';
import type { BookConfig } from '@/scripts/content/book-config';
import { computeSourceChecksum, loadBookSource } from '@/scripts/content/book-source';
import { buildBookPackage } from '@/scripts/content/build-package';

export type FileTree = Record<string, string | Buffer>;

const temporaryDirectories: string[] = [];

afterEach(() => {
  for (const directory of temporaryDirectories.splice(0)) {
    rmSync(directory, { recursive: true, force: true });
  }
});

/** Writes `files` to a new temporary directory, which is removed after the test. */
export function writeFileTree(files: FileTree): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'toranj-content-'));
  temporaryDirectories.push(directory);
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return directory;
}

export function formatCategory(title: string, childNames: string[], poemNames: string[]): string {
  const createLink = (name: string) => ({ FullUrl: `/poet/book/${name}` });
  const category = {
    Title: title,
    ChildCats: childNames.map(createLink),
    Poems: poemNames.map(createLink),
  };
  return JSON.stringify(category, null, 2);
}

export function formatPoem(id: number, title: string, hemistichs: string[]): string {
  const verses = hemistichs.map((text, index) => ({
    Position: index % 2 === 0 ? 'Right' : 'Left',
    CoupletIndex: Math.floor(index / 2),
    Text: text,
    CoupletSummary: 'Summary',
  }));
  return JSON.stringify({ Id: id, Title: title, PoemSummary: 'Summary', Verses: verses }, null, 2);
}

/** A book in Ganjoor's format. Its book order differs from the order of its file names. */
export const SOURCE_FILES = {
  '_cat.json': formatCategory('کتاب', ['preface', 'chapter1', 'chapter2'], []),
  'preface/_cat.json': formatCategory('در آغاز', [], ['sh1']),
  'preface/sh1.json': formatPoem(1, 'بخش ۱ - سرآغاز', [
    'مَلِک گفت: «باغِ بی\u200cبرگ»',
    'به از ملک نیست',
  ]),
  'chapter1/_cat.json': formatCategory('باب اول در داد', [], ['sh2', 'sh10']),
  'chapter1/sh2.json': formatPoem(2, 'بخش ۲ - حکایت', [
    'ابر\u200e  آمد',
    'جوی پر شد',
    'گل رُست',
    'مرغ خواند',
  ]),
  'chapter1/sh10.json': formatPoem(3, 'بخش ۱۰ - حکایت', ['شب رفت', 'روز آمد']),
  'chapter2/_cat.json': formatCategory('باب دوم در مهر و وفا', [], ['sh1']),
  'chapter2/sh1.json': formatPoem(4, 'بخش ۱ - پایان', ['ماه تابید', 'باد خفت']),
};

/** Returns a config whose source directory holds `files` and whose sha256 matches them. */
export function createSourceConfig(files: FileTree = SOURCE_FILES): BookConfig {
  const sourceDirectory = writeFileTree(files);
  return {
    version: 3,
    title: 'کتاب آزمون',
    repository: path.join(sourceDirectory, 'missing-repository'),
    commit: 'a'.repeat(40),
    repositoryPath: 'poets/book',
    sha256: computeSourceChecksum(sourceDirectory),
    sourceDirectory,
  };
}

/** Returns the text of a tab-separated file. In `rows`, "|" stands for a tab. */
export function formatTable(rows: string[]): string {
  return `${rows.join('\n').replaceAll('|', '\t')}\n`;
}

export function createGlossaryFiles(entryRows: string[], occurrenceRows: string[]) {
  return {
    'entries/all.tsv': formatTable(['glossId|headword|meaning', ...entryRows]),
    'occurrences/s0/p1.tsv': formatTable([
      'coupletId|glossId|occurrence|surface|formMeaning',
      ...occurrenceRows,
    ]),
  };
}

/** Valid tables for `SOURCE_FILES`. */
export const TABLE_FILES = {
  'poems/all.tsv': formatTable([
    'poemId|coupletCount|name|summary|keywords',
    'p1|1|سخن شاه|شاه از باغ می\u200cگوید.|پادشاه، باغ',
    'p2|2|آمدن بهار|باران می\u200cبارد.|ابر، گل سرخ',
    'p3|1|پایان شب|صبح می\u200cشود.|بامداد',
    'p4|1|شب آرام|مهتاب است.|ماه',
  ]),
  'paraphrases/all.tsv': formatTable([
    'coupletId|paraphrase',
    'p1-0|شاه گفت که باغ خشک بهتر از کشور نیست.',
    'p2-0|باران جوی را پر کرد.',
    'p2-1|گل رویید و پرنده آواز خواند.',
    'p3-0|صبح شد.',
    'p4-0|مهتاب شد و باد ایستاد.',
  ]),
  ...createGlossaryFiles(['word|باغ|بوستان'], ['p1-0|word||باغ']),
};

/** Returns `TABLE_FILES` with `rows` in place of the row of `id` in `fileName`. */
export function replaceTableRow(
  fileName: keyof typeof TABLE_FILES,
  id: string,
  rows: string[],
): FileTree {
  const lines = TABLE_FILES[fileName].split('\n');
  const editedLines = lines.flatMap((line) => (line.startsWith(`${id}\t`) ? rows : line));
  return { ...TABLE_FILES, [fileName]: formatTable(editedLines) };
}

/** Builds the package of `sourceFiles` with the tables in `tableFiles`. */
export function buildFromFiles(
  tableFiles: FileTree,
  sourceFiles: FileTree = SOURCE_FILES,
): BookPackage {
  const directory = writeFileTree(tableFiles);
  return buildBookPackage({
    source: loadBookSource(createSourceConfig(sourceFiles)),
    poemsDirectory: path.join(directory, 'poems'),
    paraphrasesDirectory: path.join(directory, 'paraphrases'),
    glossaryDirectory: directory,
  });
}

export function addBomAndCrlf(files: Record<string, string>): FileTree {
  return Object.fromEntries(
    Object.entries(files).map(([name, text]) => [name, `\ufeff${text.replaceAll('\n', '\r\n')}`]),
  );
}
