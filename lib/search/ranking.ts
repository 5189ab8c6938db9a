export interface Scored<Item> {
  item: Item;
  score: number;
}

/** Returns up to `maxCount` items, best first, that reach `minRelativeScore` of the best score. */
export function selectBestItems<Item>(
  candidates: Scored<Item>[],
  maxCount: number,
  minRelativeScore: number,
): Item[] {
  const bestScore = candidates.reduce((maxScore, { score }) => Math.max(maxScore, score), 0);
  return candidates
    .filter(({ score }) => score >= bestScore * minRelativeScore)
    .sort((left, right) => right.score - left.score)
    .slice(0, maxCount)
    .map(({ item }) => item);
}

/** Moves the items that satisfy `isPreferred` to the front, and otherwise keeps their order. */
export function prioritizeItems<Item>(items: Item[], isPreferred: (item: Item) => boolean): Item[] {
  const preferredItems: Item[] = [];
  const otherItems: Item[] = [];
  for (const item of items) (isPreferred(item) ? preferredItems : otherItems).push(item);
  return preferredItems.concat(otherItems);
}
