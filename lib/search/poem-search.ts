/** Ranks poems in the manner of BM25F: weighted fields, saturating frequencies, and rare words first. */

import type { Poem } from '@/lib/book/book-package';
import { foldHomophones } from '@/lib/persian/homophones';
import { indexLines, type JoinedLines, visitOccurrences } from './joined-lines';
import { createPoemTerms, type PoemTerm } from './poem-terms';
import type { Query } from './query';
import { type Scored, selectBestItems } from './ranking';

const MAX_POEM_COUNT = 5;
const MIN_RELATIVE_SCORE = 0.5;

/** The minimum values of a result. A rare word that occurs once in the verses scores about 1. */
const THRESHOLDS = { termRelevance: 0, coverage: 0.4, score: 0.5 };

/**
 * Couplet results already cover low-frequency matches, so a term counts toward `coverage` only from
 * a relevance of 1/3, which equals one occurrence in the summary.
 */
const THRESHOLDS_WITH_COUPLETS = { termRelevance: 1 / 3, coverage: 0.5, score: 0.8 };

/** The weighted frequency at which a term's relevance is 0.5. */
const SATURATION_FREQUENCY = 2;

const TYPICAL_COUPLET_COUNT = 15;

interface PoemField {
  poem: Poem;
  termText: string;
  weight: number;
}

export interface PoemIndex {
  poemCount: number;
  fields: PoemField[];
  /** One line per field, with a space on each side of every word. */
  text: string;
  /** `text` folded by sound, with the same offsets. */
  foldedLines: JoinedLines;
}

interface TermMatch {
  /** The inverse document frequency. */
  weight: number;
  /** From 0 to 1, for each poem that contains the term. */
  relevanceByPoem: Map<Poem, number>;
}

interface PoemTotal {
  relevance: number;
  /** The share of the query's weight that the poem matches. */
  coverage: number;
}

export function createPoemIndex(poems: Poem[]): PoemIndex {
  const fields = poems.flatMap(listFields);
  const text = fields.map(({ termText }) => ` ${termText} `).join('\n');
  return { poemCount: poems.length, fields, text, foldedLines: indexLines(foldHomophones(text)) };
}

/** Returns the poems that `query` describes, best first. Up to half of its terms may match nothing. */
export function findPoems(index: PoemIndex, query: Query, hasCoupletResults: boolean): Poem[] {
  const terms = createPoemTerms(query);
  const termMatches = terms
    .map((term) => matchTerm(index, term))
    .filter(({ relevanceByPoem }) => relevanceByPoem.size > 0);
  if (termMatches.length < terms.length / 2) return [];
  const thresholds = hasCoupletResults ? THRESHOLDS_WITH_COUPLETS : THRESHOLDS;
  const candidates: Scored<Poem>[] = [];
  sumTermMatches(termMatches, thresholds.termRelevance).forEach(({ relevance, coverage }, poem) => {
    // Squaring `coverage` ranks a match of every term above a high `relevance` for a subset.
    const score = relevance * coverage ** 2;
    if (coverage >= thresholds.coverage && score >= thresholds.score) {
      candidates.push({ item: poem, score });
    }
  });
  return selectBestItems(candidates, MAX_POEM_COUNT, MIN_RELATIVE_SCORE);
}

function listFields(poem: Poem): PoemField[] {
  const { name, title, keywords, summary, verses } = poem.termTexts;
  // Length normalization: 1 at TYPICAL_COUPLET_COUNT couplets, and lower for a longer poem.
  const lengthFactor = 2 / (1 + poem.coupletIds.length / TYPICAL_COUPLET_COUNT);
  return [
    { poem, termText: name, weight: 3 },
    { poem, termText: title, weight: 2 },
    { poem, termText: keywords, weight: 1 + lengthFactor },
    { poem, termText: summary, weight: 1 },
    { poem, termText: verses, weight: 0.5 * lengthFactor },
  ];
}

function matchTerm(index: PoemIndex, term: PoemTerm): TermMatch {
  const relevanceByPoem = new Map<Poem, number>();
  let documentFrequency = 0;
  countOccurrences(index, term).forEach((frequency, poem) => {
    const relevance = frequency / (frequency + SATURATION_FREQUENCY);
    relevanceByPoem.set(poem, relevance);
    // Adding `relevance` instead of 1 keeps low-frequency matches from lowering the term's weight.
    documentFrequency += relevance;
  });
  return { weight: Math.log(1 + index.poemCount / (1 + documentFrequency)), relevanceByPoem };
}

/** Each occurrence counts by the weights of its field and of its form. */
function countOccurrences(
  { fields, text, foldedLines }: PoemIndex,
  term: PoemTerm,
): Map<Poem, number> {
  const frequencies = new Map<Poem, number>();
  visitOccurrences(foldedLines, term.foldedStem, (lineIndex, offset) => {
    const word = text.slice(text.lastIndexOf(' ', offset) + 1, text.indexOf(' ', offset));
    const formWeight = term.weighWord(word);
    const field = fields[lineIndex];
    if (formWeight === 0 || field === undefined) return;
    frequencies.set(field.poem, (frequencies.get(field.poem) ?? 0) + formWeight * field.weight);
  });
  return frequencies;
}

function sumTermMatches(termMatches: TermMatch[], minRelevance: number): Map<Poem, PoemTotal> {
  const queryWeight = termMatches.reduce((sum, { weight }) => sum + weight, 0);
  const totalsByPoem = new Map<Poem, PoemTotal>();
  for (const { weight, relevanceByPoem } of termMatches) {
    relevanceByPoem.forEach((relevance, poem) => {
      const total = totalsByPoem.get(poem) ?? { relevance: 0, coverage: 0 };
      total.relevance += weight * relevance;
      if (relevance >= minRelevance) total.coverage += weight / queryWeight;
      totalsByPoem.set(poem, total);
    });
  }
  return totalsByPoem;
}
