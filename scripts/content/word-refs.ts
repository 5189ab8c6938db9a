import type { Couplet, TextSpan, WordRef } from '@/lib/book/book-package';
import { joinWords, splitWords, type Word, ZWNJ } from '@/lib/persian/normalize';
import { getSecondOffset } from '@/lib/reading/text-segments';
import { ContentError, collectIssues, type ValidationIssue } from './content-error';
import type { OccurrenceRow } from './glossary-source';
import { parseNumber } from './table-file';

/** Returns `couplets` with a WordRef for each valid occurrence; appends the rest to `issues`. */
export function addWordRefs(
  couplets: Couplet[],
  occurrences: OccurrenceRow[],
  issues: ValidationIssue[],
): Couplet[] {
  const coupletsById = new Map(couplets.map((couplet) => [couplet.id, couplet]));
  for (const row of occurrences) {
    collectIssues(issues, () => {
      const couplet = coupletsById.get(row.coupletId);
      if (couplet === undefined) throw createRowError(row, 'unknown coupletId');
      coupletsById.set(couplet.id, addWordRef(couplet, row));
    });
  }
  return [...coupletsById.values()];
}

function addWordRef(couplet: Couplet, row: OccurrenceRow): Couplet {
  const span = selectSpan(findSurfaceSpans(couplet, row.surface), row);
  const overlappingRef = couplet.wordRefs.find(
    ({ start, end }) => start < span.end && span.start < end,
  );
  if (overlappingRef !== undefined) {
    throw createRowError(
      row,
      `surface "${row.surface}" overlaps glossId ${overlappingRef.glossId}`,
    );
  }
  const { glossId, formMeaning } = row;
  const wordRef: WordRef = { ...span, glossId, ...(formMeaning !== '' && { formMeaning }) };
  const wordRefs = [...couplet.wordRefs, wordRef];
  return { ...couplet, wordRefs: wordRefs.sort((left, right) => left.start - right.start) };
}

function findSurfaceSpans(couplet: Couplet, surface: string): TextSpan[] {
  const surfaceWords = splitWords(surface);
  return [
    ...findWordSequences(couplet.first, surfaceWords, 0),
    ...findWordSequences(couplet.second, surfaceWords, getSecondOffset(couplet)),
  ];
}

function findWordSequences(hemistich: string, surfaceWords: Word[], offset: number): TextSpan[] {
  const surfaceKey = createComparisonKey(surfaceWords);
  return splitWords(hemistich).flatMap((firstWord, index, words) => {
    const sequence = words.slice(index, index + surfaceWords.length);
    const lastWord = sequence.at(-1);
    if (lastWord === undefined || createComparisonKey(sequence) !== surfaceKey) return [];
    return { start: offset + firstWord.start, end: offset + lastWord.end };
  });
}

function createComparisonKey(words: Word[]): string {
  return joinWords(words).replaceAll(ZWNJ, '');
}

function selectSpan(spans: TextSpan[], row: OccurrenceRow): TextSpan {
  const { surface, occurrence } = row;
  if (spans.length === 0) {
    throw createRowError(row, `surface "${surface}" matches no whole words of either hemistich`);
  }
  if (occurrence === '' && spans.length > 1) {
    throw createRowError(
      row,
      `occurrence is empty, but surface "${surface}" has ${spans.length} matches`,
    );
  }
  const span = spans[occurrence === '' ? 0 : parseNumber(occurrence) - 1];
  if (span === undefined) {
    throw createRowError(
      row,
      `occurrence "${occurrence}" is not an integer from 1 to ${spans.length}, the match count of surface "${surface}"`,
    );
  }
  return span;
}

function createRowError(
  { location, coupletId, glossId }: OccurrenceRow,
  cause: string,
): ContentError {
  return new ContentError([
    { location, message: `Cannot locate glossId ${glossId} in coupletId ${coupletId}: ${cause}` },
  ]);
}
