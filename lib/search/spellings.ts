/**
 * Persian joins some short words to a neighbor and drops a letter in doing so. Each rule takes a
 * normalized query word and returns its spelling in the other convention, or null.
 */
type SpellingRule = (word: string, previousWord?: string, nextWord?: string) => string | null;

const SPELLING_RULES: SpellingRule[] = [respellBe, respellKe, respellAst, omitEzafe];

/** Returns the spellings that each of `words` matches, its own first. */
export function listSpellings(words: string[]): string[][] {
  return words.map((word, index) => [
    word,
    ...SPELLING_RULES.flatMap((rule) => rule(word, words[index - 1], words[index + 1]) ?? []),
  ]);
}

/** «به نام» and «بنام». */
function respellBe(word: string, _previousWord?: string, nextWord?: string): string | null {
  // Before alef or «هر» the joined form is another word: «باز», «باید», «بهر».
  if (word === 'به') return nextWord === undefined || /^(ا|هر$)/.test(nextWord) ? null : 'ب';
  if (word === 'باز') return null;
  return /^ب../.test(word) ? `به ${word.slice(1)}` : null;
}

/** «که این» and «کاین»; «که از» and «کز». */
function respellKe(word: string, previousWord?: string, nextWord?: string): string | null {
  if (word === 'که' && nextWord?.startsWith('ا')) return 'ک';
  if (word === 'از' && previousWord === 'که') return 'ز';
  if (word === 'کز') return 'که از';
  return word.startsWith('کا') ? `که ${word.slice(1)}` : null;
}

/** «گلی است» and «گلیست». */
function respellAst(word: string, previousWord?: string): string | null {
  if (word === 'است') return previousWord === undefined ? null : 'ست';
  return /..ست$/.test(word) ? `${word.slice(0, -2)} است` : null;
}

/** «خانه‌ی» and «خانهٔ», whose mark is ignored. */
function omitEzafe(word: string, previousWord?: string): string | null {
  return word === 'ی' && previousWord?.endsWith('ه') ? '' : null;
}
