/** `withMeanings` is stacked and large, above the paraphrase and the word meanings. */
export type CoupletLayout = 'sideBySide' | 'stacked' | 'withMeanings';

export const COUPLET_GUTTER_WIDTH = 20;
export const STACKED_GUTTER_WIDTH = 28;
export const COUPLET_MARGIN = 6;

export const MIN_SIDE_BY_SIDE_WIDTH = 360;
/** 95% of the book's hemistichs fit in this width, in every font. */
const HEMISTICH_WIDTH_EM = 10.2;
const MAX_FULL_WIDTH_SCALE = 1.3;
/** A card's margins and padding, and the indent of its second hemistich. */
const CARD_INSETS = 96;

/**
 * Stacks the hemistichs on a narrow screen, and wherever most of them would wrap in a column.
 * `scaledFontSize` includes the system font scale.
 */
export function getCoupletLayout(contentWidth: number, scaledFontSize: number): CoupletLayout {
  const columnWidth = (contentWidth - COUPLET_GUTTER_WIDTH - 2 * COUPLET_MARGIN) / 2;
  const fitsColumn = HEMISTICH_WIDTH_EM * scaledFontSize <= columnWidth;
  return contentWidth >= MIN_SIDE_BY_SIDE_WIDTH && fitsColumn ? 'sideBySide' : 'stacked';
}

/**
 * Returns how much larger than a verse in its column a quote or a meaning is. It shrinks toward 1
 * where an enlarged hemistich would not fit in a card.
 */
export function getFullWidthScale(contentWidth: number, scaledFontSize: number): number {
  const fittingScale = (contentWidth - CARD_INSETS) / (HEMISTICH_WIDTH_EM * scaledFontSize);
  return Math.max(1, Math.min(MAX_FULL_WIDTH_SCALE, fittingScale));
}
