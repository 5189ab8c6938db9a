import { ALPHABET, normalizeText, splitWords } from './normalize';

/** A space sorts first, so a phrase directly follows its first word. */
const COLLATION_ORDER = [' ', 'آ', ...ALPHABET];

/** Returns the letter that `text` is listed under (ا for آ), unless it starts with no such letter. */
export function findInitialLetter(text: string): string | undefined {
  const normText = normalizeText(text);
  return [...ALPHABET].find((letter) => normText.startsWith(letter));
}

/** Returns a key whose code unit order is Persian alphabetical order, marks and ZWNJ ignored. */
export function createSortKey(text: string): string {
  const words = splitWords(text).map(({ start, end }) => text.slice(start, end));
  const ranks = [...words.join(' ').normalize('NFKC')].map(getCollationRank);
  return String.fromCharCode(...ranks.filter((rank) => rank !== -1));
}

function getCollationRank(character: string): number {
  const isListed = COLLATION_ORDER.includes(character);
  return COLLATION_ORDER.indexOf(isListed ? character : normalizeText(character));
}
