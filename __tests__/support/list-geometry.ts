import type { ListGeometry } from '@/lib/scrolling/list-geometry';

/** 16 rows of 100 in a viewport of 1,000, with 300 of content after them. */
export function createGeometry(offset: number): ListGeometry {
  return {
    offset,
    maxOffset: 900,
    viewportHeight: 1000,
    rowCount: 16,
    getRowBounds: (index) => ({ top: index * 100, bottom: index * 100 + 100 }),
  };
}
