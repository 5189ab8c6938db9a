import { formatCoupletId } from '@/lib/book/book';
import type { BookPackage, Couplet, Poem, Section } from '@/lib/book/book-package';
import { normalizeText } from '@/lib/persian/normalize';
import type { BookSource } from './book-source';
import { cleanText } from './clean-text';
import { findDuplicateIds, type ValidationIssue } from './content-error';
import type { SourcePoem, SourceSection } from './ganjoor-source';

const PREFACE_LABEL = 'دیباچه';
const CHAPTER_TITLE_PATTERN = /^(باب \S+) (.+)$/;
const POEM_NUMBER_PATTERN = /^بخش \p{Nd}+ - /u;

/** The preface and Chapter 1. */
const FREE_SECTION_COUNT = 2;

/** Returns a package with the text of `source`. What the other inputs supply is empty. */
export function createTextPackage(source: BookSource): BookPackage {
  return {
    version: source.version,
    title: cleanText(source.title),
    sections: source.sections.map(createSection),
    poems: source.sections.flatMap(createPoems),
    couplets: source.sections.flatMap((section) => section.poems).flatMap(createCouplets),
    glossEntries: [],
    audioTracks: [],
  };
}

export function findTextIssues({ sections }: BookSource): ValidationIssue[] {
  const titleIssues = sections
    .slice(1)
    .filter((chapter) => !CHAPTER_TITLE_PATTERN.test(cleanText(chapter.title)))
    .map(({ location, title }) => ({
      location,
      message: `Invalid chapter title "${title}": expected «باب», an ordinal and a subject`,
    }));
  const poems = sections.flatMap((section) => section.poems);
  return [...titleIssues, ...findDuplicateIds(poems, 'poemId')];
}

function createSection(section: SourceSection, order: number): Section {
  const fullTitle = cleanText(section.title);
  const [, label = PREFACE_LABEL, title = fullTitle] = CHAPTER_TITLE_PATTERN.exec(fullTitle) ?? [];
  return {
    id: formatSectionId(order),
    order,
    label,
    title,
    isFree: order < FREE_SECTION_COUNT,
    poemIds: section.poems.map((poem) => poem.poemId),
  };
}

function createPoems(section: SourceSection, sectionOrder: number): Poem[] {
  return section.poems.map(({ poemId, title, couplets }, order) => ({
    id: poemId,
    sectionId: formatSectionId(sectionOrder),
    order,
    title: cleanText(title).replace(POEM_NUMBER_PATTERN, ''),
    name: '',
    summary: '',
    keywords: [],
    termTexts: { name: '', title: '', keywords: '', summary: '', verses: '' },
    coupletIds: couplets.map((_, index) => formatCoupletId(poemId, index)),
    audioId: null,
  }));
}

function createCouplets({ poemId, couplets }: SourcePoem): Couplet[] {
  return couplets.map(([sourceFirst, sourceSecond], index) => {
    const first = cleanText(sourceFirst);
    const second = cleanText(sourceSecond);
    return {
      id: formatCoupletId(poemId, index),
      poemId,
      index,
      first,
      second,
      normFirst: normalizeText(first),
      normSecond: normalizeText(second),
      paraphrase: '',
      wordRefs: [],
    };
  });
}

function formatSectionId(order: number): string {
  return `s${order}`;
}
