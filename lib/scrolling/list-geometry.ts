import type { ScrollTarget } from './scroll-controller';

/** In content coordinates. A row that was never rendered has estimated bounds. */
export interface RowBounds {
  top: number;
  bottom: number;
}

/** The measurements of a list at one moment. */
export interface ListGeometry {
  offset: number;
  maxOffset: number;
  viewportHeight: number;
  rowCount: number;
  getRowBounds(index: number): RowBounds;
}

export function getTargetOffset(geometry: ListGeometry, target: ScrollTarget): number {
  return clampOffset(geometry, geometry.getRowBounds(target.index).top - target.topMargin);
}

export function clampOffset(geometry: ListGeometry, offset: number): number {
  return Math.max(0, Math.min(offset, geometry.maxOffset));
}

/**
 * Returns the target nearest to `topMargin`, by default the present one, at which the row at `index`
 * fits in the viewport's first `visibleHeight`. A taller row shows its top.
 */
export function getRevealTarget(
  geometry: ListGeometry,
  index: number,
  visibleHeight: number,
  topMargin: number = geometry.getRowBounds(index).top - geometry.offset,
): ScrollTarget {
  const { top, bottom } = geometry.getRowBounds(index);
  const maxTopMargin = visibleHeight - (bottom - top);
  return { index, topMargin: Math.max(0, Math.min(topMargin, maxTopMargin)) };
}
