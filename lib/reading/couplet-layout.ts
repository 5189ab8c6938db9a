/** `withMeanings` is stacked and large, above the paraphrase and the word meanings. */
export type CoupletLayout = 'sideBySide' | 'stacked' | 'withMeanings';

export const COUPLET_GUTTER_WIDTH = 20;
export const STACKED_GUTTER_WIDTH = 28;
export const COUPLET_MARGIN = 6;

export const MIN_SIDE_BY_SIDE_WIDTH = 360;
/** 95% of the book's hemistichs fit in this width, in every font. */
const HEMISTICH_WIDTH_EM = 10.2;

/**
 * Stacks the hemistichs on a narrow screen, and wherever most of them would wrap in a column.
 * `scaledFontSize` includes the system font scale.
 */
export function getCoupletLayout(contentWidth: number, scaledFontSize: number): CoupletLayout {
  const columnWidth = (contentWidth - COUPLET_GUTTER_WIDTH - 2 * COUPLET_MARGIN) / 2;
  const fitsColumn = HEMISTICH_WIDTH_EM * scaledFontSize <= columnWidth;
  return contentWidth >= MIN_SIDE_BY_SIDE_WIDTH && fitsColumn ? 'sideBySide' : 'stacked';
}
