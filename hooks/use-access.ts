import { useStore } from 'zustand';
import { useBook } from '@/contexts/BookContext';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useProgress } from '@/contexts/ProgressContext';
import { useUserData } from '@/contexts/UserDataContext';
import {
  getVisibleCouplet,
  isPoemAccessible,
  listAccessiblePoemIds,
  type VisibleCouplet,
} from '@/lib/access/access';
import type { Couplet } from '@/lib/book/book-package';
import { findLatestUnfinished } from '@/lib/progress/poem-progress';
import { type ReadingPosition, reconcilePosition } from '@/lib/reading/reading-position';

export function useIsPoemLocked(poemId: string): boolean {
  return !isPoemAccessible(useBook(), poemId, useEntitlement());
}

export function useVisibleCouplet(couplet: Couplet): VisibleCouplet {
  return getVisibleCouplet(useBook(), couplet, useEntitlement());
}

/** Returns the stored position, or null when there is none or its poem is locked or missing. */
export function useResumePosition(): ReadingPosition | null {
  const book = useBook();
  const entitlement = useEntitlement();
  const position = reconcilePosition(book, useStore(useUserData().position));
  return position && isPoemAccessible(book, position.poemId, entitlement) ? position : null;
}

/** Returns the position in the accessible poem that was left unfinished most recently. */
export function useUnfinishedPosition(): ReadingPosition | null {
  const book = useBook();
  const poemIds = listAccessiblePoemIds(book.sections, useEntitlement());
  const record = useProgress((records) => findLatestUnfinished(records, poemIds));
  return reconcilePosition(book, record ?? null);
}
