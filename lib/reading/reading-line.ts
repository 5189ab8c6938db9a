import type { ListGeometry } from '@/lib/scrolling/list-geometry';

/** The last part of the scroll range, in which the reading line moves down to the last couplet. */
const END_ZONE_HEIGHT = 96;

/**
 * Returns the first couplet that is at least half below the reading line. The line is the top of the
 * viewport, except near the end of the poem, whose last couplets cannot be scrolled to the top.
 */
export function findReadingIndex(geometry: ListGeometry): number {
  const lineOffset = getReadingLineOffset(geometry);
  const lastIndex = geometry.rowCount - 1;
  for (let index = 0; index < lastIndex; index += 1) {
    const { top, bottom } = geometry.getRowBounds(index);
    if ((top + bottom) / 2 >= lineOffset) return index;
  }
  return lastIndex;
}

/** `coveredHeight` is the bottom part of the viewport that a bar or a sheet hides. */
export function isLastRowVisible(geometry: ListGeometry, coveredHeight: number): boolean {
  const bottom = geometry.getRowBounds(geometry.rowCount - 1).bottom - geometry.offset;
  return bottom <= geometry.viewportHeight - coveredHeight;
}

function getReadingLineOffset({ offset, maxOffset, rowCount, getRowBounds }: ListGeometry): number {
  const zoneStart = Math.max(0, maxOffset - END_ZONE_HEIGHT);
  const zoneOffset = Math.min(offset, maxOffset) - zoneStart;
  if (zoneOffset <= 0) return offset;
  const unreachableHeight = Math.max(0, getRowBounds(rowCount - 1).top - maxOffset);
  return offset + (unreachableHeight * zoneOffset) / (maxOffset - zoneStart);
}
